import {formatInTimeZone, fromZonedTime} from 'date-fns-tz';
import {addCalendarDays, getCalendarDate, getDayRange, type TimeRange} from '../shared/time';

export const PERIOD_DAY_COUNTS = [7, 30, 90] as const;
export type PeriodDayCount = (typeof PERIOD_DAY_COUNTS)[number];

interface Period {
  /** The `yyyy-MM-dd` dates, oldest first. The last is today. */
  dates: string[];
  range: TimeRange;
  /** The period before, which ends at the current time of day so that a partial today is compared fairly. */
  previousRange: TimeRange;
}

/** Returns the times from the start of `firstDate` to the end of `lastDate` in `timeZone`. */
export function getDateSpanRange(firstDate: string, lastDate: string, timeZone: string): TimeRange {
  return {start: getDayRange(firstDate, timeZone).start, end: getDayRange(lastDate, timeZone).end};
}

/** Returns the `dayCount` calendar days in `timeZone` that end with the day of `now`. */
export function getPeriod(dayCount: number, now: number, timeZone: string): Period {
  const today = getCalendarDate(now, timeZone);
  const firstDate = addCalendarDays(today, 1 - dayCount);
  const timeOfDay = formatInTimeZone(now, timeZone, 'HH:mm:ss.SSS');
  return {
    dates: Array.from({length: dayCount}, (_, index) => addCalendarDays(firstDate, index)),
    range: getDateSpanRange(firstDate, today, timeZone),
    previousRange: {
      start: getDayRange(addCalendarDays(firstDate, -dayCount), timeZone).start,
      end: fromZonedTime(`${addCalendarDays(today, -dayCount)}T${timeOfDay}`, timeZone).getTime(),
    },
  };
}

/** Returns the whole-number percentage change, or `null` when there is no earlier value to compare with. */
export function getPercentageChange(current: number | null, previous: number | null): number | null {
  if (current === null || !previous) return null;
  return Math.round(((current - previous) / previous) * 100) || 0;
}
