import {serializeQueryCache} from './queryCache';

function buildQuery(name, dataUpdatedAt, meta?) {
  return {queryKey: [name], meta, state: {dataUpdatedAt, data: 'x'.repeat(400_000)}};
}

test('a full cache keeps the essential and the newest queries', () => {
  const queries = [buildQuery('old', 2), buildQuery('essential', 1, {isEssential: true}), buildQuery('new', 3)];

  const saved = JSON.parse(serializeQueryCache({clientState: {queries, mutations: []}}));

  expect(saved.clientState.queries.map(query => query.queryKey[0])).toEqual(['essential', 'new']);
});
