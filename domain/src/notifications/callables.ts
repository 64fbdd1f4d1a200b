import {z} from 'zod';
import {MAX_SELECTED_ITEM_COUNT} from '../items/callables';
import {defineCallable} from '../shared/callable';
import {createIdListSchema, idSchema} from '../shared/fields';

/** The most items that one e-mail, or one transaction that enqueues e-mails, covers. */
export const MAX_NOTIFY_ITEM_COUNT = 200;

/** Enqueues one e-mail for each recipient, and returns without waiting for the mail server. It skips missing items. */
export const notifyAllCallable = defineCallable({
  name: 'notifyAll',
  access: 'staff',
  request: z.discriminatedUnion('scope', [
    /** The batch's matched items. Also finishes the batch's review. */
    z.object({scope: z.literal('batch'), batchId: idSchema}),
    /** Every item that awaits notification and is not in review, in one mailroom or in all. */
    z.object({scope: z.literal('ready'), mailroomId: idSchema.nullish()}),
    z.object({scope: z.literal('items'), itemIds: createIdListSchema(MAX_SELECTED_ITEM_COUNT)}),
  ]),
  response: z.object({
    /** In the `groupIds` of each e-mail that the counts include. */
    groupId: z.string(),
    /** The e-mails that this call enqueued, or requeued after a failure. */
    queuedCount: z.number(),
    /** The e-mails that an earlier call enqueued, and whose attempt has not ended. */
    alreadyQueuedCount: z.number(),
    /** The items left out as possible copies. The scope `items` leaves none out. */
    duplicateCount: z.number(),
    /** The recipients who have no e-mail address. Their items still await notification. */
    inPersonCount: z.number(),
  }),
  timeoutMs: 60_000,
});

/** Sends an item's arrival e-mail again, to a recipient who lost it. */
export const resendNotificationCallable = defineCallable({
  name: 'resendNotification',
  access: 'staff',
  request: z.object({emailId: idSchema, itemId: idSchema}),
  response: z.object({}),
});

/** Sends an undelivered e-mail of any kind again, or dismisses its final failure. */
export const resolveEmailFailureCallable = defineCallable({
  name: 'resolveEmailFailure',
  access: 'staff',
  request: z.object({
    emailId: z.string().regex(/^[\w-]{1,400}$/),
    /** The item that shows the failure, if one does. */
    itemId: idSchema.nullable(),
    action: z.enum(['resend', 'dismiss']),
  }),
  response: z.object({}),
});
