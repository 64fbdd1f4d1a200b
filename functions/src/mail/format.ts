import type {Item} from '@postnook/domain/items/item';
import {getDisplayName} from '@postnook/domain/recipients/displayName';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import {getFirstName} from '@postnook/domain/text/firstName';
import {formatInTimeZone} from 'date-fns-tz';

const TRACKING_SUFFIX_LENGTH = 4;

/** Includes the year, because a hold can end a whole year ahead. */
export function formatDate(time: number, timeZone: string): string {
  return formatInTimeZone(time, timeZone, 'EEE d MMM yyyy');
}

/** Returns " until Mon 18 Jan 2027" for the end of a sentence, or nothing without an `endTime`. */
export function formatUntil(endTime: number | null, timeZone: string): string {
  return endTime === null ? '' : ` until ${formatDate(endTime, timeZone)}`;
}

/** Names the day instead of "tomorrow", because an e-mail may be read days later. */
export function formatDateTime(time: number, timeZone: string): string {
  return formatInTimeZone(time, timeZone, 'EEE d MMM, H:mm');
}

export function formatGreeting(recipient: Recipient, sentence: string): string {
  return `Hi ${getFirstName(getDisplayName(recipient))}, ${sentence}`;
}

export function formatList(names: string[]): string {
  return new Intl.ListFormat('en-GB').format(names);
}

export function formatCode(code: string): string {
  return `${code.slice(0, 3)} ${code.slice(3)}`;
}

export function formatItemTitle({carrier, retailer, senderName, isLetter}: Item): string {
  return [...new Set([isLetter && 'Letter', carrier, retailer ?? senderName])].filter(Boolean).join(' · ') || 'Package';
}

export function formatArrivalDate({receivedAt}: Item, timeZone: string): string {
  return `Arrived ${formatInTimeZone(receivedAt, timeZone, 'd MMM')}`;
}

export function formatItemDetail(item: Item, timeZone: string, businessName: string | null = null): string {
  const addressee = item.householdName ?? businessName;
  // The inbound number of a forwarded item would read as that of its onward journey.
  const trackingNumber = item.status === 'forwarded' ? null : item.trackingNumber;
  const tracking = trackingNumber && `Tracking …${[...trackingNumber].slice(-TRACKING_SUFFIX_LENGTH).join('')}`;
  const deadline =
    item.finalNotice &&
    !item.closedAt &&
    `Collect by ${formatInTimeZone(item.finalNotice.collectBy, timeZone, 'd MMM')}`;
  return [addressee && `For ${addressee}`, tracking, formatArrivalDate(item, timeZone), deadline]
    .filter(Boolean)
    .join(' · ');
}
