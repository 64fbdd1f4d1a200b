import {useNavigation} from '@react-navigation/native';
import Inbox from 'lucide-react-native/icons/inbox';
import KeyRound from 'lucide-react-native/icons/key-round';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Palette from 'lucide-react-native/icons/palette';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserCog from 'lucide-react-native/icons/user-cog';
import Users from 'lucide-react-native/icons/users';
import Warehouse from 'lucide-react-native/icons/warehouse';
import {useTranslation} from 'react-i18next';
import {AppText} from '@app/components/primitives/app-text';
import {ListCard} from '@app/components/primitives/card';
import {IconTile} from '@app/components/primitives/icon-tile';
import {ListRow} from '@app/components/primitives/list-row';
import {Screen} from '@app/components/mailroom/screen';
import {BiometricSettingRow} from '@app/features/biometrics/components/BiometricSettingRow';
import {useBiometricLock} from '@app/features/biometrics/hooks/useBiometricLock';
import {useMembership, useServices} from '@app/hooks/contexts';
import {useOpenPrivacyPolicy} from '@app/hooks/useOpenPrivacyPolicy';
import {AppearanceRow} from '../components/AppearanceRow';
import {ProfileCard} from '../components/ProfileCard';
import {SignOutRow} from '../components/SignOutRow';

const ADMIN_LINKS = [
  {route: 'Recipients', textKey: 'recipients', icon: Users, tone: 'info'},
  {route: 'Staff', textKey: 'staff', icon: UserCog, tone: 'indigo'},
  {route: 'MailServices', textKey: 'services', icon: Inbox, tone: 'warning'},
  {route: 'Branding', textKey: 'branding', icon: Palette, tone: 'accent'},
] as const;

export function SettingsScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {isAdmin, organisation} = useMembership();
  const mailroomKey = organisation.mailrooms.length === 1 ? 'mailroom' : 'mailrooms';
  const biometricKind = useBiometricLock().kind;
  const {version} = useServices();
  const openPrivacyPolicy = useOpenPrivacyPolicy();

  return (
    <Screen title={t('settings.title')}>
      <ProfileCard />
      {isAdmin && (
        <ListCard>
          {ADMIN_LINKS.map(({route, textKey, icon, tone}) => (
            <ListRow
              key={route}
              title={t(`settings.${textKey}.title`)}
              subtitle={t(`settings.${textKey}.subtitle`)}
              leading={<IconTile icon={icon} tone={tone} />}
              onPress={() => navigation.navigate(route)}
            />
          ))}
          <ListRow
            title={t(`settings.${mailroomKey}.title`)}
            subtitle={t(`settings.${mailroomKey}.subtitle`)}
            leading={<IconTile icon={Warehouse} tone="success" />}
            onPress={() => navigation.navigate('MailroomSettings')}
          />
        </ListCard>
      )}
      <ListCard>
        <AppearanceRow />
        {biometricKind && <BiometricSettingRow />}
        <ListRow
          title={t('settings.password.title')}
          subtitle={t('settings.password.subtitle')}
          leading={<IconTile icon={KeyRound} tone="accent" />}
          onPress={() => navigation.navigate('ChangePassword')}
        />
      </ListCard>
      <ListCard>
        <ListRow
          title={t('settings.support.title')}
          subtitle={t('settings.support.subtitle')}
          leading={<IconTile icon={LifeBuoy} tone="info" />}
          onPress={() => navigation.navigate('Support')}
        />
        <ListRow
          title={t('auth.privacyPolicy')}
          leading={<IconTile icon={ShieldCheck} tone="neutral" />}
          onPress={openPrivacyPolicy}
        />
      </ListCard>
      <ListCard>
        <SignOutRow />
      </ListCard>
      <AppText variant="caption" color="textSecondary" align="center">
        {t('settings.version', {version})}
      </AppText>
    </Screen>
  );
}
