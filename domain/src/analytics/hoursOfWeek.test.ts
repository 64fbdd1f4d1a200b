import {expect, test} from 'vitest';
import {HOURS_PER_WEEK, listActiveHours} from './hoursOfWeek';

test.each([
  ['office hours for one package at noon', [12], [9, 16]],
  ['the earliest and latest hours of any day', [24 + 6, 6 * 24 + 23], [6, 23]],
])('spans %s', (_description, hoursOfWeek, expectedSpan) => {
  const counts = Array.from({length: HOURS_PER_WEEK}, (_, index) => Number(hoursOfWeek.includes(index)));

  const hours = listActiveHours(counts);

  expect([hours[0], hours.at(-1)]).toEqual(expectedSpan);
});
