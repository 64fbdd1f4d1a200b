import {DAY_MS, getDayRange} from '../shared/time';
import type {Direction, Item} from './item';
import {CLOSED_STATUSES, OPEN_INBOUND_STATUSES, OPEN_STATUSES, type ItemStatus} from './status';

/** The groups of Home's "Needs attention" that are not a status of their own. */
export const ATTENTION_FILTERS = ['stale', 'email_failed', 'perishable'] as const;

export type StatusFilter = 'open' | 'closed' | 'all' | ItemStatus | (typeof ATTENTION_FILTERS)[number];

/** Calendar dates (`yyyy-MM-dd`) in the organisation's time zone. Both are inclusive. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

/** What staff choose on the Packages list. */
export interface ItemFilter {
  status: StatusFilter;
  direction: Direction | null;
  dateRange: DateRange | null;
}

export const DEFAULT_ITEM_FILTER: ItemFilter = {status: 'open', direction: null, dateRange: null};

export interface FilterContext {
  now: number;
  staleDays: number;
  timeZone: string;
}

/** A filter as conditions on an item's fields. An absent condition matches every item. */
export interface ItemCriteria {
  statuses: readonly ItemStatus[];
  direction?: Direction;
  perishable?: true;
  hasEmailFailure?: true;
  /** Inclusive. */
  receivedFrom?: number;
  /** Exclusive. */
  receivedBefore?: number;
}

const LISTED_CLOSED_STATUSES = CLOSED_STATUSES.filter(status => status !== 'voided');

function getStatusCriteria(status: StatusFilter, {now, staleDays}: FilterContext): ItemCriteria {
  switch (status) {
    case 'open':
      return {statuses: OPEN_STATUSES};
    case 'closed':
      return {statuses: LISTED_CLOSED_STATUSES};
    case 'all':
      return {statuses: [...OPEN_STATUSES, ...LISTED_CLOSED_STATUSES]};
    case 'stale':
      return {statuses: ['awaiting_pickup'], receivedBefore: now - staleDays * DAY_MS};
    case 'email_failed':
      return {statuses: [...OPEN_INBOUND_STATUSES, ...LISTED_CLOSED_STATUSES], hasEmailFailure: true};
    case 'perishable':
      return {statuses: OPEN_INBOUND_STATUSES, perishable: true, receivedBefore: now - DAY_MS};
    default:
      return {statuses: [status]};
  }
}

export function getItemCriteria({status, direction, dateRange}: ItemFilter, context: FilterContext): ItemCriteria {
  const criteria = {...getStatusCriteria(status, context), ...(direction && {direction})};
  if (!dateRange) return criteria;
  return {
    ...criteria,
    receivedFrom: getDayRange(dateRange.startDate, context.timeZone).start,
    receivedBefore: Math.min(getDayRange(dateRange.endDate, context.timeZone).end, criteria.receivedBefore ?? Infinity),
  };
}

/** Applies `criteria` to an item that is saved on the phone, as the database query does to a stored one. */
export function matchesCriteria(item: Item, criteria: ItemCriteria): boolean {
  return (
    criteria.statuses.includes(item.status) &&
    (!criteria.direction || item.direction === criteria.direction) &&
    (!criteria.perishable || item.perishable) &&
    (!criteria.hasEmailFailure || item.emailFailure !== null) &&
    item.receivedAt >= (criteria.receivedFrom ?? 0) &&
    item.receivedAt < (criteria.receivedBefore ?? Infinity)
  );
}
