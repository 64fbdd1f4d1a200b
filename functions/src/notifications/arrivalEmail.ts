import type {Item} from '@postnook/domain/items/item';
import {reserveForEmail} from '@postnook/domain/items/itemTransitions';
import type {Transaction} from 'firebase-admin/firestore';
import {z} from 'zod';
import {enqueueOutcomeEmails} from '../itemActions/outcomeEmails';
import {defineItemTopic} from '../items/itemTopic';
import {writeItemChanges} from '../items/itemWriter';
import {defineEmailKind} from '../outbox/emailKind';
import {enqueueEmail} from '../outbox/enqueueEmail';
import type {StaffCaller} from '../shared/caller';
import type {Dependencies} from '../shared/dependencies';

const contentSchema = z.object({recipientId: z.string(), itemIds: z.array(z.string())});

type ArrivalContent = z.infer<typeof contentSchema>;

/** The e-mail says that `items` wait for `recipientId`, but they changed while it was being sent. */
function enqueueCorrections(
  dependencies: Dependencies,
  transaction: Transaction,
  {recipientId}: ArrivalContent,
  items: Item[],
): void {
  const announcedFields = {status: 'awaiting_pickup', recipientId} as const;
  const itemVersions = items.map(after => ({before: {...after, ...announcedFields}, after}));
  enqueueOutcomeEmails(dependencies, transaction, itemVersions);
}

export const arrivalEmail = defineEmailKind({
  name: 'arrival',
  sender: 'organisation',
  contentSchema,
  topic: defineItemTopic<ArrivalContent>({
    findItemIds: (_dependencies, {itemIds}) => itemIds,
    isItemCovered: (item, _content, emailId) => item.pendingEmailId === emailId,
    getSentEventKind: ({status}) => (status === 'awaiting_notification' ? 'notify' : 'email_resent'),
    handleStaleItems: enqueueCorrections,
    reservesItems: true,
  }),
  loadTemplate: async () => (await import('../pickups/collectionTemplate')).draftArrivalEmail,
});

interface ArrivalEmail {
  id: string;
  recipientId: string;
  /** Items that `transaction` has read, and that have no `pendingEmailId`. */
  items: Item[];
  groupIds?: string[];
}

/** Enqueues the e-mail and reserves its items for it. */
export function enqueueArrivalEmail(
  dependencies: Dependencies,
  transaction: Transaction,
  caller: StaffCaller,
  {id, recipientId, items, groupIds}: ArrivalEmail,
): void {
  for (const item of items) writeItemChanges(dependencies, transaction, reserveForEmail(item, id));
  const content = arrivalEmail.buildContent({recipientId, itemIds: items.map(item => item.id)});
  enqueueEmail(dependencies, transaction, {id, orgId: caller.orgId, content, actor: caller, groupIds});
}
