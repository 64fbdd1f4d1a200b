import type {Item} from '@postnook/domain/items/item';
import SearchX from 'lucide-react-native/icons/search-x';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ShelfPickerSheet} from '@app/components/mailroom/shelf-picker';
import {Notice, NoticeButton} from '@app/components/primitives/notice';
import {useChangeItemsMutation} from '@app/hooks/useChangeItemsMutation';

/** An item in transit is found by marking its arrival. */
export function MissingNotice({item}: {item: Item}) {
  const {t} = useTranslation();
  const [isChoosingShelf, setIsChoosingShelf] = useState(false);
  const {changeItems, pendingAction} = useChangeItemsMutation();
  return (
    <Notice tone="danger" icon={SearchX} title={t('shelves.missing.pill')} message={t('shelves.missing.message')}>
      {!item.transfer && (
        <NoticeButton
          label={t('shelves.missing.found')}
          isLoading={pendingAction !== null}
          requiresConnection
          onPress={() => setIsChoosingShelf(true)}
        />
      )}
      <ShelfPickerSheet
        isVisible={isChoosingShelf}
        onClose={() => setIsChoosingShelf(false)}
        mailroomId={item.mailroomId}
        value={item.location}
        onChange={location => changeItems([item], {action: 'found', location})}
      />
    </Notice>
  );
}
