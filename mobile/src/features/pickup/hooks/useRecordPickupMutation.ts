import type {Item} from '@postnook/domain/items/item';
import {MAX_PICKUP_ITEM_COUNT, recordPickupCallable, type ProofInput} from '@postnook/domain/pickups/callables';
import type {Collector} from '@postnook/domain/pickups/eligibility';
import type {PickupProof} from '@postnook/domain/pickups/pickupProof';
import {useMutation} from '@tanstack/react-query';
import {toByteArray} from 'base64-js';
import {useState} from 'react';
import {useRuntime} from '@app/hooks/contexts';
import {useNewProof} from '@app/hooks/useNewProof';
import {playHaptic} from '@app/utils/haptics';
import {showErrorToast} from '@app/utils/toast';
import type {CompleteProof} from './useProofDraft';

interface SubmittedPickup {
  collector: Collector;
  items: Item[];
  remoteItems: Item[];
  proof: CompleteProof;
}

export interface RecordedPickup {
  proof: PickupProof;
  items: Item[];
  /** What waits for the same people in other mailrooms, or is in transit. */
  remoteItems: Item[];
  /** True when an earlier attempt was stored, and the last one asked for something else. */
  isEarlierAttempt: boolean;
}

function describeRecordedPickup(proof: PickupProof, attempts: SubmittedPickup[]): RecordedPickup {
  const itemsById = new Map(attempts.flatMap(({items}) => items.map(item => [item.id, item])));
  const lastAttempt = attempts.at(-1);
  return {
    proof,
    items: proof.itemIds.flatMap(itemId => itemsById.get(itemId) ?? []),
    remoteItems: lastAttempt?.remoteItems ?? [],
    isEarlierAttempt:
      lastAttempt?.collector.person.id !== proof.collectedById ||
      (lastAttempt.collector.householdName ?? lastAttempt.collector.person.name) !== proof.collectedByName ||
      lastAttempt.proof.method !== proof.method ||
      lastAttempt.items.map(item => item.id).join() !== proof.itemIds.join(),
  };
}

/** Records one pickup, however many attempts that takes. */
export function useRecordPickupMutation(recipientId: string) {
  const {backend, services} = useRuntime();
  const {proofId, storedProof, markAttempted} = useNewProof();
  const [attempts, setAttempts] = useState<SubmittedPickup[]>([]);

  async function uploadEvidence(proof: CompleteProof): Promise<ProofInput> {
    if (!('base64' in proof)) return proof;
    await backend.runRequest(() => services.mediaStore.put(proof.key, toByteArray(proof.base64), proof.mime));
    return {method: proof.method, evidenceKey: proof.key};
  }

  const {
    mutate,
    data: returnedProof,
    isPending,
  } = useMutation({
    mutationFn: async ({collector, items, remoteItems, proof}: SubmittedPickup) =>
      backend.call(recordPickupCallable, {
        proofId,
        recipientId,
        collectorId: collector.person.id,
        householdName: collector.householdName,
        itemIds: items.map(item => item.id),
        remoteItemIds: remoteItems.slice(0, MAX_PICKUP_ITEM_COUNT).map(item => item.id),
        proof: await uploadEvidence(proof),
      }),
    onMutate(attempt) {
      markAttempted();
      setAttempts(previous => [...previous, attempt]);
    },
    onError(error) {
      playHaptic('failure');
      showErrorToast(error);
    },
  });

  const recordedProof = returnedProof ?? storedProof;
  return {
    recordPickup: mutate,
    isPending,
    recordedPickup: recordedProof && describeRecordedPickup(recordedProof, attempts),
  };
}
