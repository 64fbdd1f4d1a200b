import {decodeEntries, encodeEntries, listRequestEntries, type LedgerEntry} from '@postnook/domain/ledger/ledgerEntry';
import type {ActionRequest} from '@postnook/domain/requests/actionRequest';
import {DAY_MS, type TimeRange} from '@postnook/domain/shared/time';
import {range, sortBy} from 'es-toolkit';
import type {DocumentData, DocumentReference, Firestore, Transaction} from 'firebase-admin/firestore';
import {z} from 'zod';
import {getCollection} from '../shared/collection';
import {buildQuery} from '../shared/query';

// The ledger repeats what the reports count in a few documents a week, so that a report need not read each item.

/** It determines the stored pages, so a change needs a migration. */
const WEEK_MS = 7 * DAY_MS;

const ledgerPageSchema = z.object({
  orgId: z.string(),
  /** The number of weeks since the Unix epoch. */
  week: z.number(),
  /** The encoded entries of this week, by the id of their item or request. */
  entries: z.record(z.string(), z.string()),
  /** A pending page holds one id, and overrides that id in the week's other pages until `compactLedger` merges it. */
  isPending: z.boolean().default(false),
});

/** An item or a request. An item stores `ledgerEntries`, which is then what the ledger holds of it. */
interface LedgerSource {
  id: string;
  orgId: string;
  ledgerEntries?: string;
}

/** A transaction or a batch. */
export interface DocumentWriter {
  set(reference: DocumentReference, data: DocumentData): unknown;
}

export function getLedgerPages(firestore: Firestore) {
  return getCollection(firestore, 'ledgerPages', ledgerPageSchema);
}

function getWeek(time: number): number {
  return Math.floor(time / WEEK_MS);
}

function encodeWeek(entries: LedgerEntry[], week: number): string {
  return encodeEntries(entries.filter(({at}) => getWeek(at) === week));
}

/**
 * Updates the ledger for a document that `writer` changes from `previous` to `current`. It writes a pending page for
 * each week that differs. No other source writes that page, so the change cannot wait for a lock or find a page full.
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
    const reference = getLedgerPages(firestore).doc(`${orgId}_${week}_${id}`);
    writer.set(reference, {orgId, week, entries: {[id]: json}, isPending: true});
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
  const pages = sortBy(
    docs.map(snapshot => snapshot.data()),
    [page => Number(page.isPending)],
  );
  const jsonByKey = new Map(
    pages.flatMap(({week, entries}) => Object.entries(entries).map(([id, json]) => [`${week}_${id}`, json])),
  );
  return [...jsonByKey.values()]
    .flatMap(decodeEntries)
    .filter(entry => entry.at >= start && entry.at < end && (mailroomId === null || entry.mailroomId === mailroomId));
}
