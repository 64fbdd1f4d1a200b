import {useContext} from 'react';
import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';
import type {Capture} from '@app/store/captureQueueStore';
import {ScopeContext, useMembership, useRuntime} from './contexts';

/** The queued captures of the signed-in organisation, oldest first. Without one, those of every organisation. */
export function useCaptures(): Capture[] {
  const orgId = useContext(ScopeContext)?.orgId;
  return useStore(
    useRuntime().captureQueue.store,
    useShallow(({captures}) => captures.filter(capture => (!orgId || capture.orgId === orgId) && !capture.isDiscarded)),
  );
}

export function useCaptureActions() {
  const {captureQueue, services} = useRuntime();
  const {staffUser} = useMembership();

  return {
    /** Shrinks the photo at `uri` and queues it. Returns the id that its item will have. */
    async queuePhoto(uri: string, details: Pick<Capture, 'direction' | 'batchId' | 'location'>): Promise<string> {
      const capture = {
        ...details,
        id: services.createId(),
        orgId: staffUser.orgId,
        takenBy: staffUser.id,
        takenAt: Date.now(),
      };
      await captureQueue.addCapture(capture, await services.photos.shrinkPhoto(uri));
      return capture.id;
    },
    retryCapture: (id: string) => captureQueue.retryCapture(id, services.createId()),
    discardCapture: captureQueue.discardCapture,
  };
}
