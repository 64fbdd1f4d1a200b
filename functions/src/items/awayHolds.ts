import {getAwayChange} from '@postnook/domain/away/awayChange';
import type {Item} from '@postnook/domain/items/item';
import type {ItemChange} from '@postnook/domain/items/itemChange';
import {SYSTEM_ACTOR} from '@postnook/domain/items/itemEvent';
import {getAwayUntil} from '@postnook/domain/recipients/recipientStatus';
import {uniq} from 'es-toolkit';
import type {Transaction} from 'firebase-admin/firestore';
import {getReadableDocuments} from '../shared/collection';
import {getOrganisation} from '../shared/database';
import type {Dependencies} from '../shared/dependencies';

/** Returns, by item id, the hold that must follow the notification of each of `items` whose recipient is away. */
export async function readAwayHolds(
  {database, getTime}: Dependencies,
  transaction: Transaction,
  items: Item[],
): Promise<Map<string, ItemChange[]>> {
  const holdsByItemId = new Map<string, ItemChange[]>();
  const newItems = items.filter(item => item.status === 'awaiting_notification');
  const references = uniq(newItems.flatMap(item => item.recipientId ?? [])).map(id => database.recipients.doc(id));
  if (references.length === 0) return holdsByItemId;

  for (const recipient of getReadableDocuments(await transaction.getAll(...references))) {
    const awayUntil = getAwayUntil(recipient, getTime());
    if (awayUntil === null) continue;
    const {timeZone} = await getOrganisation(database, recipient.orgId);
    const update = {awayUntil, previousAwayUntil: null, timeZone, actor: SYSTEM_ACTOR};
    for (const item of newItems.filter(({recipientId}) => recipientId === recipient.id)) {
      const hold = getAwayChange({...item, status: 'awaiting_pickup'}, update);
      if (hold) holdsByItemId.set(item.id, [hold]);
    }
  }
  return holdsByItemId;
}
