import {isRequestUnresolved, type ActionRequest} from '@postnook/domain/requests/actionRequest';
import type {Transaction} from 'firebase-admin/firestore';
import {enqueueEmail} from '../mail/outbox';
import type {Dependencies} from '../shared/dependencies';

/** Stores a result of `applyResolution`. Returns the id of the e-mail that answers it, when it has ended. */
export function writeRequest(dependencies: Dependencies, transaction: Transaction, request: ActionRequest): string[] {
  const {id: requestId, orgId} = request;
  transaction.set(dependencies.database.actionRequests.doc(requestId), request);
  if (request.resultPhotoKey) dependencies.mediaStore.claimMedia(transaction, request.resultPhotoKey);
  if (isRequestUnresolved(request)) return [];

  const content = {kind: 'request_resolved', requestId} as const;
  return [enqueueEmail(dependencies, transaction, {id: `request-${requestId}`, orgId, content})];
}
