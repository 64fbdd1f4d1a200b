import {MAX_PICKUP_ITEM_COUNT} from '@postnook/domain/pickups/callables';
import {getCollectorName} from '@postnook/domain/pickups/eligibility';
import Check from 'lucide-react-native/icons/check';
import {useTranslation} from 'react-i18next';
import {AppButton} from '@app/components/primitives/app-button';
import {AppText} from '@app/components/primitives/app-text';
import {Column} from '@app/components/primitives/layout';
import {MAX_BAR_FONT_SCALE} from '@app/theme/tokens';
import type {PickupSelection} from '../hooks/usePickupSelection';
import type {CompleteProof, ProofDraft} from '../hooks/useProofDraft';

interface PickupFooterProps {
  selection: PickupSelection;
  draft: ProofDraft;
  isPending: boolean;
  onConfirm: (proof: CompleteProof) => void;
}

/** For an attestation, the button's label is the statement, and pressing it both attests and hands over. */
export function PickupFooter({selection, draft, isPending, onConfirm}: PickupFooterProps) {
  const {t} = useTranslation();
  const {collector, selectedItems, isWaitingForColleagues} = selection;
  const {completeProof} = draft;
  const count = selectedItems.length;

  /** The proof is often below the visible area, so the disabled button says what is missing. */
  function getDisabledReason(): string | null {
    if (!collector.role) return t('pickup.noCollector');
    if (count === 0) return t('pickup.noneSelected');
    if (count > MAX_PICKUP_ITEM_COUNT) return t('pickup.tooMany', {count: MAX_PICKUP_ITEM_COUNT});
    if (completeProof) return null;
    return t(draft.codeEntry.isVerifying ? 'pickup.code.checking' : 'pickup.proofMissing');
  }

  const disabledReason = getDisabledReason();
  const isAttestation = !disabledReason && draft.method === 'attestation';
  const label = isAttestation
    ? t('pickup.attestation.statement', {name: getCollectorName(collector)})
    : t('pickup.confirm', {count});

  return (
    <Column gap="xxs">
      <AppButton
        label={disabledReason ?? label}
        icon={disabledReason ? undefined : Check}
        requiresConnection
        disabled={disabledReason !== null || isWaitingForColleagues}
        isLoading={isPending}
        onPress={() => completeProof && onConfirm(completeProof)}
      />
      {isAttestation && (
        <AppText variant="caption" color="textSecondary" align="center" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {t('pickup.attestation.effect', {count})}
        </AppText>
      )}
    </Column>
  );
}
