import fc from 'fast-check';
import {expect, test} from 'vitest';
import {buildMailroom} from './mailroom';
import {applyMailroomChanges, mailroomChangesSchema} from './mailroomChanges';

const MAIN = buildMailroom({name: 'Front desk', directions: 'By the lifts', shelves: ['A1', 'A2']});
const NORTH = buildMailroom({id: 'north', name: 'North Hall'});

const createNames = (prefix, count) => Array.from({length: count}, (_, index) => `${prefix}${index}`);

test('an edit changes only the fields that it names', () => {
  expect(applyMailroomChanges([MAIN, NORTH], 'main', {openingHours: '9 to 5'})).toEqual([
    {...MAIN, openingHours: '9 to 5'},
    NORTH,
  ]);
});

test('a new id appends a mailroom', () => {
  expect(applyMailroomChanges([MAIN], 'north', {name: 'North Hall', addedShelves: ['N1']})).toEqual([
    MAIN,
    {id: 'north', name: 'North Hall', directions: null, openingHours: null, shelves: ['N1'], isClosed: false},
  ]);
});

test('a shelf that differs only in case from a stored one is not added', () => {
  const [{shelves}] = applyMailroomChanges([MAIN], 'main', {addedShelves: ['a1', 'Fridge'], removedShelves: ['A2']});

  expect(shelves).toEqual(['A1', 'Fridge']);
});

test.each([
  ['not_found', [MAIN], 'north', {directions: 'Upstairs'}],
  ['mailroom_name_in_use', [MAIN, {...NORTH, isClosed: true}], 'main', {name: 'north hall'}],
  ['too_many_shelves', [MAIN], 'main', {addedShelves: createNames('S', 199)}],
  ['too_many_mailrooms', createNames('m', 20).map(id => buildMailroom({id, name: id})), 'north', {name: 'North'}],
])('refuses a change with %s', (code, mailrooms, mailroomId, changes) => {
  expect(() => applyMailroomChanges(mailrooms, mailroomId, changes)).toThrow(expect.objectContaining({code}));
});

test.each([{name: ' '}, {name: 'North\nHall'}, {directions: 'x'.repeat(201)}, {addedShelves: ['']}])(
  'the schema refuses %j',
  changes => {
    expect(mailroomChangesSchema.safeParse(changes).success).toBe(false);
  },
);

test('a repeated change leaves the same shelves', () => {
  const shelves = fc.subarray(['A1', 'a1', 'A2', 'B1', 'Fridge']);
  fc.assert(
    fc.property(shelves, shelves, (addedShelves, removedShelves) => {
      const applyChanges = mailrooms => applyMailroomChanges(mailrooms, 'main', {addedShelves, removedShelves});
      const listKeys = ([mailroom]) => mailroom.shelves.map(shelf => shelf.toLowerCase()).sort();

      expect(listKeys(applyChanges(applyChanges([MAIN])))).toEqual(listKeys(applyChanges([MAIN])));
    }),
    {seed: 1},
  );
});
