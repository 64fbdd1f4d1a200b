import {timeSchema} from '@postnook/domain/shared/fields';
import {range} from 'es-toolkit/math';
import type {Transaction} from 'firebase-admin/firestore';
import {z} from 'zod';
import {getCollection, getReadableDocuments} from '../shared/collection';
import type {Database} from '../shared/database';
import type {Dependencies} from '../shared/dependencies';
import {buildQuery} from '../shared/query';

const numberStateSchema = z.object({
  orgId: z.string(),
  number: z.number(),
  /** Set while a phone holds the number. */
  leaseId: z.string().nullable(),
  /** When it can be allocated: 0 for a free number, its lease's expiry, or `null` while an open item has it. */
  availableAt: timeSchema.nullable(),
});

type NumberState = z.infer<typeof numberStateSchema>;
type Holder = Pick<NumberState, 'leaseId' | 'availableAt'>;

export const FREE: Holder = {leaseId: null, availableAt: 0};
export const IN_USE: Holder = {leaseId: null, availableAt: null};

const counterSchema = z.object({orgId: z.string(), maxNumber: z.number()});

export function getNumberStates({firestore}: Database) {
  return getCollection(firestore, 'packageNumbers', numberStateSchema);
}

function getStateReference(database: Database, orgId: string, number: number) {
  return getNumberStates(database).doc(`${orgId}_${number}`);
}

export function isAvailable({availableAt}: NumberState, now: number): boolean {
  return availableAt !== null && availableAt <= now;
}

/** Locks `numbers`, and returns the states of those that were ever allocated. */
export async function readNumberStates(database: Database, transaction: Transaction, orgId: string, numbers: number[]) {
  if (numbers.length === 0) return [];
  const references = numbers.map(number => getStateReference(database, orgId, number));
  return getReadableDocuments(await transaction.getAll(...references));
}

export function writeNumberState(
  database: Database,
  transaction: Transaction,
  orgId: string,
  number: number,
  holder: Holder,
): void {
  transaction.set(getStateReference(database, orgId, number), {orgId, number, ...holder});
}

export function getCounterReference({firestore}: Database, orgId: string) {
  return getCollection(firestore, 'packageNumberCounters', counterSchema).doc(orgId);
}

/**
 * Gives `holder` the `count` lowest free numbers, then those of expired leases, then new ones. Returns them in
 * ascending order. It reads and then writes, so it must be the transaction's last read.
 */
export async function allocateNumbers(
  {database, getTime}: Dependencies,
  transaction: Transaction,
  orgId: string,
  count: number,
  holder: Holder,
): Promise<number[]> {
  const now = getTime();
  // Every allocation writes the counter, so its lock serializes them and the query needs none.
  const counterReference = getCounterReference(database, orgId);
  const maxNumber = (await transaction.get(counterReference)).data()?.maxNumber ?? 0;
  const {docs} = await buildQuery(getNumberStates(database), orgId)
    .where('availableAt', '<=', now)
    .orderBy('availableAt')
    .orderBy('number')
    .limit(count)
    .get();
  // An upload claims its number without the counter, so each candidate is read again under its own lock.
  const candidates = getReadableDocuments(docs).map(state => state.number);
  const states = await readNumberStates(database, transaction, orgId, candidates);
  const reusedNumbers = states.filter(state => isAvailable(state, now)).map(state => state.number);
  const newMaxNumber = maxNumber + count - reusedNumbers.length;
  const numbers = [...reusedNumbers, ...range(maxNumber + 1, newMaxNumber + 1)];

  transaction.set(counterReference, {orgId, maxNumber: newMaxNumber});
  for (const number of numbers) writeNumberState(database, transaction, orgId, number, holder);
  return numbers.sort((first, second) => first - second);
}
