import {withdrawInvitationCallable} from '@postnook/domain/staff/callables';
import type {StaffUser} from '@postnook/domain/staff/staffUser';
import MailX from 'lucide-react-native/icons/mail-x';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppButton} from '@app/components/primitives/app-button';
import {ConfirmSheet} from '@app/components/primitives/confirm-sheet';
import {useCallableMutation} from '@app/hooks/useCallableMutation';

export function WithdrawInvitationButton({staffUser: {id: staffId, displayName: name, email}}: {staffUser: StaffUser}) {
  const {t} = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const {mutate: withdrawInvitation, isPending} = useCallableMutation(withdrawInvitationCallable, {
    onSettled: () => setIsConfirming(false),
  });

  return (
    <>
      <AppButton
        label={t('staff.invitation.withdraw')}
        icon={MailX}
        variant="dangerLink"
        requiresConnection
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('staff.invitation.withdrawTitle', {name})}
        message={t('staff.invitation.withdrawMessage', {email})}
        confirmLabel={t('staff.invitation.withdrawConfirm')}
        isDestructive
        requiresConnection
        isLoading={isPending}
        onConfirm={() => withdrawInvitation({staffId})}
      />
    </>
  );
}
