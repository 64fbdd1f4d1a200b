import {redactRecord} from '@postnook/domain/erasure/eraseDocuments';
import {ITEM_RULES, REQUEST_RULES, listPersonalFields} from '@postnook/domain/erasure/fieldRules';
import {createRedactor, listStrings} from '@postnook/domain/erasure/redact';
import type {Subject} from '@postnook/domain/erasure/subject';
import {listLookupWords} from '@postnook/domain/erasure/textWords';
import type {CollectionName} from '@postnook/domain/shared/collections';
import {chunk, compact} from 'es-toolkit';
import type {CollectionReference, DocumentData, Query, QueryDocumentSnapshot} from 'firebase-admin/firestore';
import {isDeepStrictEqual} from 'node:util';
import {readRecipient, writeRecipient} from '../recipients/recipientWriter';
import {MAX_IN_VALUE_COUNT, buildQuery} from '../shared/query';
import {eraseCollections, eraseFromItems} from './eraseItems';
import {eraseAlert, eraseFailedEmail} from './eraseMessages';
import type {ErasureContext} from './erasureJob';

/** For a query whose every document needs a transaction. */
export const LOOKUP_PAGE_SIZE = 20;
/** For a query of a whole collection, of which few documents do. */
const SCAN_PAGE_SIZE = 1000;

type Snapshots = QueryDocumentSnapshot[];

/** Pages through `query` in the order of document ids. `eraseDocuments` must be safe to repeat. */
export interface ErasureStep {
  name: string;
  query: Query;
  pageSize: number;
  eraseDocuments(snapshots: Snapshots): Promise<unknown>;
}

type EraseDocuments = ErasureStep['eraseDocuments'];
type DocumentPredicate = (document: DocumentData) => boolean;

function eraseEach(eraseDocument: (snapshot: QueryDocumentSnapshot) => Promise<unknown>): EraseDocuments {
  return snapshots => Promise.all(snapshots.map(eraseDocument));
}

/** Limits a scan of the items to those whose `textWords` can refer to `subject`. */
function filterByWords(step: ErasureStep, subject: Subject): ErasureStep[] {
  return chunk(listLookupWords(subject), MAX_IN_VALUE_COUNT).map((words, index) => ({
    ...step,
    name: `${step.name}.textWords.${index}`,
    query: step.query.where('textWords', 'array-contains-any', words),
  }));
}

/** The steps read documents as they are stored, so that they also find those that no migration has rewritten. */
function createStepFactory({dependencies, orgId}: ErasureContext, collectionName: CollectionName) {
  const collection: CollectionReference = dependencies.database.firestore.collection(collectionName);
  const query = buildQuery(collection, orgId);

  /** Reads every document, to find text that has no index. */
  const scan = (fields: string[], isMatch: DocumentPredicate, eraseMatches: EraseDocuments): ErasureStep => ({
    name: collectionName,
    query: query.select(...fields),
    pageSize: SCAN_PAGE_SIZE,
    eraseDocuments: snapshots => eraseMatches(snapshots.filter(snapshot => isMatch(snapshot.data()))),
  });

  return {
    scan,
    lookUp: (field: string, values: string[], eraseDocuments: EraseDocuments): ErasureStep[] =>
      chunk(values, MAX_IN_VALUE_COUNT).map((chunkValues, index) => ({
        name: `${collectionName}.${field}.${index}`,
        query: query.where(field, 'in', chunkValues),
        pageSize: LOOKUP_PAGE_SIZE,
        eraseDocuments,
      })),
  };
}

async function redactRecipient({dependencies, orgId, subject}: ErasureContext, recipientId: string): Promise<void> {
  await dependencies.database.firestore.runTransaction(async transaction => {
    const record = await readRecipient(dependencies, transaction, orgId, recipientId);
    const redactedRecord = redactRecord(record, subject);
    if (!isDeepStrictEqual(redactedRecord, record)) writeRecipient(dependencies, transaction, redactedRecord);
  });
}

/**
 * Returns every step in order. Those that add earlier names to the subject precede those that search for names.
 * `isMigrated` is false until `npm run data:migrate` has given every item its `textWords`.
 */
