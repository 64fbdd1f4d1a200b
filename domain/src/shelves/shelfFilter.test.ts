import {expect, test} from 'vitest';
import {DEFAULT_ITEM_FILTER} from '../items/itemFilter';
import {setFilterShelf, setFilterStatus} from './shelfFilter';

const shelf = {name: 'A3'};

test.each([
  ['stale', 'stale'],
  ['held', 'held'],
  ['all', 'open'],
  ['picked_up', 'open'],
  ['missing', 'open'],
])('choosing a shelf turns status %s into %s', (status, expectedStatus) => {
  expect(setFilterShelf({...DEFAULT_ITEM_FILTER, status}, shelf)).toMatchObject({shelf, status: expectedStatus});
});

test.each([
  ['held', shelf],
  ['closed', null],
])('choosing status %s leaves the shelf %j', (status, expectedShelf) => {
  expect(setFilterStatus({...DEFAULT_ITEM_FILTER, shelf}, status)).toMatchObject({shelf: expectedShelf, status});
});
