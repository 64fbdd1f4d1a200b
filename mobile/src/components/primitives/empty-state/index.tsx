import type {LucideIcon} from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';
import {AppButton, type AppButtonProps} from '@app/components/primitives/app-button';
import {AppText} from '@app/components/primitives/app-text';
import {IconTile} from '@app/components/primitives/icon-tile';
import {Column} from '@app/components/primitives/layout';
import {getErrorMessage} from '@app/i18n/getErrorMessage';
import {useTheme} from '@app/theme/ThemeContext';
import {useStyles} from './styles';

/** The logo's arch on a shelf, around the subject's icon. */
function Illustration({icon: Icon}: {icon: LucideIcon}) {
  const styles = useStyles();
  const {colors, tones} = useTheme();
  return (
    <View aria-hidden>
      <Svg width={168} height={120} viewBox="0 0 168 120" fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d="M40 114V54a44 44 0 0 1 88 0v60z" fill={tones.accent.fill} stroke={colors.accent} strokeWidth={2.5} />
        <Path
          d="M12 114V94h22v20M20 94v7h6v-7M134 114v-14h18v14"
          fill={colors.card}
          stroke={colors.inputBorder}
          strokeWidth={2}
        />
        <Path d="M3 114h162" stroke={colors.inputBorder} strokeWidth={2.5} />
        <Path d="M22 36v10M17 41h10M148 58v8M144 62h8" stroke={colors.accent} strokeWidth={2} />
        <Circle cx={138} cy={22} r={2.5} fill={colors.accent} />
      </Svg>
      <View style={styles.icon}>
        <Icon size={44} strokeWidth={1.5} color={colors.text} />
      </View>
    </View>
  );
}

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  action?: AppButtonProps;
  /** Replaces the illustration with a small tile, where height is scarce. */
  isCompact?: boolean;
}

export function EmptyState({icon, title, message, action, isCompact, children}: PropsWithChildren<EmptyStateProps>) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      {isCompact ? <IconTile icon={icon} tone="accent" size={48} /> : <Illustration icon={icon} />}
      <Column gap="xxs" style={styles.text}>
        <AppText variant="title" align="center" role="heading">
          {title}
        </AppText>
        {message ? (
          <AppText color="textSecondary" align="center">
            {message}
          </AppText>
        ) : null}
      </Column>
      {action && <AppButton {...action} style={styles.action} />}
      {children}
    </View>
  );
}

interface ErrorStateProps extends Pick<EmptyStateProps, 'isCompact'> {
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({error, onRetry, isCompact, children}: PropsWithChildren<ErrorStateProps>) {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon={CloudAlert}
      isCompact={isCompact}
      title={t('common.loadFailed')}
      message={getErrorMessage(error)}
      action={{label: t('common.retry'), icon: RotateCw, onPress: onRetry}}
    >
      {children}
    </EmptyState>
  );
}
