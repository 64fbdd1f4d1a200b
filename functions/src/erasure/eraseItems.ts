import {
  eraseEvent,
  eraseItem,
  eraseProof,
  eraseRequest,
  listRecordedNames,
  redactEvents,
  redactItem,
  redactRequest,
} from '@postnook/domain/erasure/eraseDocuments';
import {ITEM_RULES, PROOF_RULES, REQUEST_RULES, listMedia, type FieldRules} from '@postnook/domain/erasure/fieldRules';
import {
  excludeShared,
  isAddressedTo,
  isCollectedBy,
  listAddresseeIds,
  type Subject,
} from '@postnook/domain/erasure/subject';
import type {Item} from '@postnook/domain/items/item';
import type {ItemEvent} from '@postnook/domain/items/itemEvent';
import {isClosedStatus} from '@postnook/domain/items/status';
import type {ActionRequest} from '@postnook/domain/requests/actionRequest';
import {difference, uniq} from 'es-toolkit';
import type {CollectionReference, Transaction} from 'firebase-admin/firestore';
import {isDeepStrictEqual} from 'node:util';
import pMap from 'p-map';
import {readItem, writeItemChanges} from '../items/itemWriter';
import {getOwnedDocument, readOwnedDocuments} from '../shared/database';
import {buildQuery} from '../shared/query';
import {addSubjectNames, type ErasureContext} from './erasureJob';

const CONCURRENCY = 10;

interface ItemRecord {
  item: Item;
  events: ItemEvent[];
  requests: ActionRequest[];
}

/** Deletes the images that `before` refers to and `after` does not. It only writes. */
function releaseMedia<Document>(
  {dependencies}: ErasureContext,
  transaction: Transaction,
  rules: FieldRules<Document>,
  [before, after]: [Document[], Document[]],
): void {
  const listKeys = (documents: Document[]) =>
    documents.flatMap(document => listMedia(document, rules)).map(({key}) => key);
  for (const key of difference(listKeys(before), listKeys(after)))
    dependencies.mediaStore.releaseMedia(transaction, key);
}

function writeChangedDocuments<Document extends {id: string}>(
  transaction: Transaction,
  collection: CollectionReference<Document, Document>,
  [before, after]: [Document[], Document[]],
): void {
  after.forEach((document, index) => {
    if (!isDeepStrictEqual(document, before[index])) transaction.set(collection.doc(document.id), document);
  });
}

function writeItemRecord(context: ErasureContext, transaction: Transaction, before: ItemRecord, after: ItemRecord) {
  const {dependencies} = context;
  if (!isDeepStrictEqual(after.item, before.item)) writeItemChanges(dependencies, transaction, after.item);
  writeChangedDocuments(transaction, dependencies.database.itemEvents, [before.events, after.events]);
  writeChangedDocuments(transaction, dependencies.database.actionRequests, [before.requests, after.requests]);
  releaseMedia(context, transaction, ITEM_RULES, [[before.item], [after.item]]);
  releaseMedia(context, transaction, REQUEST_RULES, [before.requests, after.requests]);
}

/** Returns the subject without the names and contacts that the addressee of `item` also has. */
export async function excludeAddressee({dependencies, subject}: ErasureContext, item: Item): Promise<Subject> {
  const [addresseeId] = listAddresseeIds(item);
  if (!addresseeId) return subject;
  return excludeShared(subject, (await dependencies.database.recipients.doc(addresseeId).get()).data());
}

/** Returns the record of someone else's item without the subject. */
async function redactItemRecord(context: ErasureContext, {item, events, requests}: ItemRecord): Promise<ItemRecord> {
  const {pickupProofs} = context.dependencies.database;
  const proof = item.pickupProofId ? (await pickupProofs.doc(item.pickupProofId).get()).data() : undefined;
  const subject = await excludeAddressee(context, item);
  return {
    item: redactItem(item, subject),
    events: redactEvents(events, subject, proof !== undefined && isCollectedBy(proof, context.subject)),
    requests: requests.map(request => redactRequest(request, subject)),
  };
}

