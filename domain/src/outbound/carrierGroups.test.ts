import {expect, test} from 'vitest';
import {buildItem} from '../items/item';
import {groupByCarrier} from './carrierGroups';

const buildDraft = (id, carrier, recipientId = 'ana') =>
  buildItem({id, orgId: 'org', direction: 'outbound', createdBy: 'jo', receivedAt: 0, carrier, recipientId});

const listGroups = drafts => groupByCarrier(drafts).map(({carrier, items}) => [carrier, items.map(item => item.id)]);

test('groups the spellings of one carrier under the most frequent', () => {
  const drafts = [buildDraft('1', 'Fed Ex'), buildDraft('2', 'FedEx'), buildDraft('3', 'FedEx')];

  expect(listGroups(drafts)).toEqual([['FedEx', ['1', '2', '3']]]);
});

test('lists the drafts without a carrier last', () => {
  const drafts = [buildDraft('1', null), buildDraft('2', null), buildDraft('3', 'UPS')];

  expect(listGroups(drafts)).toEqual([
    ['UPS', ['3']],
    [null, ['1', '2']],
  ]);
});

test('leaves out a draft without a sender', () => {
  expect(listGroups([buildDraft('1', 'UPS', null)])).toEqual([]);
});
