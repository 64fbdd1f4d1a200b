import {createHash} from 'node:crypto';
import {decodeEntries, encodeEntries, listRequestEntries, type LedgerEntry} from '@postnook/domain/ledger/ledgerEntry';
import type {ActionRequest} from '@postnook/domain/requests/actionRequest';
import {DAY_MS, type TimeRange} from '@postnook/domain/shared/time';
import {range} from 'es-toolkit';
import {
  FieldValue,
  type DocumentData,
  type DocumentReference,
  type Firestore,
  type SetOptions,
  type Transaction,
} from 'firebase-admin/firestore';
import {z} from 'zod';
import {getCollection} from '../shared/collection';
import {buildQuery} from '../shared/query';

// The ledger repeats what the reports count in a few documents a week, so that a report need not read each item.
// Both constants determine the stored pages, so a change needs a migration.

const WEEK_MS = 7 * DAY_MS;
/** Spreads a week's writes, and keeps a page under Firestore's 1 MiB up to about 25,000 items a week. */
const SHARD_COUNT = 8;

const ledgerPageSchema = z.object({
  orgId: z.string(),
  /** The number of weeks since the Unix epoch. */
  week: z.number(),
  /** The encoded entries of this week, by the id of their item or request. */
  entries: z.record(z.string(), z.string()),
});

/** An item or a request. An item stores `ledgerEntries`, which is then what the ledger holds of it. */
interface LedgerSource {
  id: string;
  orgId: string;
  ledgerEntries?: string;
}

/** A transaction or a batch. */
export interface DocumentWriter {
  set(reference: DocumentReference, data: DocumentData, options: SetOptions): unknown;
}

function getLedgerPages(firestore: Firestore) {
  return getCollection(firestore, 'ledgerPages', ledgerPageSchema);
}

function getWeek(time: number): number {
  return Math.floor(time / WEEK_MS);
}

function getShard(sourceId: string): number {
  return createHash('sha256').update(sourceId).digest().readUInt8() % SHARD_COUNT;
}

function encodeWeek(entries: LedgerEntry[], week: number): string | null {
  const weekEntries = entries.filter(({at}) => getWeek(at) === week);
  return weekEntries.length > 0 ? encodeEntries(weekEntries) : null;
}

/**
 * Updates the ledger for a document that `writer` changes from `previous` to `current`. It writes only the weeks that
 * differ, and reads nothing, so concurrent transactions cannot deadlock on a page.
 */
export function postToLedger(
  firestore: Firestore,
  writer: DocumentWriter,
  previous: Partial<LedgerSource>,
  current: LedgerSource,
): void {
  const {id, orgId} = current;
  const previousEntries = decodeEntries(previous.ledgerEntries ?? '[]');
  const currentEntries = decodeEntries(current.ledgerEntries ?? '[]');

  for (const week of new Set([...previousEntries, ...currentEntries].map(({at}) => getWeek(at)))) {
    const json = encodeWeek(currentEntries, week);
    if (json === encodeWeek(previousEntries, week)) continue;
    const reference = getLedgerPages(firestore).doc(`${orgId}_${week}_${getShard(id)}`);
    writer.set(reference, {orgId, week, entries: {[id]: json ?? FieldValue.delete()}}, {merge: true});
  }
}

/** Posts the scanned pages of `request`, if it has any. They never change, so a repeat is harmless. */
export function postScannedPages(firestore: Firestore, writer: DocumentWriter, request: ActionRequest): void {
  postToLedger(firestore, writer, {}, {...request, ledgerEntries: encodeEntries(listRequestEntries(request))});
}

interface LedgerFilter {
  orgId: string;
  /** `null` covers every mailroom. */
  mailroomId: string | null;
  /** 29 weeks at most, as an `in` filter takes 30 values. */
  range: TimeRange;
}

/** Returns the entries that match the filter. An unreadable page throws, since the counts would be wrong without it. */
export async function readLedgerEntries(
  firestore: Firestore,
  {orgId, mailroomId, range: {start, end}}: LedgerFilter,
  transaction?: Transaction,
): Promise<LedgerEntry[]> {
  const weeks = range(getWeek(start), getWeek(end - 1) + 1);
  const query = buildQuery(getLedgerPages(firestore), orgId).where('week', 'in', weeks);
  const {docs} = await (transaction?.get(query) ?? query.get());
  return docs
    .flatMap(snapshot => Object.values(snapshot.data().entries).flatMap(decodeEntries))
    .filter(entry => entry.at >= start && entry.at < end && (mailroomId === null || entry.mailroomId === mailroomId));
}
