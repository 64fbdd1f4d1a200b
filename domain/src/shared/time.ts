import {addDays} from 'date-fns/addDays';
import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import {formatInTimeZone, fromZonedTime} from 'date-fns-tz';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const CALENDAR_DATE_FORMAT = 'yyyy-MM-dd';

/** Returns the `yyyy-MM-dd` date that `time` falls on in `timeZone`. */
export function getCalendarDate(time: number, timeZone: string): string {
  return formatInTimeZone(time, timeZone, CALENDAR_DATE_FORMAT);
}

export function addCalendarDays(calendarDate: string, dayCount: number): string {
  return format(addDays(parseISO(calendarDate), dayCount), CALENDAR_DATE_FORMAT);
}

export interface TimeRange {
  /** Inclusive. */
  start: number;
  /** Exclusive. */
  end: number;
}

function getStartOfDay(calendarDate: string, timeZone: string): number {
  const midnight = fromZonedTime(`${calendarDate}T00:00:00`, timeZone).getTime();
  // Where daylight saving skips midnight, the library returns 23:00 of the day before.
  return getCalendarDate(midnight, timeZone) === calendarDate ? midnight : midnight + HOUR_MS;
}

/** Returns the times that `calendarDate` spans in `timeZone`: 23 or 25 hours at a daylight-saving change. */
export function getDayRange(calendarDate: string, timeZone: string): TimeRange {
  return {start: getStartOfDay(calendarDate, timeZone), end: getStartOfDay(addCalendarDays(calendarDate, 1), timeZone)};
}
