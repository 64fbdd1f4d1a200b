import {expect, test} from 'vitest';
import {HOUR_MS, getCalendarDate, getDayRange} from './time';

test.each([
  ['2026-03-08', 23],
  ['2026-11-01', 25],
  ['2026-06-01', 24],
])('%s has %i hours in New York', (date, hourCount) => {
  const {start, end} = getDayRange(date, 'America/New_York');

  expect((end - start) / HOUR_MS).toBe(hourCount);
});

test('a day whose midnight is skipped starts at its first moment', () => {
  expect(getDayRange('2026-09-06', 'America/Santiago').start).toBe(Date.parse('2026-09-06T04:00:00Z'));
});

test("the calendar date follows the organisation's time zone", () => {
  expect(getCalendarDate(Date.parse('2026-01-01T03:00:00Z'), 'America/Los_Angeles')).toBe('2025-12-31');
});
