import type {StaffUser} from './staffUser';

type StaffStatus = 'invited' | 'active' | 'deactivated';

export function getStaffStatus({active, joinedAt}: StaffUser): StaffStatus {
  if (!active) return 'deactivated';
  return joinedAt === null ? 'invited' : 'active';
}

/** An invited admin does not count: the invitation may have gone to a mistyped address. */
export function hasAdminAccess(staffUser: StaffUser): boolean {
  return staffUser.role === 'admin' && getStaffStatus(staffUser) === 'active';
}
