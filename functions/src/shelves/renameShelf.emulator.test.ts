import {randomUUID} from 'node:crypto';
import {addItemsInBatch} from '@postnook/dev/testing/addItemsInBatch';
import {TWO_MAILROOMS} from '@postnook/dev/testing/mailrooms';
import {createTestMailroom} from '@postnook/dev/testing/testMailroom';
import {expect, test} from 'vitest';
import {addItem} from '../intake/addItem';
import {extractItem} from '../intake/extractItem';
import {updateItem} from '../intake/updateItem';
import {logItemAgain} from '../itemActions/logItemAgain';
import {finishShelfCheck} from './finishShelfCheck';
import {renameShelf} from './renameShelf';
import {ITEMS_PER_TRANSACTION} from './shelfItems';

const RENAME = {mailroomId: 'main', oldName: 'A1', newName: 'Cage 1/2'};

test('carries more items than one transaction holds, and records it in their history', async () => {
  const {call, admin, dependencies, orgId, listDocuments} = await createTestMailroom({shelves: ['A1', 'A2']});
  const itemCount = ITEMS_PER_TRANSACTION + 2;
  await addItemsInBatch(dependencies, orgId, Array(itemCount).fill({location: 'A1'}));

  await call(renameShelf, RENAME, admin);

  expect(await listDocuments('items')).toMatchObject(Array(itemCount).fill({location: 'Cage 1/2'}));
  expect(await listDocuments('itemEvents')).toMatchObject(Array(itemCount).fill({kind: 'shelf_renamed'}));
  expect(await listDocuments('organisations')).toMatchObject([{mailrooms: [{shelves: ['Cage 1/2', 'A2']}]}]);
});

test.each([
  ['another shelf', {location: 'A2'}],
  ['another mailroom', {location: 'A1', mailroomId: 'north'}],
  ['a closed item', {location: 'A1', status: 'picked_up', closedAt: 1}],
])('leaves %s as it is', async (_description, fields) => {
  const mailroom = await createTestMailroom(TWO_MAILROOMS);
  const item = await mailroom.addItem(fields);

  await mailroom.call(renameShelf, RENAME, mailroom.admin);

  expect(await mailroom.getItem(item.id)).toMatchObject(item);
});

test('a repeat carries the items that an interrupted call left', async () => {
  const mailroom = await createTestMailroom({shelves: ['A1']});
  await mailroom.call(renameShelf, RENAME, mailroom.admin);
  const item = await mailroom.addItem({location: 'A1'});

  await mailroom.call(renameShelf, RENAME, mailroom.admin);

  expect(await mailroom.getItem(item.id)).toMatchObject({location: 'Cage 1/2'});
});

test('the shelf keeps its last check, also after a repeat', async () => {
  const {call, admin, listDocuments} = await createTestMailroom({shelves: ['A1']});
  await call(finishShelfCheck, {mailroomId: 'main', shelf: 'A1', observations: []});

  await call(renameShelf, RENAME, admin);
  await call(renameShelf, RENAME, admin);

  expect(await listDocuments('shelfChecks')).toMatchObject([{shelf: 'Cage 1/2', checkedByName: 'Jo Marsh'}]);
});

test.each([
  [
    'a photo that waited offline',
    async ({call, addPhoto, staff}) => {
      const capture = {direction: 'inbound', batchId: null, takenBy: staff.id, takenAt: 1};
      await call(extractItem, {...capture, itemId: await addPhoto(), location: 'A1'});
    },
  ],
  [
    'a package added by hand',
    ({call}) => call(addItem, {itemId: randomUUID(), batchId: null, recipientId: null, details: {location: 'A1'}}),
  ],
  [
    'an edit that waited offline',
    async mailroom => mailroom.call(updateItem, {itemId: (await mailroom.addItem()).id, details: {location: 'A1'}}),
  ],
  [
    'a package that is logged again',
    async mailroom => {
      const closedItem = await mailroom.addItem({location: 'A1', status: 'picked_up', closedAt: 1});
      await mailroom.call(logItemAgain, {itemId: randomUUID(), closedItemId: closedItem.id, mailroomId: 'main'});
    },
  ],
])('%s with the old name gets the new one', async (_description, shelveItem) => {
  const mailroom = await createTestMailroom({shelves: ['A1']});
  await mailroom.call(renameShelf, RENAME, mailroom.admin);

  await shelveItem(mailroom);

  const openItems = (await mailroom.listDocuments('items')).filter(item => item.closedAt === null);
  expect(openItems).toMatchObject([{location: 'Cage 1/2'}]);
});
