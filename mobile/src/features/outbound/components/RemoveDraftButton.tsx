import {changeItemsCallable} from '@postnook/domain/items/callables';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '@app/components/confirm-sheet';
import {IconButton} from '@app/components/icon-button';
import {useServices} from '@app/hooks/contexts';
import {useCallableMutation} from '@app/hooks/useCallableMutation';

export function RemoveDraftButton({itemId}: {itemId: string}) {
  const {t} = useTranslation();
  const {createId} = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const {mutate, isPending} = useCallableMutation(changeItemsCallable, {onSettled: () => setIsConfirming(false)});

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
        onClose={() => setIsConfirming(false)}
        title={t('outbound.review.removeTitle')}
        message={t('outbound.review.removeMessage')}
        confirmLabel={t('common.remove')}
        isDestructive
        requiresConnection
        isLoading={isPending}
        onConfirm={() => mutate({changeId: createId(), itemIds: [itemId], change: {action: 'remove'}})}
      />
    </>
  );
}
