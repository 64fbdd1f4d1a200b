import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MapPin from 'lucide-react-native/icons/map-pin';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import {useTranslation} from 'react-i18next';
import {AppText} from '@app/components/primitives/app-text';
import {Row} from '@app/components/primitives/layout';
import {Touchable} from '@app/components/primitives/touchable';
import {useTheme} from '@app/theme/ThemeContext';
import {MAX_BAR_FONT_SCALE} from '@app/theme/tokens';
import {useIsNarrowWindow} from '@app/theme/useIsNarrowWindow';
import {useScanPreferences} from '../hooks/useScanPreferences';
import {useStyles} from './ScanHeader.styles';

const TEXT_PROPS = {weight: 'bold', numberOfLines: 1, maxFontSizeMultiplier: MAX_BAR_FONT_SCALE} as const;

/** The shelf of the next photos, and the Auto switch. */
export function ScanHeader({onChooseShelf}: {onChooseShelf: () => void}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const {colors} = useTheme();
  const hasIcons = !useIsNarrowWindow();
  const {location, isAutoCaptureOn, setIsAutoCaptureOn} = useScanPreferences();
  const autoColor = isAutoCaptureOn ? 'onAccent' : 'onDark';

  return (
    <Row gap="xs" style={styles.header}>
      <Touchable
        label={location ? t('intake.scan.changeShelf', {shelf: location}) : t('intake.scan.chooseShelf')}
        onPress={onChooseShelf}
        style={[styles.button, styles.shelfButton]}
      >
        {hasIcons && <MapPin size={16} color={colors.accent} />}
        <AppText {...TEXT_PROPS} color="onDark">
          {location ? t('common.shelfName', {shelf: location}) : t('common.shelf')}
        </AppText>
        <ChevronDown size={16} color={colors.onDark} />
      </Touchable>
      <Touchable
        role="switch"
        aria-checked={isAutoCaptureOn}
        label={t('intake.scan.autoCapture')}
        onPress={() => setIsAutoCaptureOn(!isAutoCaptureOn)}
        style={[styles.button, isAutoCaptureOn && styles.switchedOn]}
      >
        {hasIcons && <ScanBarcode size={16} color={colors[autoColor]} />}
        <AppText {...TEXT_PROPS} color={autoColor}>
          {t('intake.scan.auto')}
        </AppText>
      </Touchable>
    </Row>
  );
}
