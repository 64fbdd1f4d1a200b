import {clearOutItemsCallable, type ChunkResult} from '@postnook/domain/clearOut/callables';
import {applyChunkResults, chunkPlan, type ClearOutPlan} from '@postnook/domain/clearOut/clearOutPlan';
import {useMutation} from '@tanstack/react-query';
import {sumBy} from 'es-toolkit/math';
import {useState} from 'react';
import {useRuntime} from '@app/hooks/contexts';
import {showErrorToast} from '@app/utils/toast';

/**
 * Applies one confirmed plan, a chunk after another, and stops at the first error. `resume` repeats the chunk that
 * failed under the same ids, so one whose response was lost is counted and not applied again.
 */
export function useClearOutRun() {
  const {backend, services} = useRuntime();
  const [clearOutId] = useState(() => services.createId());
  const [results, setResults] = useState<ChunkResult[]>([]);

  const {mutate, variables, isError, isSuccess} = useMutation({
    async mutationFn({plan, firstChunkIndex}: {plan: ClearOutPlan; firstChunkIndex: number}) {
      for (const [chunkIndex, items] of [...chunkPlan(plan).entries()].slice(firstChunkIndex)) {
        const result = await backend.call(clearOutItemsCallable, {clearOutId, chunkIndex, items, step: plan.step});
        setResults(previous => [...previous.slice(0, chunkIndex), result]);
      }
    },
    onError: showErrorToast,
  });

  const plan = variables?.plan;
  return {
    startRun: (confirmedPlan: ClearOutPlan) => mutate({plan: confirmedPlan, firstChunkIndex: 0}),
    run: plan && {
      isInterrupted: isError,
      completedCount: chunkPlan(plan).slice(0, results.length).flat().length,
      totalCount: plan.items.length,
      appliedPlan: isSuccess ? applyChunkResults(plan, results) : null,
      emailGroup: {groupId: clearOutId, emailCount: sumBy(results, result => result.noticeCount)},
      resume: () => mutate({plan, firstChunkIndex: results.length}),
    },
  };
}

export type ClearOutRun = NonNullable<ReturnType<typeof useClearOutRun>['run']>;
