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

  await Promise.all([1, 2, 3].map(() => runQueuedTransaction(dependencies.database, orgId, increment)));

  expect(increment).toHaveBeenCalledTimes(3);
  expect((await reference.get()).data().staleDays).toBe(3);
});

test('a failed transaction does not block the next', async () => {
  const {dependencies, orgId} = await createTestMailroom();
  const failure = runQueuedTransaction(dependencies.database, orgId, () => Promise.reject(new Error('Refused')));
  const next = runQueuedTransaction(dependencies.database, orgId, async () => 'committed');

  await expect(failure).rejects.toThrow('Refused');
  expect(await next).toBe('committed');
});
