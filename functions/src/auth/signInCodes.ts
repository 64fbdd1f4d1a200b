import {MAX_SIGN_IN_CODE_ATTEMPTS, SIGN_IN_CODE_LIFETIME_MS} from '@postnook/domain/auth/credentials';
import {z} from 'zod';
import {computeHmac, generateSixDigitCode, type IssuedCode} from '../shared/codes';
import {deleteAtSchema, getCollection} from '../shared/collection';
import type {Dependencies} from '../shared/dependencies';

const signInCodeSchema = z.object({
  codeHash: z.string(),
  wrongAttemptCount: z.number(),
  expiresAt: z.number(),
  requestedAt: z.number().default(0),
  /** Set once the code is used, to the `signInId` of that request. */
  redeemedBy: z.string().optional(),
  deleteAt: deleteAtSchema,
});

function getCodeReference({database}: Dependencies, uid: string) {
  return getCollection(database.firestore, 'signInCodes', signInCodeSchema).doc(uid);
}

function hashCode({config}: Dependencies, uid: string, code: string): string {
  return computeHmac(config, 'signInCode', uid, code);
}

/** A newer code may have replaced `code`, and stays. */
function revokeSignInCode(dependencies: Dependencies, uid: string, code: string): Promise<void> {
  const reference = getCodeReference(dependencies, uid);
  return dependencies.database.firestore.runTransaction(async transaction => {
    const stored = (await transaction.get(reference)).data();
    if (stored?.codeHash === hashCode(dependencies, uid, code)) transaction.delete(reference);
  });
}

/**
 * Creates a code for the request made at `requestedAt`, which replaces the account's earlier one. Returns `null` when
 * a later request already has a code, or when this request's code has been used.
 */
export function issueSignInCode(
  dependencies: Dependencies,
  uid: string,
  requestedAt: number,
): Promise<IssuedCode | null> {
  const reference = getCodeReference(dependencies, uid);
  return dependencies.database.firestore.runTransaction(async transaction => {
    const stored = (await transaction.get(reference)).data();
    if (stored && stored.requestedAt > requestedAt) return null;
    if (stored?.requestedAt === requestedAt && stored.redeemedBy) return null;

    const code = generateSixDigitCode();
    const expiresAt = dependencies.getTime() + SIGN_IN_CODE_LIFETIME_MS;
    const codeHash = hashCode(dependencies, uid, code);
    transaction.set(reference, {codeHash, wrongAttemptCount: 0, requestedAt, expiresAt, deleteAt: new Date(expiresAt)});
    return {code, expiresAt, revokeCode: () => revokeSignInCode(dependencies, uid, code)};
  });
}

/**
 * Returns true when `code` is the account's live code, which from then on works only with the same `signInId`.
 * Otherwise counts one wrong attempt.
 */
export function redeemSignInCode(
  dependencies: Dependencies,
  uid: string,
  code: string,
  signInId: string,
): Promise<boolean> {
  const reference = getCodeReference(dependencies, uid);
  return dependencies.database.firestore.runTransaction(async transaction => {
    const stored = (await transaction.get(reference)).data();
    if (!stored || stored.expiresAt <= dependencies.getTime()) return false;
    if (stored.wrongAttemptCount >= MAX_SIGN_IN_CODE_ATTEMPTS) return false;
    if (stored.redeemedBy && stored.redeemedBy !== signInId) return false;

    const isMatch = stored.codeHash === hashCode(dependencies, uid, code);
    if (isMatch) transaction.update(reference, {redeemedBy: signInId});
    else transaction.update(reference, {wrongAttemptCount: stored.wrongAttemptCount + 1});
    return isMatch;
  });
}
