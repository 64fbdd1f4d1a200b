import type {Item} from '@postnook/domain/items/item';
import {OPEN_STATUSES} from '@postnook/domain/items/status';
import type {Dependencies} from '../shared/dependencies';

/**
 * Returns the id of another open item with the same direction and tracking number. It feeds only a warning, so it
 * reads outside any transaction and takes no locks.
 */
export async function findDuplicateId(
  {database}: Dependencies,
  {id, orgId, direction, trackingNumber}: Item,
): Promise<string | null> {
  if (!trackingNumber) return null;
  const {docs} = await database.items
    .where('orgId', '==', orgId)
    .where('trackingNumber', '==', trackingNumber)
    .where('direction', '==', direction)
    .where('status', 'in', OPEN_STATUSES)
    .limit(2)
    .get();
  return docs.find(snapshot => snapshot.id !== id)?.id ?? null;
}
