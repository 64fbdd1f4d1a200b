import type {ExportFormat, ExportResponse} from '@postnook/domain/analytics/exportFile';
import {useMutation} from '@tanstack/react-query';
import {toByteArray} from 'base64-js';
import {useTranslation} from 'react-i18next';
import {useRuntime} from '@app/hooks/contexts';
import {useUnmountSignal} from '@app/hooks/useUnmountSignal';
import type {Backend} from '@app/services/backend';
import {showErrorToast, showToast} from '@app/utils/toast';

export type FetchExport = (backend: Backend, format: ExportFormat) => Promise<ExportResponse>;

/** Fetches the file and opens the share sheet. Unmounting the caller cancels it. */
export function useExportMutation(fetchExport: FetchExport) {
  const {t} = useTranslation();
  const {backend, services} = useRuntime();
  const createUnmountSignal = useUnmountSignal();

  async function shareExport(format: ExportFormat) {
    const signal = createUnmountSignal();
    const {file} = await fetchExport(backend, format);
    if (signal.aborted) return;
    if (file) await services.documents.shareFile(file.name, toByteArray(file.base64), format);
    else showToast('info', t('analytics.export.empty'));
  }

  return useMutation({mutationFn: shareExport, onError: showErrorToast});
}
