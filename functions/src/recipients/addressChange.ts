import type {EmailFailure} from '@postnook/domain/emails/emailFailure';
import type {Actor} from '@postnook/domain/items/itemEvent';
import {MAX_NOTIFY_ITEM_COUNT} from '@postnook/domain/notifications/callables';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import {uniqBy} from 'es-toolkit';
import type {Transaction} from 'firebase-admin/firestore';
import {randomUUID} from 'node:crypto';
import {enqueueEmail} from '../outbox/enqueueEmail';
import {requeueEmail} from '../outbox/undeliveredEmails';
import {deleteExpectedPickup} from '../pickups/expectedPickups';
import {newCodeEmail} from '../pickups/newCodeEmail';
import {enqueueDesignationEmails} from '../pickups/pickupPersonEmails';
import {cancelRequests, readUnresolvedRequests} from '../requests/cancelRequests';
import {getReadableDocuments} from '../shared/collection';
import type {Dependencies} from '../shared/dependencies';
import {buildQuery} from '../shared/query';

/** Returns one failure for each e-mail that the recipient's items, open or closed, show as undelivered. */
async function findEmailFailures({database}: Dependencies, {id, orgId}: Recipient): Promise<EmailFailure[]> {
  const {docs} = await buildQuery(database.items, orgId)
    .where('recipientId', '==', id)
    .where('emailFailure.willRetry', 'in', [true, false])
    .limit(MAX_NOTIFY_ITEM_COUNT)
    .get();
  const failures = getReadableDocuments(docs).flatMap(item => item.emailFailure ?? []);
  return uniqBy(failures, failure => failure.emailId);
}

export interface AddressChange {
  /** For `resendFailedEmails`, once the transaction has committed. */
  failures: EmailFailure[];
  cancelledRequestCount: number;
  /** When true, the caller must store the recipient without `designatedPickupId`. */
  isPickupPersonRemoved: boolean;
}

export const NO_ADDRESS_CHANGE: AddressChange = {failures: [], cancelledRequestCount: 0, isPickupPersonRemoved: false};

/** Reads what `writeAddressChange` needs, apart from it so that one transaction can change many addresses. */
export async function readAddressChange(dependencies: Dependencies, transaction: Transaction, recipient: Recipient) {
  const [failures, requestedItems] = await Promise.all([
    findEmailFailures(dependencies, recipient),
    readUnresolvedRequests(dependencies, transaction, recipient),
  ]);
  return {recipient, failures, requestedItems};
}

/**
 * The earlier address may be a stranger's, so this ends what was asked for through its links. The links and the codes
 * themselves end by their address hash, and a new e-mail replaces them. It only writes.
 */
export function writeAddressChange(
  dependencies: Dependencies,
  transaction: Transaction,
  {recipient, failures, requestedItems}: Awaited<ReturnType<typeof readAddressChange>>,
  actor: Actor,
): AddressChange {
  const {id: recipientId, orgId, designatedPickupId, designatedBy} = recipient;
  cancelRequests(dependencies, transaction, requestedItems, actor);

  const isPickupPersonRemoved = designatedPickupId !== null && designatedBy === 'link';
  if (isPickupPersonRemoved) enqueueDesignationEmails(dependencies, transaction, recipient, null);
  deleteExpectedPickup(dependencies, transaction, recipientId);
  // A resent arrival or code e-mail carries a new code itself.
  if (!failures.some(({kind}) => kind === 'arrival' || kind === 'new_code')) {
    const content = newCodeEmail.buildContent({recipientId});
    enqueueEmail(dependencies, transaction, {id: `new-address-${randomUUID()}`, orgId, content});
  }
  return {failures, cancelledRequestCount: requestedItems.length, isPickupPersonRemoved};
}

export async function resendFailedEmails(dependencies: Dependencies, failures: EmailFailure[]): Promise<void> {
  for (const {emailId} of failures) await requeueEmail(dependencies, emailId);
}
