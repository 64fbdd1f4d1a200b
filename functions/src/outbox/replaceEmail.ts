import {computeHmac} from '../shared/codes';
import {getReadableDocuments} from '../shared/collection';
import type {Dependencies} from '../shared/dependencies';
import {buildQuery} from '../shared/query';
import {enqueueEmailOnce, type Email} from './enqueueEmail';
import {getOutbox, type OutboxEntry} from './outboxEntry';
import {cancelEmail} from './undeliveredEmails';

type EmailKey = Pick<Email, 'orgId' | 'content'>;

function getGroupId({config}: Dependencies, {content}: EmailKey): string {
  return computeHmac(config, 'email-content', JSON.stringify(content));
}

async function findEqualEntries(dependencies: Dependencies, email: EmailKey): Promise<OutboxEntry[]> {
  const {docs} = await buildQuery(getOutbox(dependencies.database), email.orgId)
    .where('groupIds', 'array-contains', getGroupId(dependencies, email))
    .get();
  return getReadableDocuments(docs);
}

async function cancelUndeliveredEntries(dependencies: Dependencies, entries: OutboxEntry[]): Promise<void> {
  for (const {id, status} of entries) {
    if (status === 'pending' || status === 'failed') await cancelEmail(dependencies, id);
  }
}

/**
 * Enqueues an e-mail that someone asked for, and cancels the undelivered ones with the same content, so that several
 * requests during an outage end in one e-mail. A repeated id changes nothing.
 */
export async function replaceEmail(dependencies: Dependencies, email: Email): Promise<void> {
  const entries = await findEqualEntries(dependencies, email);
  if (entries.some(({id}) => id === email.id)) return;
  await cancelUndeliveredEntries(dependencies, entries);
  await enqueueEmailOnce(dependencies, {...email, groupIds: [getGroupId(dependencies, email)]});
}

/** Cancels the undelivered e-mails that `replaceEmail` enqueued with this content, and clears their failures. */
export async function withdrawEmail(dependencies: Dependencies, email: EmailKey): Promise<void> {
  await cancelUndeliveredEntries(dependencies, await findEqualEntries(dependencies, email));
}
