import {TimeoutError} from 'es-toolkit/error';
import {withTimeout as raceWithTimeout} from 'es-toolkit/promise';
import {AppError} from './errors';

/** Rejects with a `timeout` AppError unless `promise` settles within `timeoutMs`. It does not cancel the work. */
export function withTimeout<Value>(promise: Promise<Value>, timeoutMs: number): Promise<Value> {
  return raceWithTimeout(() => promise, timeoutMs).catch(error => {
    throw error instanceof TimeoutError ? new AppError('timeout', `No result within ${timeoutMs} ms`) : error;
  });
}
