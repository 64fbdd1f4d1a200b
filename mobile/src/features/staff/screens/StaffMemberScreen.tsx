import type {StaffUser} from '@postnook/domain/staff/staffUser';
import Lock from 'lucide-react-native/icons/lock';
import MailX from 'lucide-react-native/icons/mail-x';
import {useTranslation} from 'react-i18next';
import {AppText} from '@app/components/primitives/app-text';
import {Avatar} from '@app/components/primitives/avatar';
import {EmptyState, ErrorState} from '@app/components/primitives/empty-state';
import {Column} from '@app/components/primitives/layout';
import {Notice} from '@app/components/primitives/notice';
import {Screen} from '@app/components/mailroom/screen';
import {SkeletonList} from '@app/components/primitives/skeleton';
import {useMembership} from '@app/hooks/contexts';
import type {ScreenProps} from '@app/navigation/routes';
import {formatDate} from '@app/utils/format';
import {AccessActions} from '../components/AccessActions';
import {RoleEditor} from '../components/RoleEditor';
import {StaffPills} from '../components/StaffPills';
import {useStaffUserQuery} from '../hooks/useStaffQueries';

function StaffProfile({staffUser}: {staffUser: StaffUser}) {
  const {t} = useTranslation();
  const {timeZone} = useMembership().organisation;
  const {displayName, email, joinedAt, createdAt} = staffUser;
  return (
    <Column align="center" gap="xs">
      <Avatar name={displayName} size={80} isProminent={staffUser.active} />
      <Column style={{alignSelf: 'stretch'}}>
        <AppText variant="heading" align="center">
          {displayName}
        </AppText>
        <AppText color="textSecondary" align="center" selectable>
          {email}
        </AppText>
      </Column>
      <StaffPills staffUser={staffUser} />
      <AppText variant="label" color="textSecondary" align="center">
        {t(joinedAt === null ? 'staff.member.invitedOn' : 'staff.member.joinedOn', {
          date: formatDate(joinedAt ?? createdAt, timeZone),
        })}
      </AppText>
    </Column>
  );
}

export function StaffMemberScreen({navigation, route}: ScreenProps<'StaffMember'>) {
  const {t} = useTranslation();
  const {staffId} = route.params;
  const isSelf = useMembership().staffUser.id === staffId;
  const {data: staffUser, error, retry, updatedAt} = useStaffUserQuery(staffId);

  return (
    <Screen
      title={t('staff.member.title')}
      savedAt={updatedAt}
      footer={staffUser && !isSelf && <AccessActions staffUser={staffUser} />}
    >
      {error && <ErrorState error={error} onRetry={retry} />}
      {staffUser === undefined && !error && <SkeletonList rowCount={3} pictureSize={40} />}
      {staffUser === null && (
        <EmptyState
          icon={MailX}
          title={t('staff.invitation.withdrawn')}
          message={t('staff.invitation.withdrawnMessage')}
          action={{label: t('common.done'), onPress: () => navigation.goBack()}}
        />
      )}
      {staffUser && <StaffProfile staffUser={staffUser} />}
      {staffUser?.active && <RoleEditor staffUser={staffUser} />}
      {staffUser?.active === false && (
        <Notice
          tone="warning"
          icon={Lock}
          title={t('staff.member.noAccess')}
          message={t('staff.member.noAccessMessage')}
        />
      )}
    </Screen>
  );
}
