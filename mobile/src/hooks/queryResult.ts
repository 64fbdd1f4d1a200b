import {AppError} from '@postnook/domain/shared/errors';

/** What a screen needs to show a query's data, or its loading or error state. */
export interface QueryResult<Data> {
  data: Data | undefined;
  /** Set only while there is no data to show. */
  error: Error | null;
  retry: () => void;
  /** Reads from the server again, and settles with its response. */
  refresh: () => Promise<unknown>;
  /** When the server last confirmed `data`. */
  updatedAt: number;
}

const OFFLINE_ERROR = new AppError('offline', 'The query has no saved data and the device is offline');

/** Saved data wins over an error, and being offline without it is an error instead of an endless wait. */
export function getVisibleError(data: unknown, error: Error | null, isOnline: boolean): Error | null {
  if (data !== undefined) return null;
  return isOnline ? error : OFFLINE_ERROR;
}
