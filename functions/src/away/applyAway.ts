import {getAwayChange, type AwayUpdate} from '@postnook/domain/away/awayChange';
import type {Item} from '@postnook/domain/items/item';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import type {Transaction} from 'firebase-admin/firestore';
import {randomUUID} from 'node:crypto';
import {enqueueOutcomeEmails} from '../itemActions/outcomeEmails';
import {writeItemChanges} from '../items/itemWriter';
import {buildWaitingItemsQuery} from '../items/waitingItems';
import {enqueueEmail} from '../outbox/enqueueEmail';
import {writeRecipient} from '../recipients/recipientWriter';
import {getReadableDocuments} from '../shared/collection';
import type {Dependencies} from '../shared/dependencies';
import {awaySetEmail} from './awayEmails';

/**
 * Stores the absence, holds or releases the recipient's waiting items, and tells the recipient. It reads before it
 * writes, and returns the waiting items as they now are. The stored date again changes nothing.
 */
export async function applyAway(
  dependencies: Dependencies,
  transaction: Transaction,
  recipient: Recipient,
  {awaySetBy, ...update}: Omit<AwayUpdate, 'previousAwayUntil'> & Pick<Recipient, 'awaySetBy'>,
): Promise<Item[]> {
  const {id: recipientId, orgId, awayUntil: previousAwayUntil} = recipient;
  const {awayUntil} = update;
  const query = buildWaitingItemsQuery(dependencies.database, orgId, recipientId);
  const items = getReadableDocuments((await transaction.get(query)).docs);
  if (awayUntil === previousAwayUntil) return items;

  writeRecipient(dependencies, transaction, {...recipient, awayUntil, awaySetBy});
  const itemVersions = items.map(before => {
    const change = getAwayChange(before, {...update, previousAwayUntil});
    return {before, after: change ? writeItemChanges(dependencies, transaction, before, change) : before};
  });
  if (awayUntil === null) {
    enqueueOutcomeEmails(dependencies, transaction, itemVersions);
  } else {
    const content = awaySetEmail.buildContent({recipientId, awayUntil});
    enqueueEmail(dependencies, transaction, {id: `away-${randomUUID()}`, orgId, content});
  }
  return itemVersions.map(({after}) => after);
}
