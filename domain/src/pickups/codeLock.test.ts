import fc from 'fast-check';
import {expect, test} from 'vitest';
import {DAY_MS, MINUTE_MS} from '../shared/time';
import {addWrongEntry, getCodeLockState} from './codeLock';

function addWrongEntries(entryCount) {
  return Array.from({length: entryCount}).reduce(lock => addWrongEntry(lock, 0), undefined);
}

test('allows five attempts when nothing is stored', () => {
  expect(getCodeLockState([undefined], 0)).toEqual({remainingAttemptCount: 5, remainingLockMs: 0});
});

test('stays unlocked after four wrong entries', () => {
  expect(getCodeLockState([addWrongEntries(4)], 0)).toEqual({remainingAttemptCount: 1, remainingLockMs: 0});
});

test('locks for ten minutes at the fifth wrong entry', () => {
  expect(getCodeLockState([addWrongEntries(5)], 0)).toEqual({remainingAttemptCount: 0, remainingLockMs: 600_000});
});

test('allows five new attempts when the lock ends', () => {
  expect(getCodeLockState([addWrongEntries(5)], 600_000)).toEqual({remainingAttemptCount: 5, remainingLockMs: 0});
});

test('stops counting wrong entries a day after the last one', () => {
  expect(addWrongEntry(addWrongEntries(4), DAY_MS).wrongCount).toBe(1);
});

test('reports the most restrictive of several locks', () => {
  expect(getCodeLockState([addWrongEntries(1), undefined, addWrongEntries(3)], 0).remainingAttemptCount).toBe(2);
});

test('admits at most five attempts between one ten-minute pause and the next', () => {
  const delays = fc.array(fc.integer({min: 0, max: 4 * MINUTE_MS}), {minLength: 20, maxLength: 60});

  fc.assert(
    fc.property(delays, delaysMs => {
      let lock;
      let now = 0;
      let lastAttemptAt = 0;
      let consecutiveCount = 0;
      for (const delayMs of delaysMs) {
        now += delayMs;
        if (getCodeLockState([lock], now).remainingLockMs > 0) continue;
        lock = addWrongEntry(lock, now);
        consecutiveCount = now - lastAttemptAt >= 600_000 ? 1 : consecutiveCount + 1;
        lastAttemptAt = now;
        expect(consecutiveCount).toBeLessThanOrEqual(5);
      }
    }),
    {seed: 1},
  );
});
