import {isRequestUnresolved, type ActionRequest} from '@postnook/domain/requests/actionRequest';
import type {Transaction} from 'firebase-admin/firestore';
import {postScannedPages} from '../ledger/ledgerPages';
import {enqueueEmail} from '../outbox/enqueueEmail';
import type {Dependencies} from '../shared/dependencies';
import {requestResolvedEmail} from './requestResolvedEmail';

/** Stores a result of `applyResolution`, and enqueues the answer when the request has ended. */
export function writeRequest(dependencies: Dependencies, transaction: Transaction, request: ActionRequest): void {
  const {id: requestId, orgId} = request;
  transaction.set(dependencies.database.actionRequests.doc(requestId), request);
  for (const key of request.resultPhotoKeys) dependencies.mediaStore.claimMedia(transaction, key);
  if (isRequestUnresolved(request)) return;

  postScannedPages(dependencies.database.firestore, transaction, request);
  const content = requestResolvedEmail.buildContent({requestId});
  enqueueEmail(dependencies, transaction, {id: `request-${requestId}`, orgId, content});
}
