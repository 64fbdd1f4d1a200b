import {createRedactor} from '@postnook/domain/erasure/redact';
import type {DocumentData, QueryDocumentSnapshot} from 'firebase-admin/firestore';
import {excludeAddressee} from './eraseItems';
import type {ErasureContext} from './erasureJob';

/** Returns false when `value` names only the addressee of item `itemId`, who is a namesake of the subject. */
async function isAboutSubject(context: ErasureContext, itemId: string | undefined, value: unknown): Promise<boolean> {
  const item = itemId ? (await context.dependencies.database.items.doc(itemId).get()).data() : undefined;
  return createRedactor(item ? await excludeAddressee(context, item) : context.subject).isMentioned(value);
}

async function findEmailItemId({dependencies}: ErasureContext, content: DocumentData): Promise<string | undefined> {
  if (!content.requestId) return content.itemId ?? content.itemIds?.[0];
  return (await dependencies.database.actionRequests.doc(content.requestId).get()).data()?.itemId;
}

export async function eraseAlert(context: ErasureContext, snapshot: QueryDocumentSnapshot): Promise<void> {
  if (await isAboutSubject(context, snapshot.get('itemId'), snapshot.data())) await snapshot.ref.delete();
}

/** Deletes an e-mail whose content has no recipient id, if its last failure names the subject. */
export async function eraseFailedEmail(context: ErasureContext, snapshot: QueryDocumentSnapshot): Promise<void> {
  const itemId = await findEmailItemId(context, snapshot.get('content'));
  if (await isAboutSubject(context, itemId, snapshot.get('failure'))) await snapshot.ref.delete();
}
