import {z} from 'zod';
import {defineEmailKind} from '../outbox/emailKind';

export const supportRequestEmail = defineEmailKind({
  name: 'support_request',
  sender: 'postnook',
  contentSchema: z.object({supportRequestId: z.string()}),
  loadTemplate: async () => (await import('./supportRequestTemplate')).draftSupportRequestEmail,
});
