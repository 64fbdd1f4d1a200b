import {addMonths} from 'date-fns/addMonths';
import {format} from 'date-fns/format';
import {getDaysInMonth} from 'date-fns/getDaysInMonth';
import {parseISO} from 'date-fns/parseISO';
import {formatInTimeZone, fromZonedTime} from 'date-fns-tz';
import {z} from 'zod';
import {addCalendarDays, getCalendarDate, getDayRange, type TimeRange} from '../shared/time';

export const PERIOD_DAY_COUNTS = [7, 30, 90] as const;

/** A calendar month as `yyyy-MM`. */
export const monthSchema = z
  .string()
  .max(7)
  .regex(/^20\d\d-(0[1-9]|1[0-2])$/, 'Use a month such as 2026-03');

/** A number of days that end today, or a calendar month. */
export const periodSchema = z.union([z.literal(PERIOD_DAY_COUNTS), monthSchema]);
export type Period = z.infer<typeof periodSchema>;

interface ResolvedPeriod {
  /** The `yyyy-MM-dd` dates, oldest first. */
  dates: string[];
  range: TimeRange;
  /** The period before. While the period lasts, this is cut at the same point, so that the two compare fairly. */
  previousRange: TimeRange;
}

export function getCalendarMonth(time: number, timeZone: string): string {
  return formatInTimeZone(time, timeZone, 'yyyy-MM');
}

export function addCalendarMonths(month: string, monthCount: number): string {
  return format(addMonths(parseISO(month), monthCount), 'yyyy-MM');
}

/** Returns "March 2026" for `2026-03`. */
export function formatMonth(month: string): string {
  return format(parseISO(month), 'MMMM yyyy');
}

function getDayStart(date: string, timeZone: string): number {
  return getDayRange(date, timeZone).start;
}

export function getMonthRange(month: string, timeZone: string): TimeRange {
  return {start: getDayStart(`${month}-01`, timeZone), end: getDayStart(`${addCalendarMonths(month, 1)}-01`, timeZone)};
}

function listDates(firstDate: string, dayCount: number): string[] {
  return Array.from({length: dayCount}, (_, index) => addCalendarDays(firstDate, index));
}

/** Returns the time on `date` at which the clocks of `timeZone` showed what they show at `now`. */
function getSameTimeOfDay(date: string, now: number, timeZone: string): number {
  return fromZonedTime(`${date}T${formatInTimeZone(now, timeZone, 'HH:mm:ss.SSS')}`, timeZone).getTime();
}

function resolveDays(dayCount: number, now: number, timeZone: string): ResolvedPeriod {
  const today = getCalendarDate(now, timeZone);
  const firstDate = addCalendarDays(today, 1 - dayCount);
  return {
    dates: listDates(firstDate, dayCount),
    range: {start: getDayStart(firstDate, timeZone), end: getDayRange(today, timeZone).end},
    previousRange: {
      start: getDayStart(addCalendarDays(firstDate, -dayCount), timeZone),
      end: getSameTimeOfDay(addCalendarDays(today, -dayCount), now, timeZone),
    },
  };
}

function resolveMonth(month: string, now: number, timeZone: string): ResolvedPeriod {
  const dates = listDates(`${month}-01`, getDaysInMonth(parseISO(month)));
  const previousMonth = addCalendarMonths(month, -1);
  const previousRange = getMonthRange(previousMonth, timeZone);
  const todayIndex = dates.indexOf(getCalendarDate(now, timeZone));
  if (todayIndex >= 0) {
    const sameTime = getSameTimeOfDay(addCalendarDays(`${previousMonth}-01`, todayIndex), now, timeZone);
    previousRange.end = Math.min(previousRange.end, sameTime);
  }
  return {dates, range: getMonthRange(month, timeZone), previousRange};
}

/** Returns the calendar days of `period` in `timeZone`, as of `now`. */
export function resolvePeriod(period: Period, now: number, timeZone: string): ResolvedPeriod {
  return typeof period === 'number' ? resolveDays(period, now, timeZone) : resolveMonth(period, now, timeZone);
}

/** Returns the whole-number percentage change, or `null` when there is no earlier value to compare with. */
export function getPercentageChange(current: number | null, previous: number | null): number | null {
  if (current === null || !previous) return null;
  return Math.round(((current - previous) / previous) * 100) || 0;
}
