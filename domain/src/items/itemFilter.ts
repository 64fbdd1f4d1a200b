import {z} from 'zod';
import {MAX_SHORT_TEXT_LENGTH} from '../shared/fields';
import {DAY_MS, getDayRange} from '../shared/time';
import {directionSchema, type Direction, type Item} from './item';
import {CLOSED_STATUSES, OPEN_INBOUND_STATUSES, OPEN_STATUSES, itemStatusSchema, type ItemStatus} from './status';

/** The groups of Home's "Needs attention" that are not a status of their own. */
export const ATTENTION_FILTERS = [
  'stale',
  'email_failed',
  'perishable',
  'missing',
  'final_notice',
  'past_final_date',
] as const;

/** What staff choose on the Packages list. */
export const itemFilterSchema = z.object({
  status: z.enum(['open', 'closed', 'all', ...itemStatusSchema.options, ...ATTENTION_FILTERS]),
  direction: directionSchema.nullable(),
  /** Calendar dates (`yyyy-MM-dd`) in the organisation's time zone. Both are inclusive. */
  dateRange: z.object({startDate: z.iso.date(), endDate: z.iso.date()}).nullable(),
  /** `null` matches every shelf, and `{name: null}` the items that have none. */
  shelf: z.object({name: z.string().max(MAX_SHORT_TEXT_LENGTH).nullable()}).nullable(),
});

export type ItemFilter = z.infer<typeof itemFilterSchema>;
export type StatusFilter = ItemFilter['status'];
export type DateRange = NonNullable<ItemFilter['dateRange']>;

export const DEFAULT_ITEM_FILTER: ItemFilter = {status: 'open', direction: null, dateRange: null, shelf: null};

export interface FilterContext {
  now: number;
  staleDays: number;
  timeZone: string;
  /** Without one, the filter covers every mailroom. */
  mailroomId?: string | null;
}

/** A filter as conditions on an item's fields. An absent condition matches every item. */
export interface ItemCriteria {
  statuses: readonly ItemStatus[];
  mailroomId?: string;
  direction?: Direction;
  /** `null` matches the items that have no shelf. */
  location?: string | null;
  perishable?: true;
  hasEmailFailure?: true;
  isMissing?: true;
  /** The values of `finalNotice.isExpired` that match. */
  finalNoticeExpiries?: readonly boolean[];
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
      return {statuses: [...OPEN_INBOUND_STATUSES, ...CLOSED_STATUSES], hasEmailFailure: true};
    case 'perishable':
      return {statuses: OPEN_INBOUND_STATUSES, perishable: true, receivedBefore: now - DAY_MS};
    case 'missing':
      return {statuses: OPEN_STATUSES, isMissing: true};
    case 'final_notice':
      return {statuses: ['awaiting_pickup'], finalNoticeExpiries: [true, false]};
    case 'past_final_date':
      return {statuses: ['awaiting_pickup'], finalNoticeExpiries: [true]};
    default:
      return {statuses: [status]};
  }
}

export function getItemCriteria(filter: ItemFilter, context: FilterContext): ItemCriteria {
  const {status, direction, dateRange, shelf} = filter;
  const criteria = {
    ...getStatusCriteria(status, context),
    ...(context.mailroomId && {mailroomId: context.mailroomId}),
    ...(direction && {direction}),
    ...(shelf && {location: shelf.name}),
  };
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
    (!criteria.mailroomId || item.mailroomId === criteria.mailroomId) &&
    (!criteria.direction || item.direction === criteria.direction) &&
    (criteria.location === undefined || item.location === criteria.location) &&
    (!criteria.perishable || item.perishable) &&
    (!criteria.isMissing || item.isMissing) &&
    (!criteria.hasEmailFailure || item.emailFailure !== null) &&
    (criteria.finalNoticeExpiries?.some(isExpired => isExpired === item.finalNotice?.isExpired) ?? true) &&
    item.receivedAt >= (criteria.receivedFrom ?? 0) &&
    item.receivedAt < (criteria.receivedBefore ?? Infinity)
  );
}