export function listErasureSteps(context: ErasureContext, isMigrated: boolean): ErasureStep[] {
  const {recordIds, names, householdId} = context.subject;
  const {isMentioned, redactValue} = createRedactor(context.subject);
  const hasRecordId = (value: unknown) => listStrings(value).some(text => recordIds.includes(text));
  const refersToSubject = (document: DocumentData) => hasRecordId(document) || isMentioned(document);
  // `content.name` is that of a guest.
  const isSubjectsEmail = ({content}: DocumentData) => hasRecordId(content) || isMentioned(content.name);
  // An e-mail to a namesake must still be sent, so its failure decides only where its content names no recipient.
  const mayBeSubjectsEmail = (email: DocumentData) =>
    isSubjectsEmail(email) || (!email.content.recipientId && isMentioned(email.failure));

  const eraseItems: EraseDocuments = snapshots =>
    eraseFromItems(
      context,
      snapshots.map(({id}) => id),
    );
  const eraseParentItems: EraseDocuments = snapshots =>
    eraseFromItems(
      context,
      snapshots.map(snapshot => snapshot.get('itemId')),
    );
  const eraseProofs: EraseDocuments = snapshots =>
    eraseCollections(
      context,
      snapshots.map(snapshot => ({id: snapshot.id, itemIds: snapshot.get('itemIds')})),
    );
  const deleteDocuments = eraseEach(({ref}) => ref.delete());
  const redactDocuments = eraseEach(snapshot => snapshot.ref.update(redactValue(snapshot.data())));
  const redactRecipients = eraseEach(({id}) => redactRecipient(context, id));
  const eraseAlerts = eraseEach(snapshot => eraseAlert(context, snapshot));
  const eraseEmails = eraseEach(snapshot =>
    isSubjectsEmail(snapshot.data()) ? snapshot.ref.delete() : eraseFailedEmail(context, snapshot),
  );

  // A new collection does not compile until it has steps, or `null` with the reason why it needs none.
  const stepsByCollection: Record<
    CollectionName,
    ((steps: ReturnType<typeof createStepFactory>) => ErasureStep[]) | null
  > = {
    pickupCodes: ({lookUp}) => lookUp('recipientId', recordIds, deleteDocuments),
    pickupProofs: ({lookUp}) => lookUp('collectedById', compact([...recordIds, householdId]), eraseProofs),
    items({lookUp, scan}) {
      const textScan = scan(listPersonalFields(ITEM_RULES), refersToSubject, eraseItems);
      const textSteps = isMigrated ? filterByWords(textScan, context.subject) : [textScan];
      return [...lookUp('recipientId', recordIds, eraseItems), ...textSteps];
    },
    itemEvents: ({lookUp}) => [
      ...lookUp('actorId', recordIds, eraseParentItems),
      ...lookUp('parameters.personName', names, eraseParentItems),
      // Where release 1.0.0 stored the name, until `npm run data:migrate` has run.
      ...lookUp('detail', names, eraseParentItems),
    ],
    actionRequests: ({scan}) => [
      scan(['itemId', 'recipientId', ...listPersonalFields(REQUEST_RULES)], refersToSubject, eraseParentItems),
    ],
    outbox: ({scan}) => [scan(['content', 'failure'], mayBeSubjectsEmail, eraseEmails)],
    staffAlerts: ({scan}) => [scan(['itemId', 'parameters', 'title', 'body'], isMentioned, eraseAlerts)],
    supportRequests: ({scan}) => [scan(['subject', 'message'], isMentioned, redactDocuments)],
    recipients: ({scan}) => [scan(['designatedPickupId', 'deskNote'], refersToSubject, redactRecipients)],

    // Deleted with the document that refers to it, by `startErasure`, or when the last step ends.
    media: null,
    expectedPickups: null,
    erasures: null,
    // Counts under an id or a keyed hash.
    pickupLocks: null,
    rateLimits: null,
    spentTokens: null,
    appliedChanges: null,
    ledgerPages: null,
    // About staff, or about no person.
    organisations: null,
    staffUsers: null,
    signInCodes: null,
    batches: null,
    shelfChecks: null,
    packageNumbers: null,
    packageNumberCounters: null,
    organisationLocks: null,
    deployment: null,
  };

  return Object.entries(stepsByCollection).flatMap(
    ([name, listSteps]) => listSteps?.(createStepFactory(context, name as CollectionName)) ?? [],
  );
}
