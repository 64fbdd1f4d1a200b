import {proofMethodSchema} from '@postnook/domain/pickups/pickupProof';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import {useTranslation} from 'react-i18next';
import {AppText} from '@app/components/primitives/app-text';
import {Card} from '@app/components/primitives/card';
import {CheckboxMark} from '@app/components/primitives/checkbox';
import {Column} from '@app/components/primitives/layout';
import {Section} from '@app/components/primitives/section';
import {SegmentedControl} from '@app/components/primitives/segmented-control';
import {Touchable} from '@app/components/primitives/touchable';
import {useMembership} from '@app/hooks/contexts';
import type {PickupSelection} from '../hooks/usePickupSelection';
import type {ProofDraft} from '../hooks/useProofDraft';
import {CodeProof} from './CodeProof';
import {EvidenceProof} from './EvidenceProof';
import {useStyles} from './styles';

function AttestationProof({collectorName, draft}: {collectorName: string; draft: ProofDraft}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const {staffUser} = useMembership();
  const statement = t('pickup.attestation.statement', {name: collectorName});
  return (
    <Touchable
      role="checkbox"
      aria-checked={draft.isAttested}
      label={statement}
      onPress={draft.toggleAttestation}
      style={styles.row}
    >
      <CheckboxMark isChecked={draft.isAttested} />
      <Column fill>
        <AppText weight="bold">{statement}</AppText>
        <AppText variant="label" color="textSecondary">
          {t('pickup.attestation.note', {name: staffUser.displayName})}
        </AppText>
      </Column>
    </Touchable>
  );
}

interface ProofSectionProps {
  recipient: Recipient;
  selection: PickupSelection;
  draft: ProofDraft;
}

export function ProofSection({recipient, selection: {collector, selectedItems}, draft}: ProofSectionProps) {
  const {t} = useTranslation();
  const {method} = draft;
  const collectorName = collector.person.name;
  const options = proofMethodSchema.options.map(value => ({value, label: t(`pickup.proof.${value}`)}));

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
        {method === 'attestation' && <AttestationProof collectorName={collectorName} draft={draft} />}
      </Card>
    </Section>
  );
}
