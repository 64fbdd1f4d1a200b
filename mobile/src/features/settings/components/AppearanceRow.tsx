import SunMoon from 'lucide-react-native/icons/sun-moon';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {IconTile} from '@app/components/primitives/icon-tile';
import {ListRow} from '@app/components/primitives/list-row';
import {OptionSheet} from '@app/components/primitives/option-sheet';
import {useAppearance} from '@app/hooks/useAppearance';

const APPEARANCES = ['system', 'light', 'dark'] as const;

export function AppearanceRow() {
  const {t} = useTranslation();
  const {appearance, setAppearance} = useAppearance();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <ListRow
        title={t('settings.appearance.title')}
        subtitle={t(`settings.appearance.${appearance}`)}
        leading={<IconTile icon={SunMoon} tone="warning" />}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('settings.appearance.title')}
        options={APPEARANCES.map(value => ({value, label: t(`settings.appearance.${value}`)}))}
        value={appearance}
        onChange={setAppearance}
      />
    </>
  );
}
