import {staffAlertSchema} from '@postnook/domain/alerts/staffAlert';
import {batchSchema} from '@postnook/domain/intake/batch';
import {itemSchema} from '@postnook/domain/items/item';
import {itemEventSchema} from '@postnook/domain/items/itemEvent';
import {organisationSchema, type Organisation} from '@postnook/domain/organisations/organisation';
import {pickupProofSchema} from '@postnook/domain/pickups/pickupProof';
import {recipientSchema} from '@postnook/domain/recipients/recipient';
import {actionRequestSchema} from '@postnook/domain/requests/actionRequest';
import {AppError} from '@postnook/domain/shared/errors';
import {staffUserSchema} from '@postnook/domain/staff/staffUser';
import type {CollectionReference, DocumentSnapshot, Firestore, Transaction} from 'firebase-admin/firestore';
import {z} from 'zod';
import {deleteAtSchema, getCollection} from './collection';

/** The collections that several features share. A feature opens its private collections with `getCollection`. */
export function createDatabase(firestore: Firestore) {
  return {
    firestore,
    organisations: getCollection(firestore, 'organisations', organisationSchema),
    staffUsers: getCollection(firestore, 'staffUsers', staffUserSchema),
    recipients: getCollection(firestore, 'recipients', recipientSchema),
    items: getCollection(firestore, 'items', itemSchema),
    itemEvents: getCollection(firestore, 'itemEvents', itemEventSchema),
    batches: getCollection(firestore, 'batches', batchSchema),
    pickupProofs: getCollection(firestore, 'pickupProofs', pickupProofSchema),
    actionRequests: getCollection(firestore, 'actionRequests', actionRequestSchema),
    staffAlerts: getCollection(firestore, 'staffAlerts', staffAlertSchema.and(z.object({deleteAt: deleteAtSchema}))),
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

/** Reads the documents in `transaction`, in the order of `ids`. It throws as `getOwnedDocument` does. */
export async function readOwnedDocuments<Document extends {orgId: string}>(
  transaction: Transaction,
  collection: CollectionReference<Document, Document>,
  orgId: string,
  ids: string[],
): Promise<Document[]> {
  if (ids.length === 0) return [];
  const snapshots = await transaction.getAll(...ids.map(id => collection.doc(id)));
  return snapshots.map(snapshot => getOwnedDocument(snapshot, orgId));
}

export async function getOrganisation(database: Database, orgId: string): Promise<Organisation> {
  return getOwnedDocument(await database.organisations.doc(orgId).get(), orgId);
}
