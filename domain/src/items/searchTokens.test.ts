import fc from 'fast-check';
import {expect, test} from 'vitest';
import {buildItem} from './item';
import {getSearchTokens} from './searchTokens';

function getTokens(fields) {
  return getSearchTokens(buildItem({direction: 'inbound', ...fields}));
}

test('indexes the prefixes of a word up to 8 characters', () => {
  expect(getTokens({carrier: 'Purolator'})).toEqual([
    'c:p',
    'c:pu',
    'c:pur',
    'c:puro',
    'c:purol',
    'c:purola',
    'c:purolat',
    'c:purolato',
  ]);
});

test('indexes the last 4 to 8 characters of a tracking number', () => {
  expect(getTokens({trackingNumber: '1Z 999 AA1 01 2345 6784'})).toEqual([
    't:6784',
    't:56784',
    't:456784',
    't:3456784',
    't:23456784',
  ]);
});

test('does not split a character outside the basic plane', () => {
  expect(getTokens({recipientNameRaw: '𠮷田'})).toEqual(['n:𠮷', 'n:𠮷田']);
});

test('no token holds a lone surrogate', () => {
  const textArbitrary = fc.string({
    unit: fc.constantFrom('𠮷', '田', '𝟘', '😀', 'a', '1', ' ', '\ud842', '\udfb7'),
    maxLength: 20,
  });
  const fieldsArbitrary = fc.record({
    recipientNameRaw: textArbitrary,
    unitRaw: textArbitrary,
    trackingNumber: textArbitrary,
  });

  fc.assert(
    fc.property(fieldsArbitrary, fields => getTokens(fields).every(token => token.isWellFormed())),
    {seed: 9, numRuns: 500},
  );
});

test('a fully read label has fewer than 100 tokens', () => {
  const tokens = getTokens({
    carrier: 'Canada Post',
    trackingNumber: '7023358962749995',
    retailer: 'Staples',
    senderName: 'Staples DC 314',
    senderAddress: '550 Pendant Drive, Mississauga ON L5T 2W6',
    recipientNameRaw: 'Vanessa Romaguera',
    unitRaw: '1807',
    recipientId: 'vanessa',
  });

  expect(tokens.length).toBeLessThan(100);
});
