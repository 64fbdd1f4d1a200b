import {expect, test} from 'vitest';
import {buildItem} from '../items/item';
import {getRecipientIndex} from '../typeAhead/recipientIndex';
import {buildRecipient} from './recipient';
import {findMovedOutAddressee, getAwayUntil} from './recipientStatus';

const createRecipient = (id, fields = {}) =>
  buildRecipient({id, orgId: 'org', name: 'Ana Ruiz', email: null, updatedAt: 0, ...fields});
const createItem = fields =>
  buildItem({id: 'item', orgId: 'org', direction: 'inbound', createdBy: 'jo', receivedAt: 0, ...fields});

const ROSTER = new Map(
  [
    createRecipient('current'),
    createRecipient('archived', {archived: true}),
    createRecipient('guest', {isGuest: true}),
    createRecipient('merged', {archived: true, mergedIntoId: 'current'}),
  ].map(recipient => [recipient.id, recipient]),
);

test('the type-ahead index leaves out guests and merged records', () => {
  const ids = getRecipientIndex(ROSTER).map(({recipient}) => recipient.id);

  expect(ids.sort()).toEqual(['archived', 'current']);
});

test('an absence includes its last moment and ends after it', () => {
  const recipient = createRecipient('ana', {awayUntil: 1000});

  expect([getAwayUntil(recipient, 1000), getAwayUntil(recipient, 1001)]).toEqual([1000, null]);
});

test.each([
  ['an item of an archived recipient', {status: 'held', recipientId: 'archived'}, 'archived'],
  ['a label that names them', {suggestions: [{recipientId: 'archived', score: 1}]}, 'archived'],
  ['a label that only resembles them', {suggestions: [{recipientId: 'archived', score: 0.6}]}, undefined],
  ['an item of a current recipient', {status: 'held', recipientId: 'current'}, undefined],
  ['an item that a merge has yet to move', {status: 'held', recipientId: 'merged'}, undefined],
  ['a closed item', {status: 'forwarded', recipientId: 'archived'}, undefined],
])('finds the moved-out addressee of %s', (_description, fields, expectedId) => {
  expect(findMovedOutAddressee(createItem(fields), ROSTER)?.id).toBe(expectedId);
});
