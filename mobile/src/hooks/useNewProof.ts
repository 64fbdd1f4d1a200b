import {useState} from 'react';
import {watchPickupProof} from '@app/repositories/itemHistory';
import {useServices} from './contexts';
import {queryKeys} from './queryKeys';
import {useLiveQuery} from './useLiveQuery';

/**
 * Gives every attempt at one pickup or handover the same `proofId`, so a retry cannot make a second proof. From the
 * first attempt on it listens for `storedProof`, which also exists when the response is lost.
 */
export function useNewProof() {
  const {createId} = useServices();
  const [proofId] = useState(() => createId());
  const [isAttempted, setIsAttempted] = useState(false);
  const {data: storedProof} = useLiveQuery(
    queryKeys.pickups.proof(proofId),
    scope => watchPickupProof(scope, proofId),
    {enabled: isAttempted, meta: {isPersisted: false}},
  );
  return {proofId, storedProof, markAttempted: () => setIsAttempted(true)};
}
