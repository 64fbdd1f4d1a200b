import {i18n} from '@app/i18n';
import {showToast} from '@app/utils/toast';

export function showInvitationToast({isEmailSent}: {isEmailSent: boolean}): void {
  if (isEmailSent) showToast('success', i18n.t('staff.invitation.sent'));
  else showToast('error', i18n.t('staff.invitation.notSent'), i18n.t('staff.invitation.notSentMessage'));
}
