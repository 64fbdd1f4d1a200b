import type {EmailFailure} from '@postnook/domain/emails/emailFailure';
import {MAX_NOTIFY_ITEM_COUNT} from '@postnook/domain/notifications/callables';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import {uniqBy} from 'es-toolkit';
import type {Transaction} from 'firebase-admin/firestore';
import {randomUUID} from 'node:crypto';
import {enqueueEmail} from '../outbox/enqueueEmail';
import {requeueEmail} from '../outbox/undeliveredEmails';
import {newCodeEmail} from '../pickups/newCodeEmail';
import {getReadableDocuments} from '../shared/collection';
import type {Dependencies} from '../shared/dependencies';

/** Returns one failure for each e-mail that the recipient's items, open or closed, show as undelivered. */
export async function findEmailFailures({database}: Dependencies, {id, orgId}: Recipient): Promise<EmailFailure[]> {
  const {docs} = await database.items
    .where('orgId', '==', orgId)
    .where('recipientId', '==', id)
    .where('emailFailure.willRetry', 'in', [true, false])
    .limit(MAX_NOTIFY_ITEM_COUNT)
    .get();
  const failures = getReadableDocuments(docs).flatMap(item => item.emailFailure ?? []);
  return uniqBy(failures, failure => failure.emailId);
}

/** Replaces the code and the links that a change of address ends, unless resending one of `failures` will. */
export function enqueueNewAddressEmail(
  dependencies: Dependencies,
  transaction: Transaction,
  {id: recipientId, orgId}: Recipient,
  failures: EmailFailure[],
): void {
  if (failures.some(({kind}) => kind === 'arrival' || kind === 'new_code')) return;
  const content = newCodeEmail.buildContent({recipientId});
  enqueueEmail(dependencies, transaction, {id: `new-address-${randomUUID()}`, orgId, content});
}

export async function resendFailedEmails(dependencies: Dependencies, failures: EmailFailure[]): Promise<void> {
  for (const {emailId} of failures) await requeueEmail(dependencies, emailId);
}
