import {isRequestUnresolved} from '@postnook/domain/requests/actionRequest';
import {resolveRequestCallable} from '@postnook/domain/requests/callables';
import {applyResolution, getResolutionChanges, isResolutionApplied} from '@postnook/domain/requests/resolution';
import {readItem, writeItemChanges} from '../items/itemWriter';
import {deliverEmails, enqueueEmail} from '../mail/outbox';
import {requireMedia} from '../media/requireMedia';
import {getOwnedDocument} from '../shared/database';
import {defineHandler} from '../shared/handler';

export const resolveRequest = defineHandler(
  resolveRequestCallable,
  async (dependencies, caller, {requestId, resolution}) => {
    const {database, mediaStore, getTime} = dependencies;
    const {orgId} = caller;
    if (resolution.action === 'complete' && resolution.resultPhotoKey) {
      await requireMedia(mediaStore, orgId, resolution.resultPhotoKey);
    }

    const emailIds = await database.firestore.runTransaction(async transaction => {
      const reference = database.actionRequests.doc(requestId);
      const storedRequest = getOwnedDocument(await transaction.get(reference), orgId);
      if (isResolutionApplied(storedRequest, resolution)) return [];

      const request = applyResolution(storedRequest, resolution, caller, getTime());
      const item = await readItem(dependencies, transaction, orgId, request.itemId);
      transaction.set(reference, request);
      writeItemChanges(dependencies, transaction, item, ...getResolutionChanges(request, item, caller));
      if (isRequestUnresolved(request)) return [];

      const content = {kind: 'request_resolved', requestId} as const;
      return [enqueueEmail(dependencies, transaction, {id: `request-${requestId}`, orgId, content})];
    });

    const {failedCount} = await deliverEmails(dependencies, emailIds);
    return {hasEmailFailed: failedCount > 0};
  },
);
