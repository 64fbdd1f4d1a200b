import {z} from 'zod';
import {emailFailureSchema} from './emailFailure';

/** The fields of an `outbox` document that the app reads. */
export const outboxEmailSchema = z.object({
  id: z.string(),
  /** `cancelled` means that nothing was left to send, that a newer e-mail replaced it, or that staff dismissed the failure. */
  status: z.enum(['pending', 'sent', 'failed', 'cancelled']),
  /** `null` until an attempt fails, and again once the e-mail is requeued, sent or cancelled. */
  failure: emailFailureSchema.nullable(),
  /** True while `failure` is shown on no item. The app then lists the e-mail by itself. */
  needsAttention: z.boolean(),
  /** The Notify all calls whose progress includes this e-mail, or the key that it shares with its replacements. */
  groupIds: z.array(z.string()),
});

export type OutboxEmail = z.infer<typeof outboxEmailSchema>;

/** `queued` is an e-mail whose attempt has not ended, and `delayed` one that waits for a retry. */
export const deliveryStateSchema = z.enum(['queued', 'delayed', 'sent', 'failed', 'cancelled']);
export type DeliveryState = z.infer<typeof deliveryStateSchema>;

export function getDeliveryState({status, failure}: Pick<OutboxEmail, 'status' | 'failure'>): DeliveryState {
  if (status !== 'pending') return status;
  return failure ? 'delayed' : 'queued';
}
