import {useNavigation} from '@react-navigation/native';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import {useTranslation} from 'react-i18next';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {MediaImage} from '@app/components/mailroom/media-image';
import {Touchable} from '@app/components/primitives/touchable';
import {useTheme} from '@app/theme/ThemeContext';
import {useStyles} from './styles';

/** A label's photo, cropped to where the addressee usually is. A tap opens the whole photo. */
export function LabelPhoto({photoKey, style}: {photoKey: string; style?: StyleProp<ViewStyle>}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const {colors} = useTheme();
  const navigation = useNavigation();
  return (
    <Touchable label={t('common.openLabelPhoto')} onPress={() => navigation.navigate('PhotoViewer', {photoKey})}>
      <MediaImage mediaKey={photoKey} contentPosition={{top: '30%'}} style={[styles.photo, style]} />
      <View style={styles.zoomBadge}>
        <Maximize2 size={16} color={colors.onDark} />
      </View>
    </Touchable>
  );
}
