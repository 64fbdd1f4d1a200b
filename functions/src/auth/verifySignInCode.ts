import {verifySignInCodeCallable} from '@postnook/domain/auth/callables';
import {AppError} from '@postnook/domain/shared/errors';
import {randomUUID} from 'node:crypto';
import {defineHandler} from '../shared/handler';
import {padResponseTime} from '../shared/responseTime';
import {findCodeSignInAccount} from './findCodeSignInAccount';
import {redeemSignInCode} from './signInCodes';
import {syncStaffClaims} from './staffClaims';

export const verifySignInCode = defineHandler(verifySignInCodeCallable, async (dependencies, _caller, request) => {
  const {auth, database, getTime} = dependencies;
  const {email, code, signInId = randomUUID()} = request;
  const startedAt = getTime();
  const account = await findCodeSignInAccount(dependencies, email);
  if (!account || !(await redeemSignInCode(dependencies, account.uid, code, signInId))) {
    await padResponseTime(dependencies, startedAt);
    throw new AppError('wrong_sign_in_code', 'The code is wrong, expired, spent or out of attempts');
  }

  // Completes an invitation or a staff change that was interrupted between Firestore and Authentication.
  if (account.staffUser) await syncStaffClaims(dependencies, account.uid);

  const customToken = await auth.createCustomToken(account.uid);
  if (account.staffUser?.joinedAt === null) await database.staffUsers.doc(account.uid).update({joinedAt: getTime()});
  return {customToken};
});
