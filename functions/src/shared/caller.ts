import type {SessionStatus} from '@postnook/domain/auth/sessionStatus';
import type {Actor} from '@postnook/domain/items/itemEvent';
import type {AccessLevel} from '@postnook/domain/shared/callable';
import {AppError} from '@postnook/domain/shared/errors';
import {SECOND_MS} from '@postnook/domain/shared/time';
import type {Role, StaffUser} from '@postnook/domain/staff/staffUser';
import type {Database} from './database';

/** The parts of a verified ID token that access depends on. */
export interface Identity {
  uid: string;
  email?: string;
  orgId?: unknown;
  support?: unknown;
  /** The time of the sign-in in seconds. Refreshing the token does not change it. */
  auth_time?: number;
}

/** An active staff member. It serves as the `Actor` of the changes that they make. */
export interface StaffCaller extends Actor {
  orgId: string;
  email: string;
  role: Role;
}

export interface CallerByAccess {
  public: Identity | undefined;
  signed_in: Identity;
  staff: StaffCaller;
  admin: StaffCaller;
  support: Identity;
}

function requireIdentity(identity: Identity | undefined): Identity {
  if (!identity) throw new AppError('unauthenticated', 'The request has no ID token');
  return identity;
}

/** A revoked token stays valid for up to an hour, so the staff document decides. `firestore.rules` does the same. */
export function resolveSessionStatus(staffUser: StaffUser | undefined, identity: Identity): SessionStatus {
  if (!staffUser) return 'no_organisation';
  if (!staffUser.active) return 'deactivated';
  if (staffUser.orgId !== identity.orgId) return 'no_organisation';
  return (identity.auth_time ?? 0) * SECOND_MS < staffUser.sessionsValidFrom ? 'revoked' : 'active';
}

export async function findStaffCaller(database: Database, identity: Identity): Promise<StaffCaller | undefined> {
  const {uid} = identity;
  const staffUser = (await database.staffUsers.doc(uid).get()).data();
  if (!staffUser || resolveSessionStatus(staffUser, identity) !== 'active') return undefined;
  return {id: uid, name: staffUser.displayName, orgId: staffUser.orgId, email: staffUser.email, role: staffUser.role};
}

async function requireStaff(database: Database, identity: Identity | undefined): Promise<StaffCaller> {
  const caller = await findStaffCaller(database, requireIdentity(identity));
  if (caller) return caller;
  throw new AppError('permission_denied', `User ${identity?.uid} has no active session in an organisation`);
}

type Guard<Access extends AccessLevel> = (
  database: Database,
  identity: Identity | undefined,
) => Promise<CallerByAccess[Access]>;

const GUARDS: {[Access in AccessLevel]: Guard<Access>} = {
  public: async (_database, identity) => identity,
  signed_in: async (_database, identity) => requireIdentity(identity),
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
