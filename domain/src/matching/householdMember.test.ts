import {expect, test} from 'vitest';
import {buildRecipient} from '../recipients/recipient';
import {findHouseholdName} from './householdMember';

const PIET = buildRecipient({
  id: 'piet',
  orgId: 'org',
  name: 'Piet Costa',
  email: 'costa@example.com',
  householdNames: ['Marta Costa', 'Mateo Costa', 'Lena Vega'],
  updatedAt: 0,
});

test.each([
  ['MARTA COSTA', 'Marta Costa'],
  ['L. Vega', 'Lena Vega'],
  ['Marta', 'Marta Costa'],
  ['Piet Costa', null],
  ['M. Costa', null],
  ['Costa', null],
  ['Bob Vega', null],
  [null, null],
])('resolves the label name %s to the household name %s', (labelText, expectedName) => {
  expect(findHouseholdName(PIET, labelText)).toBe(expectedName);
});
