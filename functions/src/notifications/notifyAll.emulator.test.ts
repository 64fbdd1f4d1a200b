import {addItemsInBatch} from '@postnook/dev/testing/addItemsInBatch';
import {addDeliveries, addDelivery, runRetryJob} from '@postnook/dev/testing/emails';
import {createTestMailroom} from '@postnook/dev/testing/testMailroom';
import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {changeItems} from '../itemActions/changeItems';
import {notifyAll} from './notifyAll';

async function addBatch(mailroom) {
  const batchId = randomUUID();
  await mailroom.addBatch({id: batchId});
  return batchId;
}

async function getStatuses(mailroom) {
  return (await mailroom.listDocuments('items')).map(item => item.status);
}

test('a batch of 3 items for 2 recipients sends 2 e-mails and leaves the items awaiting pickup', async () => {
  const mailroom = await createTestMailroom();
  const batchId = await addBatch(mailroom);
  const [{recipient}] = await addDeliveries(mailroom, 2, {batchId, inReview: true});
  await mailroom.addItem({status: 'awaiting_notification', recipientId: recipient.id, batchId, inReview: true});

  const response = await mailroom.call(notifyAll, {scope: 'batch', batchId});

  expect(response).toMatchObject({queuedCount: 2, alreadyQueuedCount: 0});
  expect(mailroom.inbox.emails.map(email => email.subject).sort()).toEqual([
    'You have 1 package waiting',
    'You have 2 packages waiting',
  ]);
  expect(await getStatuses(mailroom)).toEqual(['awaiting_pickup', 'awaiting_pickup', 'awaiting_pickup']);
});

test('notifying a batch ends its review and leaves an unmatched item unmatched', async () => {
  const mailroom = await createTestMailroom();
  const batchId = await addBatch(mailroom);
  const item = await mailroom.addItem({batchId, inReview: true});

  await mailroom.call(notifyAll, {scope: 'batch', batchId});

  expect(await mailroom.listDocuments('batches')).toMatchObject([{open: false}]);
  expect(await mailroom.getItem(item.id)).toMatchObject({status: 'unmatched', inReview: false});
});

test('scope ready leaves out the items that are in review', async () => {
  const mailroom = await createTestMailroom();
  const {recipient} = await addDelivery(mailroom);
  await addDelivery(mailroom, {inReview: true});

  await mailroom.call(notifyAll, {scope: 'ready'});

  expect(mailroom.inbox.emails.map(email => email.address)).toEqual([recipient.email]);
});

test('the history names the staff member who notified', async () => {
  const mailroom = await createTestMailroom();
  await addDelivery(mailroom);

  await mailroom.call(notifyAll, {scope: 'ready'});

  expect(await mailroom.listDocuments('itemEvents')).toMatchObject([{kind: 'notify', actorName: 'Jo Marsh'}]);
});

test('a second tap sends nothing', async () => {
  const mailroom = await createTestMailroom();
  const {item} = await addDelivery(mailroom);
  await mailroom.call(notifyAll, {scope: 'items', itemIds: [item.id]});

  const response = await mailroom.call(notifyAll, {scope: 'items', itemIds: [item.id]});

  expect(response).toMatchObject({queuedCount: 0, alreadyQueuedCount: 0});
  expect(mailroom.inbox.emails).toHaveLength(1);
});

test('returns while the mail server gives no reply', async () => {
  const mailroom = await createTestMailroom();
  await addDeliveries(mailroom, 2);
  mailroom.inbox.setReplyPolicy(() => new Promise(() => {}));

  const response = await mailroom.callWithoutDelivery(notifyAll, {scope: 'ready'});

  expect(response).toMatchObject({queuedCount: 2, alreadyQueuedCount: 0});
});

test('a second tap reports the e-mails that have not gone out, and adds them to its group', async () => {
  const mailroom = await createTestMailroom();
  await addDelivery(mailroom);
  mailroom.disableTrigger();
  const firstResponse = await mailroom.call(notifyAll, {scope: 'ready'});

  const response = await mailroom.call(notifyAll, {scope: 'ready'});

  expect(response).toMatchObject({queuedCount: 0, alreadyQueuedCount: 1});
  expect(await mailroom.listDocuments('outbox')).toMatchObject([{groupIds: [firstResponse.groupId, response.groupId]}]);
});

test('two phones at once send each e-mail once', async () => {
  const mailroom = await createTestMailroom();
  await addDeliveries(mailroom, 4);

  await Promise.all([
    mailroom.call(notifyAll, {scope: 'ready'}),
    mailroom.call(notifyAll, {scope: 'ready'}, mailroom.admin),
  ]);

  expect(mailroom.inbox.emails).toHaveLength(4);
  expect(new Set(await getStatuses(mailroom))).toEqual(new Set(['awaiting_pickup']));
});

