import type {ItemEvent, ItemEventKind} from '@postnook/domain/items/itemEvent';
import {REQUEST_TYPE_LABELS} from '@postnook/domain/requests/actionRequest';
import {sortBy, takeRightWhile} from 'es-toolkit';
import {formatDate} from '../mail/format';

const RECIPIENT_CHANGE_KINDS: ItemEventKind[] = ['set_recipient', 'change_recipient', 'clear_recipient'];

export interface HistoryEntry {
  at: number;
  text: string;
}

/** Returns `null` for an event that is for staff only, which a new kind is until it is listed here. */
export function describeEvent({kind, parameters: {requestType, holdDate, mailroomName}}: ItemEvent): string | null {
  const request = requestType ? `${REQUEST_TYPE_LABELS[requestType]} request` : 'request';
  const mailroom = mailroomName ?? 'another mailroom';
  const texts: Partial<Record<ItemEventKind, string>> = {
    notify: 'We e-mailed you',
    email_resent: 'We e-mailed you again',
    email_failed: 'An e-mail to you was delayed or refused',
    reminder_sent: 'We sent you a reminder',
    final_notice_sent: 'We sent you a final notice',
    tell_in_person: 'We told you in person',
    hold: holdDate ? `Put on hold until ${formatDate(Date.parse(holdDate), 'UTC')}` : 'Put on hold',
    release: 'The hold ended',
    request_opened: `We received your ${request}`,
    request_accepted: `We accepted your ${request}`,
    request_completed: `We completed your ${request}`,
    request_declined: `We declined your ${request}`,
    request_cancelled: `We cancelled your ${request}`,
    transfer_sent: `Sent to ${mailroom}`,
    transfer_received: `Arrived at ${mailroom}`,
    transfer_undone: `The move was cancelled, and it stayed at ${mailroom}`,
    pick_up: 'Handed over',
    forward: 'Forwarded',
    discard: 'Discarded',
    return_to_sender: 'Returned to the sender',
  };
  return texts[kind] ?? null;
}

/** Release 1.0.0 stored `request_declined` without `requestType`, which is that of the last request opened before it. */
export function addDeclinedRequestTypes(sortedEvents: ItemEvent[]): ItemEvent[] {
  return sortedEvents.map((event, index) => {
    if (event.kind !== 'request_declined') return event;
    const opening = sortedEvents.slice(0, index).findLast(({kind}) => kind === 'request_opened');
    return {...event, parameters: {requestType: opening?.parameters.requestType, ...event.parameters}};
  });
}

/**
 * Returns what the item's current recipient may see of `events`, oldest first: those since the item became theirs. It
 * quotes no person's name and no text that was typed about the item.
 */
export function buildRecordHistory(events: ItemEvent[]): HistoryEntry[] {
  const ownEvents = takeRightWhile(
    sortBy(events, ['at', 'sequence']),
    ({kind}) => !RECIPIENT_CHANGE_KINDS.includes(kind),
  );
  return addDeclinedRequestTypes(ownEvents).flatMap(event => {
    const text = describeEvent(event);
    return text ? {at: event.at, text} : [];
  });
}
