import {z} from 'zod';
import {defineEmailKind} from '../outbox/emailKind';

export const guestConfirmationEmail = defineEmailKind({
  name: 'guest_confirmation',
  sender: 'organisation',
  contentSchema: z.object({recipientId: z.string(), name: z.string(), guestUntil: z.number().nullable()}),
  loadTemplate: async () => (await import('./guestTemplate')).draftGuestConfirmationEmail,
});
