import {matchFields} from '@postnook/dev/testing/rosterMatching';
import {describe, expect, test} from 'vitest';
import {CANDIDATE_QUERY_LIMIT, SUGGESTION_QUERY_LIMIT} from './matchLabel';

describe('with several candidates', () => {
  test("suggests a partly fitting name in the label's unit before a closer one elsewhere", async () => {
    const roster = [
      {name: 'Tariq Evert', unit: '804'},
      {name: 'Tara Ebert', unit: '2109'},
    ];

    const {suggestions} = await matchFields({name: 'Tariq Ebert', unit: '2109'}, roster);

    expect(suggestions.map(({recipientId}) => recipientId)).toEqual(['1', '0']);
  });

  test("leaves namesakes unmatched and suggests the one in the label's unit first", async () => {
    const roster = [
      {name: 'Ana Ruiz', unit: '9D'},
      {name: 'Ana Ruiz', unit: '4B'},
    ];

    expect(await matchFields({name: 'Ana Ruiz', unit: '4B'}, roster)).toMatchObject({
      recipientId: null,
      suggestions: [{recipientId: '1'}, {recipientId: '0'}],
    });
  });

  test('suggests three people at most', async () => {
    const result = await matchFields({name: 'Ana Ruiz'}, Array(5).fill({name: 'Ana Ruiz'}));

    expect(result.suggestions).toHaveLength(3);
  });

  test('does not match when an archived person fits as well', async () => {
    const result = await matchFields({name: 'Ana Ruiz'}, [{name: 'Ana Ruiz', archived: true}, {name: 'Ana Ruiz'}]);

    expect(result).toMatchObject({recipientId: null, suggestions: [{recipientId: '1'}, {recipientId: '0'}]});
  });

  test('suggests, and does not match, an archived person', async () => {
    expect(await matchFields({name: 'Ana Ruiz'}, [{name: 'Ana Ruiz', archived: true}])).toMatchObject({
      recipientId: null,
      score: 0,
      suggestions: [{recipientId: '0', score: 1}],
    });
  });

  test('does not match when a candidate query reaches its limit', async () => {
    const roster = [{name: 'Maria Martin'}, ...Array(CANDIDATE_QUERY_LIMIT).fill({name: 'Mark Marsh'})];

    expect((await matchFields({name: 'Maria Martin'}, roster)).recipientId).toBeNull();
  });

  test('matches among 500 people who share the surname and the unit', async () => {
    const roster = [...Array(500).fill({name: 'Yan Wang', unit: 'North Hall'}), {name: 'Yu Wang', unit: 'North Hall'}];

    expect((await matchFields({name: 'Yu Wang'}, roster)).recipientId).toBe('500');
  });
});

describe('a label that may be misread', () => {
  const roster = [
    {name: 'Mario Ruiz', unit: '9D'},
    {name: 'Maria Ruiz', unit: '4B'},
  ];
  const unsureName = {value: 'Mario Ruiz', confidence: 0.5};

  test('does not match an unsure name that is nearly another recipient', async () => {
    expect((await matchFields({name: unsureName}, roster)).recipientId).toBeNull();
  });

  test.each([
    ['Daniel Chen', 'Daniel Chan'],
    ['Jessica Wang', 'Jessica Wong'],
    ['Jessica Wang', 'Jessica Yang'],
    ['Maria Fernandez', 'Maria Hernandez'],
    ['Jason Miller', 'Mason Miller'],
    ['Li Wu', 'Li Xu'],
    ['CHEN DANIEL', 'Daniel Chan'],
    ['Daniel Chen', 'Daniel Joseph Chan'],
  ])('suggests both an unsure "%s" and %s', async (name, similarName) => {
    const result = await matchFields({name: {value: name, confidence: 0.4}}, [{name}, {name: similarName}]);

    expect(result).toMatchObject({recipientId: null, suggestions: [{recipientId: '0'}, {recipientId: '1'}]});
  });

  test('does not match an unsure name when a similar one is in the same unit', async () => {
    const roommates = ['Daniel Chen', 'Daniel Chan'].map(name => ({name, unit: '4B'}));

    const result = await matchFields({name: {value: 'Daniel Chen', confidence: 0.4}, unit: '4B'}, roommates);

    expect(result.recipientId).toBeNull();
  });

  test('does not match an unsure name when a query for similar ones reaches its limit', async () => {
    const largeRoster = [{name: 'Mario Ruiz'}, ...Array(SUGGESTION_QUERY_LIMIT).fill({name: 'Mario Thompson'})];

    expect((await matchFields({name: unsureName}, largeRoster)).recipientId).toBeNull();
  });

  test('matches an unsure name that is like no other', async () => {
    const result = await matchFields({name: unsureName}, [{name: 'Mario Ruiz'}, {name: 'Mario Thompson'}]);

    expect(result.recipientId).toBe('0');
  });

  test('matches an unsure name when the unit rules out the similar one', async () => {
    expect((await matchFields({name: unsureName, unit: '9D'}, roster)).recipientId).toBe('0');
  });

  test('matches a confident name that is nearly another recipient', async () => {
    expect((await matchFields({name: 'Mario Ruiz'}, roster)).recipientId).toBe('0');
  });

  test('does not match when an unsure unit is that of someone with half of the name', async () => {
    const result = await matchFields({name: 'Mario Ruiz', unit: {value: '4B', confidence: 0.5}}, roster);

    expect(result.recipientId).toBeNull();
  });
});

