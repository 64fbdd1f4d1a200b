import {z} from 'zod';
import {defineItemTopic} from '../items/itemTopic';
import {defineEmailKind} from '../outbox/emailKind';

const contentSchema = z.object({itemId: z.string()});

export const outboundSentEmail = defineEmailKind({
  name: 'outbound_sent',
  sender: 'organisation',
  contentSchema,
  topic: defineItemTopic<z.infer<typeof contentSchema>>({findItemIds: (_dependencies, {itemId}) => [itemId]}),
  loadTemplate: async () => (await import('./outboundSentTemplate')).draftOutboundSentEmail,
});
