import {
  resendInvitationCallable,
  updateStaffCallable,
  withdrawInvitationCallable,
} from '@postnook/domain/staff/callables';
import {getStaffStatus} from '@postnook/domain/staff/staffStatus';
import type {StaffUser} from '@postnook/domain/staff/staffUser';
import MailX from 'lucide-react-native/icons/mail-x';
import Send from 'lucide-react-native/icons/send';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import {useTranslation} from 'react-i18next';
import {AppButton} from '@app/components/primitives/app-button';
import {ConfirmButton} from '@app/components/primitives/confirm-button';
import {useRuntime} from '@app/hooks/contexts';
import {useCallableMutation} from '@app/hooks/useCallableMutation';
import {useIdempotentMutation} from '@app/hooks/useIdempotentMutation';
import {showToast} from '@app/utils/toast';
import {showInvitationToast} from '../showInvitationToast';

/** Resend, withdraw, deactivate or reactivate, as the member's status allows. */
export function AccessActions({staffUser}: {staffUser: StaffUser}) {
  const {t} = useTranslation();
  const {backend} = useRuntime();
  const {id: staffId, displayName: name, email} = staffUser;
  const status = getStaffStatus(staffUser);

  const resendMutation = useIdempotentMutation({
    mutationFn: (id: string, emailId) => backend.call(resendInvitationCallable, {staffId: id, emailId}),
    onSuccess: showInvitationToast,
  });
  const updateMutation = useCallableMutation(updateStaffCallable, {
    onSuccess: (_response, {active}) =>
      showToast('success', t(active ? 'staff.member.reactivated' : 'staff.member.deactivated', {name})),
  });
  const withdrawMutation = useCallableMutation(withdrawInvitationCallable);

  return (
    <>
      {status === 'invited' && (
        <AppButton
          label={t('staff.invitation.resend')}
          icon={Send}
          requiresConnection
          isLoading={resendMutation.isPending}
          onPress={() => resendMutation.mutate(staffId)}
        />
      )}
      {status === 'deactivated' && (
        <AppButton
          label={t('staff.member.reactivate')}
          icon={UserCheck}
          requiresConnection
          isLoading={updateMutation.isPending}
          onPress={() => updateMutation.mutate({staffId, active: true})}
        />
      )}
      {staffUser.joinedAt === null && (
        <ConfirmButton
          label={t('staff.invitation.withdraw')}
          icon={MailX}
          title={t('staff.invitation.withdrawTitle', {name})}
          message={t('staff.invitation.withdrawMessage', {email})}
          confirmLabel={t('staff.invitation.withdrawConfirm')}
          isLoading={withdrawMutation.isPending}
          onConfirm={closeSheet => withdrawMutation.mutate({staffId}, {onSettled: closeSheet})}
        />
      )}
      {status === 'active' && (
        <ConfirmButton
          label={t('staff.member.deactivate')}
          icon={UserX}
          title={t('staff.member.deactivateTitle', {name})}
          message={t('staff.member.deactivateMessage')}
          confirmLabel={t('staff.member.deactivateConfirm')}
          isLoading={updateMutation.isPending}
          onConfirm={closeSheet => updateMutation.mutate({staffId, active: false}, {onSettled: closeSheet})}
        />
      )}
    </>
  );
}
