import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useRuntime, useServices} from '@app/hooks/contexts';
import {createImportJob, type ImportJob, type ImportRequest} from '@app/services/rosterImport';

export function useImportMutation() {
  const {backend} = useRuntime();
  const {createId} = useServices();
  const [savedCount, setSavedCount] = useState(0);
  const mutation = useMutation({mutationFn: (job: ImportJob) => job.run(setSavedCount), gcTime: 0});
  const job = mutation.variables;

  function startImport(request: Omit<ImportRequest, 'importId'>): void {
    setSavedCount(0);
    mutation.mutate(createImportJob(backend, {...request, importId: createId()}));
  }

  return {
    ...mutation,
    progress: {savedCount, totalCount: job?.totalCount ?? 0},
    startImport,
    resumeImport: () => job && mutation.mutate(job),
  };
}
