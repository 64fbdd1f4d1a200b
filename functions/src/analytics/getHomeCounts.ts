import {NO_TRANSFERS, TREND_DAY_COUNT, getHomeCountsCallable} from '@postnook/domain/home/callables';
import type {StatusFilter} from '@postnook/domain/items/itemFilter';
import {addCalendarDays, getCalendarDate, getDayRange} from '@postnook/domain/shared/time';
import {allKeyed} from 'es-toolkit';
import {findDuplicateIds} from '../items/duplicateItems';
import {buildReadyItemsQuery} from '../items/readyItems';
import {getReadableDocuments} from '../shared/collection';
import {getOrganisation, type Database} from '../shared/database';
import {defineHandler} from '../shared/handler';
import {buildQuery} from '../shared/query';
import {countItems, countListedItems, countPickedUpItems, countReceivedItems, type ItemQuery} from './analyticsQueries';

/** Returns the ready items that Notify all leaves out as copies. It reads only those that share a tracking number. */
async function findReadyDuplicateIds(database: Database, orgId: string, readyItems: ItemQuery): Promise<string[]> {
  const {docs} = await readyItems.where('mayHaveDuplicate', '==', true).get();
  const newItems = getReadableDocuments(docs).filter(
    item => !item.pendingEmailId && !item.isInPerson && !item.isMissing,
  );
  return [...(await findDuplicateIds(database, orgId, newItems))];
}

async function countTransfers(database: Database, orgId: string, mailroomId: string) {
  const items = buildQuery(database.items, orgId);
  const incomingItems = items.where('transfer.toMailroomId', '==', mailroomId);
  const [incoming, outgoing] = await Promise.all([
    countItems(incomingItems),
    countItems(items.where('transfer.fromMailroomId', '==', mailroomId)),
  ]);
  const unannounced = incoming > 0 ? await countItems(incomingItems.where('status', '==', 'awaiting_notification')) : 0;
  return {incoming, outgoing, unannounced};
}

export const getHomeCounts = defineHandler(getHomeCountsCallable, async ({database, getTime}, {orgId}, request) => {
  const {timeZone, staleDays} = await getOrganisation(database, orgId);
  const now = getTime();
  const today = getCalendarDate(now, timeZone);
  const dates = Array.from({length: TREND_DAY_COUNT}, (_, index) =>
    addCalendarDays(today, index + 1 - TREND_DAY_COUNT),
  );
  const items = buildQuery(database.items, orgId, request.mailroomId);
  const countListed = (status: StatusFilter) => countListedItems(items, status, {now, staleDays, timeZone});
  const readyItems = buildReadyItemsQuery(database, orgId, request.mailroomId);
  const missing = countListed('missing');

  return allKeyed({
    awaitingNotification: countListed('awaiting_notification'),
    readyToNotify: countItems(readyItems),
    // The ready query cannot filter by `isMissing`, which an item lacks until it is migrated.
    readyMissing: missing.then(count => (count > 0 ? countItems(readyItems.where('isMissing', '==', true)) : 0)),
    inPerson: countItems(readyItems.where('isInPerson', '==', true).where('isMissing', '==', false)),
    duplicateItemIds: findReadyDuplicateIds(database, orgId, readyItems),
    transfers: request.mailroomId ? countTransfers(database, orgId, request.mailroomId) : NO_TRANSFERS,
    awaitingPickup: countListed('awaiting_pickup'),
    held: countListed('held'),
    unmatched: countListed('unmatched'),
    stale: countListed('stale'),
    emailFailed: countListed('email_failed'),
    perishable: countListed('perishable'),
    missing,
    pastFinalDate: countListed('past_final_date'),
    waitingForCourier: countListed('draft'),
    pickedUpToday: countPickedUpItems(items, getDayRange(today, timeZone)),
    receivedByDay: Promise.all(dates.map(date => countReceivedItems(items, getDayRange(date, timeZone)))),
  });
});
