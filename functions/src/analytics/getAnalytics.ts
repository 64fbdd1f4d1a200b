import {getAnalyticsCallable} from '@postnook/domain/analytics/callables';
import {resolvePeriod} from '@postnook/domain/analytics/period';
import {getDayRange} from '@postnook/domain/shared/time';
import pMap from 'p-map';
import {allKeyed} from 'es-toolkit';
import {readLedgerEntries} from '../ledger/ledgerPages';
import {defineHandler} from '../shared/handler';
import {buildQuery} from '../shared/query';
import {
  countItemsByCarrier,
  countListedItems,
  countReceivedItems,
  getAveragePickupMs,
  listCarrierSpellings,
} from './analyticsQueries';
import {countByHourOfWeek} from './busiestHours';
import {readScope} from './readScope';

const DAY_QUERY_CONCURRENCY = 30;

export const getAnalytics = defineHandler(
  getAnalyticsCallable,
  async ({database, getTime}, {orgId}, {period, mailroomId}) => {
    const {timeZone, staleDays} = (await readScope(database, orgId, mailroomId)).organisation;
    const now = getTime();
    const {dates, range, previousRange} = resolvePeriod(period, now, timeZone);
    const items = buildQuery(database.items, orgId, mailroomId);
    const countDay = async (date: string) => ({
      date,
      count: await countReceivedItems(items, getDayRange(date, timeZone)),
    });
    // The whole organisation's spellings serve each mailroom, without another index.
    const carrierSpellings = listCarrierSpellings(buildQuery(database.items, orgId), range);
    const ledgerEntries = readLedgerEntries(database.firestore, {orgId, mailroomId, range});

    const figures = await allKeyed({
      days: pMap(dates, countDay, {concurrency: DAY_QUERY_CONCURRENCY}),
      previousReceivedCount: countReceivedItems(items, previousRange),
      averagePickupMs: getAveragePickupMs(items, range),
      previousAveragePickupMs: getAveragePickupMs(items, previousRange),
      staleCount: countListedItems(items, 'stale', {now, staleDays, timeZone}),
      carriers: carrierSpellings.then(spellings => countItemsByCarrier(items, range, spellings)),
      hours: ledgerEntries.then(entries => countByHourOfWeek(entries, timeZone)),
    });
    return {...figures, receivedCount: figures.days.reduce((sum, day) => sum + day.count, 0), staleDays};
  },
);
