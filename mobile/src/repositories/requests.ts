import {UNRESOLVED_REQUEST_STATUSES, actionRequestSchema} from '@postnook/domain/requests/actionRequest';
import {limit, orderBy, query, where} from 'firebase/firestore';
import {buildQuery, countDocuments, watchDocuments, type Scope} from '@app/firebase/documents';

export const MAX_LISTED_REQUEST_COUNT = 100;

function buildUnresolvedRequestsQuery(scope: Scope) {
  return buildQuery(scope, 'actionRequests', where('status', 'in', UNRESOLVED_REQUEST_STATUSES), orderBy('createdAt'));
}

/** Watches the oldest requests that still need staff. */
export function watchUnresolvedRequests(scope: Scope) {
  return watchDocuments(
    query(buildUnresolvedRequestsQuery(scope), limit(MAX_LISTED_REQUEST_COUNT)),
    actionRequestSchema,
  );
}

export function countUnresolvedRequests(scope: Scope): Promise<number> {
  return countDocuments(buildUnresolvedRequestsQuery(scope));
}
