import {
  MAX_EXPORT_ENTRY_COUNT,
  renderExportEntriesCallable,
  startRecipientExportCallable,
} from '@postnook/domain/erasure/callables';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import {splitWords} from '@postnook/domain/text/normalize';
import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useRuntime} from '@app/hooks/contexts';
import {useUnmountSignal} from '@app/hooks/useUnmountSignal';
import {showErrorToast} from '@app/utils/toast';

const MAX_FILE_NAME_WORD_COUNT = 4;

/** Writes a person's export to a file, a few entries at a time, and shares it. Unmounting the caller cancels it. */
export function useRecipientExportMutation({id: recipientId, name}: Recipient) {
  const {backend, services} = useRuntime();
  const [progress, setProgress] = useState({completedCount: 0, totalCount: 0});
  const createUnmountSignal = useUnmountSignal();

  async function exportRecipient(): Promise<void> {
    const signal = createUnmountSignal();
    setProgress({completedCount: 0, totalCount: 0});
    const {openingHtml, entries, closingHtml} = await backend.call(startRecipientExportCallable, {recipientId});
    if (signal.aborted) return;
    const fileName = ['postnook', ...splitWords(name).slice(0, MAX_FILE_NAME_WORD_COUNT)].join('-');
    const file = await services.documents.createHtmlFile(`${fileName}.html`);
    file.append(openingHtml);

    for (let completedCount = 0; completedCount < entries.length;) {
      setProgress({completedCount, totalCount: entries.length});
      const {html, renderedCount} = await backend.call(renderExportEntriesCallable, {
        recipientId,
        entries: entries.slice(completedCount, completedCount + MAX_EXPORT_ENTRY_COUNT),
      });
      if (signal.aborted) return;
      file.append(html);
      completedCount += renderedCount;
    }
    file.append(closingHtml);
    await file.share();
  }

  const {mutate, isPending} = useMutation({mutationFn: exportRecipient, onError: showErrorToast});
  return {mutate, isPending, progress};
}
