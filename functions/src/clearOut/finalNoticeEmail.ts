import type {Item} from '@postnook/domain/items/item';
import {reserveForEmail} from '@postnook/domain/items/itemTransitions';
import {timeSchema} from '@postnook/domain/shared/fields';
import type {Transaction} from 'firebase-admin/firestore';
import {z} from 'zod';
import {defineItemTopic} from '../items/itemTopic';
import {writeItemChanges} from '../items/itemWriter';
import {defineEmailKind} from '../outbox/emailKind';
import {enqueueEmail, type Email} from '../outbox/enqueueEmail';
import type {Dependencies} from '../shared/dependencies';

const contentSchema = z.object({
  recipientId: z.string(),
  itemIds: z.array(z.string()),
  /** The last moment of `finalDate`. */
  collectBy: timeSchema,
  finalDate: z.iso.date(),
});

type FinalNoticeContent = z.infer<typeof contentSchema>;

/** An item gets its `finalNotice` only once the mail server has accepted the e-mail. */
export const finalNoticeEmail = defineEmailKind({
  name: 'final_notice',
  sender: 'organisation',
  contentSchema,
  topic: defineItemTopic<FinalNoticeContent>({
    findItemIds: (_dependencies, {itemIds}) => itemIds,
    isItemCovered: (item, _content, emailId) => item.pendingEmailId === emailId && item.status === 'awaiting_pickup',
    getSentEventKind: () => 'final_notice_sent',
    getSentDetails: ({collectBy, finalDate}) => ({
      fields: {finalNotice: {collectBy, isExpired: false}},
      parameters: {finalDate},
    }),
    reservesItems: true,
  }),
  loadTemplate: async () => (await import('../pickups/collectionTemplate')).draftFinalNoticeEmail,
});

/** Enqueues the e-mail and reserves `items` for it, which `transaction` has read and which have no `pendingEmailId`. */
export function enqueueFinalNotice(
  dependencies: Dependencies,
  transaction: Transaction,
  email: Omit<Email, 'content'>,
  {items, ...content}: Omit<FinalNoticeContent, 'itemIds'> & {items: Item[]},
): void {
  for (const item of items) writeItemChanges(dependencies, transaction, reserveForEmail(item, email.id));
  const itemIds = items.map(item => item.id);
  enqueueEmail(dependencies, transaction, {...email, content: finalNoticeEmail.buildContent({...content, itemIds})});
}
