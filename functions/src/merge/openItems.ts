import {getAwayChange, type AwayUpdate} from '@postnook/domain/away/awayChange';
import type {Item} from '@postnook/domain/items/item';
import type {ItemChange} from '@postnook/domain/items/itemChange';
import {isItemWaiting} from '@postnook/domain/items/itemOutcome';
import {moveToRecipient} from '@postnook/domain/items/itemTransitions';
import {OPEN_STATUSES} from '@postnook/domain/items/status';
import {findHouseholdName} from '@postnook/domain/matching/householdMember';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import type {Transaction} from 'firebase-admin/firestore';
import {randomUUID} from 'node:crypto';
import {writeItemChanges} from '../items/itemWriter';
import {getInPersonChanges} from '../items/readyItems';
import {buildItemsQuery} from '../items/waitingItems';
import {enqueueEmail} from '../outbox/enqueueEmail';
import {newCodeEmail} from '../pickups/newCodeEmail';
import {getReadableDocuments} from '../shared/collection';
import type {Dependencies} from '../shared/dependencies';

export async function readOpenItems({database}: Dependencies, transaction: Transaction, {id, orgId}: Recipient) {
  return getReadableDocuments((await transaction.get(buildItemsQuery(database, orgId, id, OPEN_STATUSES))).docs);
}

/** Gives the open items of both records to `kept`, with their requests, and applies its absence. It only writes. */
export function moveOpenItems(
  dependencies: Dependencies,
  transaction: Transaction,
  items: Item[],
  {kept, merged, awayUpdate}: {kept: Recipient; merged: Recipient; awayUpdate: AwayUpdate},
): void {
  const {id: recipientId, orgId} = kept;
  const mergeChange: ItemChange = {
    kind: 'recipient_merged',
    actor: awayUpdate.actor,
    parameters: {personName: kept.name},
  };

  for (const item of items) {
    const hold = getAwayChange(item, awayUpdate);
    const changes = [...(hold ? [hold] : []), ...getInPersonChanges(item, kept)];
    if (item.recipientId === merged.id) {
      const fields = {householdName: item.householdName ?? findHouseholdName(kept, merged.name)};
      const movedItem = moveToRecipient(item, recipientId);
      writeItemChanges(dependencies, transaction, movedItem, {...mergeChange, fields}, ...changes);
      const {openRequestId} = item;
      if (openRequestId) transaction.update(dependencies.database.actionRequests.doc(openRequestId), {recipientId});
    } else if (changes.length > 0) {
      writeItemChanges(dependencies, transaction, item, ...changes);
    }
  }

  // The merged record's codes and links have ended, and this e-mail replaces them.
  if (items.some(item => item.recipientId === merged.id && isItemWaiting(item))) {
    const content = newCodeEmail.buildContent({recipientId});
    enqueueEmail(dependencies, transaction, {id: `merge-${randomUUID()}`, orgId, content});
  }
}
