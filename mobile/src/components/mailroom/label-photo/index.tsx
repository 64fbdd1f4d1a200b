import type {ItemPhoto} from '@postnook/domain/items/item';
import {useNavigation} from '@react-navigation/native';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import {useTranslation} from 'react-i18next';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {FramedPhoto, MediaImage} from '@app/components/mailroom/media-image';
import {Touchable} from '@app/components/primitives/touchable';
import {useTheme} from '@app/theme/ThemeContext';
import {useStyles} from './styles';

/** A label's photo, cropped to its addressee, or without a framing to where that usually is. A tap opens all of it. */
export function LabelPhoto({item, style}: {item: ItemPhoto; style?: StyleProp<ViewStyle>}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const {colors} = useTheme();
  const navigation = useNavigation();
  const {photoKey, photoFraming} = item;
  if (!photoKey) return null;
  return (
    <Touchable
      label={t('common.openLabelPhoto')}
      onPress={() => navigation.navigate('PhotoViewer', {photoKey, rotationDegrees: photoFraming?.rotationDegrees})}
    >
      {photoFraming ? (
        <FramedPhoto photoKey={photoKey} framing={photoFraming} style={[styles.photo, style]} />
      ) : (
        <MediaImage mediaKey={photoKey} contentPosition={{top: '30%'}} style={[styles.photo, style]} />
      )}
      <View style={styles.zoomBadge}>
        <Maximize2 size={16} color={colors.onDark} />
      </View>
    </Touchable>
  );
}
