import type {Transaction} from 'firebase-admin/firestore';
import {z} from 'zod';
import {deleteAtSchema, getCollection} from '../shared/collection';
import type {Dependencies} from '../shared/dependencies';
import type {PageToken} from '../shared/pageLinks';

const spentTokenSchema = z.object({
  orgId: z.string(),
  /** The newest request that the token opened. Release 1.0.0 gave it the token's id. */
  requestId: z.string().nullable().default(null),
  /** An expired token is refused without this document. */
  deleteAt: deleteAtSchema,
});

function getReference({database}: Dependencies, token: PageToken) {
  return getCollection(database.firestore, 'spentTokens', spentTokenSchema).doc(token.id);
}

export function isTokenExpired({getTime}: Dependencies, token: PageToken): boolean {
  return token.expiresAt <= getTime();
}

export async function isTokenSpent(dependencies: Dependencies, transaction: Transaction, token: PageToken) {
  const spentToken = (await transaction.get(getReference(dependencies, token))).data();
  if (!spentToken) return false;
  // A declined request gives its button back.
  const request = await transaction.get(dependencies.database.actionRequests.doc(spentToken.requestId ?? token.id));
  return request.data()?.status !== 'declined';
}

export function spendToken(
  dependencies: Dependencies,
  transaction: Transaction,
  token: PageToken,
  requestId: string | null = null,
): void {
  const deleteAt = new Date(token.expiresAt);
  transaction.set(getReference(dependencies, token), {orgId: token.link.orgId, requestId, deleteAt});
}
