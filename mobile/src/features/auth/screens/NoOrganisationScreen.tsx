import Building from 'lucide-react-native/icons/building';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Users from 'lucide-react-native/icons/users';
import {useTranslation} from 'react-i18next';
import {AppButton} from '@app/components/primitives/app-button';
import {Notice} from '@app/components/primitives/notice';
import {useRuntime} from '@app/hooks/contexts';
import {useSession} from '@app/hooks/useSession';
import type {ScreenProps} from '@app/navigation/routes';
import {showErrorToast, showToast} from '@app/utils/toast';
import {AuthPage} from '../components/AuthPage';
import {useOrganisationCheckMutation} from '../hooks/useSessionMutations';

export function NoOrganisationScreen({navigation}: ScreenProps<'NoOrganisation'>) {
  const {t} = useTranslation();
  const {session} = useSession();
  const {sessionService} = useRuntime();
  const {mutate: checkOrganisation, isPending} = useOrganisationCheckMutation();

  function reportResult(hasOrganisation: boolean) {
    if (!hasOrganisation) showToast('info', t('auth.noOrganisation.stillNone'));
  }

  return (
    <AuthPage
      isCentered
      icon={Building}
      title={t('auth.noOrganisation.title')}
      subtitle={t('auth.noOrganisation.subtitle', {email: session?.email ?? ''})}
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
          <AppButton
            label={t('common.signOut')}
            variant="dangerLink"
            size="compact"
            onPress={() => void sessionService.signOut()}
          />
        </>
      }
    >
      <Notice
        tone="info"
        icon={Users}
        title={t('auth.noOrganisation.colleagueTitle')}
        message={t('auth.noOrganisation.colleagueMessage')}
      />
    </AuthPage>
  );
}
