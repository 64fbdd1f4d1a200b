import type {DeliveryState} from '@postnook/domain/emails/outboxEmail';
import {showDeliveryToast} from '@app/features/emails/showDeliveryToast';
import {i18n} from '@app/i18n';

export function showInvitationToast({delivery}: {delivery: DeliveryState}): void {
  showDeliveryToast(delivery, {
    sent: i18n.t('staff.invitation.sent'),
    failed: i18n.t('staff.invitation.notSent'),
    failedHint: i18n.t('staff.invitation.notSentMessage'),
  });
}
