import type {Item} from '@postnook/domain/items/item';
import type {Transaction} from 'firebase-admin/firestore';
import {getOrganisation} from '../shared/database';
import type {Dependencies} from '../shared/dependencies';
import {IN_USE, allocateNumbers, isAvailable, readNumberStates, writeNumberState} from './numberPool';

/** The number that is already written on the box, with the lease that a phone took it from. */
export interface WrittenNumber {
  number: number;
  leaseId: string | null;
}

/**
 * Takes a number for the new `item`: `writtenNumber` unless another item or lease has it, or else the lowest free one.
 * It reads and then writes, so it must be the transaction's last read.
 */
export async function assignPackageNumber(
  dependencies: Dependencies,
  transaction: Transaction,
  {orgId, direction}: Item,
  writtenNumber: WrittenNumber | null,
): Promise<number | null> {
  const {database, getTime} = dependencies;
  if (direction !== 'inbound') return null;

  if (writtenNumber) {
    const {number, leaseId} = writtenNumber;
    const [state] = await readNumberStates(database, transaction, orgId, [number]);
    const isLeaseHolder = leaseId !== null && state?.leaseId === leaseId;
    if (state && (isLeaseHolder || isAvailable(state, getTime()))) {
      writeNumberState(database, transaction, orgId, number, IN_USE);
      return number;
    }
  }

  if (!(await getOrganisation(database, orgId)).hasPackageNumbers) return null;
  const [number = null] = await allocateNumbers(dependencies, transaction, orgId, 1, IN_USE);
  return number;
}
