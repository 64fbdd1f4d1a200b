import type {Item} from './item';

/** What staff or the server did to an item that makes the last e-mail about it untrue. */
export type ItemOutcome = 'closed' | 'reassigned' | 'hold_ended';

/** Whether the item's recipient has been told that it waits for them. */
export function isItemWaiting({status}: Pick<Item, 'status'>): boolean {
  return status === 'awaiting_pickup' || status === 'held';
}

/** Returns what to tell the recipient of `before`, or `null` for nothing. A pickup has its own receipt. */
export function getItemOutcome(before: Item, after: Item): ItemOutcome | null {
  if (!isItemWaiting(before) || after.status === 'picked_up') return null;
  if (after.recipientId !== before.recipientId) return 'reassigned';
  if (!isItemWaiting(after)) return 'closed';
  return before.status === 'held' && after.status === 'awaiting_pickup' ? 'hold_ended' : null;
}
