import type {Dependencies} from '../shared/dependencies';
import {resetCredentials} from './accounts';

/**
 * Makes the account's claims agree with its staff document. The transaction's read lock keeps two concurrent changes
 * from leaving the claims of the earlier one.
 */
export function syncStaffClaims({database, auth}: Dependencies, staffId: string): Promise<void> {
  return database.firestore.runTransaction(async transaction => {
    const staffUser = (await transaction.get(database.staffUsers.doc(staffId))).data();
    if (!staffUser?.active) {
      await auth.setCustomUserClaims(staffId, null);
      await auth.revokeRefreshTokens(staffId);
      return;
    }
    if (staffUser.joinedAt === null) await resetCredentials(auth, staffId, staffUser.email);
    await auth.setCustomUserClaims(staffId, {orgId: staffUser.orgId, role: staffUser.role});
  });
}
