import {addDelivery, getStaffAlerts, runRetryJob, sendEmail} from '@postnook/dev/testing/emails';
import {createTestMailroom} from '@postnook/dev/testing/testMailroom';
import {buildActionRequest} from '@postnook/domain/requests/actionRequest';
import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {getHomeCounts} from '../analytics/getHomeCounts';
import {changeItems} from '../itemActions/changeItems';
import {mergeRecipients} from '../merge/mergeRecipients';
import {recordPickup} from '../pickups/recordPickup';
import {updateRecipient} from '../recipients/updateRecipient';
import {notifyAll} from './notifyAll';
import {resolveEmailFailure} from './resolveEmailFailure';

async function runWithReply({inbox}, reply, causeEmail) {
  inbox.setReplyPolicy(() => reply);
  const result = await causeEmail();
  inbox.setReplyPolicy(() => 250);
  return result;
}

function failNotification(mailroom, reply) {
  return runWithReply(mailroom, reply, () => mailroom.call(notifyAll, {scope: 'ready'}));
}

function failInvitation(mailroom) {
  return runWithReply(mailroom, 550, () => sendEmail(mailroom, {kind: 'invitation', staffId: mailroom.admin.id}));
}

async function getFailureRequest(mailroom, {id: itemId}, action) {
  return {emailId: (await mailroom.getItem(itemId)).emailFailure.emailId, itemId, action};
}

async function addRequest(mailroom, {recipient, item}, fields) {
  const ids = {id: randomUUID(), orgId: mailroom.orgId, itemId: item.id, recipientId: recipient.id};
  await mailroom.setDocument(`actionRequests/${ids.id}`, buildActionRequest({...ids, createdAt: 0, ...fields}));
  return ids.id;
}

async function forwardOnRequest(mailroom) {
  const delivery = await addDelivery(mailroom, {status: 'awaiting_pickup'});
  const forwardAddress = '12 Elm Street';
  const openRequestId = await addRequest(mailroom, delivery, {type: 'forward', forwardAddress});
  await mailroom.setDocument(`items/${delivery.item.id}`, {openRequestId});
  const change = {action: 'forward', forwardAddress};
  await mailroom.call(changeItems, {changeId: randomUUID(), itemIds: [delivery.item.id], change});
  return delivery.item;
}

async function collectForRecipient(mailroom) {
  const {id: collectorId} = await mailroom.addRecipient({name: 'Leo Park'});
  const {recipient, item} = await addDelivery(mailroom, {status: 'awaiting_pickup'}, {designatedPickupId: collectorId});
  const parties = {recipientId: recipient.id, collectorId};
  await mailroom.call(recordPickup, {
    ...parties,
    proofId: randomUUID(),
    itemIds: [item.id],
    proof: {method: 'attestation'},
  });
  return item;
}

async function markSent(mailroom) {
  const {item} = await addDelivery(mailroom, {direction: 'outbound', status: 'draft'});
  await mailroom.call(changeItems, {changeId: randomUUID(), itemIds: [item.id], change: {action: 'mark_sent'}});
  return item;
}

async function removeAnnouncedItem(mailroom) {
  const {item} = await addDelivery(mailroom, {isNotificationUnconfirmed: true});
  await mailroom.call(changeItems, {changeId: randomUUID(), itemIds: [item.id], change: {action: 'remove'}});
  return item;
}

describe.each([
  ['item_closed', removeAnnouncedItem, 'Your package has been taken off our list'],
  ['request_resolved', forwardOnRequest, 'Your package has been forwarded'],
  ['pickup_receipt', collectForRecipient, 'Leo Park collected 1 package for you'],
  ['outbound_sent', markSent, 'Your package has been sent'],
])('a refused %s e-mail', (kind, closeItem, subject) => {
  test('shows on its closed item, in the count and in an alert that opens the item', async () => {
    const mailroom = await createTestMailroom();

    const item = await runWithReply(mailroom, 550, () => closeItem(mailroom));

    expect(await mailroom.getItem(item.id)).toMatchObject({emailFailure: {kind, reason: 'rejected'}});
    expect(await mailroom.call(getHomeCounts, {})).toMatchObject({emailFailed: 1});
    expect(getStaffAlerts(mailroom)).toMatchObject([{title: 'email_failed', body: {kind}, itemId: item.id}]);
  });

  test('is sent by Resend, which clears the failure', async () => {
    const mailroom = await createTestMailroom();
    const item = await runWithReply(mailroom, 550, () => closeItem(mailroom));

    await mailroom.call(resolveEmailFailure, await getFailureRequest(mailroom, item, 'resend'));

    expect(mailroom.inbox.emails).toMatchObject([{subject}]);
    expect(await mailroom.getItem(item.id)).toMatchObject({emailFailure: null});
  });

  test('is resent to the kept record after a merge', async () => {
    const mailroom = await createTestMailroom();
    const item = await runWithReply(mailroom, 550, () => closeItem(mailroom));
    const kept = await mailroom.addRecipient({email: 'kept@example.com'});
    await mailroom.call(mergeRecipients, {keptId: kept.id, mergedId: item.recipientId}, mailroom.admin);

    await mailroom.call(resolveEmailFailure, await getFailureRequest(mailroom, item, 'resend'));

    expect(mailroom.inbox.emails).toMatchObject([{address: 'kept@example.com', subject}]);
  });
});

