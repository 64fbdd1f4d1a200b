import {expect, test} from 'vitest';
import {buildRecipient} from '../recipients/recipient';
import {getRecipientIndex, searchRecipients} from './recipientIndex';

const index = getRecipientIndex(
  new Map(
    [
      {name: 'Zoë Müller', unit: '12'},
      {name: 'Łukasz Anders', unit: '120', businessName: 'Lumen Labs'},
      {name: 'Ana Ruiz', unit: '4-B', aliases: ['Nita Delgado']},
      {name: "Conor O'Keefe", unit: '1F'},
      {name: 'Kit McDermott', unit: 'Apt 16-D'},
      {name: 'Pia Van Dyke'},
      {name: 'Andy Gone', archived: true},
    ].map(fields => [fields.name, buildRecipient({id: fields.name, orgId: 'org', email: '', updatedAt: 0, ...fields})]),
  ),
);

const searchNames = (query, options?) => searchRecipients(index, query, options).map(({name}) => name);

test.each([
  ['without accents', 'zoe mul', 'Zoë Müller'],
  ['without the stroke of Ł', 'luk', 'Łukasz Anders'],
  ['by surname first', 'ruiz a', 'Ana Ruiz'],
  ['by unit without its hyphen', '4b', 'Ana Ruiz'],
  ['by unit as the app words it', 'Unit 4B', 'Ana Ruiz'],
  ['by a unit that is stored with another designator', 'Unit 16D', 'Kit McDermott'],
  ['by a surname typed in two words', 'Mc Dermott', 'Kit McDermott'],
  ['by a surname typed in one word', 'vandyke', 'Pia Van Dyke'],
  ['by business', 'lumen', 'Łukasz Anders'],
  ['by alias', 'delg', 'Ana Ruiz'],
  ['without the apostrophe', 'okee', "Conor O'Keefe"],
])('finds a person %s', (_description, query, expectedName) => {
  expect(searchNames(query)).toEqual([expectedName]);
});

test('does not match the middle of a word', () => {
  expect(searchNames('uiz')).toEqual([]);
});

test.each(['12', 'Unit 12'])('"%s" lists the exact unit before a longer one', query => {
  expect(searchNames(query)).toEqual(['Zoë Müller', 'Łukasz Anders']);
});

test('lists a name that starts with the query first, and leaves out archived people', () => {
  expect(searchNames('an')).toEqual(['Ana Ruiz', 'Łukasz Anders']);
});

test('finds archived people on request', () => {
  expect(searchNames('gone', {includeArchived: true})).toEqual(['Andy Gone']);
});

test.each(['grace', 'xiaoyu', 'marta', 's00412', '412', 'baker 214'])('finds a recipient by "%s"', query => {
  const recipient = buildRecipient({
    id: 'xiaoyu',
    orgId: 'org',
    name: 'Xiaoyu Chen',
    preferredName: 'Grace',
    householdNames: ['Marta Costa'],
    externalId: 'S-00412',
    building: 'Baker Hall',
    unit: '214',
    email: null,
    updatedAt: 0,
  });

  expect(searchRecipients(getRecipientIndex(new Map([[recipient.id, recipient]])), query)).toEqual([recipient]);
});
