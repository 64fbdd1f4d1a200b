import type {Item} from '@postnook/domain/items/item';
import {isActionAllowed} from '@postnook/domain/items/status';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {AppButton} from '@app/components/primitives/app-button';
import {Notice} from '@app/components/primitives/notice';
import {useRemoveEntryMutation} from '../hooks/useRemoveEntryMutation';

export function DuplicateNotice({item}: {item: Item}) {
  const {t} = useTranslation();
  const removeEntry = useRemoveEntryMutation();
  return (
    <>
      <Notice tone="warning" icon={Copy} title={t('intake.card.duplicate')} message={t('intake.card.duplicateHint')} />
      {isActionAllowed(item.status, 'remove') && (
        <AppButton
          label={t('intake.card.removeDuplicate')}
          icon={Trash}
          variant="secondary"
          size="compact"
          requiresConnection
          isLoading={removeEntry.isPending}
          onPress={() => removeEntry.mutate(item.id)}
        />
      )}
    </>
  );
}
