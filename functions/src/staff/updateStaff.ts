import {AppError} from '@postnook/domain/shared/errors';
import {updateStaffCallable} from '@postnook/domain/staff/callables';
import {hasAdminAccess} from '@postnook/domain/staff/staffStatus';
import {syncStaffClaims} from '../auth/staffClaims';
import {getReadableDocuments} from '../shared/collection';
import {getOwnedDocument} from '../shared/database';
import {runExclusiveTransaction} from '../shared/exclusiveTransaction';
import {defineHandler} from '../shared/handler';
import {buildQuery} from '../shared/query';

export const updateStaff = defineHandler(updateStaffCallable, async (dependencies, {orgId}, request) => {
  const {database} = dependencies;
  const {staffUsers} = database;
  const reference = staffUsers.doc(request.staffId);
  const activeAdmins = buildQuery(staffUsers, orgId).where('role', '==', 'admin').where('active', '==', true);

  await runExclusiveTransaction(database, orgId, 'admins', async transaction => {
    const staffUser = getOwnedDocument(await transaction.get(reference), orgId);
    const fields = {role: request.role ?? staffUser.role, active: request.active ?? staffUser.active};

    if (hasAdminAccess(staffUser) && !hasAdminAccess({...staffUser, ...fields})) {
      const {docs} = await activeAdmins.get();
      if (!getReadableDocuments(docs).some(admin => admin.id !== staffUser.id && hasAdminAccess(admin))) {
        throw new AppError('last_admin', `Staff member ${staffUser.id} is the last admin of organisation ${orgId}`);
      }
    }
    transaction.update(reference, fields);
  });

  await syncStaffClaims(dependencies, request.staffId);
  return {};
});
