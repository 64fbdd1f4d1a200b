import {splitWords} from '../text/normalize';

export interface CarrierCount {
  name: string;
  count: number;
}

function sortByCountDescending(carriers: CarrierCount[]): CarrierCount[] {
  return [...carriers].sort((first, second) => second.count - first.count || first.name.localeCompare(second.name));
}

/**
 * Merges the spellings that differ only in case, accents, spaces or punctuation, under the most frequent one.
 * Returns the carriers with a count above zero, largest first.
 */
export function mergeCarrierSpellings(spellings: CarrierCount[]): CarrierCount[] {
  const carriersByKey = new Map<string, CarrierCount>();
  for (const {name, count} of sortByCountDescending(spellings)) {
    const key = splitWords(name).join('') || name;
    const carrier = carriersByKey.get(key) ?? {name, count: 0};
    carriersByKey.set(key, {name: carrier.name, count: carrier.count + count});
  }
  return sortByCountDescending([...carriersByKey.values()].filter(carrier => carrier.count > 0));
}
