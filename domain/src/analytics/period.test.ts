import fc from 'fast-check';
import {expect, test} from 'vitest';
import {addCalendarMonths, getCalendarMonth, getMonthRange, getPercentageChange, resolvePeriod} from './period';

const times = fc.integer({min: Date.parse('2024-01-01'), max: Date.parse('2030-01-01')});
const timeZones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));

const formatRange = ({start, end}) => [new Date(start).toISOString(), new Date(end).toISOString()];

test('ends a period on the local date, not the UTC date', () => {
  const {dates} = resolvePeriod(7, Date.parse('2026-03-11T02:00:00Z'), 'America/New_York');

  expect([dates[0], dates.at(-1)]).toEqual(['2026-03-04', '2026-03-10']);
});

test('spans local midnights across the start of daylight saving time', () => {
  const {range} = resolvePeriod(7, Date.parse('2026-03-10T16:00:00Z'), 'America/New_York');

  expect(formatRange(range)).toEqual(['2026-03-04T05:00:00.000Z', '2026-03-11T04:00:00.000Z']);
});

test('ends the previous period at the same local time of day', () => {
  const {previousRange} = resolvePeriod(7, Date.parse('2026-03-10T16:00:00Z'), 'America/New_York');

  expect(formatRange(previousRange)).toEqual(['2026-02-25T05:00:00.000Z', '2026-03-03T17:00:00.000Z']);
});

test('contains the current time and does not overlap the previous period, in any time zone', () => {
  fc.assert(
    fc.property(times, timeZones, (now, timeZone) => {
      const {range, previousRange} = resolvePeriod(7, now, timeZone);
      return previousRange.end <= range.start && range.start <= now && now < range.end;
    }),
    {seed: 1},
  );
});

test('spans a month between local midnights', () => {
  const {dates, range} = resolvePeriod('2028-02', Date.parse('2028-06-01'), 'Asia/Kolkata');

  expect([dates[0], dates.at(-1)]).toEqual(['2028-02-01', '2028-02-29']);
  expect(formatRange(range)).toEqual(['2028-01-31T18:30:00.000Z', '2028-02-29T18:30:00.000Z']);
});

test.each([
  ['a past month with the whole month before', '2026-04-10T16:00:00Z', '2026-03-01T05:00:00.000Z'],
  ['the current month up to the same day and time', '2026-03-10T16:00:00Z', '2026-02-10T17:00:00.000Z'],
  ['the 30th with the whole of a shorter month', '2026-03-30T16:00:00Z', '2026-03-01T05:00:00.000Z'],
])('compares %s', (_description, now, expectedEnd) => {
  const {previousRange} = resolvePeriod('2026-03', Date.parse(now), 'America/New_York');

  expect(formatRange(previousRange)).toEqual(['2026-02-01T05:00:00.000Z', expectedEnd]);
});

test('puts each time in exactly one month, in any time zone', () => {
  fc.assert(
    fc.property(times, timeZones, (time, timeZone) => {
      const month = getCalendarMonth(time, timeZone);
      const {start, end} = getMonthRange(month, timeZone);
      return start <= time && time < end && end === getMonthRange(addCalendarMonths(month, 1), timeZone).start;
    }),
    {seed: 1},
  );
});

test.each([
  [112, 100, 12],
  [0, 8, -100],
  [999, 1000, 0],
  [5, 0, null],
  [null, 5, null],
  [5, null, null],
])('gives the change to %s from %s as %s', (current, previous, expected) => {
  expect(getPercentageChange(current, previous)).toBe(expected);
});
