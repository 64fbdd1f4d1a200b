import {getStaffStatus} from '@postnook/domain/staff/staffStatus';
import type {StaffUser} from '@postnook/domain/staff/staffUser';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useTranslation} from 'react-i18next';
import {AppText} from '@app/components/primitives/app-text';
import {Avatar} from '@app/components/primitives/avatar';
import {TouchableCard} from '@app/components/primitives/card';
import {Column, Row} from '@app/components/primitives/layout';
import {NameText} from '@app/components/primitives/name-text';
import {useMembership} from '@app/hooks/contexts';
import {useTheme} from '@app/theme/ThemeContext';
import {StaffPills} from './StaffPills';

export function StaffCard({staffUser, onPress}: {staffUser: StaffUser; onPress: () => void}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const isSelf = useMembership().staffUser.id === staffUser.id;
  const name = isSelf ? t('staff.you', {name: staffUser.displayName}) : staffUser.displayName;
  const label = [name, t(`staff.role.${staffUser.role}`), t(`staff.status.${getStaffStatus(staffUser)}`)].join(', ');

  return (
    <TouchableCard label={label} onPress={onPress}>
      <Row gap="sm">
        <Avatar name={staffUser.displayName} size={48} isProminent={isSelf} />
        <Column fill gap="xxs">
          <Column>
            <NameText>{name}</NameText>
            <AppText variant="label" color="textSecondary" numberOfLines={1}>
              {staffUser.email}
            </AppText>
          </Column>
          <StaffPills staffUser={staffUser} />
        </Column>
        <ChevronRight size={18} color={colors.textSecondary} />
      </Row>
    </TouchableCard>
  );
}
