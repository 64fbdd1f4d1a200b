import {z} from 'zod';
import {defineEmailKind} from '../outbox/emailKind';

export const invitationEmail = defineEmailKind({
  name: 'invitation',
  sender: 'organisation',
  contentSchema: z.object({staffId: z.string()}),
  loadTemplate: async () => (await import('./invitationTemplate')).draftInvitationEmail,
});
