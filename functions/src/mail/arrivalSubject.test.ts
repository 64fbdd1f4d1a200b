import {expect, test} from 'vitest';
import {formatArrivalSubject} from './arrivalSubject';

const NEW_ITEM = {status: 'awaiting_notification', retailer: null, senderName: null, carrier: null, perishable: false};
const FOR_BUSINESS = {businessNameRaw: 'LUMEN LABS'};
const AMAZON = {retailer: 'Amazon', senderName: 'Amazon DC 281', carrier: 'UPS'};

test.each([
  [[{}], 1, 'You have 1 package waiting'],
  [[AMAZON], 1, 'You have 1 package waiting from Amazon'],
  [[{senderName: 'Jo Park', carrier: 'UPS'}], 1, 'You have 1 package waiting from Jo Park'],
  [[AMAZON, AMAZON, {carrier: 'FedEx'}], 3, 'You have 3 packages waiting from Amazon and FedEx'],
  [[AMAZON, {}], 2, 'You have 2 packages waiting from Amazon and others'],
  [[AMAZON, {carrier: 'DHL'}, {carrier: 'UPS'}], 3, 'You have 3 packages waiting from Amazon, DHL and others'],
  [[AMAZON], 3, '1 new package from Amazon, 3 waiting in all'],
  [[{...AMAZON, status: 'awaiting_pickup'}], 3, '1 package from Amazon, 3 waiting in all'],
  [[{...AMAZON, ...FOR_BUSINESS}], 3, '1 new package from Amazon for Lumen Labs, 3 waiting in all'],
  [[FOR_BUSINESS, {}], 2, 'You have 2 packages waiting'],
  [[{isLetter: true}], 1, 'You have 1 letter waiting'],
  [[{}, {isLetter: true}, {}], 3, 'You have 2 packages and 1 letter waiting'],
  [[{retailer: 'HelloFresh', perishable: true}], 1, 'Perishable: You have 1 package waiting from HelloFresh'],
])('words %j of %i waiting as "%s"', (itemFields, totalCount, expectedSubject) => {
  const items = itemFields.map(fields => ({...NEW_ITEM, ...fields}));

  expect(formatArrivalSubject(items, totalCount, {businessName: 'Lumen Labs'})).toBe(expectedSubject);
});
