import {expect, test} from 'vitest';
import {groupTrackingNumber} from './groupTrackingNumber';

test.each([
  ['1Z999AA10123456784', '1Z 999A A101 2345 6784'],
  ['785458233610', '7854 5823 3610'],
  ['TBA333656997000', 'TBA 3336 5699 7000'],
  ['1Z 999 AA1 01', '1Z 999A A101'],
  ['6784', '6784'],
])('groups %s as %s', (trackingNumber, expected) => {
  expect(groupTrackingNumber(trackingNumber)).toBe(expected);
});
