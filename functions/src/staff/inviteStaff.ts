import {inviteStaffCallable} from '@postnook/domain/staff/callables';
import {getOrCreateAccount} from '../auth/accounts';
import {defineHandler} from '../shared/handler';
import {consumeRateLimit} from '../shared/rateLimit';
import {ORGANISATION_INVITATION_LIMIT, addInvitee, sendInvitation} from './invitations';

export const inviteStaff = defineHandler(inviteStaffCallable, async (dependencies, {orgId}, {emailId, ...invitee}) => {
  await consumeRateLimit(dependencies, ORGANISATION_INVITATION_LIMIT, orgId, `${invitee.email} ${emailId}`);
  const account = await getOrCreateAccount(dependencies.auth, invitee.email);
  const staffUser = await dependencies.database.firestore.runTransaction(transaction =>
    addInvitee(dependencies, transaction, account, {...invitee, orgId}),
  );
  return sendInvitation(dependencies, staffUser, emailId);
});
