import type {Item} from '@postnook/domain/items/item';
import {getDisplayName} from '@postnook/domain/recipients/displayName';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import {hasErrorCode} from '@postnook/domain/shared/errors';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useTranslation} from 'react-i18next';
import {DeskNote} from '@app/components/mailroom/desk-note';
import {AppText} from '@app/components/primitives/app-text';
import {Avatar} from '@app/components/primitives/avatar';
import {Column, Row} from '@app/components/primitives/layout';
import {Screen} from '@app/components/mailroom/screen';
import {NameText} from '@app/components/primitives/name-text';
import {Pill} from '@app/components/primitives/pill';
import {UnsavedChangesGuard} from '@app/components/primitives/unsaved-changes-guard';
import {AwayRow} from '@app/features/recipients/components/away/AwayRow';
import {PersonMenu} from '@app/features/recipients/components/PersonMenu';
import {formatRecipientDetails, joinParts} from '@app/utils/format';
import {usePickupSelection} from '../hooks/usePickupSelection';
import {useProofDraft} from '../hooks/useProofDraft';
import {useRecordPickupMutation} from '../hooks/useRecordPickupMutation';
import type {PickupParams} from '../routes';
import {BusinessToggle} from './BusinessToggle';
import {CollectorPicker} from './CollectorPicker';
import {DesignatorList} from './DesignatorList';
import {ItemChecklist} from './ItemChecklist';
import {PickupFooter} from './PickupFooter';
import {PickupOutcome} from './PickupOutcome';
import {ProofSection} from './ProofSection';
import {RemoteItems} from './RemoteItems';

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
  const proofDraft = useProofDraft(recipient, selection, params.code);

  if (recordedPickup) return <PickupOutcome recipient={recipient} pickup={recordedPickup} params={params} />;

  const {collector, collectableCount, selectedItems, remoteItems} = selection;
  const {needsInput, isCodeSufficient} = proofDraft;
  const hasItems = collectableCount > 0;

  function refreshAfterError(error: Error): void {
    if (hasErrorCode(error, 'pickup_code_expired', 'pickup_code_locked')) proofDraft.codeEntry.retryVerification();
    else if (selection.isBusinessPickup) selection.colleagueItemsQuery.retry();
  }

  const footer = hasItems && (
    <PickupFooter
      selection={selection}
      draft={proofDraft}
      isPending={isPending}
      onConfirm={proof =>
        recordPickup({collector, items: selectedItems, remoteItems, proof}, {onError: refreshAfterError})
      }
    />
  );

  return (
    <Screen
      title={t('pickup.title')}
      savedAt={savedAt}
      footer={footer}
      headerRight={<PersonMenu recipient={recipient} />}
    >
      <Row gap="sm">
        <Avatar name={getDisplayName(recipient)} size={52} isProminent />
        <Column fill>
          <NameText variant="heading" role="heading">
            {getDisplayName(recipient)}
          </NameText>
          <AppText variant="label" color="textSecondary">
            {joinParts(
              recipient.archived && t('common.movedOut'),
              formatRecipientDetails(recipient),
              hasItems && t('common.packageCount', {count: collectableCount}),
            )}
          </AppText>
          {hasItems && remoteItems.length > 0 && (
            <AppText variant="label" weight="bold" color="accentText">
              {t('pickup.elsewhere.more', {count: remoteItems.length})}
            </AppText>
          )}
          {!needsInput && isCodeSufficient && (
            <Row>
              <Pill tone="success" icon={CircleCheck} label={t('pickup.code.accepted')} />
            </Row>
          )}
        </Column>
      </Row>
      <DeskNote recipient={recipient} />
      <ItemChecklist recipient={recipient} selection={selection} />
      {hasItems && <CollectorPicker recipient={recipient} selection={selection} />}
      {selection.isBusinessOffered && <BusinessToggle recipient={recipient} selection={selection} />}
      {hasItems && needsInput && <ProofSection recipient={recipient} selection={selection} draft={proofDraft} />}
      <RemoteItems items={remoteItems} recipientId={recipient.id} />
      <DesignatorList collector={collector} excludedId={recipient.id} />
      <AwayRow recipient={recipient} />
      <UnsavedChangesGuard isDirty={proofDraft.hasEvidence} />
    </Screen>
  );
}
