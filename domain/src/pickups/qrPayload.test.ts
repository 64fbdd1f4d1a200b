import fc from 'fast-check';
import {expect, test} from 'vitest';
import {formatQrPayload, parseQrPayload} from './qrPayload';

test('formats the recipient id and the code', () => {
  expect(formatQrPayload({recipientId: 'ana-1', code: '048291'})).toBe('postnook-pickup/ana-1/048291');
});

test('parses every payload that it formats', () => {
  const payloads = fc.record({recipientId: fc.uuid(), code: fc.stringMatching(/^[0-9]{6}$/)});

  fc.assert(
    fc.property(payloads, payload => {
      expect(parseQrPayload(formatQrPayload(payload))).toEqual(payload);
    }),
    {seed: 1},
  );
});

test.each([
  ['empty text', ''],
  ['a URL', 'https://example.com/ana-1/048291'],
  ['a tracking number', '1Z999AA10123456784'],
  ['a five-digit code', 'postnook-pickup/ana-1/48291'],
  ['a missing id', 'postnook-pickup//048291'],
  ['an id that is a path', 'postnook-pickup/../048291'],
  ['an extra segment', 'postnook-pickup/ana-1/048291/1'],
])('refuses %s', (_description, text) => {
  expect(parseQrPayload(text)).toBeNull();
});
