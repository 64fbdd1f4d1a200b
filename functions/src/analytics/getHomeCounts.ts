import {TREND_DAY_COUNT, getHomeCountsCallable} from '@postnook/domain/home/callables';
import type {StatusFilter} from '@postnook/domain/items/itemFilter';
import {addCalendarDays, getCalendarDate, getDayRange} from '@postnook/domain/shared/time';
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

  const [
    awaitingNotification,
    readyToNotify,
    awaitingPickup,
    held,
    unmatched,
    stale,
    emailFailed,
    perishable,
    pickedUpToday,
    receivedByDay,
  ] = await Promise.all([
    countListed('awaiting_notification'),
    countItems(items.where('status', '==', 'awaiting_notification').where('inReview', '==', false)),
    countListed('awaiting_pickup'),
    countListed('held'),
    countListed('unmatched'),
    countListed('stale'),
    countListed('email_failed'),
    countListed('perishable'),
    countPickedUpItems(items, getDayRange(today, timeZone)),
    Promise.all(dates.map(date => countReceivedItems(items, getDayRange(date, timeZone)))),
  ]);
  return {
    awaitingNotification,
    readyToNotify,
    awaitingPickup,
    held,
    unmatched,
    stale,
    emailFailed,
    perishable,
    pickedUpToday,
    receivedByDay,
  };
});
