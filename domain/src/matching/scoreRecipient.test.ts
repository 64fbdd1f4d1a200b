import {matchFields} from '@postnook/dev/testing/rosterMatching';
import {describe, expect, test} from 'vitest';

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
  const roster = [{name: 'William Ruiz', unit: '4B'}];

  test('suggests, and does not match, an exact name', async () => {
    const result = await matchFields({name: 'William Ruiz', unit: '9D'}, roster);

    expect(result).toMatchObject({recipientId: null, doubt: 'other_unit', suggestions: [{recipientId: '0'}]});
  });

  test('does not match an unsure unit when someone in that unit has half of the name', async () => {
    const relatives = [
      {name: 'Ana Ruiz', unit: '4B'},
      {name: 'Leo Ruiz', unit: '9D'},
    ];

    expect(
      (await matchFields({name: 'Ana Ruiz', unit: {value: '9D', confidence: 0.5}}, relatives)).recipientId,
    ).toBeNull();
  });

  test('does not match a nickname when the unit was read confidently', async () => {
    expect((await matchFields({name: 'Bill Ruiz', unit: '9D'}, roster)).recipientId).toBeNull();
  });

  test('matches a nickname when the unit was read with low confidence', async () => {
    expect((await matchFields({name: 'Bill Ruiz', unit: {value: '9D', confidence: 0.5}}, roster)).recipientId).toBe(
      '0',
    );
  });

  test.each(['48', '4', 'North 4B'])('matches a nickname when the unit "%s" could be the same one', async unit => {
    expect((await matchFields({name: 'Bill Ruiz', unit}, roster)).recipientId).toBe('0');
  });
});

test('does not count units with the same digits in other groups as equal', async () => {
  expect((await matchFields({name: 'A. Ruiz', unit: '1-23'}, [{name: 'Ana Ruiz', unit: '12-3'}])).score).toBe(0.8);
});
