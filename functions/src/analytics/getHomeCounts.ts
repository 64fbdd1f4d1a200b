import {TREND_DAY_COUNT, getHomeCountsCallable} from '@postnook/domain/home/callables';
import type {StatusFilter} from '@postnook/domain/items/itemFilter';
import {addCalendarDays, getCalendarDate, getDayRange} from '@postnook/domain/shared/time';
import {allKeyed} from 'es-toolkit';
import {buildReadyItemsQuery} from '../items/readyItems';
import {getOrganisation} from '../shared/database';
import {defineHandler} from '../shared/handler';
import {countItems, countListedItems, countPickedUpItems, countReceivedItems} from './analyticsQueries';

export const getHomeCounts = defineHandler(getHomeCountsCallable, async ({database, getTime}, {orgId}) => {
  const {timeZone, staleDays} = await getOrganisation(database, orgId);
  const now = getTime();
  const today = getCalendarDate(now, timeZone);
  const dates = Array.from({length: TREND_DAY_COUNT}, (_, index) =>
    addCalendarDays(today, index + 1 - TREND_DAY_COUNT),
  );
  const items = database.items.where('orgId', '==', orgId);
  const countListed = (status: StatusFilter) => countListedItems(items, status, {now, staleDays, timeZone});

  return allKeyed({
    awaitingNotification: countListed('awaiting_notification'),
    readyToNotify: countItems(buildReadyItemsQuery(database, orgId)),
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
