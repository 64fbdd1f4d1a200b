import {SECOND_MS} from '@postnook/domain/shared/time';
import type {Dependencies} from './dependencies';

/** Longer than the reads and writes that only a known address causes. */
const MIN_RESPONSE_TIME_MS = 2 * SECOND_MS;

/** Waits until `MIN_RESPONSE_TIME_MS` after `startedAt`, so that a known address is answered as late as an unknown one. */
export function padResponseTime({getTime, sleep}: Dependencies, startedAt: number): Promise<void> {
  return sleep(Math.max(0, startedAt + MIN_RESPONSE_TIME_MS - getTime()));
}
