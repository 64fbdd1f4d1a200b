import {changeItemsCallable} from '@postnook/domain/items/callables';
import {useRuntime} from '@app/hooks/contexts';
import {useIdempotentMutation} from '@app/hooks/useIdempotentMutation';

/** Removes a package by its id, from the capture queue while it is there, and from the server afterwards. */
export function useRemoveEntryMutation() {
  const {backend, captureQueue} = useRuntime();
  return useIdempotentMutation({
    async mutationFn(id: string, changeId) {
      if (captureQueue.store.getState().captures.some(capture => capture.id === id))
        return captureQueue.discardCapture(id);
      await backend.call(changeItemsCallable, {
        changeId,
        itemIds: [id],
        change: {action: 'remove'},
      });
    },
  });
}
