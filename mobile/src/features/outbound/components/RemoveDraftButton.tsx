import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '@app/components/primitives/confirm-sheet';
import {IconButton} from '@app/components/primitives/icon-button';
import {useChangeItemsMutation} from '@app/hooks/useChangeItemsMutation';

export function RemoveDraftButton({itemId}: {itemId: string}) {
  const {t} = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeConfirmation = () => setIsConfirming(false);
  const {changeItems, pendingAction} = useChangeItemsMutation(closeConfirmation);

  return (
    <>
      <IconButton
        icon={Trash}
        color="onDark"
        label={t('outbound.review.remove')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        onClose={closeConfirmation}
        title={t('outbound.review.removeTitle')}
        message={t('outbound.review.removeMessage')}
        confirmLabel={t('common.remove')}
        isDestructive
        requiresConnection
        isLoading={pendingAction === 'remove'}
        onConfirm={() => changeItems([{id: itemId}], {action: 'remove'})}
      />
    </>
  );
}
