import Building from 'lucide-react-native/icons/building';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import UserX from 'lucide-react-native/icons/user-x';
import Users from 'lucide-react-native/icons/users';
import {useTranslation} from 'react-i18next';
import {LaunchState} from '@app/components/mailroom/launch-state';
import {WaitingPhotosNotice} from '@app/components/mailroom/waiting-photos-notice';
import {AppButton} from '@app/components/primitives/app-button';
import {Notice} from '@app/components/primitives/notice';
import {useRuntime} from '@app/hooks/contexts';
import {useSession} from '@app/hooks/useSession';
import type {ScreenProps} from '@app/navigation/routes';
import {showErrorToast, showToast} from '@app/utils/toast';
import {AuthPage} from '../components/AuthPage';
import {useOrganisationCheckMutation, useSessionStatusQuery} from '../hooks/useSessionMutations';

export function NoOrganisationScreen({navigation}: ScreenProps<'NoOrganisation'>) {
  const {t} = useTranslation();
  const {session} = useSession();
  const {sessionService} = useRuntime();
  const {mutate: checkOrganisation, isPending} = useOrganisationCheckMutation();
  const {data, error, retry} = useSessionStatusQuery(session?.uid);
  const signOut = () => void sessionService.signOut();

  if (!data) return <LaunchState error={error} onRetry={retry} onSignOut={signOut} />;
  const isDeactivated = data.status === 'deactivated';
  const textKey = isDeactivated ? 'auth.deactivated' : 'auth.noOrganisation';

  function reportResult(hasOrganisation: boolean) {
    if (!hasOrganisation) showToast('info', t(`${textKey}.unchanged`));
  }

  return (
    <AuthPage
      isCentered
      icon={isDeactivated ? UserX : Building}
      title={t(`${textKey}.title`)}
      subtitle={t(`${textKey}.subtitle`, {email: session?.email ?? ''})}
      footer={
        <>
          <AppButton
            label={t('auth.contactSupport')}
            icon={LifeBuoy}
            onPress={() => navigation.navigate('ContactSupport')}
          />
          <AppButton
            label={t('auth.noOrganisation.checkAgain')}
            variant="secondary"
            isLoading={isPending}
            onPress={() => checkOrganisation(undefined, {onSuccess: reportResult, onError: showErrorToast})}
          />
          <AppButton label={t('common.signOut')} variant="dangerLink" size="compact" onPress={signOut} />
        </>
      }
    >
      {!isDeactivated && (
        <Notice
          tone="info"
          icon={Users}
          title={t('auth.noOrganisation.colleagueTitle')}
          message={t('auth.noOrganisation.colleagueMessage')}
        />
      )}
      <WaitingPhotosNotice />
    </AuthPage>
  );
}
