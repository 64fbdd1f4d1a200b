import type {Recipient} from '@postnook/domain/recipients/recipient';
import {AppError} from '@postnook/domain/shared/errors';
import {uniqBy} from 'es-toolkit';
import type {Transaction} from 'firebase-admin/firestore';
import {readRecipient, readRecipientsByField} from '../recipients/recipientWriter';
import type {Dependencies} from '../shared/dependencies';

/** Returns `recipient`, the records that were merged into them, and the guests whom any of those named. */
export async function readPersonRecords(
  dependencies: Dependencies,
  transaction: Transaction,
  recipient: Recipient,
): Promise<Recipient[]> {
  const {id, orgId, designatedPickupId, mergedIntoId} = recipient;
  if (mergedIntoId) throw new AppError('not_found', `Recipient ${id} was merged into ${mergedIntoId}`);
  const ownRecords = [
    recipient,
    ...(await readRecipientsByField(dependencies, transaction, orgId, 'mergedIntoId', id)),
  ];
  const guestLists = await Promise.all(
    ownRecords.map(record => readRecipientsByField(dependencies, transaction, orgId, 'hostId', record.id)),
  );
  const pickupPerson =
    designatedPickupId && (await readRecipient(dependencies, transaction, orgId, designatedPickupId));
  const guests = [...guestLists.flat(), ...(pickupPerson && pickupPerson.isGuest ? [pickupPerson] : [])];
  return uniqBy([...ownRecords, ...guests], record => record.id).filter(record => record.erasedAt === null);
}
