import {expect, test} from 'vitest';
import {getRetryTime} from './outboxEntry';

test.each([
  [1, 30_000, 60_000],
  [3, 120_000, 240_000],
  [2000, 900_000, 1_800_000],
])('the delay after attempt %i is between %i and %i ms', (attemptCount, minDelayMs, maxDelayMs) => {
  const retryTime = getRetryTime({attemptCount, expiresAt: Infinity}, 0);

  expect(retryTime).toBeGreaterThanOrEqual(minDelayMs);
  expect(retryTime).toBeLessThan(maxDelayMs);
});

test('the last retry is at the time of expiry', () => {
  expect(getRetryTime({attemptCount: 9, expiresAt: 5000}, 0)).toBe(5000);
});
