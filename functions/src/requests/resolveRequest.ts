import {resolveRequestCallable} from '@postnook/domain/requests/callables';
import {applyResolution, getResolutionChanges, isResolutionApplied} from '@postnook/domain/requests/resolution';
import {readItem, writeItemChanges} from '../items/itemWriter';
import {getOwnedDocument} from '../shared/database';
import {defineHandler} from '../shared/handler';
import {writeRequest} from './requestWriter';
import {requireScanPage} from './scanPage';

export const resolveRequest = defineHandler(
  resolveRequestCallable,
  async (dependencies, caller, {requestId, resolution}) => {
    const {database, mediaStore, getTime} = dependencies;
    const {orgId} = caller;
    if (resolution.action === 'complete' && resolution.resultPhotoKeys) {
      await Promise.all(resolution.resultPhotoKeys.map(key => requireScanPage(mediaStore, orgId, key)));
    }

    await database.firestore.runTransaction(async transaction => {
      const storedRequest = getOwnedDocument(await transaction.get(database.actionRequests.doc(requestId)), orgId);
      if (isResolutionApplied(storedRequest, resolution)) return;

      const request = applyResolution(storedRequest, resolution, caller, getTime());
      const item = await readItem(dependencies, transaction, orgId, request.itemId);
      writeItemChanges(dependencies, transaction, item, ...getResolutionChanges(request, caller));
      writeRequest(dependencies, transaction, request);
    });
    return {};
  },
);
