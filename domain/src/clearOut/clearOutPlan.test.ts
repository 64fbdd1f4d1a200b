import fc from 'fast-check';
import {expect, test} from 'vitest';
import {buildItem} from '../items/item';
import {applyChunkResults, chunkPlan} from './clearOutPlan';

function buildPlan(recipientIds) {
  const items = recipientIds.map((recipientId, index) =>
    buildItem({id: `${index}`, orgId: 'o', direction: 'inbound', createdBy: 'jo', receivedAt: 0, recipientId}),
  );
  return {step: {action: 'discard', includesUnreachable: true}, items, exclusions: []};
}

test('every item is in exactly one chunk, and no chunk exceeds the size', () => {
  const property = fc.property(fc.array(fc.constantFrom('ana', 'leo', 'zoe', null)), recipientIds => {
    const plan = buildPlan(recipientIds);

    const chunks = chunkPlan(plan, 3);

    expect(chunks.flatMap(chunk => chunk.map(({id}) => id)).sort()).toEqual(plan.items.map(({id}) => id).sort());
    expect(chunks.filter(chunk => chunk.length > 3)).toEqual([]);
  });
  fc.assert(property, {seed: 1});
});

test('a recipient’s items share a chunk', () => {
  const chunks = chunkPlan(buildPlan(['ana', 'leo', 'ana', 'leo']), 3);

  expect(chunks.map(chunk => chunk.map(({id}) => id))).toEqual([
    ['0', '2'],
    ['1', '3'],
  ]);
});

test('an item that the server left out moves to the exclusions', () => {
  const results = [{exclusions: [{itemId: '1', reason: 'collected'}], noticeCount: 0}];

  expect(applyChunkResults(buildPlan(['ana', 'leo']), results)).toMatchObject({
    items: [{id: '0'}],
    exclusions: [{item: {id: '1'}, reason: 'collected'}],
  });
});
