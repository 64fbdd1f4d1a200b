import {z} from 'zod';
import type {LedgerEntry, LedgerKind} from '../ledger/ledgerEntry';
import {getBusinessKey, type Recipient} from '../recipients/recipient';
import {normalizeText} from '../text/normalize';

const countsSchema = z.object({
  parcels: z.number(),
  letters: z.number(),
  scannedPages: z.number(),
  forwards: z.number(),
});
export type ReportCounts = z.infer<typeof countsSchema>;
export const REPORT_COUNT_NAMES = countsSchema.keyof().options;

/** `recipientId` is `null` for the items that have no recipient. */
export const recipientCountsSchema = z.object({recipientId: z.string().nullable(), counts: countsSchema});
export type RecipientCounts = z.infer<typeof recipientCountsSchema>;

export interface RecipientLine {
  /** `null` for the items that have no recipient. */
  recipient: Recipient | null;
  counts: ReportCounts;
}

export interface BusinessLine {
  /** `null` for everyone who has no business. */
  name: string | null;
  recipientCount: number;
  counts: ReportCounts;
}

/** Each list is sorted by name, ends with its line that has none, and adds up to `totals`. */
export interface MonthlyReport {
  totals: ReportCounts;
  recipients: RecipientLine[];
  businesses: BusinessLine[];
}

const COUNT_NAME_BY_KIND: Partial<Record<LedgerKind, keyof ReportCounts>> = {
  parcel: 'parcels',
  letter: 'letters',
  scan: 'scannedPages',
  forward: 'forwards',
};

function sumCounts(lines: {counts: ReportCounts}[]): ReportCounts {
  const totals = {parcels: 0, letters: 0, scannedPages: 0, forwards: 0};
  for (const {counts} of lines) {
    for (const name of REPORT_COUNT_NAMES) totals[name] += counts[name];
  }
  return totals;
}

function groupLines<Line, Key>(lines: Line[], getKey: (line: Line) => Key): [Key, Line[]][] {
  const groups = new Map<Key, Line[]>();
  for (const line of lines) {
    const key = getKey(line);
    const group = groups.get(key) ?? [];
    group.push(line);
    groups.set(key, group);
  }
  return [...groups];
}

/** Compares precomputed keys, because `localeCompare` is slow on a phone for thousands of names. */
function sortByName<Line>(lines: Line[], getName: (line: Line) => string | null | undefined): Line[] {
  return lines
    .map(line => ({line, key: normalizeText(getName(line) ?? '\uFFFF')}))
    .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
    .map(({line}) => line);
}

export function countByRecipient(entries: LedgerEntry[]): RecipientCounts[] {
  const countsById = new Map<string | null, ReportCounts>();
  for (const {kind, count, recipientId} of entries) {
    const name = COUNT_NAME_BY_KIND[kind];
    if (!name) continue;
    const counts = countsById.get(recipientId) ?? sumCounts([]);
    counts[name] += count;
    countsById.set(recipientId, counts);
  }
  return [...countsById].map(([recipientId, counts]) => ({recipientId, counts}));
}

/** A request, and an item of an unfinished merge, still name the merged record. */
function findSurvivor(recipientId: string | null, recipientsById: ReadonlyMap<string, Recipient>): Recipient | null {
  const recipient = recipientId === null ? undefined : recipientsById.get(recipientId);
  return recipient?.mergedIntoId ? findSurvivor(recipient.mergedIntoId, recipientsById) : (recipient ?? null);
}

/** The screen, the file and the e-mail all come from this. Names and businesses are those of `recipientsById`. */
export function buildMonthlyReport(
  recipientCounts: RecipientCounts[],
  recipientsById: ReadonlyMap<string, Recipient>,
): MonthlyReport {
  const recipientLines = groupLines(recipientCounts, ({recipientId}) => findSurvivor(recipientId, recipientsById)).map(
    ([recipient, lines]) => ({recipient, counts: sumCounts(lines)}),
  );
  const recipients = sortByName(recipientLines, ({recipient}) => recipient?.name);
  const businessLines = groupLines(recipients, ({recipient}) => getBusinessKey(recipient?.businessName ?? null)).map(
    ([key, lines]) => ({
      name: key === null ? null : (lines[0]?.recipient?.businessName ?? null),
      recipientCount: lines.filter(({recipient}) => recipient).length,
      counts: sumCounts(lines),
    }),
  );
  return {totals: sumCounts(recipients), recipients, businesses: sortByName(businessLines, ({name}) => name)};
}
