export interface Backoff {
  initialDelayMs: number;
  maxDelayMs: number;
}

/** Returns the delay before a retry. It doubles with each of the `earlierFailureCount` failures before this one. */
export function getBackoffDelayMs({initialDelayMs, maxDelayMs}: Backoff, earlierFailureCount: number): number {
  return Math.min(initialDelayMs * 2 ** earlierFailureCount, maxDelayMs);
}
