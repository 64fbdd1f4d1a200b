import type {Item} from '@postnook/domain/items/item';
import {splitIntoChunks} from '@postnook/domain/shared/chunks';

/** Returns the ids of `items` by recipient id. Items without a recipient are left out. */
export function groupByRecipient(items: Pick<Item, 'id' | 'recipientId'>[]): Map<string, string[]> {
  const itemIdsByRecipientId = new Map<string, string[]>();
  for (const {id, recipientId} of items) {
    if (recipientId) itemIdsByRecipientId.set(recipientId, [...(itemIdsByRecipientId.get(recipientId) ?? []), id]);
  }
  return itemIdsByRecipientId;
}

/** Splits the ids of `items` into chunks of at most `maxSize`. A recipient's items share a chunk when they fit in one. */
export function chunkByRecipient(items: Pick<Item, 'id' | 'recipientId'>[], maxSize: number): string[][] {
  const groups = [...groupByRecipient(items).values()].flatMap(itemIds => splitIntoChunks(itemIds, maxSize));
  const chunks: string[][] = [];
  for (const group of groups) {
    const lastChunk = chunks.at(-1);
    if (lastChunk && lastChunk.length + group.length <= maxSize) lastChunk.push(...group);
    else chunks.push(group);
  }
  return chunks;
}
