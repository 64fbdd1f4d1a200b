import {recipientSchema, type Recipient} from '@postnook/domain/recipients/recipient';
import {documentId, orderBy, startAfter, where} from 'firebase/firestore';
import {buildQuery, fetchPage, watchChangedDocuments, type Scope} from '@app/firebase/documents';

export const ROSTER_PAGE_SIZE = 1000;

/** Fetches one page of the recipients updated after `since`, starting behind `previous`. */
export function fetchChangedRecipients(scope: Scope, since: number, previous?: Recipient) {
  const constraints = [where('updatedAt', '>', since), orderBy('updatedAt'), orderBy(documentId())];
  const cursor = previous ? [startAfter(previous.updatedAt, previous.id)] : [];
  return fetchPage(buildQuery(scope, 'recipients', ...constraints, ...cursor), recipientSchema, ROSTER_PAGE_SIZE);
}

export function watchChangedRecipients(scope: Scope, since: number) {
  return watchChangedDocuments(buildQuery(scope, 'recipients', where('updatedAt', '>', since)), recipientSchema);
}
