import {describe, expect, test} from 'vitest';
import {createFieldSpans} from '../labels/nameSpan';
import {buildRecipient} from '../recipients/recipient';
import {CANDIDATE_QUERY_LIMIT, matchLabel, SUGGESTION_QUERY_LIMIT} from './matchLabel';
import {createMemoryCandidateFinder} from './memoryCandidates';

/** Matches against a roster whose ids are its indexes. A label field given as a string is read confidently. */
function matchFields(label, roster) {
  const recipients = roster.map((fields, index) =>
    buildRecipient({id: String(index), orgId: 'org', email: `${index}@example.com`, updatedAt: 0, ...fields}),
  );
  const [recipientNameRaw, unitRaw, businessNameRaw] = [label.name, label.unit, label.businessName].map(value =>
    typeof value === 'string' ? {value, confidence: 0.95} : value,
  );
  const spans = createFieldSpans({recipientNameRaw, unitRaw, businessNameRaw});
  const alternatives = label.alternatives ?? [];
  return matchLabel(
    spans.map(span => ({...span, alternatives})),
    createMemoryCandidateFinder(recipients),
  );
}

describe('without a unit', () => {
  test.each([
    ['ANA RUIZ', 'Ana Ruiz', 1],
    ['Ruiz, Ana', 'Ana Ruiz', 1],
    ['RUIZ ANA MARIA', 'Ana Ruiz', 1],
    ['Ana M. Ruiz', 'Ana Ruiz', 1],
    ['Ana Ruiz', 'Ana María Ruiz', 1],
    ['ANARUIZ', 'Ana Ruiz', 1],
    ['Dr. Ana Ruiz, Ph.D.', 'Ana Ruiz', 1],
    ['SGT Ana Ruiz', 'Ana Ruiz', 1],
    ['ATTN: Ana Ruiz', 'Ana Ruiz', 1],
    ['C/O Ana Ruiz', 'Ana Ruiz', 1],
    ['Ana Ruiz c/o Leo Park', 'Ana Ruiz', 1],
    ['ANA RUIZ OR CURRENT RESIDENT', 'Ana Ruiz', 1],
    ['LUKASZ SORENSEN-STRAUSS', 'Łukasz Sørensen-Strauß', 1],
    ['CONOR O KEEFE', "Conor O'Keefe", 1],
    ['MIN JUN LEE', 'Min-jun Lee', 1],
    ['MARIA DELACRUZ', 'Maria de la Cruz', 1],
    ['John Smith', 'John Smith Jr.', 1],
    ['王伟', '王伟', 1],
    ['ANA RU1Z', 'Ana Ruiz', 0.95],
    ['Kenji Yarnada', 'Kenji Yamada', 0.95],
    ['Bill Ortega', 'William Ortega', 0.9],
    ['William Ortega', 'Bill Ortega', 0.9],
    ['Ana Lopez', 'Ana Ruiz-Lopez', 0.9],
    ['Ana Featherston', 'Ana Featherstonehaugh', 0.9],
  ])('matches "%s" to %s with score %d', async (labelName, name, score) => {
    expect(await matchFields({name: labelName}, [{name}])).toMatchObject({recipientId: '0', score, suggestions: []});
  });

  test('suggests, and does not match, an initial', async () => {
    expect(await matchFields({name: 'A. Ruiz'}, [{name: 'Ana Ruiz', unit: '4B'}])).toMatchObject({
      recipientId: null,
      score: 0.8,
      suggestions: [{recipientId: '0', score: 0.8}],
    });
  });

  test.each([
    ['Ana Martin', 'Ana Martinez'],
    ['John Smyth', 'John Smith'],
    ['Ian Nguyen', 'Lan Nguyen'],
    ['Ana Ruiz and Leo Park', 'Ana Park'],
    ['Juan Carlos Garcia Lopez', 'Juan Lopez'],
    ['Ruiz', 'Ana Ruiz'],
  ])('suggests, and does not match, "%s" for %s', async (labelName, name) => {
    const result = await matchFields({name: labelName}, [{name}]);

    expect(result).toMatchObject({recipientId: null, suggestions: [{recipientId: '0'}]});
  });

  test('matches an alias', async () => {
    const result = await matchFields({name: 'Grace Chen'}, [{name: 'Xiaoyu Chen', aliases: ['Grace Chen']}]);

    expect(result.recipientId).toBe('0');
  });
});

