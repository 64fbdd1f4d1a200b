import {expect, test} from 'vitest';
import {mergeCarrierSpellings} from './carriers';

test('merges spellings under the most frequent one', () => {
  const spellings = [
    {name: 'parcelco', count: 1},
    {name: 'Parcel Co.', count: 2},
    {name: 'ParcelCo', count: 4},
  ];

  expect(mergeCarrierSpellings(spellings)).toEqual([{name: 'ParcelCo', count: 7}]);
});

test('orders carriers by their merged count', () => {
  const spellings = [
    {name: 'UPS', count: 3},
    {name: 'DHL', count: 2},
    {name: 'dhl', count: 2},
  ];

  expect(mergeCarrierSpellings(spellings).map(carrier => carrier.count)).toEqual([4, 3]);
});

test('leaves out a carrier with no items', () => {
  expect(mergeCarrierSpellings([{name: 'UPS', count: 0}])).toEqual([]);
});
