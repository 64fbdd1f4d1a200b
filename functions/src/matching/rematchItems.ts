import {getItemSpans, getMatchFields} from '@postnook/domain/intake/itemMatch';
import type {Item} from '@postnook/domain/items/item';
import {matchLabel} from '@postnook/domain/matching/matchLabel';
import {createMemoryCandidateFinder} from '@postnook/domain/matching/memoryCandidates';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import {isDeepStrictEqual} from 'node:util';
import pMap from 'p-map';
import {readItem, writeItemChanges} from '../items/itemWriter';
import type {Dependencies} from '../shared/dependencies';
import {readPages} from '../shared/paging';
import {buildQuery} from '../shared/query';
import {matchItem, readMatchChanges} from './matchItem';

const PAGE_SIZE = 100;
const CONCURRENT_ITEM_COUNT = 5;

/** Tells without a read whether a change to `recipient` can change the item's match or suggestions. */
async function isAffectedBy(item: Item, recipient: Recipient): Promise<boolean> {
  if (item.suggestions.some(({recipientId}) => recipientId === recipient.id)) return true;
  const {recipientId, suggestions} = await matchLabel(getItemSpans(item), createMemoryCandidateFinder([recipient]));
  return recipientId !== null || suggestions.length > 0;
}

/** Returns whether the item now has a recipient. */
async function rematchItem(dependencies: Dependencies, item: Item): Promise<boolean> {
  const match = await matchItem(dependencies, item);
  if (!match.recipientId && isDeepStrictEqual({...item, ...getMatchFields(item, match)}, item)) return false;

  return dependencies.database.firestore.runTransaction(async transaction => {
    const currentItem = await readItem(dependencies, transaction, item.orgId, item.id);
    const isMatchCurrent =
      currentItem.recipientVersion === item.recipientVersion &&
      isDeepStrictEqual(getItemSpans(currentItem), getItemSpans(item));
    if (currentItem.status !== 'unmatched' || !isMatchCurrent) return false;
    const {fields, changes} = await readMatchChanges(dependencies, transaction, currentItem, match);
    writeItemChanges(dependencies, transaction, {...currentItem, ...fields}, ...changes);
    return changes.length > 0;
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
  const query = buildQuery(dependencies.database.items, orgId)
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
