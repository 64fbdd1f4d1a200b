import {recordCourierHandoverCallable} from '@postnook/domain/outbound/callables';
import {useMutation} from '@tanstack/react-query';
import {toByteArray} from 'base64-js';
import type {Evidence} from '@app/features/pickup/hooks/useProofDraft';
import {useRuntime} from '@app/hooks/contexts';
import {useNewProof} from '@app/hooks/useNewProof';
import {showErrorToast} from '@app/utils/toast';

interface Handover {
  itemIds: string[];
  courierName: string;
  evidence: Evidence;
}

/** Records one handover, however many attempts that takes. */
export function useHandoverMutation() {
  const {backend, services} = useRuntime();
  const {proofId, storedProof, markAttempted} = useNewProof();

  const {mutate, data, isPending} = useMutation({
    async mutationFn({evidence: {method, key, base64, mime}, ...handover}: Handover) {
      await backend.runRequest(() => services.mediaStore.put(key, toByteArray(base64), mime));
      return backend.call(recordCourierHandoverCallable, {...handover, proofId, proof: {method, evidenceKey: key}});
    },
    onMutate: markAttempted,
    onError: showErrorToast,
  });

  return {recordHandover: mutate, isPending, storedProof: data ?? storedProof};
}
