import {exportItemsCallable, type ExportCursor} from '@postnook/domain/analytics/callables';
import type {CallableResponse} from '@postnook/domain/shared/callable';
import {addCalendarDays, getCalendarDate} from '@postnook/domain/shared/time';
import {useMutation} from '@tanstack/react-query';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useMembership, useRuntime} from '@app/hooks/contexts';
import {showErrorToast, showToast} from '@app/utils/toast';

/** Fetches the CSV file page by page and opens the share sheet. Unmounting the caller cancels it. */
export function useExportMutation(dayCount: number) {
  const {t} = useTranslation();
  const {backend, services} = useRuntime();
  const {timeZone} = useMembership().organisation;
  const [fetchedRowCount, setFetchedRowCount] = useState(0);
  const abortControllerRef = useRef<AbortController>(null);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function exportPeriod() {
    const abortController = new AbortController();
    abortControllerRef.current = abortController;
    const lastDate = getCalendarDate(Date.now(), timeZone);
    const firstDate = addCalendarDays(lastDate, 1 - dayCount);
    const pages: string[] = [];
    let rowCount = 0;
    let cursor: ExportCursor | null = null;
    do {
      setFetchedRowCount(rowCount);
      const page: CallableResponse<typeof exportItemsCallable> = await backend.call(exportItemsCallable, {
        firstDate,
        lastDate,
        cursor,
      });
      if (abortController.signal.aborted) return;
      pages.push(page.csv);
      rowCount += page.rowCount;
      cursor = page.nextCursor;
    } while (cursor);

    if (rowCount === 0) showToast('info', t('analytics.export.empty'));
    else await services.documents.shareCsvFile(`postnook-packages-${firstDate}-to-${lastDate}.csv`, pages.join(''));
  }

  const {mutate, isPending} = useMutation({mutationFn: exportPeriod, onError: showErrorToast});
  return {mutate, isPending, fetchedRowCount};
}
