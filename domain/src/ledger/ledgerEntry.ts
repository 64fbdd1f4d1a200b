import {z} from 'zod';
import {getAnalyticsIndexFields} from '../analytics/indexFields';
import type {Item} from '../items/item';
import type {ActionRequest} from '../requests/actionRequest';

const ledgerKindSchema = z.enum(['parcel', 'letter', 'scan', 'forward', 'pickup']);
export type LedgerKind = z.infer<typeof ledgerKindSchema>;

/** Something that the reports count. It holds no name, so erasing a person leaves it as it is. */
export interface LedgerEntry {
  kind: LedgerKind;
  at: number;
  /** The pages of a scan, and otherwise 1. */
  count: number;
  mailroomId: string;
  recipientId: string | null;
}

const encodedEntriesSchema = z.array(
  z.tuple([ledgerKindSchema, z.number(), z.number(), z.string(), z.string().nullable()]),
);

/** Entries are stored as JSON text, which is several times smaller and faster to read than Firestore's maps. */
export function encodeEntries(entries: LedgerEntry[]): string {
  return JSON.stringify(
    entries.map(({kind, at, count, mailroomId, recipientId}) => [kind, at, count, mailroomId, recipientId]),
  );
}

export function decodeEntries(json: string): LedgerEntry[] {
  return encodedEntriesSchema
    .parse(JSON.parse(json))
    .map(([kind, at, count, mailroomId, recipientId]) => ({kind, at, count, mailroomId, recipientId}));
}

export function isArrival({kind}: LedgerEntry): boolean {
  return kind === 'parcel' || kind === 'letter';
}

/** Returns the arrival of `item` and its pickup or forward, under its current recipient and mailroom. */
export function listItemEntries(item: Item): LedgerEntry[] {
  const {status, isLetter, receivedAt, closedAt, mailroomId, recipientId} = item;
  const buildEntry = (kind: LedgerKind, at: number) => ({kind, at, count: 1, mailroomId, recipientId});
  const entries: LedgerEntry[] = [];
  if (getAnalyticsIndexFields(item).isReceived) entries.push(buildEntry(isLetter ? 'letter' : 'parcel', receivedAt));
  if (closedAt !== null && status === 'forwarded') entries.push(buildEntry('forward', closedAt));
  if (closedAt !== null && status === 'picked_up') entries.push(buildEntry('pickup', closedAt));
  return entries;
}

/** Scanned pages count for the person who asked for them, even if the item is reassigned later. */
export function listRequestEntries({pageCount, resolvedAt, mailroomId, recipientId}: ActionRequest): LedgerEntry[] {
  if (pageCount === 0 || resolvedAt === null) return [];
  return [{kind: 'scan', at: resolvedAt, count: pageCount, mailroomId, recipientId}];
}
