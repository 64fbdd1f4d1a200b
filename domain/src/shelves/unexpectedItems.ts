import {maxBy} from 'es-toolkit/array';
import type {Item} from '../items/item';
import {isClosedStatus} from '../items/status';
import type {CheckDraft} from './checkDraft';
import {matchesCode, type ItemCode} from './itemCode';
import {isOnShelf, type ShelfReference} from './shelfCheck';

/** A package that a check found on a shelf on which it is not recorded. `pending` has not been looked up yet. */
export type UnexpectedItem = {code: ItemCode} & (
  | {reason: 'other_shelf' | 'other_mailroom' | 'in_transit' | 'closed'; item: Item}
  | {reason: 'unknown' | 'pending'; item: null}
);

/**
 * Says why the package with `code` does not belong on the shelf. Returns `null` when it has been recorded there, or
 * closed, since `enteredAt`. `candidates` includes every item that has the code.
 */
export function findUnexpectedItem(
  {code, enteredAt}: CheckDraft['unexpectedCodes'][number],
  candidates: Item[],
  reference: ShelfReference,
): UnexpectedItem | null {
  const items = candidates.filter(item => item.status !== 'voided' && matchesCode(item, code));
  if (items.some(item => isOnShelf(item, reference))) return null;

  const openItems = items.filter(item => !isClosedStatus(item.status));
  const openItem = openItems.find(item => item.mailroomId === reference.mailroomId) ?? openItems[0];
  if (openItem?.transfer) return {code, reason: 'in_transit', item: openItem};
  if (openItem) {
    return {
      code,
      reason: openItem.mailroomId === reference.mailroomId ? 'other_shelf' : 'other_mailroom',
      item: openItem,
    };
  }

  const closedItem = maxBy(items, item => item.closedAt ?? 0);
  if (!closedItem) return {code, reason: 'unknown', item: null};
  return (closedItem.closedAt ?? 0) > enteredAt ? null : {code, reason: 'closed', item: closedItem};
}
