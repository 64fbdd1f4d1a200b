import {PHOTO_RETENTION_DAY_COUNTS} from '@postnook/domain/organisations/mailroomSettings';
import Images from 'lucide-react-native/icons/images';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {IconTile} from '@app/components/primitives/icon-tile';
import {ListRow} from '@app/components/primitives/list-row';
import {OptionSheet} from '@app/components/primitives/option-sheet';

interface PhotoRetentionRowProps {
  value: number | null;
  onChange: (dayCount: number | null) => void;
}

export function PhotoRetentionRow({value, onChange}: PhotoRetentionRowProps) {
  const {t} = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const getLabel = (count: number | null) =>
    count === null ? t('settings.mailroom.keepAlways') : t('settings.mailroom.keepDays', {count});

  return (
    <>
      <ListRow
        title={t('settings.mailroom.retention')}
        subtitle={getLabel(value)}
        leading={<IconTile icon={Images} tone="indigo" />}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('settings.mailroom.retention')}
        options={[null, ...PHOTO_RETENTION_DAY_COUNTS].map(dayCount => ({value: dayCount, label: getLabel(dayCount)}))}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
