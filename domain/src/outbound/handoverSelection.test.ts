import fc from 'fast-check';
import {expect, test} from 'vitest';
import {buildItem} from '../items/item';
import {createRows} from '../pickups/pickupSelection';
import {isHandoverRowSelected, reduceHandoverRows} from './handoverSelection';

const ITEMS = ['a', 'b', 'c'].map(id =>
  buildItem({id, orgId: 'org', direction: 'outbound', createdBy: 'jo', receivedAt: 0}),
);

const getSelectedIds = rows => rows.filter(isHandoverRowSelected).map(row => row.item.id);

test('the first list starts selected, and a tap deselects one item', () => {
  const rows = reduceHandoverRows(createRows(ITEMS), {type: 'toggle_item', itemId: 'b'});

  expect(getSelectedIds(rows)).toEqual(['a', 'c']);
});

test('a missing item starts unselected', () => {
  expect(getSelectedIds(createRows([ITEMS[0], {...ITEMS[1], isMissing: true}]))).toEqual(['a']);
});

test('a new list selects nothing, and deselects only the items that it lacks', () => {
  const lists = fc.subarray(ITEMS);
  const property = fc.property(lists, fc.array(lists), (firstList, laterLists) => {
    const rows = laterLists.reduce(
      (current, items) => reduceHandoverRows(current, {type: 'receive_items', items}),
      createRows(firstList),
    );

    const expectedItems = firstList.filter(item => laterLists.every(items => items.includes(item)));
    expect(getSelectedIds(rows)).toEqual(expectedItems.map(item => item.id));
  });
  fc.assert(property, {seed: 1});
});
