import fc from 'fast-check';
import {expect, test} from 'vitest';
import {buildItem} from '../items/item';
import {findOriginalItem} from './duplicates';

function buildCopy(id, fields = {}) {
  const defaults = {orgId: 'harlow', direction: 'inbound', createdBy: 'jo', receivedAt: 1, trackingNumber: 'TBA1'};
  return buildItem({id, ...defaults, ...fields});
}

const getFlaggedIds = (...items) => items.filter(item => findOriginalItem(item, items)).map(item => item.id);

test.each([
  ['the later of two is flagged', {}, {}, ['later']],
  ['none is flagged once the first is removed', {status: 'voided'}, {}, []],
  ['an outbound item does not flag an inbound one', {direction: 'outbound'}, {}, []],
  ['a kept copy is not flagged', {}, {keptTrackingNumber: 'TBA1'}, []],
  ['keeping a copy under another number does not count', {}, {keptTrackingNumber: 'TBA2'}, ['later']],
  ['a late upload is flagged when the other is already notified', {}, {notifiedAt: 3}, ['earlier']],
  ['notifying a kept copy does not flag its original', {}, {notifiedAt: 3, keptTrackingNumber: 'TBA1'}, []],
])('%s', (_description, earlierFields, laterFields, expectedIds) => {
  const items = [buildCopy('earlier', earlierFields), buildCopy('later', {receivedAt: 2, ...laterFields})];

  expect(getFlaggedIds(...items)).toEqual(expectedIds);
});

test('of any number of undecided copies, exactly one is not flagged', () => {
  const fields = fc.record({receivedAt: fc.integer({min: 1, max: 3}), notifiedAt: fc.constantFrom(null, 5)});
  fc.assert(
    fc.property(fc.array(fields, {minLength: 1}), copies => {
      const items = copies.map((copyFields, index) => buildCopy(`item-${index}`, copyFields));
      expect(getFlaggedIds(...items)).toHaveLength(items.length - 1);
    }),
    {seed: 1},
  );
});
