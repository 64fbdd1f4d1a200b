import type {Dependencies} from '../shared/dependencies';
import {MAX_IN_VALUE_COUNT, buildQuery} from '../shared/query';

/** Firestore orders strings by their UTF-8 bytes, and JavaScript by UTF-16 code units. */
function compareUtf8(left: string, right: string): number {
  return Buffer.compare(Buffer.from(left), Buffer.from(right));
}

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

/**
 * Returns the ids of the recipients who have one of `externalIds`, with one query. More values than an `in` filter takes
 * are found by scanning their range: the emulator scans the collection once for each value of an `in` filter, so a
 * batch's worth of them outlasts the caller's transaction.
 */
export async function findIdsByExternalId(
  {database}: Dependencies,
  orgId: string,
  externalIds: string[],
): Promise<string[]> {
  if (externalIds.length === 0) return [];
  const sortedIds = [...externalIds].sort(compareUtf8);
  const recipients = buildQuery(database.recipients, orgId).select('externalId');
  const query =
    sortedIds.length <= MAX_IN_VALUE_COUNT
      ? recipients.where('externalId', 'in', sortedIds)
      : recipients.orderBy('externalId').startAt(sortedIds[0]).endAt(sortedIds.at(-1));

  const requestedIds = new Set(externalIds);
  const {docs} = await query.get();
  return docs.flatMap(snapshot => (requestedIds.has(snapshot.get('externalId')) ? snapshot.id : []));
}
