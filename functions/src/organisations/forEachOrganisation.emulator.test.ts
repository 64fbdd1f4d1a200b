import {createTestMailroom} from '@postnook/dev/testing/testMailroom';
import {expect, test} from 'vitest';
import {forEachOrganisation} from './forEachOrganisation';

test('runs for every organisation although each one fails', async () => {
  const [first, second] = await Promise.all([createTestMailroom(), createTestMailroom()]);

  await forEachOrganisation(first.dependencies, () => Promise.reject(new Error('Job failure')));

  expect(first.logs).toEqual(
    expect.arrayContaining([expect.stringContaining(first.orgId), expect.stringContaining(second.orgId)]),
  );
});
