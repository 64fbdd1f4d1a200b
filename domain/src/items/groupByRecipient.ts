import {chunk} from 'es-toolkit/array';
import type {Item} from './item';

type AddressedItem = Pick<Item, 'id' | 'recipientId'>;

/** Returns `items` by recipient id. Items without a recipient are left out. */
export function groupByRecipient<Grouped extends AddressedItem>(items: Grouped[]): Map<string, Grouped[]> {
  const itemsByRecipientId = new Map<string, Grouped[]>();
  for (const item of items) {
    const {recipientId} = item;
    if (recipientId) itemsByRecipientId.set(recipientId, [...(itemsByRecipientId.get(recipientId) ?? []), item]);
  }
  return itemsByRecipientId;
}

/** Splits the ids of `items` into chunks of at most `maxSize`. A recipient's items share a chunk when they fit in one. */
export function chunkByRecipient(items: AddressedItem[], maxSize: number): string[][] {
  const groups = [...groupByRecipient(items).values()].flatMap(recipientItems => chunk(recipientItems, maxSize));
  const chunks: string[][] = [];
  for (const group of groups) {
    const itemIds = group.map(item => item.id);
    const lastChunk = chunks.at(-1);
    if (lastChunk && lastChunk.length + itemIds.length <= maxSize) lastChunk.push(...itemIds);
    else chunks.push(itemIds);
  }
  return chunks;
}
