import {expect, test} from 'vitest';
import {getSuggestionReason} from './suggestionReason';

const recipient = {
  name: 'Ana Ruiz',
  preferredName: null,
  aliases: [],
  householdNames: ['Marco Costa'],
  businessName: 'Lumen Labs',
};

test.each([
  ['RUIZ, ANA', null, 'same_name'],
  ['Marco Costa', null, 'same_name'],
  ['Leo Ruiz', null, 'same_surname'],
  ['Ana Park', null, 'same_given_name'],
  [null, 'LUMEN LABS INC', 'same_business'],
  ['Anna Ruis', null, 'similar_name'],
  [null, null, 'similar_name'],
])('the reason for person %j and business %j is %s', (personName, businessName, expected) => {
  expect(getSuggestionReason({personName, businessName}, recipient)).toBe(expected);
});
