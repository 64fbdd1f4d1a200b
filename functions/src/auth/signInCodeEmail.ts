import {MINUTE_MS} from '@postnook/domain/shared/time';
import {z} from 'zod';
import {defineEmailKind} from '../outbox/emailKind';

export const signInCodeEmail = defineEmailKind({
  name: 'sign_in_code',
  sender: 'postnook',
  contentSchema: z.object({uid: z.string()}),
  // Whoever asked for a code has stopped waiting for it after this long.
  retryPeriodMs: 10 * MINUTE_MS,
  loadTemplate: async () => (await import('./signInCodeTemplate')).draftSignInCodeEmail,
});
