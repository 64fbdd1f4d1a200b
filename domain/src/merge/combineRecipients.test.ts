import {expect, test} from 'vitest';
import {buildRecipient} from '../recipients/recipient';
import {assertNamesWithinLimits, combineRecipients} from './combineRecipients';

const createRecipient = (id, fields) =>
  buildRecipient({id, orgId: 'org', name: 'Ana Ruiz', email: null, updatedAt: 0, ...fields});
const combine = (keptFields, mergedFields) =>
  combineRecipients(createRecipient('kept', keptFields), createRecipient('merged', mergedFields));

test('keeps each distinct name of the merged record as an alias', () => {
  const {name, aliases} = combine({aliases: ['Anita Ruiz']}, {name: 'Ana Torres', aliases: ['ANITA RUIZ', 'Ana Ruiz']});

  expect([name, ...aliases]).toEqual(['Ana Ruiz', 'Anita Ruiz', 'Ana Torres']);
});

test('does not make an alias of a name with an initial', () => {
  expect(combine({}, {name: 'A. Ruiz'}).aliases).toEqual([]);
});

test('joins the households', () => {
  const combined = combine({householdNames: ['Leo Ruiz']}, {householdNames: ['Leo Ruiz', 'Mia Ruiz', 'Ana Ruiz']});

  expect(combined.householdNames).toEqual(['Leo Ruiz', 'Mia Ruiz']);
});

test('fills only the details that the kept record lacks', () => {
  const combined = combine({email: 'new@example.com'}, {email: 'old@example.com', externalId: 'S1', unit: '4B'});

  expect(combined).toMatchObject({email: 'new@example.com', externalId: 'S1', unit: '4B'});
});

test('does not take the building of another unit', () => {
  expect(combine({unit: '4B'}, {unit: '214', building: 'North'})).toMatchObject({unit: '4B', building: null});
});

test('does not take the unit of another building', () => {
  expect(combine({building: 'South'}, {unit: '214', building: 'North'})).toMatchObject({unit: null, building: 'South'});
});

test('keeps both desk notes', () => {
  expect(combine({deskNote: 'Ask for ID'}, {deskNote: 'Uses a cart'}).deskNote).toBe('Ask for ID · Uses a cart');
});

test.each([
  ['leo', 'mia', 'leo'],
  [null, 'mia', 'mia'],
  ['merged', 'mia', 'mia'],
  ['merged', 'kept', null],
])('pickup persons %s and %s give %s', (keptPersonId, mergedPersonId, expectedId) => {
  const combined = combine({designatedPickupId: keptPersonId}, {designatedPickupId: mergedPersonId});

  expect(combined.designatedPickupId).toBe(expectedId);
});

test.each([
  [null, true],
  ['Vantage Studio', false],
])('a kept record of business %s inherits the mail contact of Lumen Labs: %s', (businessName, isExpected) => {
  expect(combine({businessName}, {businessName: 'Lumen Labs', isMailContact: true}).isMailContact).toBe(isExpected);
});

test('is current when either record is', () => {
  const combined = combine({archived: true, forwardAddress: '1 Elm Street'}, {});

  expect(combined).toMatchObject({archived: false, forwardAddress: null});
});

test('rejects more aliases than one record holds', () => {
  const aliases = Array.from({length: 20}, (_, index) => `Ana Name${index}`);

  expect(() => assertNamesWithinLimits(combine({aliases}, {name: 'Ana Torres'}))).toThrow('21 aliases');
});
