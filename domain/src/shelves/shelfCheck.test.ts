import fc from 'fast-check';
import {expect, test} from 'vitest';
import {buildItem} from '../items/item';
import {applyItemChange} from '../items/itemChange';
import {SYSTEM_ACTOR as actor} from '../items/itemEvent';
import {markSeen} from '../items/itemTransitions';
import {enterCode, getCheckState, listObservations, setSeen, startCheck} from './checkDraft';
import {applyObservation, isOnShelf} from './shelfCheck';

const SHELF = {orgId: 'harlow', mailroomId: 'main', shelf: 'A3'};
const NUMBER_CODE = {kind: 'packageNumber', value: 418};

function buildShelfItem(fields = {}) {
  return buildItem({id: 'item', direction: 'inbound', status: 'awaiting_pickup', location: 'A3', ...fields});
}

const changeItem = (item, kind, fields?) => applyItemChange(item, {kind, actor, fields}, 0);

/** What colleagues can do to an open item during a check. */
const ACTIONS = {
  collect: item => changeItem(item, 'pick_up'),
  moveAway: item => changeItem(item, 'moved', {location: 'C2'}),
  moveHere: item => changeItem(item, 'moved', {location: 'A3'}),
  moveAndReturn: item => ACTIONS.moveHere(ACTIONS.moveAway(item)),
  see: markSeen,
  editNotes: item => changeItem(item, 'edited', {notes: 'Heavy'}),
  none: item => item,
};

function applyObservations(items, observations) {
  return items.map(item => {
    const observation = observations.find(({itemId}) => itemId === item.id);
    const result = observation && applyObservation(item, observation, SHELF, actor);
    return result ? result.changes.reduce((current, change) => applyItemChange(current, change, 0), result.item) : item;
  });
}

const actionName = fc.constantFrom(...Object.keys(ACTIONS));
/** `during` happens while the phone listens, and `inFlight` between its request and the server's transaction. */
const scenarios = fc.array(
  fc.record({location: fc.constantFrom('A3', 'C2'), isTicked: fc.boolean(), during: actionName, inFlight: actionName}),
  {maxLength: 8},
);

function runCheck(plans, initialFields = {}) {
  const listShelfItems = items => items.filter(item => isOnShelf(item, SHELF));
  const applyActions = (items, phase) =>
    items.map((item, index) => (item.closedAt === null ? ACTIONS[plans[index][phase]](item) : item));

  const initialItems = plans.map(({location}, index) => buildShelfItem({id: `${index}`, location, ...initialFields}));
  const draft = plans.reduce(
    (current, {isTicked}, index) => setSeen(current, `${index}`, isTicked),
    startCheck(SHELF, listShelfItems(initialItems), 0),
  );
  const phoneItems = applyActions(initialItems, 'during');
  const observations = listObservations(draft, listShelfItems(phoneItems));
  return {observations, items: applyObservations(applyActions(phoneItems, 'inFlight'), observations)};
}

test('an item is flagged exactly when it stayed on the shelf, unticked and unseen, for the whole check', () => {
  const leavesItemUnconfirmed = action => ['editNotes', 'none', 'moveHere'].includes(action);
  fc.assert(
    fc.property(scenarios, plans => {
      expect(runCheck(plans).items.map(item => item.isMissing)).toEqual(
        plans.map(
          ({location, isTicked, during, inFlight}) =>
            location === 'A3' && !isTicked && [during, inFlight].every(leavesItemUnconfirmed),
        ),
      );
    }),
    {seed: 17, numRuns: 300},
  );
});

test('a repeated request changes nothing', () => {
  fc.assert(
    fc.property(scenarios, fc.boolean(), (plans, isMissing) => {
      const {items, observations} = runCheck(plans, {isMissing});

      expect(applyObservations(items, observations)).toEqual(items);
    }),
    {seed: 17},
  );
});

test('a late repeat does not flag an item that has been found since', () => {
  const {items, observations} = runCheck([{location: 'A3', isTicked: false, during: 'none', inFlight: 'none'}]);

  expect(applyObservations([changeItem(items[0], 'found')], observations)).toMatchObject([{isMissing: false}]);
});

test('ticking a missing item finds it', () => {
  const {items} = runCheck([{location: 'A3', isTicked: true, during: 'none', inFlight: 'none'}], {isMissing: true});

  expect(items).toMatchObject([{isMissing: false}]);
});

test('a renamed shelf does not confirm its items', () => {
  const item = buildShelfItem();

  expect(getCheckState(startCheck(SHELF, [item], 0), changeItem(item, 'shelf_renamed', {location: 'B3'}))).toBe(
    'not_seen',
  );
});

test.each([
  ['moveAway', true],
  ['collect', false],
])('after %s, isMissing of a missing item is %s', (action, expected) => {
  expect(ACTIONS[action](buildShelfItem({isMissing: true})).isMissing).toBe(expected);
});

test('an item in transit cannot be found on a shelf before it is received', () => {
  const item = buildShelfItem({location: null, transfer: {fromMailroomId: 'north'}});

  expect(() => changeItem(item, 'found', {location: 'A3'})).toThrow(expect.objectContaining({code: 'item_in_transit'}));
});

test('a code ticks the item that has it', () => {
  const items = [buildShelfItem({packageNumber: 418})];

  expect(enterCode(startCheck(SHELF, items, 0), items, NUMBER_CODE, 5)).toMatchObject({
    seenItemIds: ['item'],
    unexpectedCodes: [],
  });
});

test('a code that two items share ticks neither', () => {
  const items = ['first', 'second'].map(id => buildShelfItem({id, trackingNumber: 'TBA310568030814'}));
  const draft = startCheck(SHELF, items, 0);

  expect(enterCode(draft, items, {kind: 'trackingNumber', value: 'TBA310568030814'}, 5)).toEqual(draft);
});

test('an unexpected code is recorded once', () => {
  const draft = enterCode(startCheck(SHELF, [], 0), [], NUMBER_CODE, 5);

  expect(enterCode(draft, [], NUMBER_CODE, 9).unexpectedCodes).toEqual([{code: NUMBER_CODE, enteredAt: 9}]);
});
