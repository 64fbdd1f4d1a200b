import fc from 'fast-check';
import {expect, test} from 'vitest';
import {buildItem} from '../items/item';
import {applyItemChange} from '../items/itemChange';
import {buildMailroom} from '../mailrooms/mailroom';
import {getTransferChange, hasItemArrived} from './transferChange';

const mailrooms = ['main', 'north', 'south', 'old'].map(id => buildMailroom({id, isClosed: id === 'old'}));
const CONTEXT = {organisation: {mailrooms, shelfRenames: []}, actor: {id: 'jo', name: 'Jo'}, now: 1};
const ITEM = buildItem({id: 'a', direction: 'inbound', status: 'held', location: 'A1', packageNumber: 7});
const SEND = {action: 'send', mailroomId: 'north'};

function applyStep(item, step, context = {}) {
  const change = getTransferChange(item, step, {...CONTEXT, ...context});
  return change ? applyItemChange(item, change, CONTEXT.now) : item;
}

test('an undo returns the item to its mailroom and shelf', () => {
  expect(applyStep(applyStep(ITEM, SEND), {action: 'undo'})).toMatchObject({
    mailroomId: 'main',
    location: 'A1',
    transfer: null,
  });
});

test('an undo follows a rename of the shelf', () => {
  const organisation = {
    mailrooms: [buildMailroom({shelves: ['B1']})],
    shelfRenames: [{mailroomId: 'main', oldName: 'A1', newName: 'B1'}],
  };

  expect(applyStep(applyStep(ITEM, SEND), {action: 'undo'}, {organisation}).location).toBe('B1');
});

test.each(['moved', 'edited', 'found'])('the change %s cannot shelve an item in transit', kind => {
  const change = {kind, actor: CONTEXT.actor, fields: {location: 'A2'}};

  expect(() => applyItemChange(applyStep(ITEM, SEND), change, 1)).toThrow(
    expect.objectContaining({code: 'item_in_transit'}),
  );
});

test.each([
  [5, {collectBy: 5}],
  [15, null],
  [25, {collectBy: 25}],
])('a transit from time 10 to 20 leaves a final notice for time %i as %j', (collectBy, expectedNotice) => {
  const sentItem = applyStep({...ITEM, finalNotice: {collectBy}}, SEND, {now: 10});

  expect(applyStep(sentItem, {action: 'receive', mailroomId: 'north'}, {now: 20}).finalNotice).toEqual(expectedNotice);
});

test.each([
  ['item_closed', {...ITEM, status: 'picked_up'}, SEND],
  ['status_conflict', {...ITEM, direction: 'outbound'}, SEND],
  ['status_conflict', ITEM, {action: 'undo'}],
  ['item_in_transit', applyStep(ITEM, SEND), {action: 'send', mailroomId: 'south'}],
  ['mailroom_closed', ITEM, {action: 'send', mailroomId: 'old'}],
  ['not_found', ITEM, {action: 'receive', mailroomId: 'unknown'}],
])('rejects an invalid step with %s (%#)', (code, item, step) => {
  expect(() => applyStep(item, step)).toThrow(expect.objectContaining({code}));
});

test.each([
  ['north', true],
  ['south', true],
  ['main', false],
])('when a sent item is received in %s, hasItemArrived is %s', (mailroomId, expectedValue) => {
  const sentItem = applyStep(ITEM, SEND);

  expect(hasItemArrived(sentItem, applyStep(sentItem, {action: 'receive', mailroomId}))).toBe(expectedValue);
});

test('any steps keep the status and the number, and an item in transit has no shelf', () => {
  const stepArbitrary = fc.record({
    action: fc.constantFrom('send', 'receive', 'undo'),
    mailroomId: fc.constantFrom('main', 'north', 'south'),
    location: fc.constantFrom(null, 'B2'),
  });
  const isAllowed = ({transfer}, {action}) => action === 'receive' || (action === 'undo') === (transfer !== null);
  const property = fc.property(fc.array(stepArbitrary), steps => {
    const item = steps.reduce((current, step) => (isAllowed(current, step) ? applyStep(current, step) : current), ITEM);
    expect(item).toMatchObject({status: 'held', packageNumber: 7});
    if (item.transfer) expect(item).toMatchObject({mailroomId: item.transfer.toMailroomId, location: null});
  });

  fc.assert(property, {seed: 1});
});
