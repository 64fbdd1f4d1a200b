import type {DeliveryState} from '@postnook/domain/emails/outboxEmail';
import {i18n} from '@app/i18n';
import {showToast} from '@app/utils/toast';

interface DeliveryWording {
  sent: string;
  failed: string;
  failedHint: string;
}

/** Reports the e-mail of a call that waited for its first attempt. */
export function showDeliveryToast(delivery: DeliveryState, {sent, failed, failedHint}: DeliveryWording): void {
  if (delivery === 'sent') showToast('success', sent);
  else if (delivery === 'failed' || delivery === 'cancelled') showToast('error', failed, failedHint);
  else showToast('info', i18n.t('emails.notSentYet'), i18n.t('emails.notSentYetHint'));
}
