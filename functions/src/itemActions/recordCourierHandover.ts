import {assertSenderChosen, type ItemChange} from '@postnook/domain/items/itemChange';
import {recordCourierHandoverCallable} from '@postnook/domain/outbound/callables';
import type {PickupProof} from '@postnook/domain/pickups/pickupProof';
import {readItems, writeItemChanges} from '../items/itemWriter';
import {requireMedia} from '../media/requireMedia';
import {findOwnedDocument} from '../shared/database';
import {defineHandler} from '../shared/handler';
import {enqueueSentEmails} from './outboundSentEmail';

export const recordCourierHandover = defineHandler(
  recordCourierHandoverCallable,
  async (dependencies, caller, {proofId, itemIds, courierName, proof: evidence}) => {
    const {database, mediaStore, getTime} = dependencies;
    const {orgId} = caller;
    await requireMedia(mediaStore, orgId, evidence.evidenceKey);

    return database.firestore.runTransaction(async transaction => {
      const proofReference = database.pickupProofs.doc(proofId);
      const storedProof = findOwnedDocument(await transaction.get(proofReference), orgId);
      if (storedProof) return storedProof;
      const items = await readItems(dependencies, transaction, orgId, itemIds);
      items.forEach(assertSenderChosen);

      const proof: PickupProof = {
        ...evidence,
        id: proofId,
        orgId,
        itemIds,
        collectedById: null,
        collectedByName: courierName,
        staffId: caller.id,
        staffName: caller.name,
        at: getTime(),
      };
      transaction.create(proofReference, proof);
      mediaStore.claimMedia(transaction, evidence.evidenceKey);
      const markSent: ItemChange = {
        kind: 'mark_sent',
        actor: caller,
        fields: {pickupProofId: proofId},
        parameters: {personName: courierName},
      };
      for (const item of items) writeItemChanges(dependencies, transaction, item, markSent);
      enqueueSentEmails(dependencies, transaction, orgId, items);
      return proof;
    });
  },
);
