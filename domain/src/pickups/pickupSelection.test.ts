import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {buildItem} from '../items/item';
import {COLLECTABLE_STATUSES} from './eligibility';
import {
  createPickupSelection,
  getRowChange,
  getSelectedItems,
  listRows,
  reducePickupSelection,
} from './pickupSelection';

const createItem = (id, status = 'awaiting_pickup', fields = {}) =>
  buildItem({id, direction: 'inbound', recipientId: 'ana', receivedAt: 0, status, ...fields});
const startPickup = (ownItems, fields = {}) =>
  createPickupSelection({ownItems, collectorId: 'ana', isBusinessPickup: false, ...fields});
const receiveItems = (selection, items) => reducePickupSelection(selection, {type: 'receive_own_items', items});
const getSelectedIds = selection => getSelectedItems(selection).map(item => item.id);

test('an item that is notified during the pickup stays unselected', () => {
  const selection = startPickup([createItem('a'), createItem('b', 'awaiting_notification')]);

  expect(getSelectedIds(receiveItems(selection, [createItem('a'), createItem('b')]))).toEqual(['a']);
});

describe('the initial householdName', () => {
  const householdNames = ['Marta', 'Tom'];
  const createItems = names => names.map((householdName, index) => createItem(`${index}`, 'held', {householdName}));

  test.each([
    [['Marta', 'Marta'], 'Marta'],
    [['Marta', null], null],
    [['Marta', 'Tom'], null],
    [['A former member'], null],
    [[], null],
  ])('for items that are for %j is %s', (names, expectedName) => {
    expect(startPickup(createItems(names), {householdNames}).householdName).toBe(expectedName);
  });

  test.each(['Tom', null])('is %s when staff looked that person up', householdName => {
    expect(startPickup(createItems(['Marta']), {householdNames, householdName}).householdName).toBe(householdName);
  });
});

test('a missing item is not selected by default', () => {
  const selection = startPickup([createItem('a'), createItem('b', 'awaiting_pickup', {isMissing: true})]);

  expect(getSelectedIds(selection)).toEqual(['a']);
});

test('a pickup that starts from an item selects only that item', () => {
  expect(getSelectedIds(startPickup([createItem('a'), createItem('b')], {itemId: 'b'}))).toEqual(['b']);
});

test("choosing another collector deselects the recipient's held item", () => {
  const selection = startPickup([createItem('a'), createItem('b', 'held')]);

  const nextSelection = reducePickupSelection(selection, {type: 'choose_collector', collectorId: 'leo'});

  expect(getSelectedIds(nextSelection)).toEqual(['a']);
});

test("the first list of colleagues' items is selected by default", () => {
  const selection = startPickup([], {collectorId: 'leo', isBusinessPickup: true});

  const nextSelection = reducePickupSelection(selection, {type: 'receive_colleague_items', items: [createItem('c')]});

  expect(getSelectedIds(nextSelection)).toEqual(['c']);
});

test.each([
  [[null], [createItem('a', 'awaiting_pickup', {location: 'B2'})]],
  [
    [null, 'added'],
    [createItem('b'), createItem('a')],
  ],
  [['removed'], []],
  [['status_changed'], [createItem('a', 'held')]],
  [['request_opened'], [createItem('a', 'awaiting_pickup', {openRequestId: 'request'})]],
])('reports the row changes %j', (expectedChanges, items) => {
  expect(listRows(receiveItems(startPickup([createItem('a')]), items)).map(getRowChange)).toEqual(expectedChanges);
});

describe('after any sequence of events', () => {
  const OWN_IDS = ['a', 'b', 'c'];
  const COLLEAGUE_IDS = ['x', 'y'];
  const idArbitrary = fc.constantFrom(...OWN_IDS, ...COLLEAGUE_IDS);
  const createItemsArbitrary = ids =>
    fc.uniqueArray(
      fc
        .tuple(fc.constantFrom(...ids), fc.constantFrom(...COLLECTABLE_STATUSES), fc.record({receivedAt: fc.nat(9)}))
        .map(parameters => createItem(...parameters)),
      {selector: item => item.id},
    );
  const updateArbitrary = fc.oneof(
    fc.record({type: fc.constant('receive_own_items'), items: createItemsArbitrary(OWN_IDS)}),
    fc.record({type: fc.constant('receive_colleague_items'), items: createItemsArbitrary(COLLEAGUE_IDS)}),
  );
  const eventArbitrary = fc.oneof(
    updateArbitrary,
    fc.record({type: fc.constant('toggle_item'), itemId: idArbitrary}),
    fc.record({type: fc.constant('choose_collector'), collectorId: fc.constantFrom('ana', 'leo')}),
    fc.record({type: fc.constant('choose_business'), isBusinessPickup: fc.boolean()}),
  );
  // Confirm is disabled until the colleagues' first list has loaded.
  const selectionArbitrary = fc
    .tuple(createItemsArbitrary(OWN_IDS), fc.array(eventArbitrary, {maxLength: 20, size: 'max'}))
    .map(([items, events]) => events.reduce(reducePickupSelection, startPickup(items)))
    .filter(selection => !selection.isBusinessPickup || selection.colleagueRows !== null);
  const assertProperty = (arbitrary, predicate) =>
    fc.assert(fc.property(selectionArbitrary, arbitrary, predicate), {seed: 13, numRuns: 500});

  test('an update selects no item', () => {
    assertProperty(updateArbitrary, (selection, update) => {
      const nextIds = getSelectedIds(reducePickupSelection(selection, update));
      expect(getSelectedIds(selection)).toEqual(expect.arrayContaining(nextIds));
    });
  });

  test('an update deselects exactly the items that it reports as removed', () => {
    assertProperty(updateArbitrary, (selection, update) => {
      const nextSelection = reducePickupSelection(selection, update);
      const removedRows = listRows(nextSelection).filter(row => getRowChange(row) === 'removed');
      const expectedIds = getSelectedIds(selection).filter(id => !removedRows.some(row => row.item.id === id));
      expect(getSelectedIds(nextSelection)).toEqual(expectedIds);
    });
  });

  test('an update keeps the collector', () => {
    assertProperty(updateArbitrary, (selection, update) => {
      expect(reducePickupSelection(selection, update).collectorId).toBe(selection.collectorId);
    });
  });

  test("an update keeps the order of the recipient's rows", () => {
    assertProperty(createItemsArbitrary(OWN_IDS), (selection, items) => {
      const getRowIds = ({ownRows}) => ownRows.slice(0, selection.ownRows.length).map(row => row.item.id);
      expect(getRowIds(receiveItems(selection, items))).toEqual(getRowIds(selection));
    });
  });

  test('a toggle changes no other item', () => {
    assertProperty(idArbitrary, (selection, itemId) => {
      const getOtherIds = state => getSelectedIds(state).filter(id => id !== itemId);
      expect(getOtherIds(reducePickupSelection(selection, {type: 'toggle_item', itemId}))).toEqual(
        getOtherIds(selection),
      );
    });
  });

  test('no event selects a removed item', () => {
    assertProperty(eventArbitrary, (selection, event) => {
      const nextSelection = reducePickupSelection(selection, event);
      const selectedRows = listRows(nextSelection).filter(row => getSelectedItems(nextSelection).includes(row.item));
      expect(selectedRows.map(getRowChange)).not.toContain('removed');
    });
  });
});
