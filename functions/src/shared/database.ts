import type {StaffAlert} from '@postnook/domain/alerts/staffAlert';
import type {Batch} from '@postnook/domain/intake/batch';
import type {Item} from '@postnook/domain/items/item';
import type {ItemEvent} from '@postnook/domain/items/itemEvent';
import type {Organisation} from '@postnook/domain/organisations/organisation';
import type {PickupProof} from '@postnook/domain/pickups/pickupProof';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import type {ActionRequest} from '@postnook/domain/requests/actionRequest';
import type {CollectionName} from '@postnook/domain/shared/collections';
import {AppError} from '@postnook/domain/shared/errors';
import type {StaffUser} from '@postnook/domain/staff/staffUser';
import type {CollectionReference, DocumentSnapshot, Firestore} from 'firebase-admin/firestore';

interface StoredStaffAlert extends StaffAlert {
  /** Read by the collection's TTL policy. */
  deleteAt: Date;
}

/** Types a collection. Only this server writes these documents, so reads are not validated again. */
export function getCollection<Document extends object>(firestore: Firestore, name: CollectionName) {
  return firestore.collection(name) as CollectionReference<Document, Document>;
}

/** The collections that several features share. A feature opens its private collections with `getCollection`. */
export function createDatabase(firestore: Firestore) {
  return {
    firestore,
    organisations: getCollection<Organisation>(firestore, 'organisations'),
    staffUsers: getCollection<StaffUser>(firestore, 'staffUsers'),
    recipients: getCollection<Recipient>(firestore, 'recipients'),
    items: getCollection<Item>(firestore, 'items'),
    itemEvents: getCollection<ItemEvent>(firestore, 'itemEvents'),
    batches: getCollection<Batch>(firestore, 'batches'),
    pickupProofs: getCollection<PickupProof>(firestore, 'pickupProofs'),
    actionRequests: getCollection<ActionRequest>(firestore, 'actionRequests'),
    staffAlerts: getCollection<StoredStaffAlert>(firestore, 'staffAlerts'),
  };
}

export type Database = ReturnType<typeof createDatabase>;

/** Returns the document, or `undefined` when it does not exist. Throws when another organisation owns it. */
export function findOwnedDocument<Document extends {orgId: string}>(
  snapshot: DocumentSnapshot<Document>,
  orgId: string,
): Document | undefined {
  return snapshot.exists ? getOwnedDocument(snapshot, orgId) : undefined;
}

/** Returns the document. A missing one and another organisation's get the same `not_found` error. */
export function getOwnedDocument<Document extends {orgId: string}>(
  snapshot: DocumentSnapshot<Document>,
  orgId: string,
): Document {
  const document = snapshot.data();
  if (document?.orgId !== orgId) {
    throw new AppError('not_found', `Document ${snapshot.ref.path} does not exist in organisation ${orgId}`);
  }
  return document;
}

export async function getOrganisation(database: Database, orgId: string): Promise<Organisation> {
  return getOwnedDocument(await database.organisations.doc(orgId).get(), orgId);
}
