import {addDelivery, getEventKinds, runRetryJob} from '@postnook/dev/testing/emails';
import {createTestMailroom} from '@postnook/dev/testing/testMailroom';
import {buildActionRequest} from '@postnook/domain/requests/actionRequest';
import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {sendEmail} from '../mail/outbox';
import {notifyAll} from './notifyAll';
import {resendNotification} from './resendNotification';

async function failNotification(mailroom, replyCode) {
  mailroom.inbox.setReplyPolicy(() => replyCode);
  await mailroom.call(notifyAll, {scope: 'ready'});
  mailroom.inbox.setReplyPolicy(() => 250);
}

test('sends the arrival e-mail of a held item again and keeps its status', async () => {
  const mailroom = await createTestMailroom();
  const {item} = await addDelivery(mailroom, {status: 'held'});

  const response = await mailroom.call(resendNotification, {emailId: 'first', itemId: item.id});

  expect(response).toEqual({sentCount: 1, failedCount: 0});
  expect(await mailroom.getItem(item.id)).toMatchObject({status: 'held', pendingEmailId: null});
  expect(await getEventKinds(mailroom, item.id)).toEqual(['email_resent']);
});

test('a repeated call sends nothing more', async () => {
  const mailroom = await createTestMailroom();
  const {item} = await addDelivery(mailroom, {status: 'awaiting_pickup'});

  await mailroom.call(resendNotification, {emailId: 'first', itemId: item.id});
  await mailroom.call(resendNotification, {emailId: 'first', itemId: item.id});

  expect(mailroom.inbox.emails).toHaveLength(1);
});

test("after a refusal, sends all of that e-mail's items to the corrected address", async () => {
  const mailroom = await createTestMailroom();
  const {recipient, item} = await addDelivery(mailroom);
  const otherItem = await mailroom.addItem({status: 'awaiting_notification', recipientId: recipient.id});
  await failNotification(mailroom, 550);
  await mailroom.setDocument(`recipients/${recipient.id}`, {email: 'ana@example.com'});

  await mailroom.call(resendNotification, {emailId: 'first', itemId: item.id});

  expect(mailroom.inbox.emails).toMatchObject([{address: 'ana@example.com', subject: 'You have 2 packages waiting'}]);
  expect(await mailroom.getItem(otherItem.id)).toMatchObject({status: 'awaiting_pickup', emailFailure: null});
});

test('during a backoff, neither a repeated call nor the retry job sends a second e-mail', async () => {
  const mailroom = await createTestMailroom();
  const {item} = await addDelivery(mailroom);
  await failNotification(mailroom, 451);

  await mailroom.call(resendNotification, {emailId: 'first', itemId: item.id});
  await mailroom.call(resendNotification, {emailId: 'first', itemId: item.id});
  await runRetryJob(mailroom);

  expect(mailroom.inbox.emails).toHaveLength(1);
});

test('repeats the refused answer to a request and clears the failure', async () => {
  const mailroom = await createTestMailroom();
  const {orgId, inbox} = mailroom;
  const {recipient, item} = await addDelivery(mailroom, {status: 'held'});
  const id = randomUUID();
  const request = {id, orgId, itemId: item.id, recipientId: recipient.id, type: 'hold', status: 'completed'};
  await mailroom.setDocument(`actionRequests/${id}`, buildActionRequest({...request, createdAt: 0}));
  inbox.setReplyPolicy(() => 550);
  await sendEmail(mailroom.dependencies, {id, orgId, content: {kind: 'request_resolved', requestId: id}});
  inbox.setReplyPolicy(() => 250);

  await mailroom.call(resendNotification, {emailId: 'first', itemId: item.id});

  expect(inbox.emails).toMatchObject([{subject: 'Your package is on hold'}]);
  expect(await mailroom.getItem(item.id)).toMatchObject({emailFailure: null});
});

test.each([
  [{status: 'picked_up'}, 'item_closed'],
  [{status: 'unmatched', recipientId: null}, 'recipient_required'],
  [{status: 'draft', direction: 'outbound'}, 'status_conflict'],
])('refuses an item with %j as %s', async (fields, expectedCode) => {
  const mailroom = await createTestMailroom();
  const {item} = await addDelivery(mailroom, fields);

  const call = mailroom.call(resendNotification, {emailId: 'first', itemId: item.id});

  await expect(call).rejects.toMatchObject({code: expectedCode});
});

test("another organisation's item is not found", async () => {
  const [mailroom, otherMailroom] = await Promise.all([createTestMailroom(), createTestMailroom()]);
  const {item} = await addDelivery(otherMailroom);

  const call = mailroom.call(resendNotification, {emailId: 'first', itemId: item.id});

  await expect(call).rejects.toMatchObject({code: 'not_found'});
});
