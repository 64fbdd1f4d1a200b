import {addDelivery} from '@postnook/dev/testing/emails';
import {createTestMailroom} from '@postnook/dev/testing/testMailroom';
import {expect, test} from 'vitest';
import {keepDuplicate} from '../intake/keepDuplicate';
import {notifyAll} from './notifyAll';

async function addCopy() {
  const mailroom = await createTestMailroom();
  const {id: batchId} = await mailroom.addBatch();
  await mailroom.addItem({trackingNumber: 'TBA1', receivedAt: 1});
  const {item} = await addDelivery(mailroom, {trackingNumber: 'TBA1', batchId});
  return {...mailroom, batchId, item};
}

test.each(['batch', 'ready'])('the scope %s leaves a flagged copy out, and counts it', async scope => {
  const {call, batchId, inbox} = await addCopy();

  expect(await call(notifyAll, {scope, batchId})).toMatchObject({duplicateCount: 1});
  expect(inbox.emails).toEqual([]);
});

test('a copy that staff have kept is announced', async () => {
  const {call, item, inbox} = await addCopy();
  await call(keepDuplicate, {itemId: item.id});

  await call(notifyAll, {scope: 'ready'});

  expect(inbox.emails).toHaveLength(1);
});

test('a flagged copy that staff name is announced', async () => {
  const {call, item, inbox} = await addCopy();

  await call(notifyAll, {scope: 'items', itemIds: [item.id]});

  expect(inbox.emails).toHaveLength(1);
});
