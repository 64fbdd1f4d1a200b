import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';
import {Touchable, type TouchableProps} from '@app/components/primitives/touchable';
import {useTheme} from '@app/theme/ThemeContext';
import type {ColorName} from '@app/theme/themes';
import {useStyles} from './styles';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  /** Use `onDark` in a header and over the camera. */
  color?: ColorName;
  hasDot?: boolean;
}

export function IconButton({icon: Icon, color = 'textSecondary', hasDot, style, ...props}: IconButtonProps) {
  const styles = useStyles();
  const {colors} = useTheme();
  return (
    <Touchable style={[styles.button, props.disabled && styles.disabled, style]} {...props}>
      <Icon size={22} color={colors[color]} />
      {hasDot && <View style={styles.dot} />}
    </Touchable>
  );
}
