import type {ItemFilter} from '@postnook/domain/items/itemFilter';
import {setFilterShelf} from '@postnook/domain/shelves/shelfFilter';
import {useNavigation} from '@react-navigation/native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppButton} from '@app/components/primitives/app-button';
import {Chip} from '@app/components/primitives/chip';
import {OptionSheet} from '@app/components/primitives/option-sheet';
import {useCurrentMailroom} from '@app/hooks/useCurrentMailroom';
import {useShelfCountsQuery} from '../hooks/useShelfCountsQuery';
import {CountsErrorNotice} from './CountsErrorNotice';

/** The shelf chip of the Packages list. Each count is what the list shows once that shelf is chosen. */
export function ShelfFilter({filter, onChange}: {filter: ItemFilter; onChange: (filter: ItemFilter) => void}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const {shelves, getCount, error, retry} = useShelfCountsQuery(useCurrentMailroom(), {
    filter: setFilterShelf(filter, {name: null}),
    enabled: isOpen,
  });
  const shelf = filter.shelf?.name;
  const shelfLabel = shelf ? t('common.shelfName', {shelf}) : t('common.shelfPicker.none');

  const shelfOptions = [...shelves, null].map(name => {
    const count = getCount(name);
    return {
      value: name,
      label: name ?? t('common.shelfPicker.none'),
      detail: count === undefined ? undefined : t('common.packageCount', {count}),
    };
  });

  return (
    <>
      <Chip
        label={filter.shelf ? shelfLabel : t('shelves.any')}
        isSelected={filter.shelf !== null}
        opensSheet
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('common.shelf')}
        options={[{value: undefined, label: t('shelves.any')}, ...shelfOptions]}
        value={shelf}
        onChange={name => onChange(setFilterShelf(filter, name === undefined ? null : {name}))}
      >
        {error && <CountsErrorNotice error={error} onRetry={retry} />}
        <AppButton
          label={t('shelves.checkShelves')}
          icon={ClipboardCheck}
          variant="secondary"
          onPress={() => {
            setIsOpen(false);
            navigation.navigate('Shelves');
          }}
        />
      </OptionSheet>
    </>
  );
}
