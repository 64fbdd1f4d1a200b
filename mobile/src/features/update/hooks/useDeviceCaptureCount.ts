import {useStore} from 'zustand';
import {useRuntime} from '@app/hooks/contexts';

/** Counts the queued photos of every organisation, since deleting the app would lose them all. */
export function useDeviceCaptureCount(): number {
  return useStore(
    useRuntime().captureQueue.store,
    ({captures}) => captures.filter(capture => !capture.isDiscarded).length,
  );
}
