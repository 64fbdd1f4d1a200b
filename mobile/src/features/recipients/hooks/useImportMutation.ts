import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useRuntime} from '@app/hooks/contexts';
import {saveRosterChanges, type ImportCounts, type RosterChanges} from '@app/services/rosterImport';

const ZERO_COUNTS: ImportCounts = {addedCount: 0, updatedCount: 0, archivedCount: 0, matchedCount: 0};

/** `progress` describes the current attempt; `counts` add up over the attempts of an interrupted import. */
export function useImportMutation() {
  const {backend} = useRuntime();
  const [progress, setProgress] = useState({savedCount: 0, totalCount: 0});
  const [counts, setCounts] = useState(ZERO_COUNTS);

  function recordBatch(batchSize: number, batchCounts: Partial<ImportCounts>): void {
    const batch = {...ZERO_COUNTS, ...batchCounts};
    setProgress(previous => ({...previous, savedCount: previous.savedCount + batchSize}));
    setCounts(previous => ({
      addedCount: previous.addedCount + batch.addedCount,
      updatedCount: previous.updatedCount + batch.updatedCount,
      archivedCount: previous.archivedCount + batch.archivedCount,
      matchedCount: previous.matchedCount + batch.matchedCount,
    }));
  }

  const mutation = useMutation({
    onMutate: ({rows, archivedIds}: RosterChanges) =>
      setProgress({savedCount: 0, totalCount: rows.length + archivedIds.length}),
    mutationFn: (changes: RosterChanges) => saveRosterChanges(backend, changes, recordBatch),
    gcTime: 0,
  });

  return {...mutation, progress, counts};
}
