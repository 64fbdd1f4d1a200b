import {groupBy, partition, sortBy, uniq} from 'es-toolkit/array';
import type {Item} from '../items/item';
import {isItemInMailroom} from '../mailrooms/mailroomGroups';
import type {Recipient} from '../recipients/recipient';

export interface PersonWithItems {
  recipient: Recipient;
  /** The items in this mailroom. */
  itemCount: number;
  shelves: string[];
  /** The items in other mailrooms, or in transit. */
  remoteItems: Item[];
}

function getRank({itemCount, remoteItems}: PersonWithItems): number {
  if (itemCount > 0) return 0;
  return remoteItems.length > 0 ? 1 : 2;
}

/**
 * Returns `recipients` with their share of `waitingItems`. Those who have any in `mailroomId` come first, then those
 * who have any elsewhere; the order is otherwise kept.
 */
export function listWaitingFirst(
  recipients: Recipient[],
  waitingItems: Item[],
  mailroomId: string | null,
): PersonWithItems[] {
  const itemsByRecipientId = new Map(Object.entries(groupBy(waitingItems, item => item.recipientId ?? '')));
  const people = recipients.map(recipient => {
    const [items, remoteItems] = partition(itemsByRecipientId.get(recipient.id) ?? [], item =>
      isItemInMailroom(item, mailroomId),
    );
    const shelves = uniq(items.flatMap(item => item.location ?? [])).sort();
    return {recipient, itemCount: items.length, shelves, remoteItems};
  });
  return sortBy(people, [getRank]);
}

/** The best matches of a typed name whose items are looked up. It bounds the reads of a common prefix. */
export const MAX_LOOKED_UP_PERSON_COUNT = 100;
