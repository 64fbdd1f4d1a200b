import {expect, test} from 'vitest';
import {getBackoffDelayMs} from './backoff';

test.each([
  [0, 1000],
  [3, 8000],
  [6, 60_000],
  [2000, 60_000],
])('the delay after %i earlier failures is %i ms', (earlierFailureCount, expectedDelayMs) => {
  expect(getBackoffDelayMs({initialDelayMs: 1000, maxDelayMs: 60_000}, earlierFailureCount)).toBe(expectedDelayMs);
});
