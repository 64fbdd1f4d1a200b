import type {Item} from '@postnook/domain/items/item';
import type {ItemChange} from '@postnook/domain/items/itemChange';
import {SYSTEM_ACTOR} from '@postnook/domain/items/itemEvent';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import type {Transaction} from 'firebase-admin/firestore';
import type {Database} from '../shared/database';
import type {Dependencies} from '../shared/dependencies';
import {buildQuery} from '../shared/query';
import {writeItemChanges} from './itemWriter';

/** Returns the query for the items that Home's Notify all counts and announces. */
export function buildReadyItemsQuery(database: Database, orgId: string, mailroomId?: string | null) {
  const query = buildQuery(database.items, orgId, mailroomId)
    .where('status', '==', 'awaiting_notification')
    .where('inReview', '==', false);
  // Only an organisation with several mailrooms has transfers, and all of its stored items have the field.
  return mailroomId ? query.where('transfer', '==', null) : query;
}

/** Returns the change that brings the `isInPerson` of an unannounced item up to date, or none. */
export function getInPersonChanges(item: Item, {email}: Recipient): ItemChange[] {
  const isInPerson = email === null;
  if (item.status !== 'awaiting_notification' || item.isInPerson === isInPerson) return [];
  return [{kind: isInPerson ? 'address_missing' : 'address_added', actor: SYSTEM_ACTOR, fields: {isInPerson}}];
}

/** Rewrites those of the recipient's `items` whose `isInPerson` is out of date. It only writes. */
export function writeInPersonChanges(
  dependencies: Dependencies,
  transaction: Transaction,
  items: Item[],
  recipient: Recipient,
): void {
  for (const item of items) {
    const changes = getInPersonChanges(item, recipient);
    if (changes.length > 0) writeItemChanges(dependencies, transaction, item, ...changes);
  }
}
