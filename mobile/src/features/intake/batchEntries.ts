import {findOriginalItem} from '@postnook/domain/intake/duplicates';
import type {Item} from '@postnook/domain/items/item';
import {isClosedStatus} from '@postnook/domain/items/status';
import {getOpenPackageNumber} from '@postnook/domain/packageNumbers/packageNumber';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import {isArrivalScan} from '@postnook/domain/transfers/transferChange';
import type {Capture, CaptureEdits} from '@app/store/captureQueueStore';

export type EntryState =
  'waiting' | 'reading' | 'refused' | 'unreadable' | 'unmatched' | 'duplicate' | 'archived' | 'matched';

/** What staff can set on the camera. */
export type EntryDetails = Required<CaptureEdits>;

/** One package of a batch: its queued capture, its item, or both while the upload finishes. */
export interface BatchEntry {
  id: string;
  state: EntryState;
  takenAt: number;
  packageNumber: number | null;
  /** Includes the edits that still wait in the capture queue. */
  details: EntryDetails;
  capture?: Capture;
  item?: Item;
  /** The open item that `item` seems to be a copy of. */
  original?: Item;
}

const UNMARKED = {isLetter: false, perishable: false, isDamaged: false, damageNote: null, damagePhotoKeys: []};

const ATTENTION_STATES: EntryState[] = ['refused', 'unreadable', 'unmatched', 'duplicate', 'archived'];

export function needsAttention({state, item}: BatchEntry): boolean {
  return ATTENTION_STATES.includes(state) || item?.isMissing === true;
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
    const {id, takenAt, location, leasedNumber, edits} = capture;
    entriesById.set(id, {
      id,
      takenAt,
      packageNumber: leasedNumber?.number ?? null,
      details: {...UNMARKED, location, ...edits},
      capture,
      state: getCaptureState(capture, isOnline),
    });
  }
  for (const item of items) {
    const {id, receivedAt} = item;
    const {capture, takenAt = receivedAt} = entriesById.get(id) ?? {};
    const original = findOriginalItem(item, candidates);
    entriesById.set(id, {
      id,
      takenAt,
      // The box of a package from another mailroom already has its number.
      packageNumber: getOpenPackageNumber(original && isArrivalScan(item, original) ? original : item),
      details: {...item, ...capture?.edits},
      capture,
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
