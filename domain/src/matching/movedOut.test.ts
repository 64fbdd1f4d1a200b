import {matchInRoster} from '@postnook/dev/testing/rosterMatching';
import {expect, test} from 'vitest';
import {createFieldSpans} from '../labels/nameSpan';

const MOVED_OUT = {id: 'moved-out', name: 'Ana Ruiz', unit: '4B', businessName: 'Lumen Labs', archived: true};

function matchLabelFields(values, otherRecipient) {
  const fields = Object.entries(values).map(([name, value]) => [name, {value, confidence: 0.95}]);
  return matchInRoster(createFieldSpans(Object.fromEntries(fields)), [otherRecipient, MOVED_OUT]);
}

test.each([
  ['a similar given name in the unit', {unitRaw: '4B'}, {name: 'Anna Ruiz', unit: '4B'}],
  ['a similar surname', {}, {name: 'Ana Ruis'}],
  ['a longer name', {}, {name: 'Ana Ruiz Torres'}],
  ['the next tenant', {unitRaw: '4B'}, {name: 'Alex Ruiz', unit: '4B'}],
  ['a namesake in another unit', {unitRaw: '4B'}, {name: 'Ana Ruiz', unit: '7C'}],
  [
    'the mail contact of their business',
    {businessNameRaw: 'Lumen Labs'},
    {name: 'Leo Park', businessName: 'Lumen Labs', isMailContact: true},
  ],
])('a label for someone who moved out suggests them first, and does not match %s', async (_title, values, other) => {
  const {recipientId, suggestions} = await matchLabelFields({recipientNameRaw: 'Ana Ruiz', ...values}, other);

  expect([recipientId, suggestions[0].recipientId]).toEqual([null, 'moved-out']);
});

test('an initial that fits someone who moved out does not match the next tenant', async () => {
  const match = await matchLabelFields({recipientNameRaw: 'A. Ruiz', unitRaw: '4B'}, {name: 'Alex Ruiz', unit: '4B'});

  expect(match.recipientId).toBeNull();
});
