import {z} from 'zod';
import {timeSchema} from '../shared/fields';

export const supportRequestSchema = z.object({
  id: z.string(),
  /** The sender's organisation. `null` means that the sender was not signed in as staff, so `email` is unverified. */
  orgId: z.string().nullable(),
  /** The number that the sender and the provider quote, such as `PN-4F7A21C9`. */
  reference: z.string(),
  email: z.string(),
  subject: z.string(),
  message: z.string(),
  createdAt: timeSchema,
});

export type SupportRequest = z.infer<typeof supportRequestSchema>;
