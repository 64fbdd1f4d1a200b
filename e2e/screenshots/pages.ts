import type {RequestType} from '@postnook/domain/requests/actionRequest';
import {DAY_MS} from '@postnook/domain/shared/time';
import {createPageUrl, type PageTarget} from '@postnook/functions/pages/links';
import {fillIn, press, waitForText} from '../support/actions';
import type {Scenario} from '../support/scenario';

const capturePages: Scenario = async ({browser, backend, createMailroom, capture}) => {
  const mailroom = await createMailroom({brandColor: '#14634F'});
  const {dependencies} = backend.getServer();
  const recipient = await mailroom.addRecipient();
  const recipientId = recipient.id;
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
  const buildRequestTarget = (type: RequestType): PageTarget => ({
    page: 'request',
    itemId,
    recipientVersion: 0,
    type,
  });

  async function captureLink(name: string, target: PageTarget, expiresAt?: number) {
    await page.goto(await createPageUrl(dependencies, recipient, target, expiresAt));
    await capture(page, `pages-${name}`);
  }

  await captureLink('items', {page: 'items'});
  await captureLink('new-code', {page: 'new_code'});
  await captureLink('pickup-person', {page: 'pickup_person'});
  await captureLink('confirm-pickup-person', {
    page: 'confirm_pickup_person',
    pickupPersonId: pickupPerson.id,
  });
  await captureLink('expired', buildRequestTarget('hold'), 0);
  await captureLink('hold', buildRequestTarget('hold'));
  await captureLink('discard', buildRequestTarget('discard'));
  await captureLink('forward', buildRequestTarget('forward'));

  await fillIn(page, 'Forwarding address', 'Ana Ruiz\n12 Elm Road\nLeeds LS1 4AB');
  await press(page, 'Ask to forward it');
  await waitForText(page, 'Request sent');
  await capture(page, 'pages-request-sent');

  await mailroom.setDocument(`items/${itemId}`, {status: 'picked_up'});
  await captureLink('closed', buildRequestTarget('hold'));

  await mailroom.setDocument(`recipients/${recipientId}`, {email: 'ana.ruiz@example.com'});
  await captureLink('address-changed', {page: 'items'});
};

export default capturePages;
