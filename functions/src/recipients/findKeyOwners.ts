import {chunk} from 'es-toolkit';
import type {Dependencies} from '../shared/dependencies';
import {buildQuery} from '../shared/query';

/** The most values that Firestore's `in` filter takes. */
const MAX_IN_VALUE_COUNT = 30;

/**
 * Returns the ids of the recipients who have one of `emails`. A batch's addresses are close in order, so this scans
 * the e-mail index, and starts each page at the next address that is still needed.
 */
export async function findIdsByEmail({database}: Dependencies, orgId: string, emails: string[]): Promise<string[]> {
  const recipientIds: string[] = [];
  const requestedEmails = new Set(emails);
  let remainingEmails = [...requestedEmails].sort();
  const query = buildQuery(database.recipients, orgId)
    .orderBy('email')
    .endAt(remainingEmails.at(-1) ?? '');
  let pageQuery = query.startAt(remainingEmails[0] ?? '');
  while (remainingEmails.length > 0) {
    const pageSize = remainingEmails.length + 1;
    const {docs} = await pageQuery.limit(pageSize).get();
    recipientIds.push(...docs.flatMap(snapshot => (requestedEmails.has(snapshot.get('email')) ? snapshot.id : [])));

    const lastSnapshot = docs[pageSize - 1];
    if (!lastSnapshot) break;
    // A merged record shares its address with a current one, so the page's last address may continue on the next.
    const lastEmail: string = lastSnapshot.get('email');
    remainingEmails = remainingEmails.filter(email => email >= lastEmail);
    pageQuery =
      remainingEmails[0] === lastEmail ? query.startAfter(lastSnapshot) : query.startAt(remainingEmails[0] ?? '');
  }
  return recipientIds;
}

export async function findIdsByExternalId(
  {database}: Dependencies,
  orgId: string,
  externalIds: string[],
): Promise<string[]> {
  const query = buildQuery(database.recipients, orgId).select();
  const pages = await Promise.all(
    chunk(externalIds, MAX_IN_VALUE_COUNT).map(values => query.where('externalId', 'in', values).get()),
  );
  return pages.flatMap(({docs}) => docs.map(snapshot => snapshot.id));
}
