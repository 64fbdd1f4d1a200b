import type {LiveSource, Scope} from '@app/firebase/documents';
import type {AppQueryKey} from './queryKeys';
import {useMailroomFilter} from './useCurrentMailroom';
import {useLiveQuery} from './useLiveQuery';

/** With one mailroom the key is unchanged, which keeps the results that an earlier release saved. */
export function getMailroomQueryKey(queryKey: AppQueryKey, mailroomId: string | null): AppQueryKey {
  return mailroomId ? [...queryKey, {mailroomId}] : queryKey;
}

/** A `useLiveQuery` whose scope is limited to the current mailroom. */
export function useLiveMailroomQuery<Data>(
  queryKey: AppQueryKey,
  getSource: (scope: Scope) => LiveSource<Data>,
  options?: Parameters<typeof useLiveQuery>[2],
) {
  const mailroomId = useMailroomFilter();
  return useLiveQuery(getMailroomQueryKey(queryKey, mailroomId), scope => getSource({...scope, mailroomId}), options);
}
