import type {Item} from '@postnook/domain/items/item';
import {SYSTEM_ACTOR} from '@postnook/domain/items/itemEvent';
import {matchAddressee} from '@postnook/domain/matching/matchAddressee';
import {createMemoryCandidateFinder} from '@postnook/domain/matching/memoryCandidates';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import {isDeepStrictEqual} from 'node:util';
import pMap from 'p-map';
import {readItem, writeItemChanges} from '../items/itemWriter';
import {getOwnedDocument} from '../shared/database';
import type {Dependencies} from '../shared/dependencies';
import {readPages} from '../shared/paging';
import {getAddressee, matchItem} from './matchItem';

const PAGE_SIZE = 100;
const CONCURRENT_ITEM_COUNT = 5;

/** Tells without a read whether a change to `recipient` can change the item's match or suggestions. */
async function isAffectedBy(item: Item, recipient: Recipient): Promise<boolean> {
  if (item.suggestions.some(({recipientId}) => recipientId === recipient.id)) return true;
  const {recipientId, suggestions} = await matchAddressee(getAddressee(item), createMemoryCandidateFinder([recipient]));
  return recipientId !== null || suggestions.length > 0;
}

/** Staff who entered an item's details could have chosen anyone already on the roster, and chose nobody. */
function wasDeclinedByStaff(item: Item, recipient: Recipient): boolean {
  const wasSuggested = item.suggestions.some(({recipientId}) => recipientId === recipient.id);
  return item.extractionStatus === 'manual' && (wasSuggested || recipient.updatedAt < item.receivedAt);
}

/** Returns whether the item now has a recipient. */
async function rematchItem(dependencies: Dependencies, item: Item): Promise<boolean> {
  const {recipientId, score, suggestions} = await matchItem(dependencies, item);
  if (!recipientId && isDeepStrictEqual(suggestions, item.suggestions)) return false;

  return dependencies.database.firestore.runTransaction(async transaction => {
    const currentItem = await readItem(dependencies, transaction, item.orgId, item.id);
    if (currentItem.status !== 'unmatched' || !isDeepStrictEqual(getAddressee(currentItem), getAddressee(item))) {
      return false;
    }
    const recipient =
      recipientId &&
      getOwnedDocument(await transaction.get(dependencies.database.recipients.doc(recipientId)), item.orgId);
    if (!recipient || recipient.archived || wasDeclinedByStaff(currentItem, recipient)) {
      writeItemChanges(dependencies, transaction, {
        ...currentItem,
        matchConfidence: score,
        suggestions: recipientId ? [{recipientId, score}] : suggestions,
      });
      return false;
    }
    writeItemChanges(dependencies, transaction, currentItem, {
      kind: 'set_recipient',
      actor: SYSTEM_ACTOR,
      fields: {recipientId, matchConfidence: score},
      parameters: {personName: recipient.name},
    });
    return true;
  });
}

/**
 * Matches the organisation's unmatched items against the roster again, and returns how many found their recipient.
 * With `changedRecipient`, it looks only at the items that this person could fit.
 */
export async function rematchItems(
  dependencies: Dependencies,
  orgId: string,
  changedRecipient?: Recipient,
): Promise<number> {
  const query = dependencies.database.items
    .where('orgId', '==', orgId)
    .where('status', '==', 'unmatched')
    .orderBy('receivedAt', 'desc');
  const rematchIfAffected = async (item: Item) =>
    (!changedRecipient || (await isAffectedBy(item, changedRecipient))) && rematchItem(dependencies, item);

  let matchedCount = 0;
  for await (const items of readPages(query, PAGE_SIZE)) {
    const results = await pMap(items, rematchIfAffected, {concurrency: CONCURRENT_ITEM_COUNT});
    matchedCount += results.filter(Boolean).length;
  }
  return matchedCount;
}
