import fc from 'fast-check';
import {expect, test} from 'vitest';
import {buildRecipient} from '../recipients/recipient';
import {parseAddressee} from './addressee';
import {AUTO_MATCH_THRESHOLD} from './matchAddressee';
import {getDecisiveKeys, getRecipientMatchKeys} from './matchKeys';
import {scoreRecipient} from './scoreRecipient';

const WORDS = ['Bill', 'William', 'Wi11iam', 'W', 'Jo', 'Ann', 'Joann', 'de', 'Cruz', 'Decruz', 'Hernandez', 'Hernan'];
const nameArbitrary = fc
  .array(fc.tuple(fc.constantFrom(...WORDS), fc.constantFrom(' ', ' ', ' ', '-', ', ', '')), {
    minLength: 1,
    maxLength: 4,
  })
  .map(words => words.flat().join(''));
const unitArbitrary = fc.constantFrom('', '4B');

function buildTestRecipient(name, unit) {
  return buildRecipient({id: 'id', orgId: 'org', name, unit, email: 'ana@example.com', updatedAt: 0});
}

function parseLabel(name, unit) {
  return parseAddressee({name: {value: name, confidence: 1}, unit: {value: unit, confidence: 1}});
}

test('a decisive key finds every recipient who scores enough for an automatic match', () => {
  const property = fc.property(nameArbitrary, nameArbitrary, unitArbitrary, (labelName, name, unit) => {
    const recipient = buildTestRecipient(name, unit);
    const addressee = parseLabel(labelName, unit);
    fc.pre(scoreRecipient(addressee, recipient).score >= AUTO_MATCH_THRESHOLD);

    const recipientKeys = getRecipientMatchKeys(recipient);
    expect(getDecisiveKeys(addressee).some(key => recipientKeys.includes(key))).toBe(true);
  });

  fc.assert(property, {seed: 1, numRuns: 100, maxSkipsPerRun: 1000});
});

test('any text gets a score from 0 to 1', () => {
  const textArbitrary = fc.string({unit: 'grapheme', maxLength: 40});
  const property = fc.property(textArbitrary, textArbitrary, textArbitrary, (labelName, name, unit) => {
    const {score} = scoreRecipient(parseLabel(labelName, unit), buildTestRecipient(name, unit));

    expect(score).toBeGreaterThanOrEqual(0);
    expect(score).toBeLessThanOrEqual(1);
  });

  fc.assert(property, {seed: 1});
});

test('a two-word name with a unit needs five queries', () => {
  expect(getDecisiveKeys(parseLabel('Ana Ruiz', '4B'))).toEqual([
    'name:ana:rui',
    'unit:4b:ana',
    'unit:4b:rui',
    'name:rui:ana',
    'text:anaruiz',
  ]);
});
