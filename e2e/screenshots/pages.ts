import type {RequestType} from '@postnook/domain/requests/actionRequest';
import {DAY_MS} from '@postnook/domain/shared/time';
import {createPageUrl, type PageLink} from '@postnook/functions/pages/links';
import {fillIn, press, waitForText} from '../support/actions';
import type {Scenario} from '../support/scenario';

const capturePages: Scenario = async ({browser, backend, createMailroom, capture}) => {
  const mailroom = await createMailroom({brandColor: '#14634F'});
  const {dependencies} = backend.getServer();
  const {id: recipientId, orgId} = await mailroom.addRecipient();
  const pickupPerson = await mailroom.addRecipient({name: 'Leo Park', email: 'leo.park@example.com'});
  const {id: itemId} = await mailroom.addItem({
    status: 'awaiting_pickup',
    recipientId,
    carrier: 'UPS',
    retailer: 'Amazon',
    trackingNumber: '1Z999AA10123450707',
    photoKey: await mailroom.addPhoto(),
  });
  await mailroom.addItem({status: 'held', holdUntil: Date.now() + 9 * DAY_MS, recipientId, carrier: 'FedEx'});

  const page = await browser.newPage({deviceScaleFactor: 2, javaScriptEnabled: false});
  const buildRequestLink = (type: RequestType): PageLink => ({
    page: 'request',
    orgId,
    recipientId,
    itemId,
    recipientVersion: 0,
    type,
  });

  async function captureLink(name: string, link: PageLink, expiresAt?: number) {
    await page.goto(await createPageUrl(dependencies, link, expiresAt));
    await capture(page, `pages-${name}`);
  }

  await captureLink('items', {page: 'items', orgId, recipientId});
  await captureLink('new-code', {page: 'new_code', orgId, recipientId});
  await captureLink('pickup-person', {page: 'pickup_person', orgId, recipientId});
  await captureLink('confirm-pickup-person', {
    page: 'confirm_pickup_person',
    orgId,
    recipientId,
    pickupPersonId: pickupPerson.id,
  });
  await captureLink('expired', buildRequestLink('hold'), 0);
  await captureLink('hold', buildRequestLink('hold'));
  await captureLink('discard', buildRequestLink('discard'));
  await captureLink('forward', buildRequestLink('forward'));

  await fillIn(page, 'Forwarding address', 'Ana Ruiz\n12 Elm Road\nLeeds LS1 4AB');
  await press(page, 'Ask to forward it');
  await waitForText(page, 'Request sent');
  await capture(page, 'pages-request-sent');

  await mailroom.setDocument(`items/${itemId}`, {status: 'picked_up'});
  await captureLink('closed', buildRequestLink('hold'));
};

export default capturePages;
