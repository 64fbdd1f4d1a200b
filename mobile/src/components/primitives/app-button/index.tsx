import type {LucideIcon} from 'lucide-react-native';
import {ActivityIndicator, type StyleProp, type ViewStyle} from 'react-native';
import {AppText} from '@app/components/primitives/app-text';
import {Touchable} from '@app/components/primitives/touchable';
import {useIsOnline} from '@app/hooks/useConnection';
import {useTheme} from '@app/theme/ThemeContext';
import type {ColorName} from '@app/theme/themes';
import {useStyles} from './styles';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'text',
  accent: 'onAccent',
  danger: 'onDark',
  onDark: 'onDark',
  link: 'accentText',
  dangerLink: 'error',
} as const satisfies Record<string, ColorName>;

type Variant = keyof typeof LABEL_COLORS;

/** These turn grey when disabled instead of fading, because their label may say what is missing. */
const FILLED_VARIANTS: Variant[] = ['primary', 'accent', 'danger'];

export interface AppButtonProps {
  label: string;
  onPress: () => void;
  variant?: Variant;
  size?: 'regular' | 'compact';
  icon?: LucideIcon;
  iconColor?: ColorName;
  isLoading?: boolean;
  disabled?: boolean;
  /** Disables the button offline; the connection banner gives the reason. */
  requiresConnection?: boolean;
  /** Replaces `label` for screen readers, where several buttons share one label. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function AppButton({
  variant = 'primary',
  size = 'regular',
  icon: Icon,
  isLoading = false,
  ...props
}: AppButtonProps) {
  const styles = useStyles();
  const {colors} = useTheme();
  const isOnline = useIsOnline();
  const isUnavailable = props.disabled === true || (props.requiresConnection === true && !isOnline);
  const isFilled = FILLED_VARIANTS.includes(variant);
  const labelColor = isUnavailable && isFilled ? 'textSecondary' : LABEL_COLORS[variant];
  const unavailableStyle = isFilled ? styles.muted : styles.faded;

  return (
    <Touchable
      label={props.accessibilityLabel ?? props.label}
      onPress={() => props.onPress()}
      disabled={isUnavailable || isLoading}
      aria-busy={isLoading}
      style={[styles.base, styles[size], styles[variant], isUnavailable && unavailableStyle, props.style]}
    >
      {isLoading && <ActivityIndicator color={colors[labelColor]} />}
      {!isLoading && Icon && <Icon size={18} color={colors[props.iconColor ?? labelColor]} style={styles.icon} />}
      <AppText weight="bold" color={labelColor} align="center">
        {props.label}
      </AppText>
    </Touchable>
  );
}
