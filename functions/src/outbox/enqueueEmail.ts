import {SYSTEM_ACTOR, type Actor} from '@postnook/domain/items/itemEvent';
import type {Transaction} from 'firebase-admin/firestore';
import type {Dependencies} from '../shared/dependencies';
import {getEmailKind} from './emailKind';
import {getOutbox, getQueuedFields, type OutboxEntry} from './outboxEntry';

export interface Email extends Pick<OutboxEntry, 'orgId' | 'content'> {
  /** Unique across organisations. */
  id: string;
  /** The default is the system. */
  actor?: Actor;
  groupIds?: string[];
}

function buildOutboxEntry(dependencies: Dependencies, email: Email): OutboxEntry {
  const {id, orgId, content, actor = SYSTEM_ACTOR, groupIds = []} = email;
  const now = dependencies.getTime();
  return {
    ...getQueuedFields(0, getEmailKind(dependencies, email).retryPeriodMs, now),
    id,
    orgId,
    content,
    actor: {id: actor.id, name: actor.name},
    groupIds,
    attemptCount: 0,
    leaseEndsAt: 0,
    failingSince: null,
    createdAt: now,
  };
}

/**
 * Adds `email` to the outbox in the transaction of the change that causes it, and the trigger sends it after the
 * commit. It only writes. The transaction fails when the id is in use.
 */
export function enqueueEmail(dependencies: Dependencies, transaction: Transaction, email: Email): void {
  transaction.create(getOutbox(dependencies.database).doc(email.id), buildOutboxEntry(dependencies, email));
}

/** Enqueues an e-mail that belongs to no other change. A repeated id sends nothing more. */
export function enqueueEmailOnce(dependencies: Dependencies, email: Email): Promise<void> {
  const {database} = dependencies;
  return database.firestore.runTransaction(async transaction => {
    const {exists} = await transaction.get(getOutbox(database).doc(email.id));
    if (!exists) enqueueEmail(dependencies, transaction, email);
  });
}
