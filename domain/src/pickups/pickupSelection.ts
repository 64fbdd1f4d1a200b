import {uniq} from 'es-toolkit/array';
import {pick} from 'es-toolkit/object';
import type {Item} from '../items/item';
import {isSelectedByDefault} from './eligibility';

/** An item that the pickup has listed. Its row keeps its index, also after the item is no longer collectable. */
export interface PickupRow {
  item: Item;
  /** The item as it was in the first list, or `null` when it was added later. It decides the default. */
  initialItem: Item | null;
  isCollectable: boolean;
  /** `null` until a tap, or the item's removal, overrides the default. */
  selectionOverride: boolean | null;
}

/** Who collects which items. Only a staff member's tap selects an item or changes the collector. */
export interface PickupSelection {
  collectorId: string;
  /** The member of the collector's household who is at the desk in their place. */
  householdName: string | null;
  isBusinessPickup: boolean;
  ownRows: PickupRow[];
  /** `null` until the colleagues' items of a business pickup have loaded. */
  colleagueRows: PickupRow[] | null;
}

export type PickupEvent =
  | {type: 'toggle_item'; itemId: string}
  | {type: 'choose_collector'; collectorId: string; householdName: string | null}
  | {type: 'choose_business'; isBusinessPickup: boolean}
  | {type: 'receive_own_items'; items: Item[]}
  | {type: 'receive_colleague_items'; items: Item[]};

export type RowChange = 'added' | 'removed' | 'status_changed' | 'request_opened';

export function createRows(items: Item[]): PickupRow[] {
  return [...items]
    .sort((first, second) => second.receivedAt - first.receivedAt)
    .map(item => ({item, initialItem: item, isCollectable: true, selectionOverride: null}));
}

/** Appends new items unselected, and deselects those that `items` no longer holds. */
export function updateRows(rows: PickupRow[], items: Item[]): PickupRow[] {
  const itemsById = new Map(items.map(item => [item.id, item]));
  const listedIds = new Set(rows.map(row => row.item.id));
  const updatedRows = rows.map(row => {
    const item = itemsById.get(row.item.id);
    return item ? {...row, item, isCollectable: true} : {...row, isCollectable: false, selectionOverride: false};
  });
  const addedRows = createRows(items.filter(item => !listedIds.has(item.id)));
  return [...updatedRows, ...addedRows.map(row => ({...row, initialItem: null}))];
}

interface PickupStart extends Pick<PickupSelection, 'collectorId' | 'isBusinessPickup'> {
  ownItems: Item[];
  /** Selects only this item, in place of the defaults. */
  itemId?: string;
  /** The members of the household who may collect. */
  householdNames?: string[];
  /** Whom staff looked up: a member, or `null` for the recipient. Absent when the pickup started another way. */
  householdName?: string | null;
}

/** Unless staff looked someone up, a member of the household is the collector when every selected item is for them. */
export function createPickupSelection(start: PickupStart): PickupSelection {
  const {ownItems, itemId, householdNames = [], householdName, ...choices} = start;
  const ownRows = createRows(ownItems).map(row => (itemId ? {...row, selectionOverride: row.item.id === itemId} : row));
  const selection = {...choices, householdName: null, ownRows, colleagueRows: null};
  const names =
    householdName !== undefined ? [householdName] : uniq(getSelectedItems(selection).map(item => item.householdName));
  const member = names.length === 1 ? householdNames.find(name => name === names[0]) : undefined;
  return {...selection, householdName: member ?? null};
}

export function listRows({ownRows, colleagueRows}: PickupSelection): PickupRow[] {
  return [...ownRows, ...(colleagueRows ?? [])];
}

function isRowSelected({selectionOverride, initialItem}: PickupRow, collectorId: string): boolean {
  return selectionOverride ?? (initialItem !== null && isSelectedByDefault(initialItem, collectorId));
}

export function getSelectedItems(selection: PickupSelection): Item[] {
  return listRows(selection)
    .filter(row => isRowSelected(row, selection.collectorId))
    .map(row => row.item);
}

/** Returns what has happened to the row's item since the first list, or `null` when nothing has. */
export function getRowChange({item, initialItem, isCollectable}: PickupRow): RowChange | null {
  if (!isCollectable) return 'removed';
  if (!initialItem) return 'added';
  if (item.status !== initialItem.status) return 'status_changed';
  return item.openRequestId && item.openRequestId !== initialItem.openRequestId ? 'request_opened' : null;
}

export function reducePickupSelection(selection: PickupSelection, event: PickupEvent): PickupSelection {
  const {collectorId, ownRows, colleagueRows} = selection;
  switch (event.type) {
    case 'toggle_item': {
      const toggleRow = (row: PickupRow) =>
        row.item.id === event.itemId && row.isCollectable
          ? {...row, selectionOverride: !isRowSelected(row, collectorId)}
          : row;
      return {...selection, ownRows: ownRows.map(toggleRow), colleagueRows: colleagueRows?.map(toggleRow) ?? null};
    }
    case 'choose_collector': {
      const collector = pick(event, ['collectorId', 'householdName']);
      if (collector.collectorId === collectorId && collector.householdName === selection.householdName)
        return selection;
      return {...selection, ...collector, isBusinessPickup: false, colleagueRows: null};
    }
    case 'choose_business':
      return {...selection, isBusinessPickup: event.isBusinessPickup, colleagueRows: null};
    case 'receive_own_items':
      return {...selection, ownRows: updateRows(ownRows, event.items)};
    case 'receive_colleague_items':
      if (!selection.isBusinessPickup) return selection;
      return {
        ...selection,
        colleagueRows: colleagueRows ? updateRows(colleagueRows, event.items) : createRows(event.items),
      };
  }
}
