import fc from 'fast-check';
import {expect, test} from 'vitest';
import {buildMailroom} from '../mailrooms/mailroom';
import {applyShelfRename, resolveShelf} from './shelfNames';

function buildOwner(shelves) {
  return {
    mailrooms: [buildMailroom({shelves}), buildMailroom({id: 'north', name: 'North Hall', shelves: ['B2']})],
    shelfRenames: [],
  };
}

function renameShelf(owner, oldName, newName) {
  return applyShelfRename(owner, {mailroomId: 'main', oldName, newName});
}

test.each([
  ['keeps the position of a listed shelf', 'A1', 'Z9', ['Z9', 'A2']],
  ['changes only the case', 'A1', 'a1', ['a1', 'A2']],
  ['lists a name that was typed freely', 'Fridge', 'Cooler', ['A1', 'A2', 'Cooler']],
  ['joins a mistyped name to a listed shelf', 'a 2', 'A2', ['A1', 'A2']],
])('a rename %s', (_description, oldName, newName, expectedShelves) => {
  expect(renameShelf(buildOwner(['A1', 'A2']), oldName, newName).mailrooms[0].shelves).toEqual(expectedShelves);
});

test.each(['A2', 'a2'])('a listed shelf cannot take the name %s of another', newName => {
  expect(() => renameShelf(buildOwner(['A1', 'A2']), 'A1', newName)).toThrow(
    expect.objectContaining({code: 'shelf_exists', parameters: {name: 'A2'}}),
  );
});

test('a repeated rename changes nothing', () => {
  const owner = renameShelf(buildOwner(['A1']), 'A1', 'B2');

  expect(renameShelf(owner, 'A1', 'B2')).toEqual(owner);
});

test('a rename does not apply in another mailroom', () => {
  expect(resolveShelf(renameShelf(buildOwner(['A1']), 'A1', 'B2'), 'north', 'A1')).toBe('A1');
});

test.each([
  ['has been listed again', ['B2', 'A1']],
  ['has lost its successor', []],
])('an old name that %s resolves to itself', (_description, shelves) => {
  const {shelfRenames} = renameShelf(buildOwner(['A1']), 'A1', 'B2');

  expect(resolveShelf({...buildOwner(shelves), shelfRenames}, 'main', 'A1')).toBe('A1');
});

test('after any renames, a name resolves to the shelf that last had it', () => {
  const renames = fc.array(fc.tuple(fc.nat(2), fc.constantFrom('A', 'B', 'C', 'D', 'E', 'F')), {maxLength: 12});
  fc.assert(
    fc.property(renames, steps => {
      let owner = buildOwner(['A', 'B', 'C']);
      const shelfIndexByName = new Map(Object.entries({A: 0, B: 1, C: 2}));
      for (const [index, newName] of steps) {
        const {shelves} = owner.mailrooms[0];
        if (shelves.includes(newName)) continue;
        owner = renameShelf(owner, shelves[index], newName);
        shelfIndexByName.set(newName, index);
      }

      for (const [name, index] of shelfIndexByName) {
        expect(resolveShelf(owner, 'main', name)).toBe(owner.mailrooms[0].shelves[index]);
      }
    }),
    {seed: 17},
  );
});