describe('a business name', () => {
  const roster = [{name: 'Ana Ruiz', businessName: 'Lumen Labs, Inc.'}];

  test("matches the business's only recipient", async () => {
    expect((await matchFields({businessName: 'LUMEN LABS'}, roster)).recipientId).toBe('0');
  });

  test('does not score when the label names a person', async () => {
    expect((await matchFields({name: 'Leo Park', businessName: 'LUMEN LABS'}, roster)).score).toBe(0);
  });
});

test('returns no suggestions for an empty label', async () => {
  expect(await matchFields({}, [{name: 'Ana Ruiz'}])).toMatchObject({recipientId: null, score: 0, suggestions: []});
});

test('a barely legible name is suggested and not matched', async () => {
  const result = await matchFields({name: {value: 'Ana Ruiz', confidence: 0.2}}, [{name: 'Ana Ruiz'}]);
  expect(result).toMatchObject({recipientId: null, score: 1, suggestions: [{recipientId: '0', score: 1}]});
});

describe('a saved spelling', () => {
  const roster = [{name: 'Daniel Carrion'}, {name: 'Darrel Carrion', aliases: ['DAN CARRION']}];

  test("ends another recipient's nickname credit, and is reported as the matched name", async () => {
    expect(await matchFields({name: 'Dan Carrion'}, roster)).toMatchObject({
      recipientId: '1',
      matchedName: {text: 'DAN CARRION', kind: 'alias'},
    });
  });

  test('matches although the label has an old unit', async () => {
    const movedRoster = roster.map(recipient => ({...recipient, unit: '4B'}));

    expect((await matchFields({name: 'Dan Carrion', unit: '9D'}, movedRoster)).recipientId).toBe('1');
  });

  test('leaves the other recipient their own name', async () => {
    expect((await matchFields({name: 'Daniel Carrion'}, roster)).recipientId).toBe('0');
  });
});

describe('other readings', () => {
  test('do not match when two of them are recipients', async () => {
    const label = {name: 'Maria Ruiz', alternatives: ['Mario Ruiz']};

    expect((await matchFields(label, [{name: 'Maria Ruiz'}, {name: 'Mario Ruiz'}])).recipientId).toBeNull();
  });

  test('match a name when they are all guesses at one of its letters', async () => {
    const label = {name: 'Vasper Lindqvist', alternatives: ['Lasper Lindqvist', 'Dasper Lindqvist']};

    expect(await matchFields(label, [{name: 'Jasper Lindqvist'}])).toMatchObject({recipientId: '0', score: 0.9});
  });
});

test.each([
  ['not_found', {name: 'Leo Park'}, [{name: 'Ana Ruiz'}]],
  ['partial_name', {name: 'A. Ruiz'}, [{name: 'Ana Ruiz'}]],
  ['namesakes', {name: 'Ana Ruiz'}, [{name: 'Ana Ruiz'}, {name: 'Ana Ruiz'}]],
  ['shared_business', {businessName: 'Sable'}, Array(2).fill({name: 'Ana Ruiz', businessName: 'Sable Inc'})],
  ['unclear_name', {name: {value: 'Li Wu', confidence: 0.4}}, [{name: 'Li Wu'}, {name: 'Li Xu'}]],
  ['other_unit', {name: 'Bill Ruiz', unit: '9D'}, [{name: 'William Ruiz', unit: '4B'}]],
  ['archived', {name: 'Ana Ruiz'}, [{name: 'Ana Ruiz', archived: true}]],
])('gives the doubt %s', async (doubt, label, roster) => {
  expect((await matchFields(label, roster)).doubt).toBe(doubt);
});
