import {expect, test} from 'vitest';
import {chunkByRecipient} from './groupByRecipient';

/** The first letter of an item's id is its recipient's id. */
function buildItems(...itemIds) {
  return itemIds.map(id => ({id, recipientId: id[0]}));
}

test('a chunk ends before a recipient whose items do not all fit in it', () => {
  expect(chunkByRecipient(buildItems('a1', 'b1', 'a2', 'b2', 'c1'), 3)).toEqual([
    ['a1', 'a2'],
    ['b1', 'b2', 'c1'],
  ]);
});

test('a recipient with more than maxSize items spans several chunks', () => {
  expect(chunkByRecipient(buildItems('a1', 'a2', 'a3'), 2)).toEqual([['a1', 'a2'], ['a3']]);
});
