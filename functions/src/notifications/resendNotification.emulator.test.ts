import {addDelivery, getEventKinds} from '@postnook/dev/testing/emails';
import {createTestMailroom} from '@postnook/dev/testing/testMailroom';
import {expect, test} from 'vitest';
import {resendNotification} from './resendNotification';

test('sends the arrival e-mail of a held item again and keeps its status', async () => {
  const mailroom = await createTestMailroom();
  const {item} = await addDelivery(mailroom, {status: 'held'});

  await mailroom.call(resendNotification, {emailId: 'first', itemId: item.id});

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

test.each([
  [{status: 'picked_up'}, 'item_closed'],
  [{status: 'awaiting_pickup', isMissing: true}, 'item_missing'],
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
