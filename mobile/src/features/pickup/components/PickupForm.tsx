import type {Item} from '@postnook/domain/items/item';
import {MAX_PICKUP_ITEM_COUNT} from '@postnook/domain/pickups/callables';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import {hasErrorCode} from '@postnook/domain/shared/errors';
import Check from 'lucide-react-native/icons/check';
import {useTranslation} from 'react-i18next';
import {AppButton} from '@app/components/primitives/app-button';
import {AppText} from '@app/components/primitives/app-text';
import {Avatar} from '@app/components/primitives/avatar';
import {Column, Row} from '@app/components/primitives/layout';
import {Screen} from '@app/components/mailroom/screen';
import {NameText} from '@app/components/primitives/name-text';
import {UnsavedChangesGuard} from '@app/components/primitives/unsaved-changes-guard';
import {formatRecipientDetails, joinParts} from '@app/utils/format';
import {usePickupSelection} from '../hooks/usePickupSelection';
import {useProofDraft} from '../hooks/useProofDraft';
import {useRecordPickupMutation} from '../hooks/useRecordPickupMutation';
import type {PickupParams} from '../routes';
import {BusinessToggle} from './BusinessToggle';
import {CollectorPicker} from './CollectorPicker';
import {DesignatorList} from './DesignatorList';
import {ItemChecklist} from './ItemChecklist';
import {PickupSuccess} from './PickupSuccess';
import {ProofSection} from './ProofSection';

interface PickupFormProps {
  recipient: Recipient;
  ownItems: Item[];
  savedAt: number;
  params: PickupParams;
}

export function PickupForm({recipient, ownItems, savedAt, params}: PickupFormProps) {
  const {t} = useTranslation();
  const {recordPickup, isPending, recordedPickup} = useRecordPickupMutation(recipient.id);
  const selection = usePickupSelection(recipient, ownItems, params, isPending);
  const proofDraft = useProofDraft(recipient.id, selection, params.code);

  if (recordedPickup) return <PickupSuccess recipient={recipient} pickup={recordedPickup} />;

  const {collector, collectableCount, selectedItems} = selection;
  const {completeProof} = proofDraft;
  const selectedCount = selectedItems.length;
  const hasItems = collectableCount > 0;

  function refreshAfterError(error: Error): void {
    if (hasErrorCode(error, 'pickup_code_expired', 'pickup_code_locked')) proofDraft.codeEntry.retryVerification();
    else if (selection.isBusinessPickup) selection.colleagueItemsQuery.retry();
  }

  /** The proof is often below the visible area, so the disabled button says what is missing. */
  function getDisabledReason(): string | null {
    if (!collector.role) return t('pickup.noCollector');
    if (selectedCount === 0) return t('pickup.noneSelected');
    if (selectedCount > MAX_PICKUP_ITEM_COUNT) return t('pickup.tooMany', {count: MAX_PICKUP_ITEM_COUNT});
    if (completeProof) return null;
    return t(proofDraft.codeEntry.isVerifying ? 'pickup.code.checking' : 'pickup.proofMissing');
  }

  const disabledReason = getDisabledReason();
  const confirmButton = (
    <AppButton
      label={disabledReason ?? t('pickup.confirm', {count: selectedCount})}
      icon={disabledReason ? undefined : Check}
      requiresConnection
      disabled={disabledReason !== null || selection.isWaitingForColleagues}
      isLoading={isPending}
      onPress={() =>
        completeProof &&
        recordPickup({collector, items: selectedItems, proof: completeProof}, {onError: refreshAfterError})
      }
    />
  );

  return (
    <Screen title={t('pickup.title')} savedAt={savedAt} footer={hasItems && confirmButton}>
      <Row gap="sm">
        <Avatar name={recipient.name} size={52} isProminent />
        <Column fill>
          <NameText variant="heading" role="heading">
            {recipient.name}
          </NameText>
          <AppText variant="label" color="textSecondary">
            {joinParts(
              recipient.archived && t('common.movedOut'),
              formatRecipientDetails(recipient),
              hasItems && t('common.packageCount', {count: collectableCount}),
            )}
          </AppText>
        </Column>
      </Row>
      <ItemChecklist recipient={recipient} selection={selection} />
      {hasItems && <CollectorPicker recipient={recipient} selection={selection} />}
      {selection.isBusinessOffered && <BusinessToggle recipient={recipient} selection={selection} />}
      {hasItems && <ProofSection recipient={recipient} selection={selection} draft={proofDraft} />}
      <DesignatorList collector={collector} excludedId={recipient.id} />
      <UnsavedChangesGuard isDirty={proofDraft.hasEvidence} />
    </Screen>
  );
}
