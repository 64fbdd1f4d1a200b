import {randomUUID} from 'node:crypto';
import {readFile} from 'node:fs/promises';
import path from 'node:path';
import type {Batch} from '@postnook/domain/intake/batch';
import {buildItem, type Item} from '@postnook/domain/items/item';
import {FIRST_MAILROOM_ID, buildMailroom} from '@postnook/domain/mailrooms/mailroom';
import {buildOrganisation, type Organisation} from '@postnook/domain/organisations/organisation';
import type {PickupProof} from '@postnook/domain/pickups/pickupProof';
import {buildRecipient, type Recipient} from '@postnook/domain/recipients/recipient';
import {buildStaffUser, type StaffUser} from '@postnook/domain/staff/staffUser';
import {storeItem} from '@postnook/functions/items/itemWriter';
import {prepareUpload} from '@postnook/functions/media/image';
import {addRecipientIndexFields} from '@postnook/functions/recipients/recipientIndexFields';
import type {Dependencies} from '@postnook/functions/shared/dependencies';
import type {OrganisationFields} from './mailrooms';
import {TEST_PASSWORD} from './password';

/** Reads a file of dev/fixtures. npm runs every script from the repository's root. */
export function readFixture(relativePath: string): Promise<Buffer> {
  return readFile(path.resolve('dev/fixtures', relativePath));
}

export function buildPickupProof(fields: Pick<PickupProof, 'id' | 'orgId' | 'at'> & Partial<PickupProof>): PickupProof {
  const people = {collectedById: 'fixture', collectedByName: 'Ana Ruiz', staffId: 'fixture', staffName: 'Jo Marsh'};
  return {itemIds: [], method: 'attestation', evidenceKey: null, ...people, ...fields};
}

/** Returns functions that store documents for the organisation `orgId`, with a default for every field. */
export function createFixtures({database, auth, mediaStore, getTime}: Dependencies, orgId: string) {
  const fixtures = {
    async addOrganisation({shelves = [], ...fields}: OrganisationFields = {}): Promise<Organisation> {
      const defaults = {name: 'Harlow Commons', replyToEmail: 'desk@harlow.example', timeZone: 'America/New_York'};
      const mailrooms = [buildMailroom({shelves})];
      const organisation = {...buildOrganisation({id: orgId, createdAt: 0, ...defaults}), mailrooms, ...fields};
      await database.organisations.doc(orgId).set(organisation);
      return organisation;
    },

    /** Also creates the account, with TEST_PASSWORD. */
    async addStaffUser(fields: Partial<StaffUser> = {}): Promise<StaffUser> {
      const id = randomUUID();
      const now = getTime();
      const defaults = {email: `${id}@example.com`, displayName: 'Jo Marsh', role: 'staff'} as const;
      const staffUser = {...buildStaffUser({id, orgId, createdAt: now, ...defaults}), joinedAt: now, ...fields};
      await auth.createUser({uid: staffUser.id, email: staffUser.email, password: TEST_PASSWORD});
      await auth.setCustomUserClaims(staffUser.id, {orgId, role: staffUser.role});
      await database.staffUsers.doc(staffUser.id).set(staffUser);
      return staffUser;
    },

    async addRecipient(fields: Partial<Recipient> = {}): Promise<Recipient> {
      const id = randomUUID();
      const defaults = {name: 'Ana Ruiz', email: `${id}@example.com`, updatedAt: getTime()};
      const recipient = buildRecipient({id, orgId, ...defaults, ...fields});
      await database.recipients.doc(recipient.id).set(addRecipientIndexFields(recipient));
      return recipient;
    },

    async addItem(fields: Partial<Item> = {}): Promise<Item> {
      const defaults = {direction: 'inbound', createdBy: 'fixture', receivedAt: getTime()} as const;
      const item = buildItem({id: randomUUID(), orgId, ...defaults, ...fields});
      const batch = database.firestore.batch();
      storeItem(database, batch, item);
      await batch.commit();
      return item;
    },

    async addBatch(fields: Partial<Batch> = {}): Promise<Batch> {
      const defaults = {staffId: 'fixture', staffName: 'Jo Marsh', itemCount: 0, open: true, createdAt: getTime()};
      const batch = {id: randomUUID(), orgId, mailroomId: FIRST_MAILROOM_ID, ...defaults, ...fields};
      await database.batches.doc(batch.id).set(batch);
      return batch;
    },

    async addPickupProof(fields: Partial<PickupProof> = {}): Promise<PickupProof> {
      const proof = buildPickupProof({id: randomUUID(), orgId, at: getTime(), ...fields});
      await database.pickupProofs.doc(proof.id).set(proof);
      return proof;
    },

    /** Stores a photo of dev/fixtures/labels and returns its key. */
    async addPhoto(fileName = '001.jpg'): Promise<string> {
      const key = randomUUID();
      const {media, thumbnail} = await prepareUpload(await readFixture(`labels/${fileName}`));
      await mediaStore.putMedia(orgId, key, media, thumbnail);
      return key;
    },

    async getItem(itemId: string): Promise<Item | undefined> {
      return (await database.items.doc(itemId).get()).data();
    },

    async getRecipient(recipientId: string): Promise<Recipient | undefined> {
      return (await database.recipients.doc(recipientId).get()).data();
    },

    /** Returns the organisation's documents in a collection. */
    async listDocuments(collectionName: string) {
      const {docs} = await database.firestore.collection(collectionName).where('orgId', '==', orgId).get();
      return docs.map(snapshot => snapshot.data());
    },

    /** Creates the document at `documentPath`, or merges `fields` into it. */
    async setDocument(documentPath: string, fields: object): Promise<void> {
      await database.firestore.doc(documentPath).set(fields, {merge: true});
    },
  };

  /** Stores the organisation with an admin and a staff member. */
  async function addMailroom(organisationFields: OrganisationFields = {}) {
    const [organisation, admin, staff] = await Promise.all([
      fixtures.addOrganisation(organisationFields),
      fixtures.addStaffUser({role: 'admin', displayName: 'Alex Moreno'}),
      fixtures.addStaffUser({role: 'staff', displayName: 'Jo Marsh'}),
    ]);
    return {organisation, admin, staff};
  }

  return {...fixtures, addMailroom};
}

export type Fixtures = ReturnType<typeof createFixtures>;
