import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {AppButton} from '@app/components/primitives/app-button';
import {BrandLogo} from '@app/components/primitives/brand-logo';
import {ErrorState} from '@app/components/primitives/empty-state';
import {Column} from '@app/components/primitives/layout';
import {PlainPage} from '@app/components/primitives/plain-page';
import {WaitingPhotosNotice} from '@app/components/mailroom/waiting-photos-notice';
import {useTheme} from '@app/theme/ThemeContext';

interface LaunchStateProps {
  error: Error | null;
  onRetry: () => void;
  onSignOut: () => void;
}

/** Fills the screen while the account loads, or says why it could not. */
export function LaunchState({error, onRetry, onSignOut}: LaunchStateProps) {
  const {colors} = useTheme();
  const {t} = useTranslation();
  return (
    <PlainPage>
      {error ? (
        <ErrorState error={error} onRetry={onRetry}>
          <WaitingPhotosNotice />
          <AppButton label={t('common.signOut')} variant="link" onPress={onSignOut} />
        </ErrorState>
      ) : (
        <Column fill align="center" justify="center" gap="lg">
          <BrandLogo />
          <View accessible role="progressbar" aria-label={t('common.loading')}>
            <ActivityIndicator color={colors.accentText} />
          </View>
        </Column>
      )}
    </PlainPage>
  );
}
