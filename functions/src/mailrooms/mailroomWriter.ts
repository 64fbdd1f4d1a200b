import type {Item} from '@postnook/domain/items/item';
import {applyMailroomFields, getMailroom, type Mailroom} from '@postnook/domain/mailrooms/mailroom';
import type {Organisation} from '@postnook/domain/organisations/organisation';
import type {Transaction} from 'firebase-admin/firestore';
import {alertStaff} from '../alerts/alertStaff';
import {getOwnedDocument, type Database} from '../shared/database';
import type {Dependencies} from '../shared/dependencies';
import {runQueuedTransaction} from '../shared/queuedTransaction';

export interface ItemCreation {
  item: Item;
  /** The item's mailroom, when that was closed until now. */
  reopenedMailroom: Mailroom | null;
}

/** Reads the organisation in `transaction`, so that no mailroom closes before the transaction ends. */
export async function readOrganisation(database: Database, transaction: Transaction, orgId: string) {
  return getOwnedDocument(await transaction.get(database.organisations.doc(orgId)), orgId);
}

/** Replaces the organisation's list with the result of `getMailrooms`, which receives the latest stored one. */
export function updateMailrooms(
  database: Database,
  orgId: string,
  getMailrooms: (organisation: Organisation) => Mailroom[],
): Promise<void> {
  const reference = database.organisations.doc(orgId);
  return runQueuedTransaction(database, [reference], async transaction => {
    const mailrooms = getMailrooms(await readOrganisation(database, transaction, orgId));
    transaction.update(reference, {mailrooms});
  });
}

/**
 * Reopens the mailroom if it is closed, for a transaction that creates an item there, such as a photo that waited
 * offline. `organisation` comes from `readOrganisation`. Returns the mailroom if it was closed, for `alertIfReopened`.
 */
export function ensureMailroomOpen(
  database: Database,
  transaction: Transaction,
  organisation: Organisation,
  mailroomId: string,
): Mailroom | null {
  const mailroom = getMailroom(organisation, mailroomId);
  if (!mailroom.isClosed) return null;
  const mailrooms = applyMailroomFields(organisation, mailroomId, {isClosed: false});
  transaction.update(database.organisations.doc(organisation.id), {mailrooms});
  return mailroom;
}

/** Runs after the transaction that created the item has committed. */
export async function alertIfReopened(
  dependencies: Dependencies,
  {item, reopenedMailroom}: ItemCreation,
): Promise<void> {
  if (!reopenedMailroom) return;
  const parameters = {mailroomName: reopenedMailroom.name};
  await alertStaff(dependencies, item.orgId, {code: 'mailroom_reopened', parameters, itemId: item.id});
}
