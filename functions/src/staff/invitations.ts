import {AppError} from '@postnook/domain/shared/errors';
import {DAY_MS, HOUR_MS} from '@postnook/domain/shared/time';
import type {InvitationForm} from '@postnook/domain/staff/callables';
import {getStaffStatus} from '@postnook/domain/staff/staffStatus';
import {buildStaffUser, type StaffUser} from '@postnook/domain/staff/staffUser';
import type {UserRecord} from 'firebase-admin/auth';
import type {Transaction} from 'firebase-admin/firestore';
import {isSupportAccount} from '../auth/accounts';
import {syncStaffClaims} from '../auth/staffClaims';
import {replaceEmail} from '../outbox/replaceEmail';
import {waitForDelivery} from '../outbox/waitForDelivery';
import type {Dependencies} from '../shared/dependencies';
import {consumeRateLimit, type RateLimit} from '../shared/rateLimit';
import {invitationEmail} from './invitationEmail';

export const ORGANISATION_INVITATION_LIMIT: RateLimit = {name: 'invitations', maxCount: 100, windowMs: DAY_MS};
const INVITEE_LIMIT: RateLimit = {name: 'invitationsPerInvitee', maxCount: 5, windowMs: HOUR_MS};

export function assertNotJoined({id, joinedAt, displayName: name}: StaffUser): void {
  if (joinedAt !== null) throw new AppError('invitation_accepted', `Staff member ${id} has already joined`, {name});
}

/**
 * Creates the staff document of `account` in `transaction`, or corrects the name and role of its pending one.
 * The document's id is the uid, so at most one organisation can hold an account.
 */
export async function addInvitee(
  {database, getTime}: Dependencies,
  transaction: Transaction,
  account: UserRecord,
  invitation: InvitationForm & {orgId: string},
): Promise<StaffUser> {
  const reference = database.staffUsers.doc(account.uid);
  const existing = (await transaction.get(reference)).data();
  if (isSupportAccount(account) || (existing && existing.orgId !== invitation.orgId)) {
    throw new AppError('account_in_use', `Account ${account.uid} belongs to another organisation or to support`);
  }
  if (existing) {
    const {displayName: name} = existing;
    if (getStaffStatus(existing) !== 'invited') {
      throw new AppError('email_in_use', `Account ${account.uid} is already a member of the organisation`, {name});
    }
    const corrections = {displayName: invitation.displayName, role: invitation.role};
    transaction.update(reference, corrections);
    return {...existing, ...corrections};
  }

  const staffUser = buildStaffUser({...invitation, id: account.uid, createdAt: getTime()});
  transaction.create(reference, staffUser);
  return staffUser;
}

/** Gives the invitee's account its claims and e-mails the invitation. A repeated `emailId` sends nothing more. */
export async function sendInvitation(dependencies: Dependencies, {id: staffId, orgId}: StaffUser, emailId: string) {
  await consumeRateLimit(dependencies, INVITEE_LIMIT, staffId, emailId);
  await syncStaffClaims(dependencies, staffId);
  const id = `invitation-${staffId}-${emailId}`;
  await replaceEmail(dependencies, {id, orgId, content: invitationEmail.buildContent({staffId})});
  return {staffId, delivery: await waitForDelivery(dependencies, id)};
}
