import type {Item} from './item';

/** A position in the newest-first order of items. `id` separates the items that share `receivedAt`. */
export type ItemCursor = Pick<Item, 'receivedAt' | 'id'>;

export function getItemCursor({receivedAt, id}: ItemCursor): ItemCursor {
  return {receivedAt, id};
}

/** The order of the database queries: descending by `receivedAt`, then by document id. */
export function compareNewestFirst(first: ItemCursor, second: ItemCursor): number {
  return second.receivedAt - first.receivedAt || Number(second.id > first.id) - Number(second.id < first.id);
}

/** Returns each item once, newest first. Of two versions of an item, the later one in `items` is kept. */
export function mergeItems(items: Item[]): Item[] {
  return [...new Map(items.map(item => [item.id, item])).values()].sort(compareNewestFirst);
}
