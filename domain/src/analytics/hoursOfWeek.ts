export const HOURS_PER_DAY = 24;
export const HOURS_PER_WEEK = 7 * HOURS_PER_DAY;

/** The chart always shows these hours, so that a few packages do not fill it. */
const OFFICE_HOURS = [9, 16];

/** Returns the hours of the day from the earliest to the latest that has a count on any day of `countsByHourOfWeek`. */
export function listActiveHours(countsByHourOfWeek: number[]): number[] {
  const hours = [
    ...OFFICE_HOURS,
    ...countsByHourOfWeek.flatMap((count, index) => (count > 0 ? index % HOURS_PER_DAY : [])),
  ];
  const firstHour = Math.min(...hours);
  return Array.from({length: Math.max(...hours) - firstHour + 1}, (_, index) => firstHour + index);
}
