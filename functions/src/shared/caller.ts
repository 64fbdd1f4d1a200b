import type {Actor} from '@postnook/domain/items/itemEvent';
import type {AccessLevel} from '@postnook/domain/shared/callable';
import {AppError} from '@postnook/domain/shared/errors';
import type {Role} from '@postnook/domain/staff/staffUser';
import type {Database} from './database';

/** The parts of a verified ID token that access depends on. */
export interface Identity {
  uid: string;
  email?: string;
  orgId?: unknown;
  support?: unknown;
}

/** An active staff member. It serves as the `Actor` of the changes that they make. */
export interface StaffCaller extends Actor {
  orgId: string;
  email: string;
  role: Role;
}

export interface CallerByAccess {
  public: Identity | undefined;
  staff: StaffCaller;
  admin: StaffCaller;
  support: Identity;
}

function requireIdentity(identity: Identity | undefined): Identity {
  if (!identity) throw new AppError('unauthenticated', 'The request has no ID token');
  return identity;
}

/** A revoked token stays valid for up to an hour, so `active` and `role` come from the staff document. */
export async function findStaffCaller(database: Database, {uid, orgId}: Identity): Promise<StaffCaller | undefined> {
  const staffUser = (await database.staffUsers.doc(uid).get()).data();
  if (!staffUser?.active || staffUser.orgId !== orgId) return undefined;
  return {id: uid, name: staffUser.displayName, orgId: staffUser.orgId, email: staffUser.email, role: staffUser.role};
}

async function requireStaff(database: Database, identity: Identity | undefined): Promise<StaffCaller> {
  const caller = await findStaffCaller(database, requireIdentity(identity));
  if (caller) return caller;
  throw new AppError('permission_denied', `User ${identity?.uid} is not an active member of an organisation`);
}

type Guard<Access extends AccessLevel> = (
  database: Database,
  identity: Identity | undefined,
) => Promise<CallerByAccess[Access]>;

const GUARDS: {[Access in AccessLevel]: Guard<Access>} = {
  public: async (_database, identity) => identity,
  staff: requireStaff,
  admin: async (database, identity) => {
    const caller = await requireStaff(database, identity);
    if (caller.role !== 'admin') throw new AppError('permission_denied', `User ${caller.id} is not an admin`);
    return caller;
  },
  support: async (_database, identity) => {
    const caller = requireIdentity(identity);
    if (caller.support !== true) throw new AppError('permission_denied', `User ${caller.uid} has no support claim`);
    return caller;
  },
};

export function authorizeCaller<Access extends AccessLevel>(
  database: Database,
  access: Access,
  identity: Identity | undefined,
): Promise<CallerByAccess[Access]> {
  return GUARDS[access](database, identity);
}
