import {z} from 'zod';
import {documentSchema, timeSchema} from '../shared/fields';

export const requestTypeSchema = z.enum(['hold', 'forward', 'snap_send', 'discard']);
export type RequestType = z.infer<typeof requestTypeSchema>;

/** The statuses in which a request still needs staff. */
export const UNRESOLVED_REQUEST_STATUSES = ['open', 'accepted'] as const;

export const actionRequestSchema = documentSchema.extend({
  itemId: z.string(),
  recipientId: z.string(),
  type: requestTypeSchema,
  forwardAddress: z.string().nullable(),
  holdUntil: timeSchema.nullable(),
  /** `cancelled` means that the item was closed or changed recipient before staff resolved the request. */
  status: z.enum([...UNRESOLVED_REQUEST_STATUSES, 'completed', 'declined', 'cancelled']),
  reason: z.string().nullable(),
  resultPhotoKey: z.string().nullable(),
  createdAt: timeSchema,
  resolvedAt: timeSchema.nullable(),
  resolvedByName: z.string().nullable(),
});

export type ActionRequest = z.infer<typeof actionRequestSchema>;
