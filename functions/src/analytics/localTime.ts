import {MINUTE_MS} from '@postnook/domain/shared/time';
import {formatInTimeZone} from 'date-fns-tz';
import {memoize} from 'es-toolkit';

/** Every time zone's offset, and every change of one, is a multiple of this. */
const OFFSET_STEP_MS = 15 * MINUTE_MS;

/**
 * Returns a function that converts a time to the `Date` whose UTC fields are the local date and time in `timeZone`.
 * It looks the offset up once for each quarter of an hour, because that is most of the cost of a large export.
 */
export function createLocalTimeConverter(timeZone: string): (time: number) => Date {
  const getStepStart = memoize((time: number) => Date.parse(formatInTimeZone(time, timeZone, "yyyy-MM-dd'T'HH:mm'Z'")));
  return time => {
    const remainderMs = time % OFFSET_STEP_MS;
    return new Date(getStepStart(time - remainderMs) + remainderMs);
  };
}
