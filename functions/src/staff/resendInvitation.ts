import {AppError} from '@postnook/domain/shared/errors';
import {resendInvitationCallable} from '@postnook/domain/staff/callables';
import {getStaffStatus} from '@postnook/domain/staff/staffStatus';
import {getOwnedDocument} from '../shared/database';
import {defineHandler} from '../shared/handler';
import {consumeRateLimit} from '../shared/rateLimit';
import {ORGANISATION_INVITATION_LIMIT, sendInvitation} from './invitations';

export const resendInvitation = defineHandler(
  resendInvitationCallable,
  async (dependencies, {orgId}, {emailId, staffId}) => {
    const staffUser = getOwnedDocument(await dependencies.database.staffUsers.doc(staffId).get(), orgId);
    if (getStaffStatus(staffUser) !== 'invited') {
      throw new AppError('status_conflict', `Staff member ${staffId} has no pending invitation`);
    }
    await consumeRateLimit(dependencies, ORGANISATION_INVITATION_LIMIT, orgId);
    return sendInvitation(dependencies, staffUser, emailId);
  },
);
