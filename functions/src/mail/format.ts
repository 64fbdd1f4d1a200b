import type {Item} from '@postnook/domain/items/item';
import {formatPackageCount} from '@postnook/domain/notifications/template';
import {formatInTimeZone} from 'date-fns-tz';

const TRACKING_SUFFIX_LENGTH = 4;

export function formatDate(time: number, timeZone: string): string {
  return formatInTimeZone(time, timeZone, 'EEE d MMM');
}

/** Names the day instead of "tomorrow", because an e-mail may be read days later. */
export function formatDateTime(time: number, timeZone: string): string {
  return formatInTimeZone(time, timeZone, 'EEE d MMM, H:mm');
}

export function formatArrivalSubject(itemCount: number): string {
  return `You have ${formatPackageCount(itemCount)} waiting`;
}

export function formatCode(code: string): string {
  return `${code.slice(0, 3)} ${code.slice(3)}`;
}

export function formatItemTitle({carrier, retailer, senderName}: Item): string {
  return [...new Set([carrier, retailer ?? senderName])].filter(Boolean).join(' · ') || 'Package';
}

export function formatItemDetail({trackingNumber, receivedAt}: Item, timeZone: string): string {
  const tracking = trackingNumber && `Tracking …${[...trackingNumber].slice(-TRACKING_SUFFIX_LENGTH).join('')}`;
  return [tracking, `Arrived ${formatInTimeZone(receivedAt, timeZone, 'd MMM')}`].filter(Boolean).join(' · ');
}
