import {StatusBar} from 'expo-status-bar';
import type {LucideIcon} from 'lucide-react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from '@app/components/primitives/app-text';
import {BrandLogo} from '@app/components/primitives/brand-logo';
import {DoodlePattern} from '@app/components/primitives/doodle-pattern';
import {IconButton} from '@app/components/primitives/icon-button';
import {IconTile} from '@app/components/primitives/icon-tile';
import {Column} from '@app/components/primitives/layout';
import {useIsShortWindow} from '@app/hooks/useIsShortWindow';
import {useTheme} from '@app/theme/ThemeContext';
import {useStyles} from './AuthPage.styles';

/** Keeps a field's error and the button under it above the keyboard. */
const KEYBOARD_CLEARANCE = 130;

interface AuthPageProps {
  title: string;
  subtitle: string;
  /** Replaces the logo. */
  icon?: LucideIcon;
  /** Centres the content above the footer, for a page without a form. */
  isCentered?: boolean;
  onBack?: () => void;
  footer?: ReactNode;
}

/** The layout of the screens that come before the mailroom. It needs no navigator. */
export function AuthPage({
  title,
  subtitle,
  icon,
  isCentered,
  onBack,
  footer,
  children,
}: PropsWithChildren<AuthPageProps>) {
  const styles = useStyles();
  const {t} = useTranslation();
  const {colors, isDark} = useTheme();
  const insets = useSafeAreaInsets();
  const isShort = useIsShortWindow();
  const iconSize = isShort ? 60 : 84;

  return (
    <View style={[styles.page, {paddingTop: insets.top, paddingBottom: insets.bottom}]}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <DoodlePattern color={colors.text} opacity={0.04} />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, isShort && styles.shortContent]}
      >
        {onBack && (
          <IconButton icon={ChevronLeft} color="text" label={t('common.back')} onPress={onBack} style={styles.back} />
        )}
        <Column align="center" gap="sm" style={[!isShort && styles.heading, isCentered && styles.centered]}>
          {icon ? <IconTile icon={icon} tone="accent" size={iconSize} /> : <BrandLogo size={iconSize} />}
          <Column gap="xxs" style={styles.headingText}>
            <AppText variant={isShort ? 'heading' : 'display'} align="center" role="heading">
              {title}
            </AppText>
            <AppText color="textSecondary" align="center">
              {subtitle}
            </AppText>
          </Column>
        </Column>
        {children}
        <Column gap="xs" style={styles.footer}>
          {footer}
        </Column>
      </KeyboardAwareScrollView>
    </View>
  );
}
