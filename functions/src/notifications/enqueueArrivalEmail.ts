import type {Transaction} from 'firebase-admin/firestore';
import {enqueueEmail} from '../mail/outbox';
import type {StaffCaller} from '../shared/caller';
import type {Dependencies} from '../shared/dependencies';

interface ArrivalEmail {
  id: string;
  recipientId: string;
  /** Items that `transaction` has read, and that have no `pendingEmailId`. */
  itemIds: string[];
}

/** Enqueues the e-mail and reserves its items for it, so that no other call announces them too. */
export function enqueueArrivalEmail(
  dependencies: Dependencies,
  transaction: Transaction,
  caller: StaffCaller,
  {id, recipientId, itemIds}: ArrivalEmail,
): string {
  for (const itemId of itemIds) transaction.update(dependencies.database.items.doc(itemId), {pendingEmailId: id});
  const content = {kind: 'arrival', recipientId, itemIds} as const;
  return enqueueEmail(dependencies, transaction, {id, orgId: caller.orgId, content, actor: caller});
}
