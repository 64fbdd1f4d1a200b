import {isClosedStatus} from '@postnook/domain/items/status';
import {z} from 'zod';
import {defineItemTopic} from '../items/itemTopic';
import {findWaitingItems} from '../items/waitingItems';
import {defineEmailKind} from '../outbox/emailKind';

const contentSchema = z.object({recipientId: z.string()});

/** It is cancelled unless the recipient has an item to collect. */
export const newCodeEmail = defineEmailKind({
  name: 'new_code',
  sender: 'organisation',
  contentSchema,
  topic: defineItemTopic<z.infer<typeof contentSchema>>({
    findItemIds: async ({database}, {recipientId}, orgId) =>
      (await findWaitingItems(database, orgId, recipientId)).map(item => item.id),
    isItemCovered: (item, {recipientId}) => !isClosedStatus(item.status) && item.recipientId === recipientId,
  }),
  loadTemplate: async () => (await import('./collectionTemplate')).draftNewCodeEmail,
});
