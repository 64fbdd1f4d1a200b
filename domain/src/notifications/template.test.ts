import fc from 'fast-check';
import {expect, test} from 'vitest';
import {fillTemplate, formatItemCount, getTemplateValues} from './template';

const VALUES = getTemplateValues('Ana María Ruiz', '2 packages', 'Harlow Commons');

test('fills every placeholder', () => {
  const text = fillTemplate('{firstName} / {name} / {packages} / {organisation} / {firstName}', VALUES);

  expect(text).toBe('Ana / Ana María Ruiz / 2 packages / Harlow Commons / Ana');
});

test('uses the singular for one package', () => {
  expect(formatItemCount([{isLetter: false}])).toBe('1 package');
});

test('leaves an unknown placeholder as typed', () => {
  expect(fillTemplate('{constructor} {unit}', VALUES)).toBe('{constructor} {unit}');
});

test('inserts any value literally', () => {
  const nameArbitrary = fc.string({unit: fc.constantFrom('{packages}', '$&', '$1', '{', '}', 'a')});

  fc.assert(
    fc.property(nameArbitrary, name => fillTemplate('<{name}>', {...VALUES, name}) === `<${name}>`),
    {seed: 1},
  );
});