test('Resend of a refused arrival announces all of its items in one e-mail', async () => {
  const mailroom = await createTestMailroom();
  const {recipient, item} = await addDelivery(mailroom);
  const otherItem = await mailroom.addItem({status: 'awaiting_notification', recipientId: recipient.id});
  await failNotification(mailroom, 550);

  await mailroom.call(resolveEmailFailure, await getFailureRequest(mailroom, item, 'resend'));

  expect(mailroom.inbox.emails).toMatchObject([{subject: 'You have 2 packages waiting'}]);
  expect(await mailroom.getItem(otherItem.id)).toMatchObject({status: 'awaiting_pickup', emailFailure: null});
});

test('during a backoff, neither a repeated Resend nor the retry job sends a second e-mail', async () => {
  const mailroom = await createTestMailroom();
  const {item} = await addDelivery(mailroom);
  await failNotification(mailroom, 451);
  const request = await getFailureRequest(mailroom, item, 'resend');

  await mailroom.call(resolveEmailFailure, request);
  await mailroom.call(resolveEmailFailure, request, mailroom.admin);
  await runRetryJob(mailroom);

  expect(mailroom.inbox.emails).toHaveLength(1);
});

test.each([451, 550])('correcting the address after reply %i sends one e-mail, to the new address', async reply => {
  const mailroom = await createTestMailroom();
  const {recipient, item} = await addDelivery(mailroom);
  await failNotification(mailroom, reply);
  const fields = {name: recipient.name, email: 'ana@example.com', unit: null, businessName: null};

  await mailroom.call(updateRecipient, {recipientId: recipient.id, fields}, mailroom.admin);

  expect(mailroom.inbox.emails).toMatchObject([{address: 'ana@example.com', subject: 'You have 1 package waiting'}]);
  expect(await mailroom.getItem(item.id)).toMatchObject({status: 'awaiting_pickup', emailFailure: null});
});

test('a refused e-mail about no item needs attention by itself', async () => {
  const mailroom = await createTestMailroom();

  await failInvitation(mailroom);

  expect(await mailroom.listDocuments('outbox')).toMatchObject([{needsAttention: true, failure: {kind: 'invitation'}}]);
});

test('a refused code does not replace the refused answer that its item shows, and needs attention by itself', async () => {
  const mailroom = await createTestMailroom();
  const delivery = await addDelivery(mailroom, {status: 'held'});
  const requestId = await addRequest(mailroom, delivery, {type: 'hold', status: 'completed'});
  mailroom.inbox.setReplyPolicy(() => 550);
  await sendEmail(mailroom, {kind: 'request_resolved', requestId});

  const emailId = await sendEmail(mailroom, {kind: 'new_code', recipientId: delivery.recipient.id});

  const entries = await mailroom.listDocuments('outbox');
  expect(await mailroom.getItem(delivery.item.id)).toMatchObject({emailFailure: {kind: 'request_resolved'}});
  expect(entries.filter(entry => entry.needsAttention)).toMatchObject([{id: emailId}]);
});

test.each([
  ['resend', 'sent'],
  ['dismiss', 'cancelled'],
])('%s leaves an e-mail about no item %s', async (action, expectedStatus) => {
  const mailroom = await createTestMailroom();
  const emailId = await failInvitation(mailroom);

  await mailroom.call(resolveEmailFailure, {emailId, itemId: null, action});

  expect(await mailroom.listDocuments('outbox')).toMatchObject([{status: expectedStatus, needsAttention: false}]);
});

describe('a failure whose outbox entry is past its retention', () => {
  async function addExpiredFailure(mailroom) {
    const item = await runWithReply(mailroom, 550, () => markSent(mailroom));
    await mailroom.dependencies.database.firestore.doc(`outbox/sent-${item.id}`).delete();
    return item;
  }

  test('cannot be resent', async () => {
    const mailroom = await createTestMailroom();
    const item = await addExpiredFailure(mailroom);

    const call = mailroom.call(resolveEmailFailure, await getFailureRequest(mailroom, item, 'resend'));

    await expect(call).rejects.toMatchObject({code: 'email_expired'});
  });

  test('can be dismissed', async () => {
    const mailroom = await createTestMailroom();
    const item = await addExpiredFailure(mailroom);

    await mailroom.call(resolveEmailFailure, await getFailureRequest(mailroom, item, 'dismiss'));

    expect(await mailroom.getItem(item.id)).toMatchObject({emailFailure: null});
  });
});

test("another organisation's e-mail is not found", async () => {
  const [mailroom, otherMailroom] = await Promise.all([createTestMailroom(), createTestMailroom()]);
  const emailId = await failInvitation(otherMailroom);

  const call = mailroom.call(resolveEmailFailure, {emailId, itemId: null, action: 'resend'});

  await expect(call).rejects.toMatchObject({code: 'not_found'});
});
