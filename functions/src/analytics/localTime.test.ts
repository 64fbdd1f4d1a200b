import {formatInTimeZone} from 'date-fns-tz';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {createLocalTimeConverter} from './localTime';

test('converts both sides of a daylight saving change', () => {
  const convertToLocalTime = createLocalTimeConverter('America/New_York');

  const times = ['2026-03-08T06:59:59.999Z', '2026-03-08T07:00:00.000Z'].map(time =>
    convertToLocalTime(Date.parse(time)),
  );

  expect(times).toEqual([new Date('2026-03-08T01:59:59.999Z'), new Date('2026-03-08T03:00:00.000Z')]);
});

test('agrees with date-fns-tz in any time zone', () => {
  const times = fc.integer({min: Date.parse('2024-01-01'), max: Date.parse('2030-01-01')});

  fc.assert(
    fc.property(times, fc.constantFrom(...Intl.supportedValuesOf('timeZone')), (time, timeZone) => {
      const expected = formatInTimeZone(time, timeZone, "yyyy-MM-dd'T'HH:mm:ss.SSS'Z'");
      expect(createLocalTimeConverter(timeZone)(time).toISOString()).toBe(expected);
    }),
    {seed: 1},
  );
});
