import {z} from 'zod';
import {deliveryStateSchema} from '../emails/outboxEmail';
import {defineCallable} from '../shared/callable';
import {idSchema} from '../shared/fields';

/** Mails an item's history, proof and photos to its recipient. A repeated `emailId` sends nothing more. */
export const sendItemRecordCallable = defineCallable({
  name: 'sendItemRecord',
  access: 'staff',
  /** `recipientId` is the person whom staff confirmed. The call fails when the item is no longer theirs. */
  request: z.object({emailId: idSchema, itemId: idSchema, recipientId: idSchema}),
  response: z.object({delivery: deliveryStateSchema}),
  timeoutMs: 60_000,
});
