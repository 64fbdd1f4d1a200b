import {useState} from 'react';
import {EVIDENCE_MIME_TYPES, type Evidence, type EvidenceMethod} from '@app/features/pickup/hooks/useProofDraft';
import {useServices} from '@app/hooks/contexts';

/** Holds the signature and the photo of a handover. Each counts only for the items that were ticked at its capture. */
export function useHandoverProof(itemIds: string[]) {
  const {createId} = useServices();
  const [method, setMethod] = useState<EvidenceMethod>('signature');
  const [evidenceByMethod, setEvidenceByMethod] = useState<Partial<Record<EvidenceMethod, Evidence>>>({});
  const evidence = evidenceByMethod[method];

  function saveEvidence(base64: string): void {
    const capturedEvidence = {method, key: createId(), base64, mime: EVIDENCE_MIME_TYPES[method], itemIds};
    setEvidenceByMethod(previous => ({...previous, [method]: capturedEvidence}));
  }

  return {
    method,
    setMethod,
    evidence: itemIds.every(itemId => evidence?.itemIds.includes(itemId)) ? evidence : undefined,
    hasEvidence: Object.keys(evidenceByMethod).length > 0,
    saveEvidence,
  };
}
