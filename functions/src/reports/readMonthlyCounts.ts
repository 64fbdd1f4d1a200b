import {getMonthRange} from '@postnook/domain/analytics/period';
import {isArrival} from '@postnook/domain/ledger/ledgerEntry';
import type {Organisation} from '@postnook/domain/organisations/organisation';
import type {ReportRequest} from '@postnook/domain/reports/callables';
import {countByRecipient, type RecipientCounts} from '@postnook/domain/reports/monthlyReport';
import {AppError} from '@postnook/domain/shared/errors';
import {selectReceivedItems} from '../analytics/analyticsQueries';
import {readLedgerEntries} from '../ledger/ledgerPages';
import type {Database} from '../shared/database';
import {buildQuery} from '../shared/query';

/**
 * Counts the month from the ledger. It throws `report_incomplete` when the ledger lacks items, as it does until
 * `npm run data:migrate` has posted those of an earlier release, so that nobody bills from too low a count.
 */
export async function readMonthlyCounts(
  {firestore, items}: Database,
  {id: orgId, timeZone}: Organisation,
  {month, mailroomId}: ReportRequest,
): Promise<RecipientCounts[]> {
  const range = getMonthRange(month, timeZone);
  // A read-only transaction reads both at one moment, and takes no locks.
  const [entries, received] = await firestore.runTransaction(
    transaction =>
      Promise.all([
        readLedgerEntries(firestore, {orgId, mailroomId: null, range}, transaction),
        transaction.get(selectReceivedItems(buildQuery(items, orgId), range).count()),
      ]),
    {readOnly: true},
  );

  const postedCount = entries.filter(isArrival).length;
  const itemCount = received.data().count;
  if (postedCount < itemCount) {
    throw new AppError('report_incomplete', `The ledger has ${postedCount} of the ${itemCount} items of ${month}`);
  }
  return countByRecipient(entries.filter(entry => mailroomId === null || entry.mailroomId === mailroomId));
}
