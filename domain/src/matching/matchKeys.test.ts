import fc from 'fast-check';
import {expect, test} from 'vitest';
import {createFieldSpans} from '../labels/nameSpan';
import {buildRecipient} from '../recipients/recipient';
import {getDecisiveKeys, getRecipientMatchKeys} from './matchKeys';
import {AUTO_MATCH_THRESHOLD, scoreRecipients} from './scoreRecipient';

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
  return createFieldSpans({recipientNameRaw: {value: name, confidence: 1}, unitRaw: {value: unit, confidence: 1}})[0];
}

test('a decisive key finds every recipient who scores enough for an automatic match', () => {
  const property = fc.property(nameArbitrary, nameArbitrary, unitArbitrary, (labelName, name, unit) => {
    const recipient = buildTestRecipient(name, unit);
    const addressee = parseLabel(labelName, unit);
    fc.pre(scoreRecipients(addressee, [recipient])[0].score >= AUTO_MATCH_THRESHOLD);

    const recipientKeys = getRecipientMatchKeys(recipient);
    expect(getDecisiveKeys(addressee).some(key => recipientKeys.includes(key))).toBe(true);
  });

  fc.assert(property, {seed: 1, numRuns: 100, maxSkipsPerRun: 1000});
});

test('any text gets a score from 0 to 1', () => {
  const textArbitrary = fc.string({unit: 'grapheme', maxLength: 40});
  const property = fc.property(textArbitrary, textArbitrary, textArbitrary, (labelName, name, unit) => {
    const [{score}] = scoreRecipients(parseLabel(labelName, unit), [buildTestRecipient(name, unit)]);

    expect(score).toBeGreaterThanOrEqual(0);
    expect(score).toBeLessThanOrEqual(1);
  });

  fc.assert(property, {seed: 1});
});

test('a two-word name with a unit has five decisive keys', () => {
  expect(getDecisiveKeys(parseLabel('Ana Ruiz', '4B'))).toEqual([
    'name:ana:rui',
    'unit:4b:ana',
    'unit:4b:rui',
    'name:rui:ana',
    'text:anaruiz',
  ]);
});

test('no key splits a surrogate pair', () => {
  const property = fc.property(fc.string({unit: fc.constantFrom('𠮷', '田', 'a', ' ', '-'), maxLength: 12}), name =>
    getRecipientMatchKeys(buildTestRecipient(name, '4B')).every(key => key.isWellFormed()),
  );

  fc.assert(property, {seed: 1});
});
