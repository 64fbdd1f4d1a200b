import type {Item} from '@postnook/domain/items/item';
import {isClosedStatus} from '@postnook/domain/items/status';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import type {Capture} from '@app/store/captureQueueStore';

export type EntryState =
  'waiting' | 'reading' | 'refused' | 'unreadable' | 'unmatched' | 'duplicate' | 'archived' | 'matched';

/** One package of a batch: its queued capture, its item, or both while the upload finishes. */
export interface BatchEntry {
  id: string;
  state: EntryState;
  takenAt: number;
  location: string | null;
  capture?: Capture;
  item?: Item;
}

const ATTENTION_STATES: EntryState[] = ['refused', 'unreadable', 'unmatched', 'duplicate', 'archived'];

export function needsAttention({state}: BatchEntry): boolean {
  return ATTENTION_STATES.includes(state);
}

export function getCaptureState({refusalCode, failureCode}: Capture, isOnline: boolean): EntryState {
  if (refusalCode || (failureCode && isOnline)) return 'refused';
  return isOnline ? 'reading' : 'waiting';
}

/** The server misses two photos of one label that it reads at the same moment, so the batch is checked here too. */
function isDuplicate(item: Item, items: Item[], removedIds: Set<string>): boolean {
  const isEarlierCopy = (other: Item) =>
    other.trackingNumber === item.trackingNumber &&
    other.receivedAt < item.receivedAt &&
    other.duplicateOfItemId !== item.id;
  const originalIds = [
    item.duplicateOfItemId,
    ...(item.trackingNumber ? items.filter(isEarlierCopy).map(({id}) => id) : []),
  ];
  return originalIds.some(id => id !== null && !removedIds.has(id));
}

function getItemState(item: Item, items: Item[], removedIds: Set<string>): EntryState {
  if (isClosedStatus(item.status)) return 'matched';
  if (isDuplicate(item, items, removedIds)) return 'duplicate';
  if (item.recipientId) return 'matched';
  if (item.extractionStatus === 'pending') return 'reading';
  return item.extractionStatus === 'failed' ? 'unreadable' : 'unmatched';
}

/** Merges a batch's items with its queued captures, in the order they were taken. Removed ones are left out. */
export function getBatchEntries(items: Item[], captures: Capture[], isOnline: boolean): BatchEntry[] {
  const removedIds = new Set(
    [...items.filter(item => item.status === 'voided'), ...captures.filter(capture => capture.isDiscarded)].map(
      ({id}) => id,
    ),
  );
  const entriesById = new Map<string, BatchEntry>();

  for (const capture of captures) {
    const {id, takenAt, location} = capture;
    entriesById.set(id, {id, takenAt, location, capture, state: getCaptureState(capture, isOnline)});
  }
  for (const item of items) {
    const {id, receivedAt, location} = item;
    entriesById.set(id, {
      takenAt: receivedAt,
      ...entriesById.get(id),
      id,
      location,
      item,
      state: getItemState(item, items, removedIds),
    });
  }
  return [...entriesById.values()]
    .filter(({id}) => !removedIds.has(id))
    .sort((left, right) => left.takenAt - right.takenAt);
}

/** A match is not ready when its recipient has been archived since, so it needs attention again. */
export function flagArchivedRecipient(entry: BatchEntry, recipientsById: ReadonlyMap<string, Recipient>): BatchEntry {
  const {state, item} = entry;
  if (state !== 'matched' || !item?.recipientId || isClosedStatus(item.status)) return entry;
  return recipientsById.get(item.recipientId)?.archived ? {...entry, state: 'archived'} : entry;
}
