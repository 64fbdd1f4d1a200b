import {z} from 'zod';
import {DAY_MS, MINUTE_MS} from '../shared/time';

export const MAX_WRONG_CODE_COUNT = 5;
const CODE_LOCK_DURATION_MS = 10 * MINUTE_MS;

/** Fewer than MAX_WRONG_CODE_COUNT wrong entries stop counting this long after the last of them. */
const WRONG_CODE_RETENTION_MS = DAY_MS;

/** The wrong entries against one recipient's codes. */
export interface CodeLock {
  wrongCount: number;
  /** When `wrongCount` returns to 0. */
  resetsAt: number;
}

export const codeLockStateSchema = z.object({
  remainingAttemptCount: z.number(),
  /** 0 while entry is unlocked. It is a duration, so that a countdown does not depend on the phone's clock. */
  remainingLockMs: z.number(),
});

export type CodeLockState = z.infer<typeof codeLockStateSchema>;

function isLockCurrent(lock: CodeLock | undefined, now: number): lock is CodeLock {
  return lock !== undefined && lock.resetsAt > now;
}

export function addWrongEntry(lock: CodeLock | undefined, now: number): CodeLock {
  const wrongCount = isLockCurrent(lock, now) ? lock.wrongCount + 1 : 1;
  const durationMs = wrongCount >= MAX_WRONG_CODE_COUNT ? CODE_LOCK_DURATION_MS : WRONG_CODE_RETENTION_MS;
  return {wrongCount, resetsAt: now + durationMs};
}

/** Returns the most restrictive state among `locks`, which belong to the recipients whose codes an entry could match. */
export function getCodeLockState(locks: (CodeLock | undefined)[], now: number): CodeLockState {
  const currentLocks = locks.filter(lock => isLockCurrent(lock, now));
  const exhaustedLocks = currentLocks.filter(lock => lock.wrongCount >= MAX_WRONG_CODE_COUNT);
  return {
    remainingAttemptCount: MAX_WRONG_CODE_COUNT - Math.max(0, ...currentLocks.map(lock => lock.wrongCount)),
    remainingLockMs: Math.max(0, ...exhaustedLocks.map(lock => lock.resetsAt - now)),
  };
}
