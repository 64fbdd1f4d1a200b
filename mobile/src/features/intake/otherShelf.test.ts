import {findOtherShelf} from './otherShelf';

const buildItems = (...locations) => locations.map(location => ({direction: 'inbound', perishable: false, location}));

test('returns the shelf with the most packages', () => {
  expect(findOtherShelf({location: 'A3', perishable: false}, buildItems('C2', 'B1', null, 'B1'))).toEqual({
    location: 'B1',
    count: 2,
  });
});

test('returns nothing when the package is already beside another', () => {
  expect(findOtherShelf({location: 'C2', perishable: false}, buildItems('C2', 'B1', 'B1'))).toBeUndefined();
});

test('returns nothing for a perishable package', () => {
  expect(findOtherShelf({location: 'Fridge', perishable: true}, buildItems('B1'))).toBeUndefined();
});

test('ignores the shelf of a perishable package', () => {
  const otherItems = [{direction: 'inbound', perishable: true, location: 'Fridge'}];

  expect(findOtherShelf({location: 'A3', perishable: false}, otherItems)).toBeUndefined();
});
