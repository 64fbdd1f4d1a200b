import {z} from 'zod';
import {defineEmailKind} from '../outbox/emailKind';

export const brandingTestEmail = defineEmailKind({
  name: 'branding_test',
  sender: 'organisation',
  contentSchema: z.object({staffId: z.string()}),
  loadTemplate: async () => (await import('./brandingTestTemplate')).draftBrandingTestEmail,
});
