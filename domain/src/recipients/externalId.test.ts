import {expect, test} from 'vitest';
import {findByExternalId} from './externalId';
import {buildRecipient} from './recipient';

const buildRoster = externalIds =>
  externalIds.map(externalId =>
    buildRecipient({id: String(externalId), orgId: 'org', name: 'Ana Ruiz', email: null, externalId, updatedAt: 0}),
  );

test.each([
  ['s00412', 'S-00412'],
  ['0007781', '7781'],
  ['778', undefined],
  ['000', undefined],
])('resolves the barcode %s to %s', (text, expectedId) => {
  expect(findByExternalId(buildRoster(['S-00412', '7781', null]), text)?.id).toBe(expectedId);
});

test('requires the exact text when two ids differ only in leading zeros', () => {
  const roster = buildRoster(['042', '42']);

  expect([findByExternalId(roster, '42')?.id, findByExternalId(roster, '0042')]).toEqual(['42', undefined]);
});
