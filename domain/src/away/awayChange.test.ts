import {expect, test} from 'vitest';
import {SYSTEM_ACTOR} from '../items/itemEvent';
import {getAwayChange} from './awayChange';

const WAITING = {status: 'awaiting_pickup', holdUntil: null, perishable: false};
const createHeldItem = holdUntil => ({...WAITING, status: 'held', holdUntil});

function getChange(item, previousAwayUntil, awayUntil) {
  return getAwayChange(item, {awayUntil, previousAwayUntil, timeZone: 'UTC', actor: SYSTEM_ACTOR});
}

test.each([
  ['holds a waiting item', WAITING, null],
  ['extends a hold that ends earlier', createHeldItem(100), null],
  ['shortens the hold of the previous absence', createHeldItem(900), 900],
])('an absence %s', (_description, item, previousAwayUntil) => {
  expect(getChange(item, previousAwayUntil, 500)).toMatchObject({kind: 'hold', fields: {holdUntil: 500}});
});

test.each([
  ['a perishable item', {...WAITING, perishable: true}],
  ['an item that awaits notification', {...WAITING, status: 'awaiting_notification'}],
  ['a hold that ends later', createHeldItem(900)],
  ['a hold without an end', createHeldItem(null)],
  ['a hold that already ends with it', createHeldItem(500)],
])('an absence leaves %s as it is', (_description, item) => {
  expect(getChange(item, null, 500)).toBeNull();
});

test('the end of an absence releases its holds', () => {
  expect(getChange(createHeldItem(500), 500, null)).toMatchObject({kind: 'release'});
});

test.each([900, null])('the end of an absence keeps a hold until %s', holdUntil => {
  expect(getChange(createHeldItem(holdUntil), 500, null)).toBeNull();
});
