import {groupBy} from 'es-toolkit/array';
import {getCarrierKey, mergeCarrierSpellings} from '../analytics/carriers';
import type {Item} from '../items/item';

export interface CarrierGroup {
  /** The most frequent spelling; `null` for the items without a carrier. */
  carrier: string | null;
  items: Item[];
}

function getGroupKey(carrier: string | null): string {
  return carrier === null ? '' : getCarrierKey(carrier);
}

/** Returns the drafts that a driver of `carrier` can take. A draft without a sender cannot be marked sent. */
export function selectCarrierItems(drafts: Item[], carrier: string | null): Item[] {
  return drafts.filter(item => item.recipientId && getGroupKey(item.carrier) === getGroupKey(carrier));
}

/** Groups the drafts that have a sender by carrier, largest group first. Those without a carrier come last. */
export function groupByCarrier(drafts: Item[]): CarrierGroup[] {
  const spellings = drafts.flatMap(({carrier, recipientId}) => (recipientId && carrier !== null ? carrier : []));
  const counts = Object.entries(groupBy(spellings, name => name)).map(([name, {length}]) => ({name, count: length}));
  return [...mergeCarrierSpellings(counts).map(({name}) => name), null]
    .map(carrier => ({carrier, items: selectCarrierItems(drafts, carrier)}))
    .filter(({items}) => items.length > 0);
}
