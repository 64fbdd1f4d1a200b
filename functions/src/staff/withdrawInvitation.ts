import {withdrawInvitationCallable} from '@postnook/domain/staff/callables';
import {syncStaffClaims} from '../auth/staffClaims';
import {withdrawEmail} from '../outbox/replaceEmail';
import {findOwnedDocument} from '../shared/database';
import {defineHandler} from '../shared/handler';
import {invitationEmail} from './invitationEmail';
import {assertNotJoined} from './invitations';

export const withdrawInvitation = defineHandler(
  withdrawInvitationCallable,
  async (dependencies, {orgId}, {staffId}) => {
    const {database} = dependencies;
    const reference = database.staffUsers.doc(staffId);
    const wasDeleted = await database.firestore.runTransaction(async transaction => {
      const invitee = findOwnedDocument(await transaction.get(reference), orgId);
      if (!invitee) return false;
      assertNotJoined(invitee);
      transaction.delete(reference);
      return true;
    });

    // Without a staff document, `staffId` could name any account, such as a support account.
    if (wasDeleted) await syncStaffClaims(dependencies, staffId);
    await withdrawEmail(dependencies, {orgId, content: invitationEmail.buildContent({staffId})});
    return {};
  },
);
