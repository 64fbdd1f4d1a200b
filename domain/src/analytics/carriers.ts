import {splitWords} from '../text/normalize';

export interface CarrierCount {
  name: string;
  count: number;
}

function sortByCountDescending(carriers: CarrierCount[]): CarrierCount[] {
  return [...carriers].sort((first, second) => second.count - first.count || first.name.localeCompare(second.name));
}

/** Returns one key for the spellings that differ only in case, accents, spaces or punctuation. */
export function getCarrierKey(name: string): string {
  return splitWords(name).join('') || name;
}

/**
 * Merges the spellings with one `getCarrierKey` under the most frequent one.
 * Returns the carriers with a count above zero, largest first.
 */
export function mergeCarrierSpellings(spellings: CarrierCount[]): CarrierCount[] {
  const carriersByKey = new Map<string, CarrierCount>();
  for (const {name, count} of sortByCountDescending(spellings)) {
    const key = getCarrierKey(name);
    const carrier = carriersByKey.get(key) ?? {name, count: 0};
    carriersByKey.set(key, {name: carrier.name, count: carrier.count + count});
  }
  return sortByCountDescending([...carriersByKey.values()].filter(carrier => carrier.count > 0));
}
