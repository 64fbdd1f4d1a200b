import {findOriginalItem} from '@postnook/domain/intake/duplicates';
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
  /** The open item that `item` seems to be a copy of. */
  original?: Item;
}

const ATTENTION_STATES: EntryState[] = ['refused', 'unreadable', 'unmatched', 'duplicate', 'archived'];

export function needsAttention({state}: BatchEntry): boolean {
  return ATTENTION_STATES.includes(state);
}

export function getCaptureState({refusalCode, failureCode}: Capture, isOnline: boolean): EntryState {
  if (refusalCode || (failureCode && isOnline)) return 'refused';
  return isOnline ? 'reading' : 'waiting';
}

function getItemState(item: Item, original: Item | undefined): EntryState {
  if (isClosedStatus(item.status)) return 'matched';
  if (original) return 'duplicate';
  if (item.recipientId) return 'matched';
  if (item.extractionStatus === 'pending') return 'reading';
  return item.extractionStatus === 'failed' ? 'unreadable' : 'unmatched';
}

/** Merges a batch's items with its queued captures, in the order they were taken. Removed ones are left out. */
export function getBatchEntries(
  items: Item[],
  duplicateCandidates: Item[],
  captures: Capture[],
  isOnline: boolean,
): BatchEntry[] {
  const removedIds = new Set(
    [...items.filter(item => item.status === 'voided'), ...captures.filter(capture => capture.isDiscarded)].map(
      ({id}) => id,
    ),
  );
  const otherCandidates = duplicateCandidates.filter(({id}) => !items.some(item => item.id === id));
  const candidates = [...items, ...otherCandidates].filter(({id}) => !removedIds.has(id));
  const entriesById = new Map<string, BatchEntry>();

  for (const capture of captures) {
    const {id, takenAt, location} = capture;
    entriesById.set(id, {id, takenAt, location, capture, state: getCaptureState(capture, isOnline)});
  }
  for (const item of items) {
    const {id, receivedAt, location} = item;
    const original = findOriginalItem(item, candidates);
    entriesById.set(id, {
      takenAt: receivedAt,
      ...entriesById.get(id),
      id,
      location,
      item,
      original,
      state: getItemState(item, original),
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
