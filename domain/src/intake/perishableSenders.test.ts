import {expect, test} from 'vitest';
import {findPerishableSender} from './perishableSenders';

test.each([
  ['HELLO FRESH INC', 'HelloFresh'],
  ['Whole Foods Market #102', 'Whole Foods'],
  ['FACTOR_', 'Factor'],
  ['Max Factor Cosmetics', undefined],
  ['Avocado Mattress', undefined],
  ['Amazon', undefined],
])('the sender %s is %s', (senderName, expected) => {
  expect(findPerishableSender({retailer: null, senderName})).toBe(expected);
});
