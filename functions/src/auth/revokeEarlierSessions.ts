import {revokeEarlierSessionsCallable} from '@postnook/domain/auth/callables';
import {defineHandler} from '../shared/handler';

/** A password change sets `tokensValidAfterTime`, which the rules can read only from a copy in Firestore. */
export const revokeEarlierSessions = defineHandler(revokeEarlierSessionsCallable, async ({auth, database}, caller) => {
  const {tokensValidAfterTime} = await auth.getUser(caller.id);
  if (tokensValidAfterTime) {
    await database.staffUsers.doc(caller.id).update({sessionsValidFrom: Date.parse(tokensValidAfterTime)});
  }
  return {};
});
