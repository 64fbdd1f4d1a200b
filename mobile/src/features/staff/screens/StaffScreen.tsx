import UserCheck from 'lucide-react-native/icons/user-check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppButton} from '@app/components/primitives/app-button';
import {EmptyState, ErrorState} from '@app/components/primitives/empty-state';
import {Column} from '@app/components/primitives/layout';
import {Screen} from '@app/components/mailroom/screen';
import {SegmentedControl} from '@app/components/primitives/segmented-control';
import {SkeletonList} from '@app/components/primitives/skeleton';
import type {ScreenProps} from '@app/navigation/routes';
import {StaffCard} from '../components/StaffCard';
import {useStaffListQuery} from '../hooks/useStaffQueries';

export function StaffScreen({navigation}: ScreenProps<'Staff'>) {
  const {t} = useTranslation();
  const [tab, setTab] = useState<'current' | 'deactivated'>('current');
  const {data: staffUsers, error, retry, refresh, updatedAt, hasMore, loadMore} = useStaffListQuery(tab === 'current');

  return (
    <Screen
      title={t('staff.title')}
      savedAt={updatedAt}
      onRefresh={refresh}
      footer={
        <AppButton
          label={t('staff.invitation.title')}
          icon={UserPlus}
          requiresConnection
          onPress={() => navigation.navigate('InviteStaff')}
        />
      }
    >
      <SegmentedControl
        options={[
          {value: 'current', label: t('staff.currentTab')},
          {value: 'deactivated', label: t('staff.deactivatedTab')},
        ]}
        value={tab}
        onChange={setTab}
      />
      {!staffUsers && !error && <SkeletonList rowCount={4} pictureSize={48} />}
      {staffUsers && (
        <Column gap="xs">
          {staffUsers.map(staffUser => (
            <StaffCard
              key={staffUser.id}
              staffUser={staffUser}
              onPress={() => navigation.navigate('StaffMember', {staffId: staffUser.id})}
            />
          ))}
        </Column>
      )}
      {error && <ErrorState error={error} onRetry={retry} />}
      {hasMore && <AppButton label={t('staff.showMore')} variant="secondary" onPress={loadMore} />}
      {tab === 'current' && staffUsers?.length === 1 && (
        <EmptyState icon={Users} title={t('staff.onlyYouTitle')} message={t('staff.onlyYouMessage')} />
      )}
      {tab === 'deactivated' && staffUsers?.length === 0 && (
        <EmptyState icon={UserCheck} title={t('staff.noDeactivatedTitle')} message={t('staff.noDeactivatedMessage')} />
      )}
    </Screen>
  );
}
