import type {StaffUser} from '@postnook/domain/staff/staffUser';
import type {Dependencies} from '../shared/dependencies';
import {findAccount, isSupportAccount} from './accounts';

interface CodeSignInAccount {
  uid: string;
  /** `null` for a support account. */
  staffUser: StaffUser | null;
}

/** Returns the account that may sign in with a code sent to `email`: an active staff member's or a support account. */
export async function findCodeSignInAccount(
  {auth, database}: Dependencies,
  email: string,
): Promise<CodeSignInAccount | undefined> {
  const account = await findAccount(auth, email);
  if (!account || account.disabled) return undefined;
  if (isSupportAccount(account)) return {uid: account.uid, staffUser: null};

  const staffUser = (await database.staffUsers.doc(account.uid).get()).data();
  return staffUser?.active && staffUser.email === email ? {uid: account.uid, staffUser} : undefined;
}
