import {TWO_MAILROOMS} from '@postnook/dev/testing/mailrooms';
import {createTestMailroom} from '@postnook/dev/testing/testMailroom';
import {DEFAULT_ITEM_FILTER} from '@postnook/domain/items/itemFilter';
import {expect, test} from 'vitest';
import {countShelfItems} from './countShelfItems';

async function countItems(organisationFields, items, filter = {}) {
  const {call, addItem} = await createTestMailroom(organisationFields);
  await Promise.all(items.map(addItem));
  const {counts} = await call(countShelfItems, {mailroomId: 'main', filter: {...DEFAULT_ITEM_FILTER, ...filter}});
  return counts.map(({name, count}) => `${name} ${count}`);
}

test('counts the open items of listed shelves, of typed names and of no shelf', async () => {
  const items = [
    ...['B1', 'B1', '1st floor', 'A2', 'A3', 'Fridge', null].map(location => ({location})),
    {location: 'B1', direction: 'outbound'},
    {location: 'B1', status: 'picked_up'},
    {location: 'Attic', status: 'picked_up'},
  ];

  expect(await countItems({shelves: ['B1', 'A1']}, items)).toEqual([
    'B1 3',
    'A1 0',
    '1st floor 1',
    'A2 1',
    'A3 1',
    'Fridge 1',
    'null 1',
  ]);
});

test('counts what the rest of the filter matches', async () => {
  const items = [
    {location: 'A1'},
    {location: 'Fridge'},
    {location: 'A1', direction: 'outbound'},
    {location: 'Cage', direction: 'outbound'},
  ];

  expect(await countItems({shelves: ['A1']}, items, {direction: 'outbound'})).toEqual(['A1 1', 'Cage 1', 'null 0']);
});

test('leaves out another mailroom’s shelf of the same name', async () => {
  const items = [{location: 'A1'}, {location: 'A1', mailroomId: 'north'}, {location: 'N1', mailroomId: 'north'}];

  expect(await countItems(TWO_MAILROOMS, items)).toEqual(['A1 1', 'A2 0', 'B1 0', 'null 0']);
});

test('refuses a status whose count would grow with history', async () => {
  await expect(countItems({}, [], {status: 'all'})).rejects.toMatchObject({code: 'invalid_request'});
});
