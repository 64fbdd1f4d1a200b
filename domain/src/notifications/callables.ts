import {z} from 'zod';
import {defineCallable} from '../shared/callable';
import {createIdListSchema, idSchema} from '../shared/fields';

/** The most items that one e-mail, or one transaction that enqueues e-mails, covers. */
export const MAX_NOTIFY_ITEM_COUNT = 200;

/**
 * Counts of e-mails, one per recipient. Neither includes an e-mail that another call sent, or that a slow mail server
 * left to the retry job.
 */
const deliverySummarySchema = z.object({sentCount: z.number(), failedCount: z.number()});

export const notifyAllCallable = defineCallable({
  name: 'notifyAll',
  access: 'staff',
  request: z.discriminatedUnion('scope', [
    /** The batch's matched items. Also finishes the batch's review. */
    z.object({scope: z.literal('batch'), batchId: idSchema}),
    /** Every item that awaits notification and is not in review. */
    z.object({scope: z.literal('ready')}),
    z.object({scope: z.literal('items'), itemIds: createIdListSchema(MAX_NOTIFY_ITEM_COUNT)}),
  ]),
  response: deliverySummarySchema,
  timeoutMs: 60_000,
});

/** Repeats the e-mail whose failure an item shows, or sends its arrival e-mail again to a recipient who lost it. */
export const resendNotificationCallable = defineCallable({
  name: 'resendNotification',
  access: 'staff',
  request: z.object({emailId: idSchema, itemId: idSchema}),
  response: deliverySummarySchema,
  timeoutMs: 60_000,
});
