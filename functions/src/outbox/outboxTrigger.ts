import type {DocumentData} from 'firebase-admin/firestore';
import type {Dependencies} from '../shared/dependencies';
import {deliverEmail} from './deliverEmail';

export const OUTBOX_TRIGGER_OPTIONS = {
  document: 'outbox/{emailId}',
  // An instance's attempts share five SMTP connections. With more, a slow server would outlast their leases.
  concurrency: 20,
  maxInstances: 4,
} as const;

interface OutboxWrite {
  emailId: string;
  before: DocumentData | undefined;
  after: DocumentData | undefined;
}

/** Attempts an entry that the write has queued. The writes of an attempt itself leave `queueCount` as it is. */
export async function handleOutboxWrite(dependencies: Dependencies, {emailId, before, after}: OutboxWrite) {
  if (after?.status === 'pending' && after.queueCount !== before?.queueCount) await deliverEmail(dependencies, emailId);
}
