import {z} from 'zod';
import {defineItemTopic} from '../items/itemTopic';
import {defineEmailKind} from '../outbox/emailKind';

const contentSchema = z.object({recipientId: z.string(), itemIds: z.array(z.string())});

export const reminderEmail = defineEmailKind({
  name: 'reminder',
  sender: 'organisation',
  contentSchema,
  topic: defineItemTopic<z.infer<typeof contentSchema>>({
    findItemIds: (_dependencies, {itemIds}) => itemIds,
    isItemCovered: (item, {recipientId}) => item.status === 'awaiting_pickup' && item.recipientId === recipientId,
    getSentEventKind: () => 'reminder_sent',
  }),
  loadTemplate: async () => (await import('../pickups/collectionTemplate')).draftReminderEmail,
});
