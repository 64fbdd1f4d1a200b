import {updateStaffCallable} from '@postnook/domain/staff/callables';
import type {Role, StaffUser} from '@postnook/domain/staff/staffUser';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '@app/components/primitives/confirm-sheet';
import {useMembership} from '@app/hooks/contexts';
import {useCallableMutation} from '@app/hooks/useCallableMutation';
import {showToast} from '@app/utils/toast';
import {RolePicker} from './RolePicker';

export function RoleEditor({staffUser}: {staffUser: StaffUser}) {
  const {t} = useTranslation();
  const isSelf = useMembership().staffUser.id === staffUser.id;
  const [role, setRole] = useState(staffUser.role);
  const [isConfirming, setIsConfirming] = useState(false);
  const {mutate: updateStaff, isPending} = useCallableMutation(updateStaffCallable, {
    onSuccess: () => showToast('success', t('staff.member.roleChanged')),
    onSettled: () => setIsConfirming(false),
  });

  function confirmRole(chosenRole: Role) {
    setRole(chosenRole);
    setIsConfirming(true);
  }

  return (
    <>
      <RolePicker value={staffUser.role} onChange={confirmRole} />
      <ConfirmSheet
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t(`staff.member.changeRoleTitle.${role}`, {name: staffUser.displayName})}
        message={isSelf ? t('staff.member.stepDownMessage') : t(`staff.member.changeRoleMessage.${role}`)}
        confirmLabel={t('staff.member.changeRole')}
        requiresConnection
        isLoading={isPending}
        onConfirm={() => updateStaff({staffId: staffUser.id, role})}
      />
    </>
  );
}
