import MapPin from 'lucide-react-native/icons/map-pin';
import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ShelfPickerSheet} from '@app/components/mailroom/shelf-picker';
import {ListCard} from '@app/components/primitives/card';
import {IconTile} from '@app/components/primitives/icon-tile';
import {ListRow} from '@app/components/primitives/list-row';
import {Section} from '@app/components/primitives/section';
import type {DraftFormControl} from '../hooks/useDraftForm';

export function ShelfField({control}: {control: DraftFormControl}) {
  const {t} = useTranslation();
  const {field} = useController({control, name: 'location'});
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  return (
    <Section title={t('outbound.review.shelfTitle')}>
      <ListCard>
        <ListRow
          leading={<IconTile icon={MapPin} tone="accent" />}
          title={field.value ? t('common.shelfName', {shelf: field.value}) : t('intake.scan.chooseShelf')}
          onPress={() => setIsPickerVisible(true)}
        />
      </ListCard>
      <ShelfPickerSheet
        isVisible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        value={field.value}
        onChange={field.onChange}
      />
    </Section>
  );
}
