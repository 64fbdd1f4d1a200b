import {z} from 'zod';
import {defineCallable} from '../shared/callable';
import {createRequiredTextSchema, idSchema} from '../shared/fields';

export const MAX_REASON_LENGTH = 300;

export const declineFormSchema = z.object({
  reason: createRequiredTextSchema(MAX_REASON_LENGTH, 'Tell them why, in a few words'),
});

const resolutionSchema = z.discriminatedUnion('action', [
  z.object({action: z.literal('accept')}),
  /** `resultPhotoKey` is required for a `snap_send` request, and ignored for the other types. */
  z.object({action: z.literal('complete'), resultPhotoKey: idSchema.optional()}),
  declineFormSchema.extend({action: z.literal('decline')}),
]);

export type Resolution = z.infer<typeof resolutionSchema>;

export const resolveRequestCallable = defineCallable({
  name: 'resolveRequest',
  access: 'staff',
  request: z.object({requestId: idSchema, resolution: resolutionSchema}),
  response: z.object({}),
});
