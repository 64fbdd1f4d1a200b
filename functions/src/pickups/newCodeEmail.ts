import {isClosedStatus} from '@postnook/domain/items/status';
import {MAX_NOTIFY_ITEM_COUNT} from '@postnook/domain/notifications/callables';
import {z} from 'zod';
import {defineItemTopic} from '../items/itemTopic';
import {buildWaitingItemsQuery} from '../items/waitingItems';
import {defineEmailKind} from '../outbox/emailKind';

const contentSchema = z.object({recipientId: z.string()});

/** It is cancelled unless the recipient has an item to collect. */
export const newCodeEmail = defineEmailKind({
  name: 'new_code',
  sender: 'organisation',
  contentSchema,
  topic: defineItemTopic<z.infer<typeof contentSchema>>({
    async findItemIds({database}, {recipientId}, orgId) {
      const {docs} = await buildWaitingItemsQuery(database, orgId, recipientId).limit(MAX_NOTIFY_ITEM_COUNT).get();
      return docs.map(snapshot => snapshot.id);
    },
    isItemCovered: (item, {recipientId}) => !isClosedStatus(item.status) && item.recipientId === recipientId,
  }),
  loadTemplate: async () => (await import('./collectionTemplate')).draftNewCodeEmail,
});
