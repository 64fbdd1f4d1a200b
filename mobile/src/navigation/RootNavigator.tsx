import {LocalAlertListener} from '@app/features/alerts/components/LocalAlertListener';
import {alertsScreens} from '@app/features/alerts/routes';
import {analyticsScreens} from '@app/features/analytics/routes';
import {PasswordGate} from '@app/features/auth/components/PasswordGate';
import {noOrganisationScreens, passwordScreens, signedOutScreens} from '@app/features/auth/routes';
import {BiometricGate} from '@app/features/biometrics/components/BiometricGate';
import {BiometricOfferGate} from '@app/features/biometrics/components/BiometricOfferGate';
import {clearOutScreens} from '@app/features/clear-out/routes';
import {emailsScreens} from '@app/features/emails/routes';
import {intakeScreens} from '@app/features/intake/routes';
import {outboundScreens} from '@app/features/outbound/routes';
import {packagesScreens} from '@app/features/packages/routes';
import {pickupScreens} from '@app/features/pickup/routes';
import {recipientsScreens} from '@app/features/recipients/routes';
import {requestsAdminScreens, requestsScreens} from '@app/features/requests/routes';
import {searchScreens} from '@app/features/search/routes';
import {settingsAdminScreens, settingsScreens} from '@app/features/settings/routes';
import {shelvesScreens} from '@app/features/shelves/routes';
import {staffScreens} from '@app/features/staff/routes';
import {supportScreens} from '@app/features/support/routes';
import {transfersScreens} from '@app/features/transfers/routes';
import {useMembership} from '@app/hooks/contexts';
import {useCaptureRecovery} from '@app/hooks/useCaptureRecovery';
import {useSession} from '@app/hooks/useSession';
import {AccountProvider} from '@app/providers/AccountProvider';
import {MembershipProvider} from '@app/providers/MembershipProvider';
import type {ScreenMap} from './routes';
import {ScreenStack} from './ScreenStack';
import {TabNavigator} from './TabNavigator';

const MEMBER_SCREENS: ScreenMap = {
  Tabs: TabNavigator,
  ...alertsScreens,
  ...clearOutScreens,
  ...emailsScreens,
  ...intakeScreens,
  ...outboundScreens,
  ...packagesScreens,
  ...passwordScreens,
  ...pickupScreens,
  ...requestsScreens,
  ...searchScreens,
  ...transfersScreens,
  ...settingsScreens,
  ...shelvesScreens,
  ...supportScreens,
};

const ADMIN_SCREENS: ScreenMap = {
  ...MEMBER_SCREENS,
  ...analyticsScreens,
  ...recipientsScreens,
  ...requestsAdminScreens,
  ...settingsAdminScreens,
  ...staffScreens,
};

function MemberNavigator() {
  const {isAdmin} = useMembership();
  useCaptureRecovery();
  return (
    <ScreenStack screens={isAdmin ? ADMIN_SCREENS : MEMBER_SCREENS}>
      <LocalAlertListener />
    </ScreenStack>
  );
}

export function RootNavigator() {
  const {session} = useSession();
  if (!session) return <ScreenStack key="signedOut" screens={{...signedOutScreens, ...supportScreens}} />;

  const {uid, orgId} = session;
  if (!orgId) return <ScreenStack key="noOrganisation" screens={{...noOrganisationScreens, ...supportScreens}} />;

  return (
    <AccountProvider key={`${orgId}:${uid}`} uid={uid} orgId={orgId}>
      <MembershipProvider uid={uid}>
        <BiometricGate>
          <PasswordGate>
            <BiometricOfferGate>
              <MemberNavigator />
            </BiometricOfferGate>
          </PasswordGate>
        </BiometricGate>
      </MembershipProvider>
    </AccountProvider>
  );
}
