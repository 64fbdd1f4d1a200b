import {getAnalyticsCallable} from '@postnook/domain/analytics/callables';
import {getPeriod} from '@postnook/domain/analytics/period';
import {getDayRange} from '@postnook/domain/shared/time';
import pMap from 'p-map';
import {allKeyed} from 'es-toolkit';
import {getOrganisation} from '../shared/database';
import {defineHandler} from '../shared/handler';
import {buildQuery} from '../shared/query';
import {countItemsByCarrier, countListedItems, countReceivedItems, getAveragePickupMs} from './analyticsQueries';

const DAY_QUERY_CONCURRENCY = 30;

export const getAnalytics = defineHandler(getAnalyticsCallable, async ({database, getTime}, {orgId}, {dayCount}) => {
  const {timeZone, staleDays} = await getOrganisation(database, orgId);
  const now = getTime();
  const {dates, range, previousRange} = getPeriod(dayCount, now, timeZone);
  const items = buildQuery(database.items, orgId);
  const countDay = async (date: string) => ({
    date,
    count: await countReceivedItems(items, getDayRange(date, timeZone)),
  });

  const figures = await allKeyed({
    days: pMap(dates, countDay, {concurrency: DAY_QUERY_CONCURRENCY}),
    previousReceivedCount: countReceivedItems(items, previousRange),
    averagePickupMs: getAveragePickupMs(items, range),
    previousAveragePickupMs: getAveragePickupMs(items, previousRange),
    staleCount: countListedItems(items, 'stale', {now, staleDays, timeZone}),
    carriers: countItemsByCarrier(items, range),
  });
  return {...figures, receivedCount: figures.days.reduce((sum, day) => sum + day.count, 0), staleDays};
});
