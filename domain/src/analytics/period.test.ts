import fc from 'fast-check';
import {expect, test} from 'vitest';
import {getPercentageChange, getPeriod} from './period';

const formatRange = ({start, end}) => [new Date(start).toISOString(), new Date(end).toISOString()];

test('ends a period on the local date, not the UTC date', () => {
  const {dates} = getPeriod(7, Date.parse('2026-03-11T02:00:00Z'), 'America/New_York');

  expect([dates[0], dates.at(-1)]).toEqual(['2026-03-04', '2026-03-10']);
});

test('spans local midnights across the start of daylight saving time', () => {
  const {range} = getPeriod(7, Date.parse('2026-03-10T16:00:00Z'), 'America/New_York');

  expect(formatRange(range)).toEqual(['2026-03-04T05:00:00.000Z', '2026-03-11T04:00:00.000Z']);
});

test('ends the previous period at the same local time of day', () => {
  const {previousRange} = getPeriod(7, Date.parse('2026-03-10T16:00:00Z'), 'America/New_York');

  expect(formatRange(previousRange)).toEqual(['2026-02-25T05:00:00.000Z', '2026-03-03T17:00:00.000Z']);
});

test('contains the current time and does not overlap the previous period, in any time zone', () => {
  const times = fc.integer({min: Date.parse('2024-01-01'), max: Date.parse('2030-01-01')});
  const timeZones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));

  fc.assert(
    fc.property(times, timeZones, (now, timeZone) => {
      const {range, previousRange} = getPeriod(7, now, timeZone);
      return previousRange.end <= range.start && range.start <= now && now < range.end;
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
