import {doesCodeCover} from '@postnook/domain/pickups/eligibility';
import type {ProofMethod} from '@postnook/domain/pickups/pickupProof';
import {useState} from 'react';
import {useServices} from '@app/hooks/contexts';
import {useCodeEntry} from './useCodeEntry';
import type {PickupSelection} from './usePickupSelection';

export type EvidenceMethod = 'photo' | 'signature';

export interface Evidence {
  method: EvidenceMethod;
  /** The media key that the image is uploaded under when the pickup is confirmed. */
  key: string;
  base64: string;
  mime: 'image/jpeg' | 'image/png';
  /** The items that were ticked when it was captured. */
  itemIds: string[];
}

type EvidenceByMethod = Partial<Record<EvidenceMethod, Evidence>>;

export type CompleteProof = {method: 'code'; code: string} | {method: 'attestation'} | Evidence;

const EVIDENCE_MIME_TYPES = {photo: 'image/jpeg', signature: 'image/png'} as const;

/**
 * Holds the input of every proof method, so that switching between them loses nothing. A photo, a signature and an
 * attestation count only for the collector they were given for, and a signature only for the items signed for.
 */
export function useProofDraft(
  recipientId: string,
  {collector, addressees, selectedItems}: PickupSelection,
  initialCode: string | undefined,
) {
  const {createId} = useServices();
  const collectorId = collector.person.id;
  const codeEntry = useCodeEntry({recipientId, collectorId}, initialCode);
  const [method, setMethod] = useState<ProofMethod>('code');
  const [evidenceByCollectorId, setEvidenceByCollectorId] = useState<Record<string, EvidenceByMethod>>({});
  const [attestedCollectorId, setAttestedCollectorId] = useState<string | null>(null);

  const {check, code} = codeEntry;
  const isCodeSufficient = check?.result === 'accepted' && doesCodeCover(check.holderId, collector, addressees);
  const itemIds = selectedItems.map(item => item.id);
  const {photo, signature} = evidenceByCollectorId[collectorId] ?? {};
  const isSignedFor = (itemId: string) => signature?.itemIds.includes(itemId);
  const evidenceByMethod: EvidenceByMethod = {photo, signature: itemIds.every(isSignedFor) ? signature : undefined};
  const isAttested = attestedCollectorId === collectorId;

  function getCompleteProof(): CompleteProof | undefined {
    if (method === 'code') return isCodeSufficient ? {method, code} : undefined;
    if (method === 'attestation') return isAttested ? {method} : undefined;
    return evidenceByMethod[method];
  }

  function setEvidence(evidenceMethod: EvidenceMethod, base64: string): void {
    const mime = EVIDENCE_MIME_TYPES[evidenceMethod];
    const evidence = {method: evidenceMethod, key: createId(), base64, mime, itemIds};
    setEvidenceByCollectorId(previous => ({
      ...previous,
      [collectorId]: {...previous[collectorId], [evidenceMethod]: evidence},
    }));
  }

  return {
    method,
    setMethod,
    codeEntry,
    isCodeSufficient,
    evidenceByMethod,
    hasEvidence: Object.keys(evidenceByCollectorId).length > 0,
    setEvidence,
    isAttested,
    toggleAttestation: () => setAttestedCollectorId(isAttested ? null : collectorId),
    completeProof: getCompleteProof(),
  };
}

export type ProofDraft = ReturnType<typeof useProofDraft>;
