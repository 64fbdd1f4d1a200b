import {DAY_MS} from '@postnook/domain/shared/time';
import {QueryClient} from '@tanstack/react-query';
import {removeExcessQueries, serializeQueryCache} from './queryCache';

function buildQuery(name, dataUpdatedAt, meta?) {
  return {queryKey: [name], meta, state: {dataUpdatedAt, data: 'x'.repeat(400_000)}};
}

test('a full cache keeps the essential and the newest queries', () => {
  const queries = [buildQuery('old', 2), buildQuery('essential', 1, {isEssential: true}), buildQuery('new', 3)];

  const saved = JSON.parse(serializeQueryCache({clientState: {queries, mutations: []}}));

  expect(saved.clientState.queries.map(query => query.queryKey[0])).toEqual(['essential', 'new']);
});

test('a query that is over 30 days old is saved only if it is essential', () => {
  const queries = [buildQuery('old', 0), buildQuery('essential', 0, {isEssential: true})];

  const saved = JSON.parse(serializeQueryCache({timestamp: 31 * DAY_MS, clientState: {queries, mutations: []}}));

  expect(saved.clientState.queries.map(query => query.queryKey[0])).toEqual(['essential']);
});

test('only the newest 500 unused queries stay in memory', () => {
  const queryClient = new QueryClient({defaultOptions: {queries: {gcTime: Infinity}}});
  for (let index = 1; index <= 502; index++) queryClient.setQueryData(['item', index], 'data', {updatedAt: index});

  removeExcessQueries(queryClient.getQueryCache());

  expect([1, 2, 3].map(index => queryClient.getQueryData(['item', index]))).toEqual([undefined, undefined, 'data']);
});
