import {StatusBar} from 'expo-status-bar';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {AppButton} from '@app/components/app-button';
import {BrandLogo} from '@app/components/brand-logo';
import {ErrorState} from '@app/components/empty-state';
import {WaitingPhotosNotice} from '@app/components/waiting-photos-notice';
import {useTheme} from '@app/theme/ThemeContext';
import {useStyles} from './styles';

interface LaunchStateProps {
  error: Error | null;
  onRetry: () => void;
  onSignOut: () => void;
}

/** Fills the screen while the account loads, or says why it could not. */
export function LaunchState({error, onRetry, onSignOut}: LaunchStateProps) {
  const styles = useStyles();
  const {colors, isDark} = useTheme();
  const {t} = useTranslation();
  return (
    <View style={styles.page}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {error ? (
        <ErrorState error={error} onRetry={onRetry}>
          <WaitingPhotosNotice />
          <AppButton label={t('common.signOut')} variant="link" onPress={onSignOut} />
        </ErrorState>
      ) : (
        <>
          <BrandLogo />
          <View accessible role="progressbar" aria-label={t('common.loading')}>
            <ActivityIndicator color={colors.accentText} />
          </View>
        </>
      )}
    </View>
  );
}
