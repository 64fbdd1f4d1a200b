import {AppError} from '@postnook/domain/shared/errors';
import type {Dependencies} from '../shared/dependencies';
import {getOrCreateAccount, isSupportAccount, resetCredentials} from './accounts';

/** Makes `email` a provider support account. No function exposes this: it needs the project's own credentials. */
export async function grantSupport(
  {auth, database}: Pick<Dependencies, 'auth' | 'database'>,
  email: string,
): Promise<void> {
  const account = await getOrCreateAccount(auth, email);
  if (isSupportAccount(account)) return;

  const staffSnapshot = await database.staffUsers.doc(account.uid).get();
  if (staffSnapshot.exists) {
    throw new AppError('account_in_use', `Account ${account.uid} is a staff account and cannot be a support account`);
  }
  await resetCredentials(auth, account.uid, email);
  await auth.setCustomUserClaims(account.uid, {support: true});
}
