import {computeHmac} from '../shared/codes';
import {getReadableDocuments} from '../shared/collection';
import type {Dependencies} from '../shared/dependencies';
import {enqueueEmailOnce, type Email} from './enqueueEmail';
import {getOutbox} from './outboxEntry';
import {cancelEmail} from './undeliveredEmails';

/**
 * Enqueues an e-mail that someone asked for, and cancels the undelivered ones with the same content, so that several
 * requests during an outage end in one e-mail. A repeated id changes nothing.
 */
export async function replaceEmail(dependencies: Dependencies, email: Email): Promise<void> {
  const outbox = getOutbox(dependencies.database);
  const groupId = computeHmac(dependencies.config, 'email-content', JSON.stringify(email.content));
  const {docs} = await outbox.where('orgId', '==', email.orgId).where('groupIds', 'array-contains', groupId).get();
  if (docs.some(({id}) => id === email.id)) return;

  const undeliveredEntries = getReadableDocuments(docs).filter(
    ({status}) => status === 'pending' || status === 'failed',
  );
  for (const {id} of undeliveredEntries) await cancelEmail(dependencies, id);
  await enqueueEmailOnce(dependencies, {...email, groupIds: [groupId]});
}
