import {expect, test} from 'vitest';
import {listWaitingFirst} from './waitingPeople';

const [ANA, BEN, CAI, DAN] = [{id: 'ana'}, {id: 'ben'}, {id: 'cai'}, {id: 'dan'}];

function buildItem(recipientId, fields = {}) {
  return {recipientId, mailroomId: 'main', transfer: null, ...fields};
}

test('moves people with items to the front, and keeps the order within both groups', () => {
  const people = listWaitingFirst([ANA, BEN, CAI, DAN], [buildItem('dan'), buildItem('ben')], null);

  expect(people.map(({recipient}) => recipient.id)).toEqual(['ben', 'dan', 'ana', 'cai']);
});

test('counts every item, and names each shelf once', () => {
  const items = ['B2', 'A1', 'B2', null].map(location => buildItem('ana', {location}));

  expect(listWaitingFirst([ANA], items, null)).toEqual([
    {recipient: ANA, itemCount: 4, shelves: ['A1', 'B2'], remoteItems: []},
  ]);
});

test('people whose items are all in another mailroom come second, with none counted here', () => {
  const people = listWaitingFirst([ANA, BEN, CAI], [buildItem('ben', {mailroomId: 'north'}), buildItem('cai')], 'main');

  expect(people).toMatchObject([
    {recipient: CAI, itemCount: 1},
    {recipient: BEN, itemCount: 0, remoteItems: [{mailroomId: 'north'}]},
    {recipient: ANA},
  ]);
});
