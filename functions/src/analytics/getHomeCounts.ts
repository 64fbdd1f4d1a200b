import {TREND_DAY_COUNT, getHomeCountsCallable} from '@postnook/domain/home/callables';
import type {StatusFilter} from '@postnook/domain/items/itemFilter';
import {addCalendarDays, getCalendarDate, getDayRange} from '@postnook/domain/shared/time';
import {allKeyed} from 'es-toolkit';
import {findDuplicateIds} from '../intake/findDuplicateIds';
import {buildReadyItemsQuery} from '../items/readyItems';
import {getReadableDocuments} from '../shared/collection';
import {getOrganisation, type Database} from '../shared/database';
import {defineHandler} from '../shared/handler';
import {buildQuery} from '../shared/query';
import {countItems, countListedItems, countPickedUpItems, countReceivedItems} from './analyticsQueries';

/** Checking an item costs two reads or more, so Home checks only a few: the remainder that a Notify all leaves. */
const MAX_CHECKED_ITEM_COUNT = 5;

async function findReadyDuplicateIds(database: Database, orgId: string, readyCount: number): Promise<string[]> {
  if (readyCount === 0 || readyCount > MAX_CHECKED_ITEM_COUNT) return [];
  const {docs} = await buildReadyItemsQuery(database, orgId).limit(readyCount).get();
  const newItems = getReadableDocuments(docs).filter(item => !item.pendingEmailId);
  return [...(await findDuplicateIds(database, orgId, newItems))];
}

export const getHomeCounts = defineHandler(getHomeCountsCallable, async ({database, getTime}, {orgId}) => {
  const {timeZone, staleDays} = await getOrganisation(database, orgId);
  const now = getTime();
  const today = getCalendarDate(now, timeZone);
  const dates = Array.from({length: TREND_DAY_COUNT}, (_, index) =>
    addCalendarDays(today, index + 1 - TREND_DAY_COUNT),
  );
  const items = buildQuery(database.items, orgId);
  const countListed = (status: StatusFilter) => countListedItems(items, status, {now, staleDays, timeZone});
  const readyToNotify = countItems(buildReadyItemsQuery(database, orgId));

  return allKeyed({
    awaitingNotification: countListed('awaiting_notification'),
    readyToNotify,
    duplicateItemIds: readyToNotify.then(count => findReadyDuplicateIds(database, orgId, count)),
    awaitingPickup: countListed('awaiting_pickup'),
    held: countListed('held'),
    unmatched: countListed('unmatched'),
    stale: countListed('stale'),
    emailFailed: countListed('email_failed'),
    perishable: countListed('perishable'),
    pickedUpToday: countPickedUpItems(items, getDayRange(today, timeZone)),
    receivedByDay: Promise.all(dates.map(date => countReceivedItems(items, getDayRange(date, timeZone)))),
  });
});
