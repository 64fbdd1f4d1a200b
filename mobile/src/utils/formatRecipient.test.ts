import {buildRecipient} from '@postnook/domain/recipients/recipient';
import {formatRecipientRow} from './formatRecipient';

const buildPerson = (id, fields) =>
  buildRecipient({id, orgId: 'org', name: 'Ana Ruiz', email: `${id}@example.com`, updatedAt: 0, ...fields});

test('adds the identifiers of a recipient who has a namesake in the list', () => {
  const namesakes = [buildPerson('ana', {unit: '4B', externalId: '17'}), buildPerson('other', {unit: '4B'})];

  expect(formatRecipientRow(namesakes[0], namesakes).subtitle).toBe('Unit 4B\nID 17 · ana@example.com');
});

test('shows the full name under a preferred one', () => {
  const recipient = buildPerson('ana', {unit: '214', building: 'Baker Hall', preferredName: 'Anita'});

  expect(formatRecipientRow(recipient)).toMatchObject({
    title: 'Anita Ruiz',
    subtitle: 'Baker Hall · Unit 214\nFull name: Ana Ruiz',
  });
});

test.each([
  ['marta r', 'Marta Ruiz'],
  ['ruiz', 'Ana Ruiz'],
  ['4b', 'Ana Ruiz'],
])("titles a household's row for the query %s with %s", (query, expectedTitle) => {
  const recipient = buildPerson('ana', {unit: '4B', householdNames: ['Leo Ruiz', 'Marta Ruiz']});

  expect(formatRecipientRow(recipient, [], query).title).toBe(expectedTitle);
});
