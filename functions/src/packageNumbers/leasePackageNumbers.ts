import {leasePackageNumbersCallable} from '@postnook/domain/packageNumbers/callables';
import {LEASE_EXPIRY_MS, type LeasedNumber} from '@postnook/domain/packageNumbers/packageNumber';
import {getReadableDocuments} from '../shared/collection';
import {getOrganisation, type Database} from '../shared/database';
import {defineHandler} from '../shared/handler';
import {buildQuery} from '../shared/query';
import {runQueuedTransaction} from '../shared/queuedTransaction';
import {
  FREE,
  allocateNumbers,
  getCounterReference,
  getNumberStates,
  readNumberStates,
  writeNumberState,
} from './numberPool';

/** Frees each of `returnedNumbers` that its lease still holds. */
function freeReturnedNumbers(database: Database, orgId: string, returnedNumbers: LeasedNumber[]): Promise<void> {
  const leaseIdsByNumber = new Map(returnedNumbers.map(({number, leaseId}) => [number, leaseId]));
  return database.firestore.runTransaction(async transaction => {
    const states = await readNumberStates(database, transaction, orgId, [...leaseIdsByNumber.keys()]);
    for (const {number, leaseId} of states) {
      if (leaseId === leaseIdsByNumber.get(number)) writeNumberState(database, transaction, orgId, number, FREE);
    }
  });
}

export const leasePackageNumbers = defineHandler(
  leasePackageNumbersCallable,
  async (dependencies, {orgId}, {leaseId, count, returnedNumbers}) => {
    const {database, getTime} = dependencies;
    if (returnedNumbers.length > 0) await freeReturnedNumbers(database, orgId, returnedNumbers);
    if (!(await getOrganisation(database, orgId)).hasPackageNumbers) return {numbers: []};

    const holder = {leaseId, availableAt: getTime() + LEASE_EXPIRY_MS};
    const counterReference = getCounterReference(database, orgId);
    return runQueuedTransaction(database, [counterReference], async transaction => {
      // The counter's lock keeps a concurrent repeat from allocating between the query and the commit.
      await transaction.get(counterReference);
      const {docs} = await buildQuery(getNumberStates(database), orgId).where('leaseId', '==', leaseId).get();
      const candidates = getReadableDocuments(docs).map(state => state.number);
      const states = await readNumberStates(database, transaction, orgId, candidates);
      const numbers = states.filter(state => state.leaseId === leaseId).map(state => state.number);
      if (numbers.length === 0) {
        return {numbers: await allocateNumbers(dependencies, transaction, orgId, count, holder)};
      }
      // The phone counts the lease's age from the response that it receives, so a repeat renews it.
      for (const number of numbers) writeNumberState(database, transaction, orgId, number, holder);
      return {numbers: numbers.sort((first, second) => first - second)};
    });
  },
);
