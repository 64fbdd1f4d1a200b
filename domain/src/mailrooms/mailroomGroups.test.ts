import fc from 'fast-check';
import {expect, test} from 'vitest';
import {buildMailroom} from './mailroom';
import {groupByMailroom, isItemInMailroom} from './mailroomGroups';

const organisation = {mailrooms: [buildMailroom({id: 'main'}), buildMailroom({id: 'north'})]};
const itemArbitrary = fc.record({mailroomId: fc.constantFrom('main', 'north'), transfer: fc.constantFrom(null, {})});

test('orders the groups as the mailrooms, with those in transit last', () => {
  const items = [
    {mailroomId: 'main', transfer: {}},
    {mailroomId: 'north', transfer: null},
    {mailroomId: 'main', transfer: null},
  ];

  expect(groupByMailroom(organisation, items).map(group => [group.mailroom.id, group.isInTransit])).toEqual([
    ['main', false],
    ['north', false],
    ['main', true],
  ]);
});

test('each item is in one group, which is in transit unless its mailroom can hand the item over', () => {
  const property = fc.property(fc.array(itemArbitrary), items => {
    const groups = groupByMailroom(organisation, items);
    for (const item of items) {
      expect(groups.filter(group => group.items.includes(item))).toMatchObject([
        {mailroom: {id: item.mailroomId}, isInTransit: !isItemInMailroom(item, item.mailroomId)},
      ]);
    }
  });

  fc.assert(property, {seed: 1});
});
