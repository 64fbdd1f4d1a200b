import {randomUUID} from 'node:crypto';
import {getCalendarMonth} from '@postnook/domain/analytics/period';
import {buildActionRequest, requestTypeSchema, type ActionRequest} from '@postnook/domain/requests/actionRequest';
import {DAY_MS, getCalendarDate} from '@postnook/domain/shared/time';
import type {EmailContent} from '@postnook/functions/outbox/outboxEntry';
import sharp from 'sharp';
import {createBackendControls} from './backendControls';
import {sendEmail} from './emails';
import {drawLetterPage} from './letterPage';
import {FRONT_DESK} from './mailrooms';
import type {ReceivedEmail} from './smtpInbox';
import type {TestServer} from './testServer';

/** A dark logo with transparency, which is the kind that dark mode can hide. */
const LOGO_SVG =
  '<svg width="96" height="96"><circle cx="48" cy="48" r="36" fill="none" stroke="#14634F" stroke-width="16"/></svg>';

/** Sends every kind of e-mail from a new organisation, and returns them by a name that starts with the kind's. */
export async function sendSampleEmails(server: TestServer): Promise<Map<string, ReceivedEmail>> {
  const orgId = randomUUID();
  const mailroom = createBackendControls(server, orgId);
  const {callAs} = mailroom;
  const logo = await sharp(Buffer.from(LOGO_SVG)).png().toBuffer();
  const {staff, admin, organisation} = await mailroom.addMailroom({
    brandColor: '#14634F',
    mailrooms: [FRONT_DESK],
    logoUrl: `data:image/png;base64,${logo.toString('base64')}`,
  });
  const emailsByName = new Map<string, ReceivedEmail>();

  function keepNewestEmail(name: string) {
    const email = server.inbox.emails.pop();
    if (!email) throw new Error(`No e-mail arrived for ${name}`);
    emailsByName.set(name, email);
  }

  async function sendContent(name: string, content: EmailContent) {
    await sendEmail({...server, orgId}, content);
    keepNewestEmail(name);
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
    isDamaged: true,
    damageNote: 'One corner is crushed',
    damagePhotoKeys: [await mailroom.addPhoto('022.jpg')],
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

  async function sendResolution(name: string, fields: Pick<ActionRequest, 'type'>, resolution: object) {
    const id = randomUUID();
    const request = buildActionRequest({id, orgId, recipientId, itemId, createdAt: Date.now(), ...fields});
    await mailroom.setDocument(`actionRequests/${id}`, request);
    await mailroom.setDocument(`items/${itemId}`, {openRequestId: id});
    await callAs(staff.id, 'resolveRequest', {requestId: id, resolution});
    keepNewestEmail(name);
  }

  await callAs(staff.id, 'notifyAll', {scope: 'ready'});
  keepNewestEmail('arrival');
  await sendContent('reminder', {kind: 'reminder', recipientId, itemIds: [itemId]});
  const finalDate = getCalendarDate(Date.now() + 7 * DAY_MS, 'UTC');
  await callAs(staff.id, 'clearOutItems', {
    clearOutId: randomUUID(),
    chunkIndex: 0,
    items: await Promise.all(itemIds.map(mailroom.getItem)),
    step: {action: 'send_notice', finalDate},
  });
  keepNewestEmail('final-notice');
  for (const id of itemIds) await mailroom.setDocument(`items/${id}`, {finalNotice: null});
  await sendContent('transfer-arrived', {kind: 'transfer_arrived', recipientId, itemIds: [itemId]});
  await sendContent('new-code', {kind: 'new_code', recipientId});
  await mailroom.updateOrganisation({offeredServices: ['forward', 'snap_send']});
  await sendContent('new-code-two-services', {kind: 'new_code', recipientId});
  await mailroom.updateOrganisation({offeredServices: requestTypeSchema.options});

  const holdRequest = {type: 'hold', holdUntil: Date.now() + 9 * DAY_MS} as const;
  await sendResolution('request-resolved-declined', holdRequest, {
    action: 'decline',
    reason: 'We have no room to hold it.',
  });
  const resultPhotoKeys = [randomUUID(), randomUUID()];
  for (const [index, key] of resultPhotoKeys.entries()) {
    await callAs(staff.id, 'putScanPage', {key, base64: (await drawLetterPage(index + 1)).toString('base64')});
  }
  await sendResolution('request-resolved-scan', {type: 'snap_send'}, {action: 'complete', resultPhotoKeys});
  await sendResolution('request-resolved-held', holdRequest, {action: 'accept'});

  await sendContent('hold-changed', {kind: 'hold_changed', recipientId, itemIds: [itemId], requestIds: []});
  await callAs(staff.id, 'changeItems', {changeId: randomUUID(), itemIds: [itemId], change: {action: 'release'}});
  keepNewestEmail('hold-ended');
  const {id: returnedItemId} = await mailroom.addItem({status: 'returned', recipientId, carrier: 'DHL'});
  const outcome = {itemIds: [returnedItemId], requestIds: []};
  await sendContent('item-closed', {kind: 'item_closed', recipientId, ...outcome});
  const forwardedItem = await mailroom.addItem({status: 'awaiting_pickup', recipientId, carrier: 'FedEx'});
  await callAs(staff.id, 'changeItems', {
    changeId: randomUUID(),
    itemIds: [forwardedItem.id],
    change: {
      action: 'forward',
      forwardAddress: '18 Linden Row\nPortland OR 97205',
      forwardTrackingNumber: '1ZV184550398513969',
    },
  });
  keepNewestEmail('item-closed-forwarded');
  await sendContent('item-reassigned', {kind: 'item_reassigned', recipientId: pickupPersonId, ...outcome});

  await mailroom.setDocument(`recipients/${recipientId}`, {designatedPickupId: pickupPersonId});
  const proofId = randomUUID();
  const proof = {method: 'photo', evidenceKey: await mailroom.addPhoto('010.jpg')};
  await callAs(staff.id, 'recordPickup', {
    proofId,
    recipientId,
    collectorId: pickupPersonId,
    itemIds,
    proof,
  });
  await sendContent('pickup-receipt', {kind: 'pickup_receipt', recipientId, proofId});
  await callAs(staff.id, 'sendItemRecord', {emailId: randomUUID(), itemId, recipientId});
  keepNewestEmail('item-record');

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
  await sendContent('outbound-sent', {kind: 'outbound_sent', itemIds: [sentItem.id]});
  const secondSentItem = await mailroom.addItem({
    ...sentItem,
    id: randomUUID(),
    trackingNumber: '1Z999AA10123450707',
    recipientNameRaw: 'Marta Ruiz',
    destinationAddress: '18 Linden Row, Portland, OR 97205',
    photoKey: await mailroom.addPhoto('011.jpg'),
  });
  await sendContent('outbound-sent-several', {kind: 'outbound_sent', itemIds: [sentItem.id, secondSentItem.id]});

  const designation = {recipientId, pickupPersonId};
  await sendContent('pickup-person-confirmation', {kind: 'pickup_person_confirmation', ...designation});
  await sendContent('pickup-person-changed', {
    kind: 'pickup_person_changed',
    ...designation,
    addresseeId: pickupPersonId,
    isRemoved: false,
  });

  const endTime = Date.now() + 9 * DAY_MS;
  await sendContent('guest-confirmation', {
    kind: 'guest_confirmation',
    recipientId,
    name: 'Rosa Vega',
    guestUntil: endTime,
  });
  await sendContent('away-confirmation', {kind: 'away_confirmation', recipientId, awayUntil: endTime});
  await mailroom.setDocument(`recipients/${recipientId}`, {awayUntil: endTime});
  await mailroom.addItem({status: 'awaiting_pickup', recipientId, carrier: 'FedEx', perishable: true});
  await sendContent('away-set', {kind: 'away_set', recipientId, awayUntil: endTime});

  const email = `sam@harlow-${orgId.slice(0, 6)}.example`;
  await callAs(admin.id, 'inviteStaff', {emailId: randomUUID(), displayName: 'Sam Okafor', email, role: 'staff'});
  keepNewestEmail('invitation');
  await callAs(staff.id, 'requestSignInCode', {emailId: randomUUID(), email: staff.email});
  keepNewestEmail('sign-in-code');
  const month = getCalendarMonth(server.dependencies.getTime(), organisation.timeZone);
  await sendContent('monthly-report', {kind: 'monthly_report', staffId: admin.id, month});
  await sendContent('branding-test', {kind: 'branding_test', staffId: admin.id});
  await callAs(staff.id, 'createSupportRequest', {
    supportRequestId: randomUUID(),
    email: staff.email,
    subject: 'No code arrives',
    message: 'A new colleague asked for a code twice, and nothing came.',
  });
  keepNewestEmail('support-request');
  return emailsByName;
}
