import type {Item} from '@postnook/domain/items/item';
import {isHandoverRowSelected, reduceHandoverRows} from '@postnook/domain/outbound/handoverSelection';
import {createRows} from '@postnook/domain/pickups/pickupSelection';
import {MAX_SHORT_TEXT_LENGTH} from '@postnook/domain/shared/fields';
import Check from 'lucide-react-native/icons/check';
import {useEffect, useReducer, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '@app/components/mailroom/screen';
import {AppButton} from '@app/components/primitives/app-button';
import {Card} from '@app/components/primitives/card';
import {Section} from '@app/components/primitives/section';
import {SegmentedControl} from '@app/components/primitives/segmented-control';
import {TextField} from '@app/components/primitives/text-field';
import {UnsavedChangesGuard} from '@app/components/primitives/unsaved-changes-guard';
import {EvidenceProof} from '@app/features/pickup/components/EvidenceProof';
import {useHandoverMutation} from '../hooks/useHandoverMutation';
import {useHandoverProof} from '../hooks/useHandoverProof';
import {HandoverChecklist} from './HandoverChecklist';
import {HandoverSuccess} from './HandoverSuccess';

const PROOF_METHODS = ['signature', 'photo'] as const;

interface HandoverFormProps {
  carrier: string | null;
  /** The carrier's waiting items, live. */
  items: Item[];
  savedAt: number;
}

export function HandoverForm({carrier, items, savedAt}: HandoverFormProps) {
  const {t} = useTranslation();
  const {recordHandover, isPending, storedProof} = useHandoverMutation();
  const [rows, dispatch] = useReducer(reduceHandoverRows, items, createRows);
  const [typedName, setTypedName] = useState('');
  const itemIds = rows.filter(isHandoverRowSelected).map(row => row.item.id);
  const proof = useHandoverProof(itemIds);

  // While the call is pending, an update may be this handover's own.
  useEffect(() => {
    if (!isPending) dispatch({type: 'receive_items', items});
  }, [items, isPending]);

  if (storedProof) return <HandoverSuccess proof={storedProof} items={rows.map(row => row.item)} />;

  const {evidence} = proof;
  const driverName = typedName.trim();
  const company = carrier ?? t('outbound.handover.courier');
  const courierName = driverName ? t('outbound.handover.driverOf', {name: driverName, company}) : company;
  const disabledReason = itemIds.length === 0 ? t('outbound.handover.noneSelected') : t('pickup.proofMissing');
  const isComplete = itemIds.length > 0 && evidence !== undefined;

  const footer = (
    <AppButton
      label={isComplete ? t('pickup.confirm', {count: itemIds.length}) : disabledReason}
      icon={isComplete ? Check : undefined}
      requiresConnection
      disabled={!isComplete}
      isLoading={isPending}
      onPress={() => evidence && recordHandover({itemIds, courierName, evidence})}
    />
  );

  return (
    <Screen title={t('outbound.handover.title')} savedAt={savedAt} footer={footer}>
      <Section title={t('outbound.handover.listTitle', {company, count: itemIds.length, totalCount: items.length})}>
        <HandoverChecklist rows={rows} onToggle={itemId => dispatch({type: 'toggle_item', itemId})} />
      </Section>
      <Section title={t('pickup.proof.title')}>
        <TextField
          label={t('outbound.handover.driverName')}
          value={typedName}
          onChangeText={setTypedName}
          maxLength={MAX_SHORT_TEXT_LENGTH}
          autoCapitalize="words"
          autoCorrect={false}
        />
        <SegmentedControl
          options={PROOF_METHODS.map(value => ({value, label: t(`pickup.proof.${value}`)}))}
          value={proof.method}
          onChange={proof.setMethod}
        />
        <Card>
          <EvidenceProof
            method={proof.method}
            collectorName={driverName || t('outbound.handover.driver')}
            itemCount={itemIds.length}
            evidence={evidence}
            onCapture={proof.saveEvidence}
          />
        </Card>
      </Section>
      <UnsavedChangesGuard isDirty={proof.hasEvidence} />
    </Screen>
  );
}
