import {createTestMailroom} from '@postnook/dev/testing/testMailroom';
import {expect, test, vi} from 'vitest';
import {runQueuedTransaction} from './queuedTransaction';

test('concurrent transactions that update one document need no retry', async () => {
  const {dependencies, orgId} = await createTestMailroom({staleDays: 0});
  const reference = dependencies.database.organisations.doc(orgId);
  const increment = vi.fn(async transaction => {
    const {staleDays} = (await transaction.get(reference)).data();
    transaction.update(reference, {staleDays: staleDays + 1});
  });

  await Promise.all([1, 2, 3].map(() => runQueuedTransaction(dependencies.database, [reference], increment)));

  expect(increment).toHaveBeenCalledTimes(3);
  expect((await reference.get()).data().staleDays).toBe(3);
});

test('a failed transaction does not block the next', async () => {
  const {database} = (await createTestMailroom()).dependencies;
  const batch = database.batches.doc();
  const failure = runQueuedTransaction(database, [batch], () => Promise.reject(new Error('Refused')));
  const next = runQueuedTransaction(database, [batch], async () => 'committed');

  await expect(failure).rejects.toThrow('Refused');
  expect(await next).toBe('committed');
});

test('a transaction waits only for those that share a document with it', async () => {
  const {database} = (await createTestMailroom()).dependencies;
  const [batch, otherBatch] = [database.batches.doc(), database.batches.doc()];
  const startedNames = [];
  let finishFirst;
  const firstResult = new Promise(resolve => (finishFirst = resolve));

  const first = runQueuedTransaction(database, [batch], () => firstResult);
  const sharing = runQueuedTransaction(database, [database.items.doc(), batch], async () =>
    startedNames.push('sharing'),
  );
  await runQueuedTransaction(database, [otherBatch], async () => startedNames.push('other'));
  finishFirst();
  await Promise.all([first, sharing]);

  expect(startedNames).toEqual(['other', 'sharing']);
});
