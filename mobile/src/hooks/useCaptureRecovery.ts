import {useEffect} from 'react';
import {useStore} from 'zustand';
import {i18n} from '@app/i18n';
import {getErrorMessage} from '@app/i18n/getErrorMessage';
import {showToast} from '@app/utils/toast';
import {useRuntime} from './contexts';

export function showSkippedPhotosToast(errors: unknown[]): void {
  if (errors.length === 0) return;
  showToast('error', i18n.t('intake.scan.librarySkipped', {count: errors.length}), getErrorMessage(errors[0]));
}

/** Finishes a library import that an earlier launch began, and reports the photos that cannot be uploaded. */
export function useCaptureRecovery(): void {
  const {captureQueue, importPhotos, services} = useRuntime();
  const hasUnreadableCaptures = useStore(captureQueue.store, state => state.hasUnreadableCaptures);

  useEffect(() => {
    importPhotos([]).then(showSkippedPhotosToast, services.reportError);
  }, [importPhotos, services]);

  useEffect(() => {
    if (hasUnreadableCaptures)
      showToast('error', i18n.t('intake.queue.unreadable'), i18n.t('intake.queue.unreadableHint'));
  }, [hasUnreadableCaptures]);
}