/** Erases the subject from one item, its history, its requests and their images, all or nothing. Returns the item. */
async function eraseFromItem(context: ErasureContext, itemId: string): Promise<Item> {
  const {dependencies, orgId, subject} = context;
  const {firestore, itemEvents, actionRequests} = dependencies.database;
  // A query made through the transaction would lock the range that it scans.
  const [eventSnapshots, requestSnapshots] = await Promise.all([
    buildQuery(itemEvents, orgId).where('itemId', '==', itemId).get(),
    buildQuery(actionRequests, orgId).where('itemId', '==', itemId).select().get(),
  ]);
  const events = eventSnapshots.docs.map(snapshot => snapshot.data());
  const requestIds = requestSnapshots.docs.map(snapshot => snapshot.id);

  return firestore.runTransaction(async transaction => {
    const item = await readItem(dependencies, transaction, orgId, itemId);
    const requests = await readOwnedDocuments(transaction, actionRequests, orgId, requestIds);
    const record = {item, events, requests};

    if (item.isErased || !isAddressedTo(item, subject)) {
      writeItemRecord(context, transaction, record, await redactItemRecord(context, record));
      return item;
    }
    // An open item arrived after the erasure started, and staff need its label.
    if (!isClosedStatus(item.status)) return item;

    const erasedItem = eraseItem(item);
    writeItemRecord(context, transaction, record, {
      item: erasedItem,
      events: events.map(event => eraseEvent(event, subject)),
      requests: requests.map(eraseRequest),
    });
    addSubjectNames(context, transaction, listRecordedNames(item, events, subject));
    return erasedItem;
  });
}

/** Erases a proof that the subject gave, or whose items are all erased. Anyone else's item keeps its proof. */
async function eraseFromProof(context: ErasureContext, proofId: string): Promise<void> {
  const {dependencies, orgId, subject} = context;
  const {firestore, items, pickupProofs} = dependencies.database;
  await firestore.runTransaction(async transaction => {
    const proof = getOwnedDocument(await transaction.get(pickupProofs.doc(proofId)), orgId);
    if (!isCollectedBy(proof, subject)) {
      const snapshots = await firestore.getAll(...proof.itemIds.map(id => items.doc(id)), {fieldMask: ['isErased']});
      if (!snapshots.every(snapshot => snapshot.get('isErased'))) return;
    }

    const erasedProof = eraseProof(proof, subject);
    writeChangedDocuments(transaction, pickupProofs, [[proof], [erasedProof]]);
    releaseMedia(context, transaction, PROOF_RULES, [[proof], [erasedProof]]);
    addSubjectNames(context, transaction, difference([proof.collectedByName], [erasedProof.collectedByName]));
  });
}

/** A repeat changes nothing. Items share proofs, so each proof has a transaction of its own. */
export async function eraseFromItems(context: ErasureContext, itemIds: string[]): Promise<void> {
  const items = await pMap(uniq(itemIds), itemId => eraseFromItem(context, itemId), {concurrency: CONCURRENCY});
  const proofIds = uniq(items.flatMap(item => (item.isErased && item.pickupProofId) || []));
  await pMap(proofIds, proofId => eraseFromProof(context, proofId), {concurrency: CONCURRENCY});
}

/** Erases those of `proofs` that the subject gave, and their name from the history of what they collected. */
export async function eraseCollections(context: ErasureContext, proofs: {id: string; itemIds: string[]}[]) {
  // The items come first, because only the name in a proof shows that a member of a household gave it.
  await eraseFromItems(
    context,
    proofs.flatMap(proof => proof.itemIds),
  );
  await pMap(proofs, ({id}) => eraseFromProof(context, id), {concurrency: CONCURRENCY});
}
