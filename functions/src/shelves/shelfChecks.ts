import {createHash} from 'node:crypto';
import {shelfCheckSchema, type ShelfReference} from '@postnook/domain/shelves/shelfCheck';
import {getCollection} from '../shared/collection';
import type {Database} from '../shared/database';

/** The id holds a hash of the shelf's name, which can contain a slash. */
export function getShelfCheckReference({firestore}: Database, orgId: string, {mailroomId, shelf}: ShelfReference) {
  const shelfHash = createHash('sha256').update(shelf).digest('hex');
  return getCollection(firestore, 'shelfChecks', shelfCheckSchema).doc(`${orgId}_${mailroomId}_${shelfHash}`);
}
