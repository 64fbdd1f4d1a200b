import {expect, test} from 'vitest';
import {findAddressedBusiness, getDisplayName} from './displayName';

test.each([
  ['Samantha Lee', null, 'Samantha Lee'],
  ['Samantha Lee', 'Sam', 'Sam Lee'],
  ['José García López', 'Pepe', 'Pepe García López'],
  ['John Michael Smith', 'Michael', 'Michael Smith'],
  ['Wang Wei', 'Wei', 'Wei Wang'],
  ['Samantha Lee', 'Sam Lee-Park', 'Sam Lee-Park'],
  ['Sukarno', 'Karno', 'Karno'],
])('shows %s with the preferred name %s as %s', (name, preferredName, expectedName) => {
  expect(getDisplayName({name, preferredName})).toBe(expectedName);
});

test.each([
  [null, 'LUMEN LABS INC', 'Lumen Labs', 'Lumen Labs'],
  ['LUMEN LABS', null, 'Lumen Labs', 'Lumen Labs'],
  ['ANA RUIZ', 'LUMEN LABS', 'Lumen Labs', 'Lumen Labs'],
  [null, 'ACME', 'Lumen Labs', 'ACME'],
  ['ANA RUIZ', 'HARLOW COMMONS', 'Lumen Labs', null],
  ['ANA RUIZ', null, 'Lumen Labs', null],
  [null, null, null, null],
])(
  'a label for %s at %s, to a member of %s, is for the business %s',
  (recipientNameRaw, businessNameRaw, businessName, expected) => {
    expect(findAddressedBusiness({recipientNameRaw, businessNameRaw}, {businessName})).toBe(expected);
  },
);
