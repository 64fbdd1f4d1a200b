import type {Item} from '@postnook/domain/items/item';

/** Returns the ids of `items` by recipient id. Items without a recipient are left out. */
export function groupByRecipient(items: Pick<Item, 'id' | 'recipientId'>[]): Map<string, string[]> {
  const itemIdsByRecipientId = new Map<string, string[]>();
  for (const {id, recipientId} of items) {
    if (recipientId) itemIdsByRecipientId.set(recipientId, [...(itemIdsByRecipientId.get(recipientId) ?? []), id]);
  }
  return itemIdsByRecipientId;
}
