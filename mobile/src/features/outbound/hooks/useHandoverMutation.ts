import {recordCourierHandoverCallable} from '@postnook/domain/outbound/callables';
import {useMutation} from '@tanstack/react-query';
import {toByteArray} from 'base64-js';
import {useState} from 'react';
import type {Evidence} from '@app/features/pickup/hooks/useProofDraft';
import {useRuntime} from '@app/hooks/contexts';
import {queryKeys} from '@app/hooks/queryKeys';
import {useLiveQuery} from '@app/hooks/useLiveQuery';
import {watchPickupProof} from '@app/repositories/itemHistory';
import {showErrorToast} from '@app/utils/toast';

interface Handover {
  itemIds: string[];
  courierName: string;
  evidence: Evidence;
}

/** Records one handover. Every attempt has the same proof id, so a retry after a timeout cannot make a second proof. */
export function useHandoverMutation() {
  const {backend, services} = useRuntime();
  const [proofId] = useState(() => services.createId());

  const {mutate, data, isIdle, isPending} = useMutation({
    async mutationFn({evidence: {method, key, base64, mime}, ...handover}: Handover) {
      await backend.run(() => services.mediaStore.put(key, toByteArray(base64), mime));
      return backend.call(recordCourierHandoverCallable, {...handover, proofId, proof: {method, evidenceKey: key}});
    },
    onError: showErrorToast,
  });

  // The proof also exists when the response is lost.
  const proofQuery = useLiveQuery(queryKeys.pickups.proof(proofId), scope => watchPickupProof(scope, proofId), {
    enabled: !isIdle,
    meta: {isPersisted: false},
  });

  return {recordHandover: mutate, isPending, storedProof: data ?? proofQuery.data};
}
