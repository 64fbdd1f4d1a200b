import {resendInvitationCallable, updateStaffCallable} from '@postnook/domain/staff/callables';
import {getStaffStatus} from '@postnook/domain/staff/staffStatus';
import type {StaffUser} from '@postnook/domain/staff/staffUser';
import Send from 'lucide-react-native/icons/send';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppButton} from '@app/components/primitives/app-button';
import {ConfirmSheet} from '@app/components/primitives/confirm-sheet';
import {useRuntime} from '@app/hooks/contexts';
import {useCallableMutation} from '@app/hooks/useCallableMutation';
import {useIdempotentMutation} from '@app/hooks/useIdempotentMutation';
import {showToast} from '@app/utils/toast';
import {showInvitationToast} from '../showInvitationToast';
import {WithdrawInvitationButton} from './WithdrawInvitationButton';

/** Resend, withdraw, deactivate or reactivate, as the member's status allows. */
export function AccessActions({staffUser}: {staffUser: StaffUser}) {
  const {t} = useTranslation();
  const {backend} = useRuntime();
  const {id: staffId, displayName: name} = staffUser;
  const status = getStaffStatus(staffUser);
  const [isConfirming, setIsConfirming] = useState(false);

  const resendMutation = useIdempotentMutation({
    mutationFn: (id: string, emailId) => backend.call(resendInvitationCallable, {staffId: id, emailId}),
    onSuccess: showInvitationToast,
  });
  const updateMutation = useCallableMutation(updateStaffCallable, {
    onSuccess: (_response, {active}) =>
      showToast('success', t(active ? 'staff.member.reactivated' : 'staff.member.deactivated', {name})),
    onSettled: () => setIsConfirming(false),
  });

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
      {staffUser.joinedAt === null && <WithdrawInvitationButton staffUser={staffUser} />}
      {status === 'active' && (
        <AppButton
          label={t('staff.member.deactivate')}
          icon={UserX}
          variant="dangerLink"
          requiresConnection
          onPress={() => setIsConfirming(true)}
        />
      )}
      <ConfirmSheet
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('staff.member.deactivateTitle', {name})}
        message={t('staff.member.deactivateMessage')}
        confirmLabel={t('staff.member.deactivateConfirm')}
        isDestructive
        requiresConnection
        isLoading={updateMutation.isPending}
        onConfirm={() => updateMutation.mutate({staffId, active: false})}
      />
    </>
  );
}
