import type {Transaction} from 'firebase-admin/firestore';
import {z} from 'zod';
import {deleteAtSchema, getCollection} from '../shared/collection';
import type {Dependencies} from '../shared/dependencies';
import type {PageToken} from '../shared/pageLinks';

const spentTokenSchema = z.object({
  orgId: z.string(),
  /** An expired token is refused without this document. */
  deleteAt: deleteAtSchema,
});

type TokenState = 'usable' | 'spent' | 'expired';

function getReference({database}: Dependencies, token: PageToken) {
  return getCollection(database.firestore, 'spentTokens', spentTokenSchema).doc(token.id);
}

export function isTokenExpired({getTime}: Dependencies, token: PageToken): boolean {
  return token.expiresAt <= getTime();
}

export async function readTokenState(
  dependencies: Dependencies,
  transaction: Transaction,
  token: PageToken,
): Promise<TokenState> {
  if (isTokenExpired(dependencies, token)) return 'expired';
  return (await transaction.get(getReference(dependencies, token))).exists ? 'spent' : 'usable';
}

export function spendToken(dependencies: Dependencies, transaction: Transaction, token: PageToken): void {
  transaction.create(getReference(dependencies, token), {orgId: token.link.orgId, deleteAt: new Date(token.expiresAt)});
}
