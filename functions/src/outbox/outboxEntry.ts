import {emailKindNameSchema} from '@postnook/domain/emails/emailKindName';
import {outboxEmailSchema} from '@postnook/domain/emails/outboxEmail';
import {getBackoffDelayMs, type Backoff} from '@postnook/domain/shared/backoff';
import {DAY_MS, MINUTE_MS} from '@postnook/domain/shared/time';
import {randomInt} from 'node:crypto';
import {z} from 'zod';
import {deleteAtSchema, getCollection} from '../shared/collection';
import type {Database} from '../shared/database';

export const MAX_RETRY_DELAY_MS = 30 * MINUTE_MS;
const RETRY_BACKOFF: Backoff = {initialDelayMs: MINUTE_MS, maxDelayMs: MAX_RETRY_DELAY_MS};

/** The retry job takes an entry that the trigger has not claimed after this long. */
const TRIGGER_TIMEOUT_MS = MINUTE_MS;
const RETENTION_MS = 90 * DAY_MS;

const outboxEntrySchema = outboxEmailSchema.extend({
  /** `null` for a support request without an organisation, and for a support account's sign-in code. */
  orgId: z.string().nullable(),
  /** The other fields are those of the kind's `contentSchema`. */
  content: z.looseObject({kind: emailKindNameSchema}),
  /** Who the items' history names as the sender. */
  actor: z.object({id: z.string(), name: z.string()}),
  /** Increases each time the entry is queued. The trigger makes an attempt when it changes. */
  queueCount: z.number(),
  attemptCount: z.number(),
  /** No other attempt starts before this time. */
  leaseEndsAt: z.number(),
  /** When the retry job takes the entry; `null` unless it is pending. */
  dueAt: z.number().nullable(),
  /** When the mail server first failed this entry; `null` unless it is pending and waits for an outage to end. */
  failingSince: z.number().nullable(),
  /** A failure from this time on is final. */
  expiresAt: z.number(),
  createdAt: z.number(),
  deleteAt: deleteAtSchema,
});

export type OutboxEntry = z.infer<typeof outboxEntrySchema>;
export type EmailContent = OutboxEntry['content'];

export const NO_FAILURE_FIELDS = {failure: null, needsAttention: false} as const;

export function getOutbox({firestore}: Database) {
  return getCollection(firestore, 'outbox', outboxEntrySchema);
}

/** Returns the fields that make the trigger attempt an entry that has been queued `queueCount` times before. */
export function getQueuedFields(queueCount: number, retryPeriodMs: number, now: number) {
  return {
    ...NO_FAILURE_FIELDS,
    status: 'pending',
    queueCount: queueCount + 1,
    dueAt: now + TRIGGER_TIMEOUT_MS,
    expiresAt: now + retryPeriodMs,
    deleteAt: new Date(now + RETENTION_MS),
  } as const;
}

export function getFinishedFields(status: Exclude<OutboxEntry['status'], 'pending'>) {
  return {status, dueAt: null, failingSince: null};
}

/** The jitter spreads a large batch over several runs, for a server that limits its rate. */
export function getRetryTime({attemptCount, expiresAt}: Pick<OutboxEntry, 'attemptCount' | 'expiresAt'>, now: number) {
  const maxDelayMs = getBackoffDelayMs(RETRY_BACKOFF, attemptCount - 1);
  return Math.min(now + randomInt(maxDelayMs / 2, maxDelayMs), expiresAt);
}
