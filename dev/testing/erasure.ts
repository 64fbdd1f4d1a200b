import type {Recipient} from '@postnook/domain/recipients/recipient';
import {getAnalytics} from '@postnook/functions/analytics/getAnalytics';
import {continueErasure} from '@postnook/functions/erasure/continueErasure';
import {eraseRecipient} from '@postnook/functions/erasure/eraseRecipient';
import {getMonthlyCounts} from '@postnook/functions/reports/getMonthlyCounts';
import {allKeyed} from 'es-toolkit';
import {markDataMigrated} from './markDataMigrated';
import type {TestMailroom} from './testMailroom';

/** Runs the erasure of a recipient or a guest to its end. */
export async function erasePerson(
  {call, admin, dependencies}: TestMailroom,
  {id: recipientId, name}: Pick<Recipient, 'id' | 'name'>,
  confirmedName = name,
): Promise<void> {
  await markDataMigrated(dependencies);
  await call(eraseRecipient, {recipientId, confirmedName}, admin);
  await continueErasure(dependencies, recipientId, Infinity);
}

/** Returns the figures that an erasure must keep, for the month in which `createPersonMailroom` works. */
export function readCounts({call, admin}: TestMailroom) {
  return allKeyed({
    analytics: call(getAnalytics, {period: 7, mailroomId: null}, admin),
    monthlyCounts: call(getMonthlyCounts, {month: '2027-01', mailroomId: null}, admin),
  });
}
