import {expect, test} from 'vitest';
import {buildItem} from './item';
import {DEFAULT_ITEM_FILTER, getItemCriteria, matchesCriteria} from './itemFilter';

const context = {now: Date.parse('2027-03-20T12:00:00Z'), staleDays: 7, timeZone: 'America/New_York'};
const emailFailure = {reason: 'rejected', serverReply: null, willRetry: false, at: 0};

function isListed(filter, {receivedAt = '2027-03-20T11:00:00Z', ...fields}) {
  const item = buildItem({direction: 'inbound', receivedAt: Date.parse(receivedAt), ...fields});
  return matchesCriteria(item, getItemCriteria({...DEFAULT_ITEM_FILTER, ...filter}, context));
}

test.each([
  ['open', {status: 'held'}, true],
  ['open', {status: 'picked_up'}, false],
  ['closed', {status: 'returned'}, true],
  ['closed', {status: 'voided'}, false],
  ['all', {status: 'voided'}, false],
  ['voided', {status: 'voided'}, true],
  ['stale', {status: 'awaiting_pickup', receivedAt: '2027-03-13T11:59:00Z'}, true],
  ['stale', {status: 'awaiting_pickup', receivedAt: '2027-03-13T12:01:00Z'}, false],
  ['stale', {status: 'held', receivedAt: '2027-03-01T12:00:00Z'}, false],
  ['email_failed', {status: 'awaiting_notification', emailFailure}, true],
  ['email_failed', {status: 'awaiting_notification'}, false],
  ['perishable', {status: 'held', perishable: true, receivedAt: '2027-03-19T11:59:00Z'}, true],
  ['perishable', {status: 'held', perishable: true, receivedAt: '2027-03-19T12:01:00Z'}, false],
  ['perishable', {status: 'held', receivedAt: '2027-03-19T11:59:00Z'}, false],
  ['missing', {status: 'draft', isMissing: true}, true],
  ['missing', {status: 'held'}, false],
])('filter %s with item %j lists it: %s', (status, fields, expected) => {
  expect(isListed({status}, fields)).toBe(expected);
});

test('a direction leaves out the other one', () => {
  expect(isListed({direction: 'outbound'}, {direction: 'inbound'})).toBe(false);
});

test.each([
  [{name: 'A3'}, 'A3', true],
  [{name: 'A3'}, 'A30', false],
  [{name: 'A3'}, null, false],
  [{name: null}, null, true],
  [{name: null}, 'A3', false],
  [null, 'A3', true],
])('shelf filter %j with location %j lists the item: %s', (shelf, location, expected) => {
  expect(isListed({shelf}, {location})).toBe(expected);
});

test('a date range covers whole days in the time zone, across a daylight-saving change', () => {
  const dateRange = {startDate: '2027-03-13', endDate: '2027-03-14'};

  expect(getItemCriteria({...DEFAULT_ITEM_FILTER, dateRange}, context)).toMatchObject({
    receivedFrom: Date.parse('2027-03-13T05:00:00Z'),
    receivedBefore: Date.parse('2027-03-15T04:00:00Z'),
  });
});

test('a date range does not widen the stale filter', () => {
  const dateRange = {startDate: '2027-03-01', endDate: '2027-03-20'};

  expect(isListed({status: 'stale', dateRange}, {status: 'awaiting_pickup'})).toBe(false);
});
