import type {ItemFilter, StatusFilter} from '../items/itemFilter';
import {OPEN_STATUSES} from '../items/status';

/** A closed item is on no shelf, and each flag filter would need two more indexes. */
const SHELF_STATUSES: readonly StatusFilter[] = ['open', 'stale', ...OPEN_STATUSES];

export function canFilterByShelf(status: StatusFilter): boolean {
  return SHELF_STATUSES.includes(status);
}

/** Returns `filter` with `shelf`, and with the status `open` if its own does not combine with a shelf. */
export function setFilterShelf(filter: ItemFilter, shelf: ItemFilter['shelf']): ItemFilter {
  return {...filter, shelf, status: shelf && !canFilterByShelf(filter.status) ? 'open' : filter.status};
}

/** Returns `filter` with `status`, and without its shelf if the two do not combine. */
export function setFilterStatus(filter: ItemFilter, status: StatusFilter): ItemFilter {
  return {...filter, status, shelf: canFilterByShelf(status) ? filter.shelf : null};
}
