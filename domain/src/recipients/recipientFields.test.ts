import {expect, test} from 'vitest';
import {RECIPIENT_FIELD_SCHEMAS} from './recipientFields';

test.each([
  ['+1 (555) 010-0123', true],
  ['555.010.0123 ext. 12', true],
  ['4021', true],
  ['ask her son', false],
  ['555 0100; *#06#', false],
])('validates the phone number %s as %s', (phone, expectedSuccess) => {
  expect(RECIPIENT_FIELD_SCHEMAS.phone.safeParse(phone).success).toBe(expectedSuccess);
});

test('keeps one spelling of each household name', () => {
  expect(RECIPIENT_FIELD_SCHEMAS.householdNames.parse(['José Costa', 'JOSE COSTA'])).toEqual(['José Costa']);
});
