import {MAX_SIGN_IN_CODE_ATTEMPTS, SIGN_IN_CODE_LIFETIME_MS} from '@postnook/domain/auth/credentials';
import {DAY_MS} from '@postnook/domain/shared/time';
import {z} from 'zod';
import {computeHmac, generateSixDigitCode, type IssuedCode} from '../shared/codes';
import {deleteAtSchema, getCollection} from '../shared/collection';
import type {Dependencies} from '../shared/dependencies';

/** A request's count of wrong attempts is kept this long after its last code expires. */
const RETENTION_MS = DAY_MS;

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

/** Expires `code` and keeps its count of wrong attempts. A newer code may have replaced it, and stays. */
function revokeSignInCode(dependencies: Dependencies, uid: string, code: string): Promise<void> {
  const reference = getCodeReference(dependencies, uid);
  return dependencies.database.firestore.runTransaction(async transaction => {
    const stored = (await transaction.get(reference)).data();
    if (stored?.codeHash === hashCode(dependencies, uid, code)) transaction.update(reference, {expiresAt: 0});
  });
}

/**
 * Creates a code for the request made at `requestedAt`, which replaces the account's earlier one. Returns `null` when
 * a later request already has a code, or when this request's code is used or out of attempts. The codes of one request
 * share their attempts, because any colleague can resend its e-mail without a limit.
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
    const earlierCode = stored?.requestedAt === requestedAt ? stored : undefined;
    const wrongAttemptCount = earlierCode?.wrongAttemptCount ?? 0;
    if (earlierCode?.redeemedBy || wrongAttemptCount >= MAX_SIGN_IN_CODE_ATTEMPTS) return null;

    const code = generateSixDigitCode();
    const expiresAt = dependencies.getTime() + SIGN_IN_CODE_LIFETIME_MS;
    const codeHash = hashCode(dependencies, uid, code);
    const deleteAt = new Date(expiresAt + RETENTION_MS);
    transaction.set(reference, {codeHash, wrongAttemptCount, requestedAt, expiresAt, deleteAt});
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
