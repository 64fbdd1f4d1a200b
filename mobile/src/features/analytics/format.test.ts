import {formatDuration, getAxisMaximum} from './format';

test.each([
  [2_700_000, '45 min'],
  [3_599_000, '1 h'],
  [68_400_000, '19 h'],
  [302_400_000, '3.5 days'],
])('formats %d ms as %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

test.each([
  [0, 2],
  [7, 8],
  [100, 100],
  [101, 110],
  [412, 500],
])('ends the axis for a highest count of %d at %d', (maxCount, expected) => {
  expect(getAxisMaximum(maxCount)).toBe(expected);
});
