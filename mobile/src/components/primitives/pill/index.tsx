import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';
import {AppText} from '@app/components/primitives/app-text';
import {useTheme} from '@app/theme/ThemeContext';
import type {Tone} from '@app/theme/themes';
import {useStyles} from './styles';

interface PillProps {
  tone: Tone;
  icon?: LucideIcon;
  label: string;
  /** Shows only the icon; screen readers still get the label. */
  isIconOnly?: boolean;
}

export function Pill({tone, icon: Icon, label, isIconOnly = false}: PillProps) {
  const styles = useStyles();
  const {fill, text} = useTheme().tones[tone];
  return (
    <View
      style={[styles.pill, {backgroundColor: fill}]}
      {...(isIconOnly && {role: 'img', accessible: true, 'aria-label': label})}
    >
      {Icon && <Icon size={13} strokeWidth={2.25} color={text} style={styles.icon} />}
      {!isIconOnly && (
        <AppText variant="caption" weight="bold" tone={tone}>
          {label}
        </AppText>
      )}
    </View>
  );
}
