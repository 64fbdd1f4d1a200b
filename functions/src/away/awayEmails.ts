import {z} from 'zod';
import {defineEmailKind} from '../outbox/emailKind';

/** An `awayUntil` of `null` confirms the end of the absence. */
export const awayConfirmationEmail = defineEmailKind({
  name: 'away_confirmation',
  sender: 'organisation',
  contentSchema: z.object({recipientId: z.string(), awayUntil: z.number().nullable()}),
  loadTemplate: async () => (await import('./awayTemplates')).draftAwayConfirmationEmail,
});

/** It is cancelled unless `awayUntil` is still the recipient's. */
export const awaySetEmail = defineEmailKind({
  name: 'away_set',
  sender: 'organisation',
  contentSchema: z.object({recipientId: z.string(), awayUntil: z.number()}),
  loadTemplate: async () => (await import('./awayTemplates')).draftAwaySetEmail,
});
