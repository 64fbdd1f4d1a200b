import type {Recipient} from '@postnook/domain/recipients/recipient';
import type {Transaction} from 'firebase-admin/firestore';
import {randomUUID} from 'node:crypto';
import {z} from 'zod';
import {defineEmailKind} from '../outbox/emailKind';
import {enqueueEmail} from '../outbox/enqueueEmail';
import type {Dependencies} from '../shared/dependencies';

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

/** Tells the recipient, their new pickup person `newPersonId` and the one whom that replaces. It only writes. */
export function enqueueDesignationEmails(
  dependencies: Dependencies,
  transaction: Transaction,
  {id: recipientId, orgId, designatedPickupId: earlierPersonId}: Recipient,
  newPersonId: string | null,
): void {
  function enqueueNotice(addresseeId: string | null, pickupPersonId: string | null): void {
    if (!addresseeId || !pickupPersonId) return;
    const isRemoved = pickupPersonId !== newPersonId;
    const content = pickupPersonChangedEmail.buildContent({addresseeId, recipientId, pickupPersonId, isRemoved});
    enqueueEmail(dependencies, transaction, {id: `pickup-person-${randomUUID()}`, orgId, content});
  }

  enqueueNotice(recipientId, newPersonId ?? earlierPersonId);
  enqueueNotice(newPersonId, newPersonId);
  enqueueNotice(earlierPersonId, earlierPersonId);
}
