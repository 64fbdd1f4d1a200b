import {getSessionStatusCallable} from '@postnook/domain/auth/callables';
import {resolveSessionStatus} from '../shared/caller';
import {defineHandler} from '../shared/handler';

export const getSessionStatus = defineHandler(getSessionStatusCallable, async ({database}, identity) => {
  const staffUser = (await database.staffUsers.doc(identity.uid).get()).data();
  return {status: resolveSessionStatus(staffUser, identity)};
});
