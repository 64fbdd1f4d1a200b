import {expect, test} from 'vitest';
import {getDisplayName} from './displayName';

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
