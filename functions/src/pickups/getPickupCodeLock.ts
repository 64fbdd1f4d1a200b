import {getPickupCodeLockCallable} from '@postnook/domain/pickups/callables';
import {getCodeLockState} from '@postnook/domain/pickups/codeLock';
import {defineHandler} from '../shared/handler';
import {readCodeLocks} from './codeCheck';
import {readPickupParties} from './pickupParties';

export const getPickupCodeLock = defineHandler(getPickupCodeLockCallable, (dependencies, caller, request) =>
  dependencies.database.firestore.runTransaction(
    async transaction => {
      const parties = await readPickupParties(dependencies, transaction, caller.orgId, request);
      const locks = (await readCodeLocks(dependencies, transaction, parties)).map(holder => holder.lock);
      return getCodeLockState(locks, dependencies.getTime());
    },
    {readOnly: true},
  ),
);
