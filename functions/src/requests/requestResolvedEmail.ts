import {z} from 'zod';
import {defineItemTopic} from '../items/itemTopic';
import {defineEmailKind} from '../outbox/emailKind';

const contentSchema = z.object({requestId: z.string()});

export const requestResolvedEmail = defineEmailKind({
  name: 'request_resolved',
  sender: 'organisation',
  contentSchema,
  topic: defineItemTopic<z.infer<typeof contentSchema>>({
    async findItemIds({database}, {requestId}) {
      const request = (await database.actionRequests.doc(requestId).get()).data();
      return request ? [request.itemId] : [];
    },
  }),
  loadTemplate: async () => (await import('./requestResolvedTemplate')).draftRequestResolvedEmail,
});
