import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {act, renderHook} from '@testing-library/react-native';
import {RuntimeContext} from './contexts';
import {useIdempotentMutation} from './useIdempotentMutation';

/** Sends each request in turn, of which those named "fail…" fail, and returns their retry ids. */
async function getRetryIds(requests, options = {}) {
  const retryIds = [];
  let idCount = 0;
  const runtime = {services: {createId: () => `id-${++idCount}`}};
  const queryClient = new QueryClient({defaultOptions: {mutations: {gcTime: Infinity}}});
  async function mutationFn(request, retryId) {
    retryIds.push(retryId);
    if (request.startsWith('fail')) throw new Error('Lost response');
  }
  const {result} = renderHook(() => useIdempotentMutation({mutationFn, onError: () => {}, ...options}), {
    wrapper: ({children}) => (
      <RuntimeContext value={runtime}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </RuntimeContext>
    ),
  });
  for (const request of requests) await act(() => result.current.mutateAsync(request).catch(() => {}));
  return retryIds;
}

test('a retry of a failed request keeps its id', async () => {
  expect(await getRetryIds(['fail', 'fail'])).toEqual(['id-1', 'id-1']);
});

test('a repeat after a success gets a new id', async () => {
  expect(await getRetryIds(['succeed', 'succeed'])).toEqual(['id-1', 'id-2']);
});

test('a return to an earlier failed request gets a new id, since the one between may have been applied', async () => {
  expect(await getRetryIds(['fail A', 'fail B', 'fail A'])).toEqual(['id-1', 'id-2', 'id-3']);
});

test('a single record keeps its id when its values change', async () => {
  expect(await getRetryIds(['fail A', 'succeed B'], {isSingleRecord: true})).toEqual(['id-1', 'id-1']);
});
