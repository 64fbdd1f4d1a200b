import {addCalendarMonths, getCalendarMonth, getMonthRange} from '@postnook/domain/analytics/period';
import type {Organisation} from '@postnook/domain/organisations/organisation';
import {HOUR_MS} from '@postnook/domain/shared/time';
import {forEachOrganisation} from '../organisations/forEachOrganisation';
import {enqueueEmail} from '../outbox/enqueueEmail';
import {getOutbox} from '../outbox/outboxEntry';
import {getOwnedDocument} from '../shared/database';
import type {Dependencies} from '../shared/dependencies';
import type {ScheduledJob} from '../shared/handler';
import {buildQuery} from '../shared/query';
import {monthlyReportEmail} from './monthlyReportEmail';

/** From the end of the month to its report, which then arrives in the morning. */
const SEND_DELAY_MS = 8 * HOUR_MS;

/** Enqueues the subscriber's next report if it is due, and moves the subscription on in the same transaction. */
function enqueueDueReport(dependencies: Dependencies, {id: orgId, timeZone}: Organisation, staffId: string) {
  const {database, getTime} = dependencies;
  const reference = database.staffUsers.doc(staffId);
  return database.firestore.runTransaction(async transaction => {
    const {nextReportMonth: month} = getOwnedDocument(await transaction.get(reference), orgId);
    if (month === null || getTime() < getMonthRange(month, timeZone).end + SEND_DELAY_MS) return;

    const id = `monthly-report-${staffId}-${month}`;
    const {exists} = await transaction.get(getOutbox(database).doc(id));
    const content = monthlyReportEmail.buildContent({staffId, month});
    if (!exists) enqueueEmail(dependencies, transaction, {id, orgId, content});
    transaction.update(reference, {nextReportMonth: addCalendarMonths(month, 1)});
  });
}

/** Sends each subscriber their oldest unsent report, so runs that were missed are caught up one month at a time. */
export async function sendMonthlyReports(dependencies: Dependencies, organisation: Organisation): Promise<void> {
  const {database, getTime} = dependencies;
  const {docs} = await buildQuery(database.staffUsers, organisation.id)
    .where('nextReportMonth', '<', getCalendarMonth(getTime(), organisation.timeZone))
    .get();
  for (const {id} of docs) await enqueueDueReport(dependencies, organisation, id);
}

export const sendMonthlyReportsJob: ScheduledJob = {
  name: 'sendMonthlyReports',
  intervalMinutes: 60,
  run: dependencies =>
    forEachOrganisation(dependencies, organisation => sendMonthlyReports(dependencies, organisation)),
};
