import {hasErrorCode} from '@postnook/domain/shared/errors';
import {QueryClient} from '@tanstack/react-query';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // Unused results stay for offline use; `removeExcessQueries` limits them.
        gcTime: Infinity,
        retry: (failureCount, error) => failureCount < 1 && hasErrorCode(error, 'unknown'),
      },
      // Offline, a change fails at once. It is never held back to run later against a changed item.
      mutations: {networkMode: 'always', gcTime: 0},
    },
  });
}
