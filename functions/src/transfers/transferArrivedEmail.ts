import {isItemWaiting} from '@postnook/domain/items/itemOutcome';
import {z} from 'zod';
import {defineItemTopic} from '../items/itemTopic';
import {defineEmailKind} from '../outbox/emailKind';

const contentSchema = z.object({recipientId: z.string(), itemIds: z.array(z.string())});

export const transferArrivedEmail = defineEmailKind({
  name: 'transfer_arrived',
  sender: 'organisation',
  contentSchema,
  topic: defineItemTopic<z.infer<typeof contentSchema>>({
    findItemIds: (_dependencies, {itemIds}) => itemIds,
    isItemCovered: (item, {recipientId}) => isItemWaiting(item) && !item.transfer && item.recipientId === recipientId,
    getSentEventKind: () => 'email_resent',
  }),
  loadTemplate: async () => (await import('../pickups/collectionTemplate')).draftTransferArrivedEmail,
});
