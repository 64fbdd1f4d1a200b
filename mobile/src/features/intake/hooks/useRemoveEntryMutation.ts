import {changeItemsCallable} from '@postnook/domain/items/callables';
import {useMutation} from '@tanstack/react-query';
import {useRuntime} from '@app/hooks/contexts';
import {showErrorToast} from '@app/utils/toast';

/** Removes a package by its id, from the capture queue while it is there, and from the server afterwards. */
export function useRemoveEntryMutation() {
  const {backend, captureQueue, services} = useRuntime();
  return useMutation({
    async mutationFn(id: string) {
      if (captureQueue.store.getState().captures.some(capture => capture.id === id))
        return captureQueue.discardCapture(id);
      await backend.call(changeItemsCallable, {
        changeId: services.createId(),
        itemIds: [id],
        change: {action: 'remove'},
      });
    },
    onError: showErrorToast,
  });
}
