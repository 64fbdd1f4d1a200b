import type {Item} from '@postnook/domain/items/item';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {useTranslation} from 'react-i18next';
import {AppButton} from '@app/components/primitives/app-button';
import {useCurrentMailroom} from '@app/hooks/useCurrentMailroom';
import {useTransferItemsMutation} from '../hooks/useTransferItemsMutation';

/** Replaces the commands of an item in transit, which nobody has at hand. */
export function TransferCommandBar({item}: {item: Item}) {
  const {t} = useTranslation();
  const mailroomId = useCurrentMailroom().id;
  const {transferItems, pendingStep} = useTransferItemsMutation();
  return (
    <>
      {item.transfer?.fromMailroomId !== mailroomId && (
        <AppButton
          label={t('transfers.markArrived')}
          icon={PackageCheck}
          requiresConnection
          isLoading={pendingStep?.action === 'receive'}
          disabled={pendingStep?.action === 'undo'}
          onPress={() => transferItems([item], {action: 'receive', mailroomId})}
        />
      )}
      <AppButton
        label={t('transfers.undo')}
        icon={Undo2}
        variant="secondary"
        requiresConnection
        isLoading={pendingStep?.action === 'undo'}
        disabled={pendingStep?.action === 'receive'}
        onPress={() => transferItems([item], {action: 'undo'})}
      />
    </>
  );
}