describe('in the same unit', () => {
  test.each([
    ['A. Ruiz', 'Ana Ruiz'],
    ['RUIZ A', 'Ana Ruiz'],
    ['Ana R.', 'Ana Ruiz'],
    ['ARUIZ', 'Ana Ruiz'],
    ['Ana Ruiz', 'Ana Ruiz Lopez'],
    ['Ana Hernan', 'Ana Hernandez'],
    ['Ana Hermandez', 'Ana Hernaandez'],
    ['RUIZ, CHRISTOP', 'Christopher Ruiz'],
    ['Jenifer Ruiz', 'Jennifer Ruiz'],
  ])('matches "%s" to %s with score 0.9', async (labelName, name) => {
    const result = await matchFields({name: labelName, unit: '4B'}, [{name, unit: '4B'}]);

    expect(result).toMatchObject({recipientId: '0', score: 0.9, suggestions: []});
  });

  test.each([
    ['Paula Ruiz', 'Paul Ruiz'],
    ['Paul Ruiz', 'Paula Ruiz'],
    ['PAULARUIZ', 'Paul Ruiz'],
    ['Mario Ruiz', 'Maria Ruiz'],
    ['Jason Ruiz', 'Mason Ruiz'],
    ['Julian Ruiz', 'Julianne Ruiz'],
    ['Christine Ruiz', 'Christopher Ruiz'],
    ['Min-seo Lee', 'Min-jun Lee'],
    ['Min Seo Lee', 'Min Jun Lee'],
    ['John Smith Sr', 'John Smith Jr'],
    ['Paul Smith', 'John Paul Smith'],
    ['John Paul Smith', 'Paul Smith'],
    ['J. Martin', 'Martin Jones'],
    ['Leo Park c/o Ana Ruiz', 'Ana Ruiz'],
    ['Ruiz', 'Ana Ruiz'],
  ])('does not match "%s" to %s', async (labelName, name) => {
    expect((await matchFields({name: labelName, unit: '4B'}, [{name, unit: '4B'}])).recipientId).toBeNull();
  });

  test.each([
    ['4B', 'Apt 4-b'],
    ['12', '012'],
    ['#2382', 'Box 2382'],
  ])('takes unit "%s" for "%s"', async (labelUnit, unit) => {
    expect((await matchFields({name: 'A. Ruiz', unit: labelUnit}, [{name: 'Ana Ruiz', unit}])).score).toBe(0.9);
  });

  test('suggests the occupant when no name was read', async () => {
    const result = await matchFields({unit: '4B'}, [{name: 'Ana Ruiz', unit: '4B'}]);

    expect(result.suggestions).toEqual([{recipientId: '0', score: 0.1}]);
  });
});

describe('in another unit', () => {
  const roster = [{name: 'Ana Ruiz', unit: '4B'}];

  test('does not match when the unit was read confidently', async () => {
    expect((await matchFields({name: 'Ana Ruiz', unit: '9D'}, roster)).recipientId).toBeNull();
  });

  test('matches when the unit was read with low confidence', async () => {
    expect((await matchFields({name: 'Ana Ruiz', unit: {value: '9D', confidence: 0.5}}, roster)).recipientId).toBe('0');
  });

  test.each(['48', '4', 'North 4B'])('matches when the unit "%s" could be the same one', async unit => {
    expect((await matchFields({name: 'Ana Ruiz', unit}, roster)).recipientId).toBe('0');
  });
});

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

test('does not count units with the same digits in other groups as equal', async () => {
  expect((await matchFields({name: 'A. Ruiz', unit: '1-23'}, [{name: 'Ana Ruiz', unit: '12-3'}])).score).toBe(0.8);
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
  ['other_unit', {name: 'Ana Ruiz', unit: '9D'}, [{name: 'Ana Ruiz', unit: '4B'}]],
  ['archived', {name: 'Ana Ruiz'}, [{name: 'Ana Ruiz', archived: true}]],
])('gives the doubt %s', async (doubt, label, roster) => {
  expect((await matchFields(label, roster)).doubt).toBe(doubt);
});
