import {DAY_MS} from '@postnook/domain/shared/time';
import type {Transaction} from 'firebase-admin/firestore';
import {z} from 'zod';
import {deleteAtSchema, getCollection} from '../shared/collection';
import type {Dependencies} from '../shared/dependencies';

const appliedChangeSchema = z.object({
  orgId: z.string(),
  result: z.unknown().default({}),
  deleteAt: deleteAtSchema,
});

const APPLIED_CHANGE_LIFETIME_MS = 7 * DAY_MS;

/**
 * Runs `applyChange` in a transaction and stores its result. A repeated `changeId` returns that result and runs
 * nothing, so that a late repeat cannot undo a newer change.
 */
export function runChangeOnce<Result>(
  {database: {firestore}, getTime}: Dependencies,
  {orgId, changeId}: {orgId: string; changeId: string},
  resultSchema: z.ZodType<Result>,
  applyChange: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const reference = getCollection(firestore, 'appliedChanges', appliedChangeSchema).doc(`${orgId}_${changeId}`);
  return firestore.runTransaction(async transaction => {
    const appliedChange = (await transaction.get(reference)).data();
    if (appliedChange) return resultSchema.parse(appliedChange.result);
    const result = await applyChange(transaction);
    transaction.create(reference, {orgId, result, deleteAt: new Date(getTime() + APPLIED_CHANGE_LIFETIME_MS)});
    return result;
  });
}
