import type {PickupPartyIds} from '@postnook/domain/pickups/callables';
import {buildHouseholdCollector, getCollectorRole, type Collector} from '@postnook/domain/pickups/eligibility';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import {isGuestExpired} from '@postnook/domain/recipients/recipientStatus';
import {AppError} from '@postnook/domain/shared/errors';
import type {Transaction} from 'firebase-admin/firestore';
import {getReadableDocuments} from '../shared/collection';
import {getOwnedDocument, type Database} from '../shared/database';
import type {Dependencies} from '../shared/dependencies';
import {buildQuery} from '../shared/query';

/** Bounds the read of the recipients who designated one person, which only a business pickup depends on. */
const MAX_DESIGNATOR_COUNT = 200;

export interface PickupParties {
  recipient: Recipient;
  collector: Collector;
}

export function assertCanCollect(collector: Collector, addressee: Recipient): void {
  if (getCollectorRole(collector, addressee)) return;
  throw new AppError(
    'collector_not_allowed',
    `Recipient ${collector.person.id} may not collect for recipient ${addressee.id}`,
  );
}

/** Runs outside the pickup's transaction, which would otherwise lock every recipient that the query covers. */
async function fetchDesignators(database: Database, {id, orgId}: Recipient): Promise<Recipient[]> {
  const query = buildQuery(database.recipients, orgId).where('designatedPickupId', '==', id);
  const {docs} = await query.limit(MAX_DESIGNATOR_COUNT).get();
  return getReadableDocuments(docs);
}

/** Throws unless both people belong to the organisation and the collector may collect for the recipient. */
export async function readPickupParties(
  {database, getTime}: Dependencies,
  transaction: Transaction,
  orgId: string,
  {recipientId, collectorId, householdName = null}: PickupPartyIds & {householdName?: string | null},
): Promise<PickupParties> {
  const recipient = getOwnedDocument(await transaction.get(database.recipients.doc(recipientId)), orgId);
  const person = getOwnedDocument(await transaction.get(database.recipients.doc(collectorId)), orgId);
  if (isGuestExpired(person, getTime())) {
    throw new AppError('collector_not_allowed', `Guest ${person.id} could collect until ${person.guestUntil}`);
  }
  const designators = recipient.businessName ? await fetchDesignators(database, person) : [];

  const collector =
    householdName === null ? {person, householdName, designators} : buildHouseholdCollector(person, householdName);
  assertCanCollect(collector, recipient);
  return {recipient, collector};
}
