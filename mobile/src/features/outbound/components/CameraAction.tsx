import type {LucideIcon} from 'lucide-react-native';
import {AppText} from '@app/components/primitives/app-text';
import {Touchable} from '@app/components/primitives/touchable';
import {useTheme} from '@app/theme/ThemeContext';
import {MAX_BAR_FONT_SCALE} from '@app/theme/tokens';
import {useStyles} from './styles';

interface CameraActionProps {
  icon: LucideIcon;
  label: string;
  isHighlighted?: boolean;
  onPress: () => void;
}

/** A labelled icon beside the shutter. */
export function CameraAction({icon: Icon, label, isHighlighted = false, onPress}: CameraActionProps) {
  const styles = useStyles();
  const {colors} = useTheme();
  const color = isHighlighted ? 'accent' : 'onDark';
  return (
    <Touchable label={label} onPress={onPress} style={styles.cameraAction}>
      <Icon size={24} color={colors[color]} />
      <AppText maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} variant="label" weight="bold" align="center" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}
