import fc from 'fast-check';
import {expect, test} from 'vitest';
import {compareNewestFirst} from './itemOrder';
import {ITEM_PAGE_SIZE, startItemPager} from './itemPager';

/** Runs a pager over an in-memory list, whose listeners hear of changes on `flush`. */
function startList(itemCount) {
  const items = Array.from({length: itemCount}, (_, index) => ({id: `item-${index}`, receivedAt: index % 25}));
  const listeners = new Set();
  const state = {list: null, readCount: 0};

  function readPage({after, through}) {
    return items
      .sort(compareNewestFirst)
      .filter(item => !after || compareNewestFirst(item, after) > 0)
      .filter((item, index) => (through ? compareNewestFirst(item, through) <= 0 : index < ITEM_PAGE_SIZE));
  }
  function watchPage(range, onItems) {
    const listener = () => onItems(readPage(range));
    state.readCount += readPage(range).length;
    listeners.add(listener);
    return () => listeners.delete(listener);
  }
  const flush = () => listeners.forEach(listener => listener());
  const pager = startItemPager(watchPage, list => (state.list = list));
  flush();

  function loadMore() {
    pager.loadMore();
    flush();
  }
  return {items, listeners, state, pager, flush, loadMore};
}

test('starts with one page', () => {
  const {list} = startList(50).state;

  expect([list.items.length, list.hasMore]).toEqual([20, true]);
});

test('reports the end after the last page', () => {
  const {state, loadMore} = startList(30);

  loadMore();

  expect([state.list.items.length, state.list.hasMore]).toEqual([30, false]);
});

test('a late page reads 40 items, however many came before', () => {
  const {state, loadMore} = startList(200);
  for (let pageCount = 1; pageCount < 6; pageCount++) loadMore();
  state.readCount = 0;

  loadMore();

  expect(state.readCount).toBe(40);
});

test('ignores loadMore while a page is loading', () => {
  const {state, pager, loadMore} = startList(100);
  pager.loadMore();

  loadMore();

  expect(state.list.items).toHaveLength(40);
});

test('leaves no listener after it stops', () => {
  const {listeners, pager, loadMore} = startList(100);
  loadMore();

  pager.stop();
  pager.loadMore();

  expect(listeners.size).toBe(0);
});

test('the list has no gap or duplicate as items come and go', () => {
  const stepArbitrary = fc.tuple(fc.constantFrom('add', 'delete', 'loadMore'), fc.nat(60));

  fc.assert(
    fc.property(fc.array(stepArbitrary, {maxLength: 30, size: 'max'}), steps => {
      const {items, state, flush, loadMore} = startList(90);
      steps.forEach(([action, value], index) => {
        if (action === 'add') items.push({id: `new-${index}`, receivedAt: value});
        if (action === 'delete') items.splice(value, 1);
        if (action === 'loadMore') loadMore();
        flush();

        const {items: listedItems, hasMore} = state.list;
        expect(listedItems).toEqual(hasMore ? items.slice(0, listedItems.length) : items);
      });
    }),
    {seed: 4, numRuns: 50},
  );
});
