import type {Item} from '../items/item';
import {updateRows, type PickupRow} from '../pickups/pickupSelection';

export type HandoverEvent = {type: 'toggle_item'; itemId: string} | {type: 'receive_items'; items: Item[]};

/** The items of the first list start selected, except missing ones. Those added later start unselected. */
export function isHandoverRowSelected({selectionOverride, initialItem}: PickupRow): boolean {
  return selectionOverride ?? (initialItem !== null && !initialItem.isMissing);
}

/** Only a `toggle_item` event selects an item. An item that leaves the list is deselected, and keeps its row. */
export function reduceHandoverRows(rows: PickupRow[], event: HandoverEvent): PickupRow[] {
  if (event.type === 'receive_items') return updateRows(rows, event.items);
  return rows.map(row =>
    row.item.id === event.itemId && row.isCollectable ? {...row, selectionOverride: !isHandoverRowSelected(row)} : row,
  );
}
