import {z} from 'zod';
import {defineItemTopic} from '../items/itemTopic';
import {resolveMergedRecipient} from '../items/mergedRecipient';
import {defineEmailKind} from '../outbox/emailKind';

const contentSchema = z.object({recipientId: z.string(), proofId: z.string()});

/** Tells a recipient of a pickup of their items that they did not prove with a code in person. */
export const pickupReceiptEmail = defineEmailKind({
  name: 'pickup_receipt',
  sender: 'organisation',
  contentSchema,
  resolveContent: resolveMergedRecipient,
  topic: defineItemTopic<z.infer<typeof contentSchema>>({
    findItemIds: async ({database}, {proofId}) =>
      (await database.pickupProofs.doc(proofId).get()).data()?.itemIds ?? [],
    // A business pickup's proof also lists the items of the recipient's colleagues.
    isItemCovered: (item, {recipientId}) => item.recipientId === recipientId,
  }),
  loadTemplate: async () => (await import('./pickupReceiptTemplate')).draftPickupReceiptEmail,
});
