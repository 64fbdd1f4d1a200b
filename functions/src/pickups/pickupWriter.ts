import type {Item} from '@postnook/domain/items/item';
import type {ItemChange} from '@postnook/domain/items/itemChange';
import type {PickupProof} from '@postnook/domain/pickups/pickupProof';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import type {Transaction} from 'firebase-admin/firestore';
import {writeItemChanges} from '../items/itemWriter';
import {enqueueEmail} from '../outbox/enqueueEmail';
import type {Dependencies} from '../shared/dependencies';
import {pickupReceiptEmail} from './pickupReceiptEmail';

interface Pickup {
  proof: PickupProof;
  items: Item[];
  addressees: Recipient[];
}

/** Writes the proof, closes its items and enqueues the receipts. */
export function writePickup(
  dependencies: Dependencies,
  transaction: Transaction,
  {proof, items, addressees}: Pickup,
): void {
  transaction.create(dependencies.database.pickupProofs.doc(proof.id), proof);
  if (proof.evidenceKey) dependencies.mediaStore.claimMedia(transaction, proof.evidenceKey);

  const actor = {id: proof.staffId, name: proof.staffName};
  const pickUp: ItemChange = {
    kind: 'pick_up',
    actor,
    fields: {pickupProofId: proof.id},
    parameters: {personName: proof.collectedByName},
  };
  const tellInPerson: ItemChange = {kind: 'tell_in_person', actor};
  for (const item of items) {
    const changes = item.status === 'awaiting_notification' ? [tellInPerson, pickUp] : [pickUp];
    writeItemChanges(dependencies, transaction, item, ...changes);
  }

  for (const addressee of addressees) {
    // Without a code, only staff say who collected, so the receipt lets the addressee object.
    if (proof.method === 'code' && addressee.id === proof.collectedById) continue;
    enqueueEmail(dependencies, transaction, {
      id: `receipt-${proof.id}-${addressee.id}`,
      orgId: proof.orgId,
      content: pickupReceiptEmail.buildContent({recipientId: addressee.id, proofId: proof.id}),
    });
  }
}
