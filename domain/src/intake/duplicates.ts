import type {Item} from '../items/item';
import {isClosedStatus} from '../items/status';

/** Firestore's limit for the values of an `in` filter. */
export const TRACKING_NUMBERS_PER_QUERY = 30;

/** Returns the distinct tracking numbers of the open items, sorted. */
export function getOpenTrackingNumbers(items: Item[]): string[] {
  const openItems = items.filter(item => !isClosedStatus(item.status));
  return [...new Set(openItems.flatMap(item => item.trackingNumber ?? []))].sort();
}

function isKept({keptTrackingNumber, trackingNumber}: Item): boolean {
  return keptTrackingNumber === trackingNumber;
}

function isNotified({notifiedAt, pendingEmailId}: Item): boolean {
  return notifiedAt !== null || pendingEmailId !== null;
}

/** The earlier item is the original, unless only the later one's recipient knows of it, as after a late upload. */
function isOriginalOf(other: Item, item: Item): boolean {
  if (isNotified(other) !== isNotified(item) && !isKept(other)) return isNotified(other);
  return other.receivedAt === item.receivedAt ? other.id < item.id : other.receivedAt < item.receivedAt;
}

/**
 * Returns the open item among `candidates` that `item` seems to be a copy of. Of the items with one tracking number,
 * at least one has none, so removing every flagged copy never removes the last record.
 */
export function findOriginalItem(item: Item, candidates: Item[]): Item | undefined {
  if (!item.trackingNumber || isClosedStatus(item.status) || isKept(item)) return undefined;
  return candidates.find(
    other =>
      other.id !== item.id &&
      other.trackingNumber === item.trackingNumber &&
      other.direction === item.direction &&
      !isClosedStatus(other.status) &&
      isOriginalOf(other, item),
  );
}
