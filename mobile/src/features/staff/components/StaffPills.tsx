import {getStaffStatus} from '@postnook/domain/staff/staffStatus';
import type {StaffUser} from '@postnook/domain/staff/staffUser';
import Mail from 'lucide-react-native/icons/mail';
import ScanLine from 'lucide-react-native/icons/scan-line';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserX from 'lucide-react-native/icons/user-x';
import {useTranslation} from 'react-i18next';
import {Row} from '@app/components/primitives/layout';
import {Pill} from '@app/components/primitives/pill';

export const ROLE_APPEARANCE = {
  staff: {icon: ScanLine, tone: 'info'},
  admin: {icon: ShieldCheck, tone: 'accent'},
} as const;

const STATUS_APPEARANCE = {
  invited: {icon: Mail, tone: 'indigo'},
  deactivated: {icon: UserX, tone: 'neutral'},
} as const;

/** The role, and the status unless it is simply active. */
export function StaffPills({staffUser}: {staffUser: StaffUser}) {
  const {t} = useTranslation();
  const status = getStaffStatus(staffUser);
  return (
    <Row gap="xxs" wrap>
      <Pill {...ROLE_APPEARANCE[staffUser.role]} label={t(`staff.role.${staffUser.role}`)} />
      {status !== 'active' && <Pill {...STATUS_APPEARANCE[status]} label={t(`staff.status.${status}`)} />}
    </Row>
  );
}
