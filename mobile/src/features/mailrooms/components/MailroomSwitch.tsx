import {listOpenMailrooms} from '@postnook/domain/mailrooms/mailroom';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MapPin from 'lucide-react-native/icons/map-pin';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '@app/components/primitives/app-text';
import {OptionSheet} from '@app/components/primitives/option-sheet';
import {Touchable} from '@app/components/primitives/touchable';
import {useMembership} from '@app/hooks/contexts';
import {useCurrentMailroom, useMailroomChoice} from '@app/hooks/useCurrentMailroom';
import {useTheme} from '@app/theme/ThemeContext';
import {MAX_BAR_FONT_SCALE} from '@app/theme/tokens';
import {useStyles} from './MailroomSwitch.styles';

/** Names the phone's mailroom on a dark header, and changes it. */
export function MailroomSwitch() {
  const styles = useStyles();
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {organisation} = useMembership();
  const {id, name} = useCurrentMailroom();
  const {chooseMailroom} = useMailroomChoice();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <Touchable
        label={t('mailrooms.choice.change', {name})}
        onPress={() => setIsSheetVisible(true)}
        style={styles.button}
      >
        <MapPin size={16} color={colors.accent} />
        <AppText weight="bold" color="onDark" numberOfLines={1} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {name}
        </AppText>
        <ChevronDown size={16} color={colors.onDarkSecondary} />
      </Touchable>
      <OptionSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('mailrooms.choice.title')}
        options={listOpenMailrooms(organisation).map(mailroom => ({value: mailroom.id, label: mailroom.name}))}
        value={id}
        onChange={chooseMailroom}
      />
    </>
  );
}
