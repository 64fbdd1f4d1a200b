import type {Item} from '@postnook/domain/items/item';
import type {CodeCheck} from '@postnook/domain/pickups/callables';
import {addWrongEntry, getCodeLockState, type CodeLock} from '@postnook/domain/pickups/codeLock';
import {getCodeHolderIds, getCodeHolders} from '@postnook/domain/pickups/eligibility';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import {uniq} from 'es-toolkit';
import {FieldValue, type Transaction} from 'firebase-admin/firestore';
import {z} from 'zod';
import {findAnnouncedItems} from '../items/waitingItems';
import {deleteAtSchema, getCollection} from '../shared/collection';
import type {Dependencies} from '../shared/dependencies';
import {getPickupCodeReference, readCodeStatus} from './pickupCodes';
import type {PickupParties} from './pickupParties';

const storedCodeLockSchema = z.object({
  orgId: z.string(),
  wrongCount: z.number(),
  resetsAt: z.number(),
  deleteAt: deleteAtSchema,
});

interface CodeUse {
  code: string;
  /** The mailrooms of the items that the code is to release. */
  mailroomIds: string[];
}

function getLockReference({database}: Dependencies, recipientId: string) {
  return getCollection(database.firestore, 'pickupLocks', storedCodeLockSchema).doc(recipientId);
}

/** Reads the lock of each recipient whose code could release this pickup. */
export async function readCodeLocks(
  dependencies: Dependencies,
  transaction: Transaction,
  {recipient, collector}: PickupParties,
): Promise<{holderId: string; lock: CodeLock | undefined}[]> {
  const references = getCodeHolderIds(collector, recipient).map(holderId => getLockReference(dependencies, holderId));
  const snapshots = await transaction.getAll(...references);
  return snapshots.map(snapshot => ({holderId: snapshot.id, lock: snapshot.data()}));
}

/**
 * Compares `code` with the codes of every possible holder. A wrong code was an attempt on each of them, so it counts
 * against each. The count is a write: the caller must commit `transaction` before it reports the failure.
 */
export async function checkPickupCode(
  dependencies: Dependencies,
  transaction: Transaction,
  parties: PickupParties,
  {code, mailroomIds}: CodeUse,
): Promise<CodeCheck> {
  const holders = await readCodeLocks(dependencies, transaction, parties);
  const now = dependencies.getTime();
  const lock = getCodeLockState(
    holders.map(holder => holder.lock),
    now,
  );
  if (lock.remainingLockMs > 0) return {result: 'locked', lock};

  for (const holder of getCodeHolders(parties.collector, parties.recipient)) {
    const storedCode = (await transaction.get(getPickupCodeReference(dependencies, holder.id, code))).data();
    if (!storedCode) continue;
    const result = await readCodeStatus(dependencies, transaction, holder, storedCode, mailroomIds);
    return {result, holderId: holder.id, lock};
  }

  const {orgId} = parties.recipient;
  const updatedLocks: CodeLock[] = [];
  for (const holder of holders) {
    const updatedLock = addWrongEntry(holder.lock, now);
    const deleteAt = new Date(updatedLock.resetsAt);
    transaction.set(getLockReference(dependencies, holder.holderId), {...updatedLock, orgId, deleteAt});
    updatedLocks.push(updatedLock);
  }
  return {result: 'wrong', lock: getCodeLockState(updatedLocks, now)};
}

/**
 * Marks an accepted code as used, and clears its holder's wrong entries. Where the holder's items or `coveredItems`
 * wait in other mailrooms at its first use, it stays valid, so that nobody needs an e-mail on the way there.
 */
export async function spendPickupCode(
  dependencies: Dependencies,
  transaction: Transaction,
  holder: Pick<Recipient, 'id' | 'orgId'>,
  {code, mailroomIds}: CodeUse,
  coveredItems: Item[],
): Promise<void> {
  const reference = getPickupCodeReference(dependencies, holder.id, code);
  const spentMailroomIds = FieldValue.arrayUnion(...mailroomIds);
  if ((await transaction.get(reference)).data()?.spentMailroomIds.length) {
    transaction.update(reference, {spentMailroomIds});
  } else {
    const items = [...(await findAnnouncedItems(dependencies.database, holder.orgId, holder.id)), ...coveredItems];
    const remoteItemIds = uniq(items.filter(item => !mailroomIds.includes(item.mailroomId)).map(item => item.id));
    transaction.update(
      reference,
      remoteItemIds.length > 0 ? {remoteItemIds, spentMailroomIds} : {spentAt: dependencies.getTime()},
    );
  }
  transaction.delete(getLockReference(dependencies, holder.id));
}
