import {keepDuplicateCallable} from '@postnook/domain/intake/callables';
import {readItem, writeItemChanges} from '../items/itemWriter';
import {defineHandler} from '../shared/handler';

export const keepDuplicate = defineHandler(keepDuplicateCallable, (dependencies, caller, {itemId}) =>
  dependencies.database.firestore.runTransaction(async transaction => {
    const item = await readItem(dependencies, transaction, caller.orgId, itemId);
    if (item.keptTrackingNumber !== item.trackingNumber) {
      const fields = {keptTrackingNumber: item.trackingNumber};
      writeItemChanges(dependencies, transaction, item, {kind: 'duplicate_kept', actor: caller, fields});
    }
    return {};
  }),
);
