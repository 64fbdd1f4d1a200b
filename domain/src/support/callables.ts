import {z} from 'zod';
import {deliveryStateSchema} from '../emails/outboxEmail';
import {defineCallable} from '../shared/callable';
import {createRequiredTextSchema, emailSchema, idSchema} from '../shared/fields';

const MAX_SUBJECT_LENGTH = 120;
const MAX_MESSAGE_LENGTH = 4000;

export const supportFormSchema = z.object({
  /** Replaced by the account's address when the caller is an active staff member. */
  email: emailSchema,
  subject: createRequiredTextSchema(MAX_SUBJECT_LENGTH, 'Enter a subject'),
  message: createRequiredTextSchema(MAX_MESSAGE_LENGTH, 'Tell us what you need'),
});

export type SupportForm = z.infer<typeof supportFormSchema>;

export const createSupportRequestCallable = defineCallable({
  name: 'createSupportRequest',
  access: 'public',
  request: supportFormSchema.extend({supportRequestId: idSchema}),
  response: z.object({reference: z.string(), delivery: deliveryStateSchema}),
  timeoutMs: 60_000,
});
