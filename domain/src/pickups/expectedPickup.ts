import {z} from 'zod';
import {documentSchema, timeSchema} from '../shared/fields';
import {HOUR_MS} from '../shared/time';

export const EXPECTED_PICKUP_LIFETIME_MS = HOUR_MS;

/** A recipient who has said "I'm on my way". Its `id` is the recipient's, and a pickup of their items deletes it. */
export const expectedPickupSchema = documentSchema.extend({
  /** The mailrooms in which their announced items wait. */
  mailroomIds: z.array(z.string()),
  createdAt: timeSchema,
  expiresAt: timeSchema,
});

export type ExpectedPickup = z.infer<typeof expectedPickupSchema>;
