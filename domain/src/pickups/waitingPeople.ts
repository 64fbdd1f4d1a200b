import {groupBy, partition, uniq} from 'es-toolkit/array';
import type {Item} from '../items/item';
import type {Recipient} from '../recipients/recipient';

export interface PersonWithItems {
  recipient: Recipient;
  itemCount: number;
  shelves: string[];
}

/** Returns `recipients` with their share of `waitingItems`. Those who have any come first; the order is otherwise kept. */
export function listWaitingFirst(recipients: Recipient[], waitingItems: Item[]): PersonWithItems[] {
  const itemsByRecipientId = new Map(Object.entries(groupBy(waitingItems, item => item.recipientId ?? '')));
  const people = recipients.map(recipient => {
    const items = itemsByRecipientId.get(recipient.id) ?? [];
    return {recipient, itemCount: items.length, shelves: uniq(items.flatMap(item => item.location ?? [])).sort()};
  });
  return partition(people, person => person.itemCount > 0).flat();
}

/** The best matches of a typed name whose items are looked up. It bounds the reads of a common prefix. */
export const MAX_LOOKED_UP_PERSON_COUNT = 100;
