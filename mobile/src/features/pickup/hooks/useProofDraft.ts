import {doesCodeCover} from '@postnook/domain/pickups/eligibility';
import {proofMethodSchema, type ProofMethod} from '@postnook/domain/pickups/pickupProof';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import {useState} from 'react';
import {useRuntime} from '@app/hooks/contexts';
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

export const EVIDENCE_MIME_TYPES = {photo: 'image/jpeg', signature: 'image/png'} as const;

/**
 * Holds the input of every proof method, so that switching between them loses nothing. A photo and a signature
 * count only for the collector they were given for, and a signature only for the items signed for.
 */
export function useProofDraft(
  {id: recipientId, email}: Recipient,
  {collector, addressees, selectedItems}: PickupSelection,
  initialCode: string | undefined,
) {
  const {services, preferencesStore} = useRuntime();
  const collectorId = collector.person.id;
  const collectorKey = JSON.stringify([collectorId, collector.householdName]);
  const codeEntry = useCodeEntry({recipientId, collectorId}, initialCode);
  const {lastProofMethod = 'code'} = preferencesStore.getState();
  const [chosenMethod, setMethod] = useState<ProofMethod>(initialCode ? 'code' : lastProofMethod);
  // A code is sent by e-mail.
  const methods = proofMethodSchema.options.filter(option => option !== 'code' || email !== null);
  const method = methods.includes(chosenMethod) ? chosenMethod : 'photo';
  const [evidenceByCollector, setEvidenceByCollector] = useState<Record<string, EvidenceByMethod>>({});

  const {check, code} = codeEntry;
  const isCodeSufficient = check?.result === 'accepted' && doesCodeCover(check.holderId, collector, addressees);
  const itemIds = selectedItems.map(item => item.id);
  const {photo, signature} = evidenceByCollector[collectorKey] ?? {};
  const isSignedFor = (itemId: string) => signature?.itemIds.includes(itemId);
  const evidenceByMethod: EvidenceByMethod = {photo, signature: itemIds.every(isSignedFor) ? signature : undefined};
  const isScannedCode = method === 'code' && code === initialCode;
  const hasCodeResult = check !== undefined || codeEntry.error !== null;

  function getCompleteProof(): CompleteProof | undefined {
    if (method === 'code') return isCodeSufficient ? {method, code} : undefined;
    if (method === 'attestation') return {method};
    return evidenceByMethod[method];
  }

  function setEvidence(evidenceMethod: EvidenceMethod, base64: string): void {
    const mime = EVIDENCE_MIME_TYPES[evidenceMethod];
    const evidence = {method: evidenceMethod, key: services.createId(), base64, mime, itemIds};
    setEvidenceByCollector(previous => ({
      ...previous,
      [collectorKey]: {...previous[collectorKey], [evidenceMethod]: evidence},
    }));
  }

  return {
    methods,
    method,
    setMethod,
    codeEntry,
    isCodeSufficient,
    evidenceByMethod,
    hasEvidence: Object.keys(evidenceByCollector).length > 0,
    setEvidence,
    /** False while the scanned code is being checked, and for as long as it is proof enough. */
    needsInput: !isScannedCode || (hasCodeResult && !isCodeSufficient),
    completeProof: getCompleteProof(),
  };
}

export type ProofDraft = ReturnType<typeof useProofDraft>;
