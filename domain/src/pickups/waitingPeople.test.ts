import {expect, test} from 'vitest';
import {listWaitingFirst} from './waitingPeople';

const [ANA, BEN, CAI, DAN] = [{id: 'ana'}, {id: 'ben'}, {id: 'cai'}, {id: 'dan'}];

test('moves people with items to the front, and keeps the order within both groups', () => {
  const people = listWaitingFirst([ANA, BEN, CAI, DAN], [{recipientId: 'dan'}, {recipientId: 'ben'}]);

  expect(people.map(({recipient}) => recipient.id)).toEqual(['ben', 'dan', 'ana', 'cai']);
});

test('counts every item, and names each shelf once', () => {
  const items = ['B2', 'A1', 'B2', null].map(location => ({recipientId: 'ana', location}));

  expect(listWaitingFirst([ANA], items)).toEqual([{recipient: ANA, itemCount: 4, shelves: ['A1', 'B2']}]);
});
