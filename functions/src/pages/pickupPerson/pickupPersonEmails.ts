import {z} from 'zod';
import {defineEmailKind} from '../../outbox/emailKind';

export const pickupPersonConfirmationEmail = defineEmailKind({
  name: 'pickup_person_confirmation',
  sender: 'organisation',
  contentSchema: z.object({recipientId: z.string(), pickupPersonId: z.string().nullable()}),
  loadTemplate: async () => (await import('./pickupPersonTemplates')).draftPickupPersonConfirmationEmail,
});

/** Goes to both people, as one e-mail each. */
export const pickupPersonChangedEmail = defineEmailKind({
  name: 'pickup_person_changed',
  sender: 'organisation',
  contentSchema: z.object({
    addresseeId: z.string(),
    recipientId: z.string(),
    pickupPersonId: z.string(),
    isRemoved: z.boolean(),
  }),
  loadTemplate: async () => (await import('./pickupPersonTemplates')).draftPickupPersonChangedEmail,
});
