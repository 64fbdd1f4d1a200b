import {useContext} from 'react';
import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';
import type {Capture, CaptureDetails} from '@app/store/captureQueueStore';
import {ScopeContext, useMembership, useRuntime} from './contexts';
import {useCurrentMailroom} from './useCurrentMailroom';

export type CaptureTarget = Pick<Capture, 'direction' | 'batchId' | 'location'>;

/** The queued captures of the signed-in organisation, oldest first. Without one, those of every organisation. */
export function useCaptures(): Capture[] {
  const orgId = useContext(ScopeContext)?.orgId;
  return useStore(
    useRuntime().captureQueue.store,
    useShallow(({captures}) => captures.filter(capture => (!orgId || capture.orgId === orgId) && !capture.isDiscarded)),
  );
}

export function useCaptureActions() {
  const {captureQueue, packageNumbers, services} = useRuntime();
  const {staffUser} = useMembership();
  const mailroomId = useCurrentMailroom().id;

  function buildCaptureDetails(target: CaptureTarget, takenAt = Date.now()): CaptureDetails {
    return {...target, id: services.createId(), orgId: staffUser.orgId, mailroomId, takenBy: staffUser.id, takenAt};
  }

  return {
    buildCaptureDetails,
    /** Shrinks the photo at `uri` and queues it. Returns the id that its item will have. */
    async queuePhoto(uri: string, target: CaptureTarget, shot?: Pick<Capture, 'id' | 'barcodes'>): Promise<string> {
      const details = {...buildCaptureDetails(target), ...shot};
      const jpegBytes = await services.photos.shrinkPhoto(uri);
      const leasedNumber = target.direction === 'inbound' ? await packageNumbers.takeNumber() : null;
      await captureQueue.addCapture({...details, leasedNumber}, jpegBytes);
      return details.id;
    },
    retryCapture: (id: string) => captureQueue.retryCapture(id, services.createId()),
    discardCapture: captureQueue.discardCapture,
  };
}
