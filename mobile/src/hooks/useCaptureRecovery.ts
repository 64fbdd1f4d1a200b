import {useEffect} from 'react';
import {useStore} from 'zustand';
import {i18n} from '@app/i18n';
import {getErrorMessage} from '@app/i18n/getErrorMessage';
import {showToast} from '@app/utils/toast';
import {useMembership, useRuntime} from './contexts';
import {useCurrentMailroom} from './useCurrentMailroom';

export function showSkippedPhotosToast(errors: unknown[]): void {
  if (errors.length === 0) return;
  showToast('error', i18n.t('intake.scan.librarySkipped', {count: errors.length}), getErrorMessage(errors[0]));
}

/** Queues the photos that an unreadable queue or an interrupted library import left, and reports what failed. */
export function useCaptureRecovery(): void {
  const {id: staffId, orgId} = useMembership().staffUser;
  const mailroomId = useCurrentMailroom().id;
  const {captureQueue, recoverPhotos, importPhotos, services} = useRuntime();
  const hasUnreadableCaptures = useStore(captureQueue.store, state => state.hasUnreadableCaptures);

  useEffect(() => {
    const {createId, reportError} = services;
    // The import starts second, because recovery would take a file whose entry is still being written.
    recoverPhotos({
      orgId,
      takenBy: staffId,
      takenAt: Date.now(),
      direction: 'inbound',
      batchId: createId(),
      mailroomId,
      location: null,
    })
      .catch(reportError)
      .then(() => importPhotos([]))
      .then(showSkippedPhotosToast, reportError);
  }, [recoverPhotos, importPhotos, services, orgId, staffId, mailroomId]);

  useEffect(() => {
    if (hasUnreadableCaptures)
      showToast('error', i18n.t('intake.queue.unreadable'), i18n.t('intake.queue.unreadableHint'));
  }, [hasUnreadableCaptures]);
}
