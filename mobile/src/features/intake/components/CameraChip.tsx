import type {LucideIcon} from 'lucide-react-native';
import type {PropsWithChildren} from 'react';
import {ScrollView, View} from 'react-native';
import {AppText} from '@app/components/primitives/app-text';
import {Touchable, type TouchableProps} from '@app/components/primitives/touchable';
import {useTheme} from '@app/theme/ThemeContext';
import {MAX_BAR_FONT_SCALE} from '@app/theme/tokens';
import {useIsNarrowWindow} from '@app/theme/useIsNarrowWindow';
import {useStyles} from './ScanPanel.styles';

interface CameraChipProps extends Pick<TouchableProps, 'label' | 'disabled' | 'onPress'> {
  icon?: LucideIcon;
  /** Either value makes the chip a checkbox. */
  isChecked?: boolean;
}

export function CameraChip({icon: Icon, isChecked, ...props}: CameraChipProps) {
  const styles = useStyles();
  const {colors} = useTheme();
  const isNarrow = useIsNarrowWindow();
  const color = isChecked ? 'onAccent' : 'onDark';
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-checked={isChecked}
      style={styles.chipTarget}
      {...props}
    >
      <View style={[styles.chip, isChecked && styles.selectedChip, props.disabled && styles.disabledChip]}>
        {Icon && !isNarrow && <Icon size={15} color={colors[color]} />}
        <AppText variant="label" weight="bold" color={color} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {props.label}
        </AppText>
      </View>
    </Touchable>
  );
}

export function CameraChipBar({children}: PropsWithChildren) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.chipBar}
      contentContainerStyle={styles.chipBarContent}
    >
      {children}
    </ScrollView>
  );
}
