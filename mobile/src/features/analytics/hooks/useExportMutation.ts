import type {ExportCursor} from '@postnook/domain/analytics/callables';
import type {ExportFormat} from '@postnook/domain/analytics/exportFile';
import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useRuntime} from '@app/hooks/contexts';
import {useUnmountSignal} from '@app/hooks/useUnmountSignal';
import type {Backend} from '@app/services/backend';
import {showErrorToast, showToast} from '@app/utils/toast';
import {downloadExport, type ExportPart} from '../downloadExport';

export type FetchExport = (backend: Backend, format: ExportFormat, cursor: ExportCursor | null) => Promise<ExportPart>;

/** Fetches the file and opens the share sheet. Unmounting the caller cancels it. */
export function useExportMutation(fetchExport: FetchExport) {
  const {t} = useTranslation();
  const {backend, services} = useRuntime();
  const createUnmountSignal = useUnmountSignal();
  const [progress, setProgress] = useState<ExportCursor | null>(null);

  async function shareExport(format: ExportFormat) {
    const signal = createUnmountSignal();
    const file = await downloadExport(cursor => {
      setProgress(cursor);
      return fetchExport(backend, format, cursor);
    }, signal);
    if (signal.aborted) return;
    if (file) await services.documents.shareFile(file.name, file.bytes, format);
    else showToast('info', t('analytics.export.empty'));
  }

  const mutation = useMutation({mutationFn: shareExport, onError: showErrorToast, onSettled: () => setProgress(null)});
  return {...mutation, progress};
}
