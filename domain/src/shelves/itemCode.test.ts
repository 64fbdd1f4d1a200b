import {expect, test} from 'vitest';
import {buildItem} from '../items/item';
import {getSearchTokens} from '../items/searchTokens';
import {getCodeToken, readBarcodeCode} from './itemCode';
import {findUnexpectedItem} from './unexpectedItems';

const TRACKING_NUMBER = '1Z999AA10123456784';
const TRACKING_CODE = {kind: 'trackingNumber', value: TRACKING_NUMBER};
const NUMBER_CODE = {kind: 'packageNumber', value: 418};

function buildCodedItem(fields = {}) {
  return buildItem({direction: 'inbound', trackingNumber: TRACKING_NUMBER, packageNumber: 418, ...fields});
}

function findReason(code, itemFields) {
  const items = itemFields.map(buildCodedItem);
  return findUnexpectedItem({code, enteredAt: 1000}, items, {mailroomId: 'main', shelf: 'A3'})?.reason;
}

test.each([
  ['a tracking number', TRACKING_NUMBER, TRACKING_NUMBER],
  ['a number after its routing digits', '420432019400111899223197428497', '9400111899223197428497'],
  ['a number of no known format that is on the shelf', 'lcl-77', 'LCL77'],
  ['a number of no known format', 'LCL78', undefined],
  ['a postcode', '42043201', undefined],
  ['a product code', '4006381333931', undefined],
])('reads the barcode of %s', (_description, payload, expectedValue) => {
  expect(readBarcodeCode(payload, [buildCodedItem({trackingNumber: 'LCL77'})])?.value).toBe(expectedValue);
});

test.each([TRACKING_CODE, NUMBER_CODE])('an item has the search token of its $kind', code => {
  expect(getSearchTokens(buildCodedItem())).toContain(getCodeToken(code));
});

test.each([
  ['is recorded on another shelf', [{location: 'C2'}], 'other_shelf'],
  ['has no shelf', [{location: null}], 'other_shelf'],
  ['is on the same shelf name of another mailroom', [{location: 'A3', mailroomId: 'north'}], 'other_mailroom'],
  ['was sent here and not marked as arrived', [{transfer: {fromMailroomId: 'north'}}], 'in_transit'],
  ['was collected before the scan', [{location: 'A3', status: 'picked_up', closedAt: 999}], 'closed'],
  ['was collected and logged again', [{status: 'picked_up', closedAt: 999}, {location: 'C2'}], 'other_shelf'],
  ['was removed from the log', [{status: 'voided', closedAt: 999}], 'unknown'],
  ['shares only its last digits with an item', [{trackingNumber: '1Z888AA10123456784'}], 'unknown'],
  ['was collected after the scan', [{status: 'picked_up', closedAt: 1001}], undefined],
  ['has been recorded on this shelf', [{location: 'A3'}], undefined],
])('a scanned package that %s', (_description, itemFields, expectedReason) => {
  expect(findReason(TRACKING_CODE, itemFields)).toBe(expectedReason);
});

test('a number does not name a closed item, because numbers are reused', () => {
  expect(findReason(NUMBER_CODE, [{status: 'picked_up', closedAt: 999}])).toBe('unknown');
});
