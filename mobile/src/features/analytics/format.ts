import {HOURS_PER_DAY} from '@postnook/domain/analytics/hoursOfWeek';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '@postnook/domain/shared/time';
import {format} from 'date-fns/format';
import {setISODay} from 'date-fns/setISODay';
import {i18n} from '@app/i18n';

/** "45 min", "19 h" or "3.5 days". */
export function formatDuration(durationMs: number): string {
  const minutes = Math.round(durationMs / MINUTE_MS);
  if (minutes < 60) return i18n.t('analytics.minutes', {count: minutes});
  const hours = Math.round(durationMs / HOUR_MS);
  if (hours < 48) return i18n.t('analytics.hours', {count: hours});
  return i18n.t('analytics.days', {count: Number((durationMs / DAY_MS).toFixed(1))});
}

/** "Mon" for 0. */
export function formatWeekday(dayIndex: number): string {
  return format(setISODay(0, dayIndex + 1), 'EEE');
}

/** "9:00" for the tenth hour of any day. */
export function formatHour(hourOfWeek: number): string {
  return `${hourOfWeek % HOURS_PER_DAY}:00`;
}

/** Returns the top of a chart's axis: a round number of at least `maxCount`, whose half is a whole number. */
export function getAxisMaximum(maxCount: number): number {
  const half = Math.max(1, Math.ceil(maxCount / 2));
  const magnitude = 10 ** Math.floor(Math.log10(half));
  const step = magnitude === 1 ? 1 : magnitude / 2;
  return 2 * Math.ceil(half / step) * step;
}
