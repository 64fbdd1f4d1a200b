import {countOpenItemsCallable} from '@postnook/domain/rosterImport/callables';
import {useMutation} from '@tanstack/react-query';
import {useRuntime} from '@app/hooks/contexts';
import {showErrorToast} from '@app/utils/toast';

/** A mutation, because the counts are fetched once for each confirmation and must never come from a cache. */
export function useOpenItemCountsMutation() {
  const {backend} = useRuntime();
  return useMutation({
    mutationFn: async () => (await backend.call(countOpenItemsCallable, {})).itemCountsByRecipientId,
    onError: showErrorToast,
  });
}
