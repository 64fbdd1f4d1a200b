import type {RequestType} from '@postnook/domain/requests/actionRequest';
import {DAY_MS} from '@postnook/domain/shared/time';
import {createPageUrl, type PageTarget} from '@postnook/functions/shared/pageLinks';
import {fillIn, press, waitForText} from '../support/actions';
import type {Scenario} from '../support/scenario';

const capturePages: Scenario = async ({backend, createMailroom, openDocument, captureDocument}) => {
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
  const heldItem = await mailroom.addItem({
    status: 'held',
    holdUntil: Date.now() + 9 * DAY_MS,
    recipientId,
    carrier: 'FedEx',
    isDamaged: true,
    damageNote: 'One corner is crushed.',
    damagePhotoKeys: [await mailroom.addPhoto('006.jpg'), await mailroom.addPhoto('010.jpg')],
  });

  const page = await openDocument();
  const buildRequestTarget = (type: RequestType): PageTarget => ({
    page: 'request',
    itemId,
    recipientVersion: 0,
    type,
  });

  async function captureUrl(name: string, url: string) {
    await page.goto(url);
    await captureDocument(page, `pages-${name}`);
  }

  async function captureLink(name: string, target: PageTarget, expiresAt?: number) {
    await captureUrl(name, await createPageUrl(dependencies, recipient, target, expiresAt));
  }

  async function captureSubmission(name: string, buttonName: string, resultText: string) {
    await press(page, buttonName);
    await waitForText(page, resultText);
    await captureDocument(page, `pages-${name}`);
  }

  await captureLink('items', {page: 'items'});

  await captureLink('new-code', {page: 'new_code'});
  const newCodeUrl = page.url();
  await captureSubmission('new-code-sent', 'E-mail me a new code', 'Your new code is on its way');
  await mailroom.setSmtpReplyCode(550);
  await page.goto(newCodeUrl);
  await captureSubmission('new-code-failed', 'E-mail me a new code', 'We couldn’t send your code');
  await mailroom.setSmtpReplyCode(250);
  await page.goto(newCodeUrl);
  await press(page, 'E-mail me a new code');
  await waitForText(page, 'Your new code is on its way');
  await page.goto(newCodeUrl);
  await captureSubmission('rate-limit', 'E-mail me a new code', 'Please try again later');

  await captureLink('pickup-person', {page: 'pickup_person'});
  await fillIn(page, 'Their e-mail address', recipient.email ?? '');
  await captureSubmission('pickup-person-invalid', 'Continue', 'That’s your own address');
  await fillIn(page, 'Their e-mail address', pickupPerson.email ?? '');
  await captureSubmission('pickup-person-check-inbox', 'Continue', 'Check your inbox to confirm');
  await captureLink('confirm-pickup-person', {page: 'confirm_pickup_person', pickupPersonId: pickupPerson.id});
  const confirmationUrl = page.url();
  await captureSubmission('pickup-person-confirmed', 'Confirm pickup person', 'Leo Park can collect for you');
  await captureLink('pickup-person-current', {page: 'pickup_person'});
  await captureLink('remove-pickup-person', {page: 'confirm_pickup_person', pickupPersonId: null});
  await captureSubmission('pickup-person-removed', 'Remove pickup person', 'You have no pickup person');
  await captureUrl('spent', confirmationUrl);
  await mailroom.setDocument(`recipients/${pickupPerson.id}`, {archived: true});
  await captureUrl('pickup-person-unavailable', confirmationUrl);
  await captureUrl('invalid', confirmationUrl.slice(0, -10));

  await captureLink('expired', buildRequestTarget('hold'), 0);
  await captureLink('hold', buildRequestTarget('hold'));
  await captureLink('snap-and-send', buildRequestTarget('snap_send'));
  await captureLink('discard', buildRequestTarget('discard'));
  await captureLink('forward', buildRequestTarget('forward'));
  await fillIn(page, 'Forwarding address', 'Ana Ruiz\n12 Elm Road\nLeeds LS1 4AB');
  await captureSubmission('request-sent', 'Ask to forward it', 'Request sent');
  await captureLink('already-requested', buildRequestTarget('hold'));

  await mailroom.setDocument(`items/${itemId}`, {recipientVersion: 1});
  await captureLink('reassigned', buildRequestTarget('hold'));
  await mailroom.setDocument(`items/${itemId}`, {status: 'picked_up', recipientVersion: 0});
  await captureLink('closed', buildRequestTarget('hold'));
  await mailroom.setDocument(`items/${heldItem.id}`, {status: 'picked_up'});
  await captureLink('no-items', {page: 'items'});

  await mailroom.setDocument(`recipients/${recipientId}`, {archived: true});
  await captureLink('moved-out', {page: 'pickup_person'});
  await mailroom.setDocument(`recipients/${recipientId}`, {email: 'ana.ruiz@example.com'});
  await captureLink('address-changed', {page: 'items'});
  await dependencies.database.recipients.doc(recipientId).delete();
  await captureLink('server-error', {page: 'items'});
};

export default capturePages;
