import {groupByRecipient} from '@postnook/domain/items/groupByRecipient';
import type {Item} from '@postnook/domain/items/item';
import {assertItemOpen} from '@postnook/domain/items/itemChange';
import {isItemWaiting} from '@postnook/domain/items/itemOutcome';
import {recordPickupCallable, type CodeCheck} from '@postnook/domain/pickups/callables';
import {doesCodeCover, type Collector} from '@postnook/domain/pickups/eligibility';
import type {PickupProof} from '@postnook/domain/pickups/pickupProof';
import {AppError} from '@postnook/domain/shared/errors';
import {MINUTE_MS} from '@postnook/domain/shared/time';
import {uniq} from 'es-toolkit';
import type {Transaction} from 'firebase-admin/firestore';
import type {z} from 'zod';
import {readItems} from '../items/itemWriter';
import {requireMedia} from '../media/requireMedia';
import {enqueueEmail} from '../outbox/enqueueEmail';
import type {StaffCaller} from '../shared/caller';
import {findOwnedDocument, readOwnedDocuments} from '../shared/database';
import type {Dependencies} from '../shared/dependencies';
import {defineHandler} from '../shared/handler';
import {checkPickupCode, spendPickupCode} from './codeCheck';
import {endExpectedPickup, readExpectedPickups} from './expectedPickups';
import {newCodeEmail} from './newCodeEmail';
import {assertCanCollect, readPickupParties} from './pickupParties';
import {writePickup} from './pickupWriter';

type PickupRequest = z.output<typeof recordPickupCallable.request>;

/** A refused code is a result and not an exception, because the transaction must commit its count of wrong entries. */
type PickupResult = PickupProof | {refusedCode: CodeCheck};

function getAddresseeId(item: Item): string {
  if (item.direction === 'inbound' && item.recipientId) return item.recipientId;
  throw new AppError('status_conflict', `Item ${item.id} in status ${item.status} has no addressee`);
}

/** Returns those of `itemIds` that wait for collection, and that the code of `holderId` releases to `collector`. */
async function readCoveredItems(
  dependencies: Dependencies,
  transaction: Transaction,
  {holderId, collector}: {holderId: string; collector: Collector},
  itemIds: string[],
): Promise<Item[]> {
  if (itemIds.length === 0) return [];
  const {orgId} = collector.person;
  const items = await readItems(dependencies, transaction, orgId, itemIds);
  const itemsByRecipientId = groupByRecipient(items.filter(isItemWaiting));
  const addresseeIds = [...itemsByRecipientId.keys()];
  const addressees = await readOwnedDocuments(transaction, dependencies.database.recipients, orgId, addresseeIds);
  return addressees
    .filter(addressee => doesCodeCover(holderId, collector, [addressee]))
    .flatMap(({id}) => itemsByRecipientId.get(id) ?? []);
}

async function applyPickup(
  dependencies: Dependencies,
  transaction: Transaction,
  caller: StaffCaller,
  {proofId, itemIds, remoteItemIds, proof: proofInput, ...partyIds}: PickupRequest,
): Promise<PickupResult> {
  const {orgId} = caller;
  const storedProof = findOwnedDocument(await transaction.get(dependencies.database.pickupProofs.doc(proofId)), orgId);
  if (storedProof) return storedProof;

  // Items are checked before the code, so that a concurrent pickup fails with `item_closed` and not with a spent code.
  const items = await readItems(dependencies, transaction, orgId, itemIds);
  items.forEach(assertItemOpen);
  const parties = await readPickupParties(dependencies, transaction, orgId, partyIds);
  const addresseeIds = [...new Set(items.map(getAddresseeId))];
  const addressees = await readOwnedDocuments(transaction, dependencies.database.recipients, orgId, addresseeIds);
  addressees.forEach(addressee => assertCanCollect(parties.collector, addressee));
  const mailroomIds = uniq(items.map(item => item.mailroomId));
  const expectedPickups = await readExpectedPickups(dependencies, transaction, addresseeIds);

  if (proofInput.method === 'code') {
    const codeUse = {code: proofInput.code, mailroomIds};
    const check = await checkPickupCode(dependencies, transaction, parties, codeUse);
    if (check.result !== 'accepted') return {refusedCode: check};
    const {holderId} = check;
    const {collector} = parties;
    if (!doesCodeCover(holderId, collector, addressees)) {
      throw new AppError('collector_not_allowed', `The code of recipient ${holderId} does not cover every item`);
    }
    const coveredItems = await readCoveredItems(dependencies, transaction, {holderId, collector}, remoteItemIds);
    await spendPickupCode(dependencies, transaction, {id: holderId, orgId}, codeUse, coveredItems);
    // The outbox cancels this e-mail unless the holder still has an item to collect.
    const content = newCodeEmail.buildContent({recipientId: holderId});
    enqueueEmail(dependencies, transaction, {id: `next-code-${proofId}`, orgId, content});
  }

  const proof: PickupProof = {
    id: proofId,
    orgId,
    itemIds,
    collectedById: parties.collector.person.id,
    collectedByName: parties.collector.householdName ?? parties.collector.person.name,
    method: proofInput.method,
    evidenceKey: 'evidenceKey' in proofInput ? proofInput.evidenceKey : null,
    staffId: caller.id,
    staffName: caller.name,
    at: dependencies.getTime(),
  };
  writePickup(dependencies, transaction, {proof, items, addressees});
  for (const pickup of expectedPickups) endExpectedPickup(dependencies, transaction, pickup, mailroomIds);
  return proof;
}

function createCodeError({result, lock}: CodeCheck): AppError {
  if (lock.remainingLockMs > 0) {
    return new AppError('pickup_code_locked', `Code entry is locked for another ${lock.remainingLockMs} ms`, {
      count: Math.ceil(lock.remainingLockMs / MINUTE_MS),
    });
  }
  if (result === 'wrong') {
    return new AppError('wrong_pickup_code', `The code is wrong; ${lock.remainingAttemptCount} attempts remain`, {
      count: lock.remainingAttemptCount,
    });
  }
  return new AppError('pickup_code_expired', `The code is ${result}`);
}

export const recordPickup = defineHandler(recordPickupCallable, async (dependencies, caller, request) => {
  if ('evidenceKey' in request.proof) {
    await requireMedia(dependencies.mediaStore, caller.orgId, request.proof.evidenceKey);
  }
  const result = await dependencies.database.firestore.runTransaction(transaction =>
    applyPickup(dependencies, transaction, caller, request),
  );
  if ('refusedCode' in result) throw createCodeError(result.refusedCode);
  return result;
});