test('a tap during a backoff sends the waiting e-mail at once', async () => {
  const mailroom = await createTestMailroom();
  await addDelivery(mailroom);
  mailroom.inbox.setReplyPolicy(() => 451);
  await mailroom.call(notifyAll, {scope: 'ready'});
  mailroom.inbox.setReplyPolicy(() => 250);

  await mailroom.call(notifyAll, {scope: 'ready'});

  expect(await mailroom.listDocuments('outbox')).toMatchObject([{status: 'sent', attemptCount: 2}]);
});

describe('a missing item', () => {
  function markFound({call}, {id}) {
    return call(changeItems, {changeId: randomUUID(), itemIds: [id], change: {action: 'found', location: 'A3'}});
  }

  test.each(['ready', 'batch', 'items'])('is left out of scope %s', async scope => {
    const mailroom = await createTestMailroom();
    const batchId = await addBatch(mailroom);
    const {item} = await addDelivery(mailroom, {batchId, isMissing: true});

    const response = await mailroom.call(notifyAll, {scope, batchId, itemIds: [item.id]});

    expect([response.queuedCount, mailroom.inbox.emails]).toEqual([0, []]);
  });

  test('is not counted among what waits in all', async () => {
    const mailroom = await createTestMailroom();
    const {recipient} = await addDelivery(mailroom);
    await mailroom.addItem({status: 'awaiting_pickup', recipientId: recipient.id, isMissing: true});

    await mailroom.call(notifyAll, {scope: 'ready'});

    expect(mailroom.inbox.emails).toMatchObject([{subject: 'You have 1 package waiting'}]);
  });

  test('is announced by the first call after it is found', async () => {
    const mailroom = await createTestMailroom();
    const {item} = await addDelivery(mailroom, {isMissing: true});
    await mailroom.call(notifyAll, {scope: 'ready'});
    await markFound(mailroom, item);

    await mailroom.call(notifyAll, {scope: 'ready'});

    expect(mailroom.inbox.emails).toHaveLength(1);
  });

  test('is dropped from a delayed e-mail, and awaits notification again', async () => {
    const mailroom = await createTestMailroom();
    const {item} = await addDelivery(mailroom);
    mailroom.inbox.setReplyPolicy(() => 451);
    await mailroom.call(notifyAll, {scope: 'ready'});
    mailroom.inbox.setReplyPolicy(() => 250);
    await mailroom.setDocument(`items/${item.id}`, {isMissing: true});

    await runRetryJob(mailroom);

    expect(mailroom.inbox.emails).toEqual([]);
    expect(await mailroom.getItem(item.id)).toMatchObject({
      status: 'awaiting_notification',
      pendingEmailId: null,
      emailFailure: null,
    });
  });
});

async function addRecipientWithItems(mailroom, itemCount, recipientFields = {}) {
  const recipient = await mailroom.addRecipient(recipientFields);
  const fields = {status: 'awaiting_notification', recipientId: recipient.id};
  await addItemsInBatch(mailroom.dependencies, mailroom.orgId, Array(itemCount).fill(fields));
  return recipient;
}

test('one call announces more than 200 items, with one e-mail for each recipient', async () => {
  const mailroom = await createTestMailroom();
  await addRecipientWithItems(mailroom, 101);
  await addRecipientWithItems(mailroom, 101);

  await mailroom.call(notifyAll, {scope: 'ready'});

  expect(mailroom.inbox.emails.map(email => email.subject)).toEqual([
    'You have 101 packages waiting',
    'You have 101 packages waiting',
  ]);
});

test('a selection of more than 200 items gives each recipient one e-mail', async () => {
  const mailroom = await createTestMailroom();
  await addRecipientWithItems(mailroom, 101);
  await addRecipientWithItems(mailroom, 101);
  const itemIds = (await mailroom.listDocuments('items')).map(item => item.id);

  await mailroom.call(notifyAll, {scope: 'items', itemIds});

  expect([mailroom.inbox.emails.length, [...new Set(await getStatuses(mailroom))]]).toEqual([2, ['awaiting_pickup']]);
});

test.each([451, 550])('200 items whose e-mail keeps getting reply %i do not block a later item', async replyCode => {
  const mailroom = await createTestMailroom();
  const refusedRecipient = await addRecipientWithItems(mailroom, 200, {id: `a-${randomUUID()}`});
  mailroom.inbox.setReplyPolicy(address => (address === refusedRecipient.email ? replyCode : 250));
  await mailroom.call(notifyAll, {scope: 'ready'});
  const {item} = await addDelivery(mailroom, {id: `z-${randomUUID()}`}, {id: `z-${randomUUID()}`});

  await mailroom.call(notifyAll, {scope: 'ready'});

  expect(await mailroom.getItem(item.id)).toMatchObject({status: 'awaiting_pickup'});
});

test("another organisation's item is not found", async () => {
  const [mailroom, otherMailroom] = await Promise.all([createTestMailroom(), createTestMailroom()]);
  const {item} = await addDelivery(otherMailroom);

  const call = mailroom.call(notifyAll, {scope: 'items', itemIds: [item.id]});

  await expect(call).rejects.toMatchObject({code: 'not_found'});
});
