import type {LucideIcon} from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type {PropsWithChildren} from 'react';
import {ScrollView, View} from 'react-native';
import {AppText} from '@app/components/primitives/app-text';
import {Touchable} from '@app/components/primitives/touchable';
import {useTheme} from '@app/theme/ThemeContext';
import {useStyles} from './styles';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: LucideIcon;
  /** Shows a chevron, for a chip that opens a sheet. */
  opensSheet?: boolean;
  accessibilityLabel?: string;
}

export function Chip({label, onPress, isSelected = false, icon: Icon, opensSheet, accessibilityLabel}: ChipProps) {
  const styles = useStyles();
  const {colors} = useTheme();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      label={accessibilityLabel ?? label}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {Icon && <Icon size={15} color={colors[color]} />}
        <AppText variant="label" weight="bold" color={color}>
          {label}
        </AppText>
        {opensSheet && <ChevronDown size={15} color={colors[color]} />}
      </View>
    </Touchable>
  );
}

/** A row of chips that scrolls sideways, from edge to edge of the screen. */
export function ChipBar({children}: PropsWithChildren) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.barContent}
    >
      {children}
    </ScrollView>
  );
}
