import {createTestMailroom} from '@postnook/dev/testing/testMailroom';
import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {logItemAgain} from './logItemAgain';

async function logAgain({call, getItem}, closedItem, itemId = randomUUID()) {
  const response = await call(logItemAgain, {itemId, closedItemId: closedItem.id});
  return getItem(response.itemId);
}

test('creates a linked item that awaits notification for the same recipient', async () => {
  const mailroom = await createTestMailroom();
  const {id: recipientId} = await mailroom.addRecipient();
  const closedItem = await mailroom.addItem({status: 'picked_up', recipientId, carrier: 'UPS', pickupProofId: 'proof'});

  expect(await logAgain(mailroom, closedItem)).toMatchObject({
    status: 'awaiting_notification',
    previousItemId: closedItem.id,
    recipientId,
    carrier: 'UPS',
    pickupProofId: null,
  });
});

test('leaves the closed item as it is', async () => {
  const mailroom = await createTestMailroom();
  const closedItem = await mailroom.addItem({status: 'discarded'});

  await logAgain(mailroom, closedItem);

  expect(await mailroom.getItem(closedItem.id)).toMatchObject(closedItem);
});

test('leaves the new item unmatched when its recipient is archived', async () => {
  const mailroom = await createTestMailroom();
  const recipient = await mailroom.addRecipient({archived: true});
  const closedItem = await mailroom.addItem({status: 'returned', recipientId: recipient.id});

  expect(await logAgain(mailroom, closedItem)).toMatchObject({status: 'unmatched', recipientId: null});
});

test('logs a sent item again as a draft with its sender', async () => {
  const mailroom = await createTestMailroom();
  const {id: recipientId} = await mailroom.addRecipient();
  const closedItem = await mailroom.addItem({direction: 'outbound', status: 'sent', recipientId});

  expect(await logAgain(mailroom, closedItem)).toMatchObject({status: 'draft', direction: 'outbound', recipientId});
});

test('the new item keeps its photo when the closed item’s is deleted', async () => {
  const mailroom = await createTestMailroom();
  const {mediaStore} = mailroom.dependencies;
  const closedItem = await mailroom.addItem({status: 'discarded', photoKey: await mailroom.addPhoto()});
  const item = await logAgain(mailroom, closedItem);

  await mediaStore.deleteMedia(mailroom.orgId, closedItem.photoKey);

  expect(await mediaStore.getMedia(mailroom.orgId, item.photoKey)).toMatchObject({mime: 'image/jpeg'});
});

test('logs an item whose photo has been deleted', async () => {
  const mailroom = await createTestMailroom();
  const closedItem = await mailroom.addItem({status: 'discarded', photoKey: randomUUID()});

  expect(await logAgain(mailroom, closedItem)).toMatchObject({status: 'unmatched', photoKey: null});
});

test('a repeated request writes nothing more', async () => {
  const mailroom = await createTestMailroom();
  const closedItem = await mailroom.addItem({status: 'discarded'});
  const item = await logAgain(mailroom, closedItem);

  await logAgain(mailroom, closedItem, item.id);

  expect(await mailroom.listDocuments('itemEvents')).toMatchObject([{kind: 'logged_again'}]);
});

test('a second request gets the copy that is already open', async () => {
  const mailroom = await createTestMailroom();
  const closedItem = await mailroom.addItem({status: 'discarded', photoKey: await mailroom.addPhoto()});
  const firstCopy = await logAgain(mailroom, closedItem);

  expect(await logAgain(mailroom, closedItem)).toEqual(firstCopy);
});

test('two requests at once make one copy', async () => {
  const mailroom = await createTestMailroom();
  const closedItem = await mailroom.addItem({status: 'discarded'});

  await Promise.all([logAgain(mailroom, closedItem), logAgain(mailroom, closedItem)]);

  expect(await mailroom.listDocuments('itemEvents')).toMatchObject([{kind: 'logged_again'}]);
});

test('refuses an open item', async () => {
  const mailroom = await createTestMailroom();

  await expect(logAgain(mailroom, await mailroom.addItem())).rejects.toMatchObject({code: 'status_conflict'});
});

test('refuses to overwrite another organisation’s item', async () => {
  const [mailroom, otherMailroom] = await Promise.all([createTestMailroom(), createTestMailroom()]);
  const closedItem = await mailroom.addItem({status: 'discarded'});
  const otherItem = await otherMailroom.addItem();

  await expect(logAgain(mailroom, closedItem, otherItem.id)).rejects.toMatchObject({code: 'not_found'});
});
