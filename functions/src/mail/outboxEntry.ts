import {SYSTEM_ACTOR, type Actor} from '@postnook/domain/items/itemEvent';
import {DAY_MS, MINUTE_MS} from '@postnook/domain/shared/time';
import {randomInt} from 'node:crypto';
import {z} from 'zod';
import {getCollection} from '../shared/collection';
import type {Database} from '../shared/database';
import type {EmailContent} from './emailContent';

const FIRST_RETRY_DELAY_MS = MINUTE_MS;
export const MAX_RETRY_DELAY_MS = 30 * MINUTE_MS;
const RETRY_PERIOD_MS = DAY_MS;
/** Whoever asked for a sign-in code has stopped waiting for it after this long. */
const SIGN_IN_CODE_RETRY_PERIOD_MS = 10 * MINUTE_MS;
const RETENTION_MS = 90 * DAY_MS;

export interface Email {
  /** Unique across organisations. */
  id: string;
  /** `null` for a support request without an organisation, and for a support account's sign-in code. */
  orgId: string | null;
  content: EmailContent;
  /** Who the items' history names as the sender. The default is the system. */
  actor?: Actor;
}

export interface OutboxEntry extends Required<Email> {
  /** `cancelled` means that nothing was left to send. */
  status: 'pending' | 'sent' | 'failed' | 'cancelled';
  attemptCount: number;
  /** No other attempt starts before this time. */
  leaseEndsAt: number;
  /** When the retry job takes the entry; `null` unless it is pending. */
  dueAt: number | null;
  /** When the first attempt failed; `null` unless the entry is pending. */
  failingSince: number | null;
  /** A failure from this time on is final. */
  expiresAt: number;
  createdAt: number;
  /** Read by the collection's TTL policy. */
  deleteAt: Date;
}

export function getOutbox({firestore}: Database) {
  return getCollection(firestore, 'outbox', z.custom<OutboxEntry>());
}

export function buildOutboxEntry({id, orgId, content, actor = SYSTEM_ACTOR}: Email, now: number): OutboxEntry {
  return {
    id,
    orgId,
    content,
    actor: {id: actor.id, name: actor.name},
    status: 'pending',
    attemptCount: 0,
    leaseEndsAt: 0,
    // Leaves the first attempt to a caller that sends at once and reports the result.
    dueAt: now + FIRST_RETRY_DELAY_MS,
    failingSince: null,
    expiresAt: now + (content.kind === 'sign_in_code' ? SIGN_IN_CODE_RETRY_PERIOD_MS : RETRY_PERIOD_MS),
    createdAt: now,
    deleteAt: new Date(now + RETENTION_MS),
  };
}

export function getFinishedFields(status: Exclude<OutboxEntry['status'], 'pending'>) {
  return {status, dueAt: null, failingSince: null};
}

/** Exponential backoff. The jitter spreads a large batch over several runs, for a server that limits its rate. */
export function getRetryTime({attemptCount, expiresAt}: Pick<OutboxEntry, 'attemptCount' | 'expiresAt'>, now: number) {
  const maxDelayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (attemptCount - 1), MAX_RETRY_DELAY_MS);
  return Math.min(now + randomInt(maxDelayMs / 2, maxDelayMs), expiresAt);
}
