import type {Item} from '@postnook/domain/items/item';
import {maxBy} from 'es-toolkit/array';
import type {EntryDetails} from './batchEntries';

/**
 * Returns the shelf that holds most of a recipient's `otherItems`, unless the new package is already beside one of them.
 * Perishable packages are stored apart, so they neither move nor attract others.
 */
export function findOtherShelf(
  {location, perishable}: Pick<EntryDetails, 'location' | 'perishable'>,
  otherItems: Item[],
): {location: string; count: number} | undefined {
  const locations = otherItems.flatMap(item =>
    item.direction === 'inbound' && !item.perishable && item.location ? item.location : [],
  );
  if (perishable || (location && locations.includes(location))) return undefined;
  return maxBy(
    locations.map(shelf => ({location: shelf, count: locations.filter(other => other === shelf).length})),
    ({count}) => count,
  );
}
