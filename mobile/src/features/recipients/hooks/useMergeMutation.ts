import {mergeRecipientsCallable} from '@postnook/domain/merge/callables';
import {useMutation} from '@tanstack/react-query';
import {useRuntime} from '@app/hooks/contexts';
import {showErrorToast} from '@app/utils/toast';

/** Calls `mergeRecipients` until the whole history has moved. The server finishes a merge that this abandons. */
export function useMergeMutation() {
  const {backend} = useRuntime();
  return useMutation({
    async mutationFn(request: {keptId: string; mergedId: string}) {
      let isComplete = false;
      while (!isComplete) ({isComplete} = await backend.call(mergeRecipientsCallable, request));
    },
    onError: showErrorToast,
  });
}
