import type {Item} from './item';
import {isClosedStatus} from './status';

/** What staff or the server did to an item that makes the last e-mail about it untrue. */
export type ItemOutcome = 'closed' | 'reassigned' | 'hold_ended' | 'hold_changed';

/** Whether the item's recipient has been told that it waits for them. */
export function isItemWaiting({status}: Pick<Item, 'status'>): boolean {
  return status === 'awaiting_pickup' || status === 'held';
}

/** Whether the item's recipient has been told of it, or may have been, so that a change needs a correction. */
export function mayRecipientExpect(item: Item): boolean {
  return isItemWaiting(item) || (item.status === 'awaiting_notification' && item.isNotificationUnconfirmed);
}

/** Returns what to tell the recipient of `before`, or `null` for nothing. A pickup has its own receipt. */
export function getItemOutcome(before: Item, after: Item): ItemOutcome | null {
  if (!mayRecipientExpect(before)) return null;
  if (after.recipientId !== before.recipientId) return 'reassigned';
  if (isClosedStatus(after.status)) return after.status === 'picked_up' ? null : 'closed';
  if (before.status !== 'held') return null;
  if (after.status === 'awaiting_pickup') return 'hold_ended';
  return after.holdUntil === before.holdUntil ? null : 'hold_changed';
}
