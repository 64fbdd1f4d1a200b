import {randomUUID} from 'node:crypto';
import {addItemsInBatch} from '@postnook/dev/testing/addItemsInBatch';
import {createTestMailroom} from '@postnook/dev/testing/testMailroom';
import {expect, test} from 'vitest';
import {changeItems} from '../itemActions/changeItems';
import {finishShelfCheck} from './finishShelfCheck';
import {renameShelf} from './renameShelf';
import {ITEMS_PER_TRANSACTION} from './shelfItems';

function buildRequest(seenItems, notSeenItems) {
  const observe = isSeen => item => ({itemId: item.id, shelfVersion: item.shelfVersion, isSeen});
  const observations = [...seenItems.map(observe(true)), ...notSeenItems.map(observe(false))];
  return {mailroomId: 'main', shelf: 'A3', observations};
}

test('flags what was not seen once, however often the request arrives', async () => {
  const {call, addItem, getItem, listDocuments} = await createTestMailroom();
  const [seenItem, notSeenItem] = await Promise.all([addItem({location: 'A3'}), addItem({location: 'A3'})]);
  const request = buildRequest([seenItem], [notSeenItem]);

  await call(finishShelfCheck, request);
  const counts = await call(finishShelfCheck, request);

  expect(counts).toEqual({foundCount: 1, missingCount: 1});
  expect(await getItem(notSeenItem.id)).toMatchObject({isMissing: true});
  expect(await listDocuments('itemEvents')).toMatchObject([
    {itemId: notSeenItem.id, kind: 'missing', actorName: 'Jo Marsh', parameters: {location: 'A3'}},
  ]);
});

test('stores the newest check of a shelf, with its time and its checker', async () => {
  const {call, admin, clock, listDocuments} = await createTestMailroom();
  await call(finishShelfCheck, buildRequest([], []));
  clock.setTime(5000);

  await call(finishShelfCheck, buildRequest([], []), admin);

  expect(await listDocuments('shelfChecks')).toMatchObject([
    {shelf: 'A3', checkedAt: 5000, checkedByName: 'Alex Moreno'},
  ]);
});

test('two people who check half of a large shelf each leave nothing missing', async () => {
  const {call, admin, dependencies, orgId, listDocuments} = await createTestMailroom();
  await addItemsInBatch(dependencies, orgId, Array(ITEMS_PER_TRANSACTION + 2).fill({location: 'A3'}));
  const items = await listDocuments('items');

  await call(finishShelfCheck, buildRequest(items.slice(0, 10), items.slice(10)));
  const counts = await call(finishShelfCheck, buildRequest(items.slice(10), items.slice(0, 10)), admin);

  expect(counts).toEqual({foundCount: 27, missingCount: 0});
});

test.each([{action: 'discard'}, {action: 'move', location: 'C2'}, {action: 'found', location: 'A3'}])(
  'does not flag an item after a colleague’s %j',
  async change => {
    const {call, admin, addItem, getItem} = await createTestMailroom();
    const item = await addItem({location: 'A3'});
    await call(changeItems, {changeId: randomUUID(), itemIds: [item.id], change}, admin);

    await call(finishShelfCheck, buildRequest([], [item]));

    expect(await getItem(item.id)).toMatchObject({isMissing: false});
  },
);

test('applies to a shelf that was renamed during the check', async () => {
  const {call, admin, addItem, listDocuments} = await createTestMailroom({shelves: ['A3']});
  const item = await addItem({location: 'A3'});
  await call(renameShelf, {mailroomId: 'main', oldName: 'A3', newName: 'B3'}, admin);

  await call(finishShelfCheck, buildRequest([], [item]));

  expect(await listDocuments('shelfChecks')).toMatchObject([{shelf: 'B3', missingCount: 1}]);
});
