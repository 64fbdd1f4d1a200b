import {buildRecipient, type Recipient} from '@postnook/domain/recipients/recipient';
import type {Transaction} from 'firebase-admin/firestore';
import {writeRecipient} from '../recipients/recipientWriter';
import type {Dependencies} from '../shared/dependencies';

export type GuestDetails = Pick<Recipient, 'name' | 'guestUntil'>;

/** Stores the guest as the pickup person of `recipient`, and returns the guest. It only writes. */
export function writeGuest(
  dependencies: Dependencies,
  transaction: Transaction,
  recipient: Recipient,
  {designatedBy, ...fields}: GuestDetails & Pick<Recipient, 'id' | 'designatedBy'>,
): Recipient {
  const guest = buildRecipient({
    ...fields,
    orgId: recipient.orgId,
    email: null,
    isGuest: true,
    hostId: recipient.id,
    updatedAt: 0,
  });
  writeRecipient(dependencies, transaction, {...recipient, designatedPickupId: guest.id, designatedBy});
  return writeRecipient(dependencies, transaction, guest);
}
