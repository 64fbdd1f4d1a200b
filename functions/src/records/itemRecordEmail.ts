import {z} from 'zod';
import {defineItemTopic} from '../items/itemTopic';
import {defineEmailKind} from '../outbox/emailKind';

/** A change of recipient raises the item's `recipientVersion` and cancels the e-mail. A merge of two records does not. */
const contentSchema = z.object({itemId: z.string(), recipientVersion: z.number()});

export const itemRecordEmail = defineEmailKind({
  name: 'item_record',
  sender: 'organisation',
  contentSchema,
  topic: defineItemTopic<z.infer<typeof contentSchema>>({
    findItemIds: (_dependencies, {itemId}) => [itemId],
    isItemCovered: (item, {recipientVersion}) => item.recipientVersion === recipientVersion,
    getSentEventKind: () => 'record_sent',
  }),
  loadTemplate: async () => (await import('./itemRecordTemplate')).draftItemRecordEmail,
});
