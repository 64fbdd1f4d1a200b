import {expect, test} from 'vitest';
import {getItemConditions} from './itemConditions';

test.each([
  [['held', 'draft', 'sent'], 'inbound', [['status', 'in', ['held']]]],
  [['held', 'draft', 'sent'], 'outbound', [['status', 'in', ['draft', 'sent']]]],
  [['sent', 'voided'], 'inbound', [['status', 'in', ['voided']]]],
  [['held'], 'outbound', [['status', 'in', ['none']]]],
  [
    ['voided'],
    'outbound',
    [
      ['status', 'in', ['voided']],
      ['direction', '==', 'outbound'],
    ],
  ],
])('the statuses %j with direction %s become %j', (statuses, direction, expected) => {
  expect(getItemConditions({statuses, direction})).toEqual(expected);
});
