import {
  DEFAULT_ITEM_FILTER,
  getItemCriteria,
  type FilterContext,
  type StatusFilter,
} from '@postnook/domain/items/itemFilter';
import {addCalendarDays, getCalendarDate, getDayRange} from '@postnook/domain/shared/time';
import {where} from 'firebase/firestore';
import {buildQuery, countDocuments, type Scope} from '@app/firebase/documents';
import {buildItemQuery} from './itemLists';

export const TREND_DAY_COUNT = 6;

function countReceived(scope: Scope, calendarDate: string, timeZone: string): Promise<number> {
  const {start, end} = getDayRange(calendarDate, timeZone);
  const constraints = [
    where('isReceived', '==', true),
    where('receivedAt', '>=', start),
    where('receivedAt', '<', end),
  ];
  return countDocuments(buildQuery(scope, 'items', ...constraints));
}

/** Each count uses the criteria of the list that it opens, so the two agree. */
export async function fetchHomeCounts(scope: Scope, context: FilterContext) {
  const today = getCalendarDate(context.now, context.timeZone);
  const countListed = (status: StatusFilter) =>
    countDocuments(buildItemQuery(scope, getItemCriteria({...DEFAULT_ITEM_FILTER, status}, context)));
  const startOfToday = getDayRange(today, context.timeZone).start;

  const [
    awaitingNotification,
    awaitingPickup,
    held,
    unmatched,
    stale,
    emailFailed,
    perishable,
    readyToNotify,
    receivedToday,
    pickedUpToday,
  ] = await Promise.all([
    countListed('awaiting_notification'),
    countListed('awaiting_pickup'),
    countListed('held'),
    countListed('unmatched'),
    countListed('stale'),
    countListed('email_failed'),
    countListed('perishable'),
    countDocuments(
      buildQuery(scope, 'items', where('status', '==', 'awaiting_notification'), where('inReview', '==', false)),
    ),
    countReceived(scope, today, context.timeZone),
    countDocuments(
      buildQuery(scope, 'items', where('status', '==', 'picked_up'), where('closedAt', '>=', startOfToday)),
    ),
  ]);
  return {
    awaitingNotification,
    awaitingPickup,
    held,
    unmatched,
    stale,
    emailFailed,
    perishable,
    readyToNotify,
    receivedToday,
    pickedUpToday,
  };
}

export type HomeCounts = Awaited<ReturnType<typeof fetchHomeCounts>>;

/** The number received on each of the days before `today`, oldest first. */
export function fetchReceivedTrend(scope: Scope, today: string, timeZone: string): Promise<number[]> {
  return Promise.all(
    Array.from({length: TREND_DAY_COUNT}, (_, index) =>
      countReceived(scope, addCalendarDays(today, index - TREND_DAY_COUNT), timeZone),
    ),
  );
}
