import {buildOrganisation} from '@postnook/domain/organisations/organisation';
import {AppError} from '@postnook/domain/shared/errors';
import {createOrganisationCallable} from '@postnook/domain/staff/callables';
import {getOrCreateAccount} from '../auth/accounts';
import {defineHandler} from '../shared/handler';
import {addInvitee, sendInvitation} from './invitations';

export const createOrganisation = defineHandler(createOrganisationCallable, async (dependencies, _caller, request) => {
  const {auth, database, getTime} = dependencies;
  const {organisationId: orgId, name, timeZone, adminName, adminEmail} = request;
  const reference = database.organisations.doc(orgId);
  const account = await getOrCreateAccount(auth, adminEmail);

  const admin = await database.firestore.runTransaction(async transaction => {
    const organisationSnapshot = await transaction.get(reference);
    const existingAdmin = (await transaction.get(database.staffUsers.doc(account.uid))).data();
    if (existingAdmin?.orgId === orgId) return existingAdmin;
    // Otherwise a reused id would add an admin to a customer's organisation.
    if (organisationSnapshot.exists) {
      const problem = `organisationId: ${orgId} already exists with a different admin`;
      throw new AppError('invalid_request', problem, {problem});
    }

    const invitation = {orgId, email: adminEmail, displayName: adminName, role: 'admin'} as const;
    const invitee = await addInvitee(dependencies, transaction, account, invitation);
    const organisation = buildOrganisation({id: orgId, name, timeZone, replyToEmail: adminEmail, createdAt: getTime()});
    transaction.create(reference, organisation);
    return invitee;
  });

  return sendInvitation(dependencies, admin, orgId);
});
