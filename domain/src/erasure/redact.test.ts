import fc from 'fast-check';
import {expect, test} from 'vitest';
import {createRedactor} from './redact';

const {redactValue, isMentioned} = createRedactor({
  recordIds: [],
  names: ['Zoë O’Keefe', 'Z Quartz', 'Will', '田中太郎'],
  contacts: ['zoe@example.com', '+1 555 0100'],
});

test.each([
  ['Left with Zoë O’Keefe today', 'Left with [erased] today'],
  ['OKEEFE, ZOE M', '[erased] M'],
  ["Zoe M. O'Keefe's bike", "[erased]'s bike"],
  ['550 <Zoe@Example.com> unknown', '550 <[erased]> unknown'],
  ['Call 1-555-0100', 'Call [erased]'],
  ['For Z. Quartz', 'For [erased]'],
  ['Will', '[erased]'],
  ['田中太郎', '[erased]'],
])('redacts %s', (text, expectedText) => {
  expect(redactValue(text)).toBe(expectedText);
});

test.each(['Zoe Park and Tom O’Keefe', 'Will collect on Monday', 'chloe@example.com', ''])('leaves "%s"', text => {
  expect(redactValue(text)).toBe(text);
});

test('redacts the text inside lists and objects', () => {
  expect(redactValue({spans: [{text: 'Zoe OKeefe', confidence: 1}], notes: null})).toEqual({
    spans: [{text: '[erased]', confidence: 1}],
    notes: null,
  });
});

test('no mention remains after a redaction', () => {
  const word = fc.constantFrom('Zoë', 'OKEEFE', 'M.', 'zoe@example.com', 'parcel', ',', '\n');
  const text = fc.array(word).map(words => words.join(' '));

  fc.assert(
    fc.property(text, value => !isMentioned(redactValue(value))),
    {seed: 1},
  );
});
