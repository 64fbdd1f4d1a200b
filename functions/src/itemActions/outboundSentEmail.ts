import type {Item} from '@postnook/domain/items/item';
import {groupBy} from 'es-toolkit';
import type {Transaction} from 'firebase-admin/firestore';
import {z} from 'zod';
import {defineItemTopic} from '../items/itemTopic';
import {defineEmailKind} from '../outbox/emailKind';
import {enqueueEmail} from '../outbox/enqueueEmail';
import type {Dependencies} from '../shared/dependencies';

/** The items have one sender, and were marked sent together. */
const contentSchema = z.object({itemIds: z.array(z.string())});

export const outboundSentEmail = defineEmailKind({
  name: 'outbound_sent',
  sender: 'organisation',
  contentSchema,
  topic: defineItemTopic<z.infer<typeof contentSchema>>({findItemIds: (_dependencies, {itemIds}) => itemIds}),
  loadTemplate: async () => (await import('./outboundSentTemplate')).draftOutboundSentEmail,
});

/** Enqueues one e-mail for each sender among `items`. It only writes. */
export function enqueueSentEmails(dependencies: Dependencies, transaction: Transaction, orgId: string, items: Item[]) {
  for (const senderItems of Object.values(groupBy(items, item => item.recipientId ?? item.id))) {
    const itemIds = senderItems.map(item => item.id);
    const content = outboundSentEmail.buildContent({itemIds});
    enqueueEmail(dependencies, transaction, {id: `sent-${itemIds[0]}`, orgId, content});
  }
}
