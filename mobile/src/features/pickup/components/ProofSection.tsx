import {getCollectorName} from '@postnook/domain/pickups/eligibility';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import {useTranslation} from 'react-i18next';
import {AppText} from '@app/components/primitives/app-text';
import {Card} from '@app/components/primitives/card';
import {Section} from '@app/components/primitives/section';
import {SegmentedControl} from '@app/components/primitives/segmented-control';
import {useMembership} from '@app/hooks/contexts';
import type {PickupSelection} from '../hooks/usePickupSelection';
import type {ProofDraft} from '../hooks/useProofDraft';
import {CodeProof} from './CodeProof';
import {EvidenceProof} from './EvidenceProof';

interface ProofSectionProps {
  recipient: Recipient;
  selection: PickupSelection;
  draft: ProofDraft;
}

export function ProofSection({recipient, selection: {collector, selectedItems}, draft}: ProofSectionProps) {
  const {t} = useTranslation();
  const {staffUser} = useMembership();
  const {method} = draft;
  const collectorName = getCollectorName(collector);
  const options = draft.methods.map(value => ({value, label: t(`pickup.proof.${value}`)}));

  return (
    <Section title={t('pickup.proof.title')}>
      <SegmentedControl options={options} value={method} onChange={draft.setMethod} />
      <Card>
        {method === 'code' && (
          <CodeProof
            recipient={recipient}
            collector={collector}
            entry={draft.codeEntry}
            isSufficient={draft.isCodeSufficient}
          />
        )}
        {(method === 'photo' || method === 'signature') && (
          <EvidenceProof
            method={method}
            collectorName={collectorName}
            itemCount={selectedItems.length}
            evidence={draft.evidenceByMethod[method]}
            onCapture={base64 => draft.setEvidence(method, base64)}
          />
        )}
        {method === 'attestation' && (
          <AppText variant="label" color="textSecondary" align="center">
            {t('pickup.attestation.note', {name: staffUser.displayName})}
          </AppText>
        )}
      </Card>
    </Section>
  );
}
