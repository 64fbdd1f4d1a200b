import {randomUUID} from 'node:crypto';
import {createTestMailroom} from '@postnook/dev/testing/testMailroom';
import {describe, expect, test} from 'vitest';
import {addItem} from '../intake/addItem';
import {updateItem} from '../intake/updateItem';
import {changeItems} from '../itemActions/changeItems';
import {logItemAgain} from '../itemActions/logItemAgain';
import {notifyAll} from '../notifications/notifyAll';
import {updateRecipient} from '../recipients/updateRecipient';
import {getHomeCounts} from './getHomeCounts';

async function setUpMailroom(recipientFields = {}) {
  const mailroom = await createTestMailroom();
  const recipient = await mailroom.addRecipient(recipientFields);
  return {
    ...mailroom,
    recipient,
    getCounts: () => mailroom.call(getHomeCounts, {}),
    addReadyItem: (fields = {}) =>
      mailroom.addItem({status: 'awaiting_notification', recipientId: recipient.id, ...fields}),

    async addItemByHand(details = {}) {
      const itemId = randomUUID();
      await mailroom.call(addItem, {itemId, batchId: null, details, recipientId: recipient.id});
      return itemId;
    },
  };
}

describe('duplicateItemIds', () => {
  test('holds a copy among many ready items', async () => {
    const {addReadyItem, addItemByHand, getCounts} = await setUpMailroom();
    await Promise.all([1, 2, 3, 4, 5, 6].map(index => addReadyItem({trackingNumber: `TBA${index}`, receivedAt: 1})));

    const copyId = await addItemByHand({trackingNumber: 'TBA1'});

    expect(await getCounts()).toMatchObject({readyToNotify: 7, duplicateItemIds: [copyId]});
  });

  test('holds an item that an edit of another item has made a copy', async () => {
    const {addReadyItem, call, getCounts} = await setUpMailroom();
    const original = await addReadyItem({status: 'awaiting_pickup', notifiedAt: 1});
    const copy = await addReadyItem({trackingNumber: 'TBA1'});

    await call(updateItem, {itemId: original.id, details: {trackingNumber: 'TBA1'}});

    expect(await getCounts()).toMatchObject({duplicateItemIds: [copy.id]});
  });

  test('holds an item that is logged again while its tracking number is open', async () => {
    const {addReadyItem, call, getCounts} = await setUpMailroom();
    const closedItem = await addReadyItem({status: 'discarded', closedAt: 1, trackingNumber: 'TBA1'});
    await addReadyItem({trackingNumber: 'TBA1', receivedAt: 1});

    const {itemId} = await call(logItemAgain, {itemId: randomUUID(), closedItemId: closedItem.id});

    expect(await getCounts()).toMatchObject({duplicateItemIds: [itemId]});
  });

  test('drops a copy whose original is removed', async () => {
    const {addReadyItem, addItemByHand, call, getCounts} = await setUpMailroom();
    const original = await addReadyItem({trackingNumber: 'TBA1', receivedAt: 1});
    await addItemByHand({trackingNumber: 'TBA1'});

    await call(changeItems, {changeId: randomUUID(), itemIds: [original.id], change: {action: 'remove'}});

    expect(await getCounts()).toMatchObject({readyToNotify: 1, duplicateItemIds: []});
  });
});

describe('inPerson', () => {
  test('counts the item of a recipient without an address', async () => {
    const {addItemByHand, getCounts} = await setUpMailroom({email: null});

    await addItemByHand();

    expect(await getCounts()).toMatchObject({readyToNotify: 1, inPerson: 1});
  });

  test.each([
    [null, 'ida@example.com', 0],
    ['ida@example.com', null, 1],
  ])('follows a change of address from %s to %s', async (oldEmail, email, expectedCount) => {
    const {addItemByHand, call, getCounts, recipient, admin} = await setUpMailroom({email: oldEmail});
    await addItemByHand();

    await call(
      updateRecipient,
      {recipientId: recipient.id, fields: {name: 'Ida Olsen', unit: null, businessName: null, email}},
      admin,
    );

    expect(await getCounts()).toMatchObject({inPerson: expectedCount});
  });

  test('counts an item from before the flag once Notify all has left it out', async () => {
    const {addReadyItem, call, getCounts} = await setUpMailroom({email: null});
    await addReadyItem({isInPerson: false});

    await call(notifyAll, {scope: 'ready'});

    expect(await getCounts()).toMatchObject({inPerson: 1});
  });
});

test('a missing ready item counts as readyMissing only', async () => {
  const {addReadyItem, getCounts} = await setUpMailroom();
  await addReadyItem({trackingNumber: 'TBA1', receivedAt: 1});
  await addReadyItem({isMissing: true, trackingNumber: 'TBA1', mayHaveDuplicate: true});
  await addReadyItem({isMissing: true, isInPerson: true});

  expect(await getCounts()).toMatchObject({readyToNotify: 3, readyMissing: 2, inPerson: 0, duplicateItemIds: []});
});
