import {mergeCarrierSpellings, type CarrierCount} from '@postnook/domain/analytics/carriers';
import {getMonthIndex} from '@postnook/domain/analytics/indexFields';
import type {Item} from '@postnook/domain/items/item';
import {getItemConditions} from '@postnook/domain/items/itemConditions';
import {
  DEFAULT_ITEM_FILTER,
  getItemCriteria,
  type FilterContext,
  type ItemCriteria,
  type StatusFilter,
} from '@postnook/domain/items/itemFilter';
import type {TimeRange} from '@postnook/domain/shared/time';
import {AggregateField, type Query} from 'firebase-admin/firestore';

/** A query that is already limited to one organisation. */
export type ItemQuery = Query<Item, Item>;

export function filterByRange(items: ItemQuery, field: 'receivedAt' | 'closedAt', {start, end}: TimeRange): ItemQuery {
  return items.where(field, '>=', start).where(field, '<', end);
}

export async function countItems(items: ItemQuery): Promise<number> {
  return (await items.count().get()).data().count;
}

export function selectReceivedItems(items: ItemQuery, range: TimeRange): ItemQuery {
  return filterByRange(items.where('isReceived', '==', true), 'receivedAt', range);
}

export function countReceivedItems(items: ItemQuery, range: TimeRange): Promise<number> {
  return countItems(selectReceivedItems(items, range));
}

/** Counts with the Packages list's own conditions and index. */
export function countMatchingItems(items: ItemQuery, criteria: ItemCriteria): Promise<number> {
  const conditions = getItemConditions(criteria);
  return countItems(
    conditions.reduce((query, condition) => query.where(...condition), items).orderBy('receivedAt', 'desc'),
  );
}

/** Counts what the Packages list shows for `status`. */
export function countListedItems(items: ItemQuery, status: StatusFilter, context: FilterContext): Promise<number> {
  return countMatchingItems(items, getItemCriteria({...DEFAULT_ITEM_FILTER, status}, context));
}

function selectPickedUpItems(items: ItemQuery, range: TimeRange): ItemQuery {
  return filterByRange(items.where('status', '==', 'picked_up'), 'closedAt', range);
}

export function countPickedUpItems(items: ItemQuery, range: TimeRange): Promise<number> {
  return countItems(selectPickedUpItems(items, range));
}

export async function getAveragePickupMs(items: ItemQuery, range: TimeRange): Promise<number | null> {
  const pickedUpItems = selectPickedUpItems(items, range);
  const snapshot = await pickedUpItems.aggregate({averageMs: AggregateField.average('pickupDurationMs')}).get();
  return snapshot.data().averageMs;
}

/**
 * Returns each distinct `carrier` value in the months that `range` touches. Firestore has no GROUP BY, so this reads
 * one document for each value, by seeking past the previous value in the index.
 */
export async function listCarrierSpellings(items: ItemQuery, range: TimeRange): Promise<string[]> {
  const firstMonth = getMonthIndex(range.start);
  const months = Array.from({length: getMonthIndex(range.end - 1) - firstMonth + 1}, (_, index) => firstMonth + index);
  const query = items.where('receivedMonth', 'in', months).orderBy('carrier').limit(1);

  const spellings: string[] = [];
  for (;;) {
    const {docs} = await query.where('carrier', '>', spellings.at(-1) ?? '').get();
    const carrier: string | undefined = docs[0]?.get('carrier');
    if (!carrier) return spellings;
    spellings.push(carrier);
  }
}

export async function countItemsByCarrier(
  items: ItemQuery,
  range: TimeRange,
  spellings: string[],
): Promise<CarrierCount[]> {
  const counts = await Promise.all(
    spellings.map(async name => ({name, count: await countReceivedItems(items.where('carrier', '==', name), range)})),
  );
  return mergeCarrierSpellings(counts);
}
