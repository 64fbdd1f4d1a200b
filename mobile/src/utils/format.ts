import {addCalendarDays, getCalendarDate, MINUTE_MS} from '@postnook/domain/shared/time';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import {groupTrackingNumber} from '@postnook/domain/tracking/groupTrackingNumber';
import {formatDistanceStrict} from 'date-fns/formatDistanceStrict';
import {formatInTimeZone} from 'date-fns-tz';
import {i18n} from '@app/i18n';

const VISIBLE_TRACKING_LENGTH = 8;

/** Joins the distinct parts that are present with a middle dot. */
export function joinParts(...parts: (string | null | undefined | false)[]): string {
  return [...new Set(parts)].filter(Boolean).join(' · ');
}

/** "12 minutes ago". */
export function formatTimeAgo(time: number, now = Date.now()): string {
  return now - time < MINUTE_MS ? i18n.t('common.justNow') : formatDistanceStrict(time, now, {addSuffix: true});
}

/** "18 Jan", with the year when it is not the current one. */
export function formatDate(time: number, timeZone: string, now = Date.now()): string {
  const isThisYear = formatInTimeZone(time, timeZone, 'yyyy') === formatInTimeZone(now, timeZone, 'yyyy');
  return formatInTimeZone(time, timeZone, isThisYear ? 'd MMM' : 'd MMM yyyy');
}

/** "Today", "Yesterday" or "18 Jan". */
export function formatDay(time: number, timeZone: string, now = Date.now()): string {
  const date = getCalendarDate(time, timeZone);
  const today = getCalendarDate(now, timeZone);
  if (date === today) return i18n.t('common.today');
  return date === addCalendarDays(today, -1) ? i18n.t('common.yesterday') : formatDate(time, timeZone, now);
}

/** "Today, 7:38". */
export function formatDayAndTime(time: number, timeZone: string, now = Date.now()): string {
  return i18n.t('common.dayAndTime', {
    day: formatDay(time, timeZone, now),
    time: formatInTimeZone(time, timeZone, 'H:mm'),
  });
}

/** "…6859 3742": the end of a tracking number, which is what staff compare with a label. */
export function formatTrackingSuffix(trackingNumber: string, length = VISIBLE_TRACKING_LENGTH): string {
  if (trackingNumber.length <= length) return trackingNumber;
  return `…${groupTrackingNumber(trackingNumber.slice(-length))}`;
}

export function formatPercent(fraction: number): string {
  return `${Math.round(fraction * 100)}%`;
}

/** "Baker Hall · Unit 214 · Lumen Labs". */
export function formatRecipientDetails({building, unit, businessName}: Recipient): string {
  return joinParts(building, unit && i18n.t('common.unit', {unit}), businessName);
}

/** "Baker Hall 214", to follow a name. */
export function formatBuildingAndUnit(building: string | null | undefined, unit: string | null | undefined): string {
  return [building, unit].filter(Boolean).join(' ');
}

export function getInitials(name: string): string {
  const initials = name
    .trim()
    .split(/\s+/)
    .map(word => [...word][0] ?? '');
  return (initials.length > 1 ? `${initials[0]}${initials.at(-1)}` : initials.join('')).toUpperCase();
}
