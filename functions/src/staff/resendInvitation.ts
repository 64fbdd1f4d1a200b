import {AppError} from '@postnook/domain/shared/errors';
import {resendInvitationCallable} from '@postnook/domain/staff/callables';
import {getOwnedDocument} from '../shared/database';
import {defineHandler} from '../shared/handler';
import {consumeRateLimit} from '../shared/rateLimit';
import {ORGANISATION_INVITATION_LIMIT, assertNotJoined, sendInvitation} from './invitations';

export const resendInvitation = defineHandler(
  resendInvitationCallable,
  async (dependencies, {orgId}, {emailId, staffId}) => {
    const staffUser = getOwnedDocument(await dependencies.database.staffUsers.doc(staffId).get(), orgId);
    assertNotJoined(staffUser);
    if (!staffUser.active) throw new AppError('not_found', `Staff member ${staffId} has no pending invitation`);
    await consumeRateLimit(dependencies, ORGANISATION_INVITATION_LIMIT, orgId, `${staffUser.email} ${emailId}`);
    return sendInvitation(dependencies, staffUser, emailId);
  },
);
