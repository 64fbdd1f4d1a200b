import {sendEmail} from '@postnook/dev/testing/emails';
import type {EmailContent} from '@postnook/functions/outbox/outboxEntry';
import {randomUUID} from 'node:crypto';
import type {ReceivedEmail} from '@postnook/dev/testing/smtpInbox';
import {buildActionRequest, type ActionRequest} from '@postnook/domain/requests/actionRequest';
import {DAY_MS} from '@postnook/domain/shared/time';
import type {Scenario} from '../support/scenario';

/** Returns the HTML part with each `cid:` image as a data URL, as a mail client would resolve it. */
function getHtmlWithImages({html, attachments}: ReceivedEmail): string {
  return attachments.reduce(
    (markup, {cid, contentType, content}) =>
      markup.replaceAll(`cid:${cid}"`, `data:${contentType};base64,${content.toString('base64')}"`),
    html || '',
  );
}

const captureEmails: Scenario = async ({backend, createMailroom, openDocument, captureDocument}) => {
  const mailroom = await createMailroom({brandColor: '#14634F'});
  const {orgId, staff, admin, callAs} = mailroom;
  const server = backend.getServer();
  const page = await openDocument();

  async function captureNewestEmail(name: string) {
    const email = server.inbox.emails.pop();
    if (!email) throw new Error(`No e-mail arrived for ${name}`);
    await page.setContent(getHtmlWithImages(email));
    await captureDocument(page, `email-${name}`);
  }

  async function captureContent(name: string, content: EmailContent) {
    await sendEmail({...server, orgId}, content);
    await captureNewestEmail(name);
  }

  const {id: recipientId} = await mailroom.addRecipient({name: 'Ana Ruiz', unit: '4B'});
  const {id: pickupPersonId} = await mailroom.addRecipient({name: 'Leo Park', email: 'leo.park@example.com'});
  const {id: itemId} = await mailroom.addItem({
    status: 'awaiting_notification',
    recipientId,
    carrier: 'UPS',
    retailer: 'Amazon',
    trackingNumber: '1Z999AA10123450707',
    photoKey: await mailroom.addPhoto(),
  });
  const {id: perishableItemId} = await mailroom.addItem({
    status: 'awaiting_notification',
    recipientId,
    carrier: 'FedEx',
    trackingNumber: '277137250437',
    perishable: true,
    photoKey: await mailroom.addPhoto('006.jpg'),
  });
  const itemIds = [itemId, perishableItemId];

  async function captureResolution(name: string, fields: Pick<ActionRequest, 'type'>, resolution: object) {
    const id = randomUUID();
    const request = buildActionRequest({id, orgId, recipientId, itemId, createdAt: Date.now(), ...fields});
    await mailroom.setDocument(`actionRequests/${id}`, request);
    await mailroom.setDocument(`items/${itemId}`, {openRequestId: id});
    await callAs(staff.id, 'resolveRequest', {requestId: id, resolution});
    await captureNewestEmail(name);
  }

  await callAs(staff.id, 'notifyAll', {scope: 'ready'});
  await captureNewestEmail('arrival');
  await captureContent('reminder', {kind: 'reminder', recipientId, itemIds: [itemId]});
  await captureContent('new-code', {kind: 'new_code', recipientId});

  const holdRequest = {type: 'hold', holdUntil: Date.now() + 9 * DAY_MS} as const;
  await captureResolution('request-declined', holdRequest, {action: 'decline', reason: 'We have no room to hold it.'});
  const resultPhotoKey = await mailroom.addPhoto('010.jpg');
  await captureResolution('request-photo', {type: 'snap_send'}, {action: 'complete', resultPhotoKey});
  await captureResolution('request-held', holdRequest, {action: 'accept'});

  await mailroom.setDocument(`recipients/${recipientId}`, {designatedPickupId: pickupPersonId});
  const proofId = randomUUID();
  const proof = {method: 'attestation'};
  await callAs(staff.id, 'recordPickup', {
    proofId,
    recipientId,
    collectorId: pickupPersonId,
    itemIds,
    proof,
  });
  await captureContent('receipt', {kind: 'pickup_receipt', recipientId, proofId});

  const sentItem = await mailroom.addItem({
    direction: 'outbound',
    status: 'sent',
    recipientId,
    carrier: 'UPS',
    trackingNumber: '1Z999AA10123456784',
    recipientNameRaw: 'Northfield Outfitters Returns',
    destinationAddress: '376 Commerce Blvd, Shepherdsville, KY 40165',
    photoKey: await mailroom.addPhoto('014.jpg'),
    closedAt: Date.now(),
  });
  await captureContent('outbound-sent', {kind: 'outbound_sent', itemId: sentItem.id});

  const designation = {recipientId, pickupPersonId};
  await captureContent('pickup-person-confirmation', {kind: 'pickup_person_confirmation', ...designation});
  await captureContent('pickup-person-changed', {
    kind: 'pickup_person_changed',
    ...designation,
    addresseeId: pickupPersonId,
    isRemoved: false,
  });

  const email = `sam@harlow-${orgId.slice(0, 6)}.example`;
  await callAs(admin.id, 'inviteStaff', {emailId: randomUUID(), displayName: 'Sam Okafor', email, role: 'staff'});
  await captureNewestEmail('invitation');
  await callAs(staff.id, 'requestSignInCode', {emailId: randomUUID(), email: staff.email});
  await captureNewestEmail('sign-in-code');
  await captureContent('branding-test', {kind: 'branding_test', staffId: admin.id});
  await callAs(staff.id, 'createSupportRequest', {
    supportRequestId: randomUUID(),
    email: staff.email,
    subject: 'No code arrives',
    message: 'A new colleague asked for a code twice, and nothing came.',
  });
  await captureNewestEmail('support-request');
};

export default captureEmails;
