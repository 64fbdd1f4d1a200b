import type {AlertMessage} from '@postnook/domain/alerts/staffAlert';
import {REQUEST_TYPE_LABELS} from '@postnook/domain/requests/actionRequest';
import {i18n} from '@app/i18n';
import {joinParts} from '@app/utils/format';

function joinSentences(sentences: string[], serverReply: string | null): string {
  return [...sentences, ...(serverReply ? [i18n.t('emails.reply', {reply: serverReply})] : [])].join(' ');
}

/** Words an alert, for the list and for a system notification. */
export function formatAlert({code, parameters}: AlertMessage): {title: string; body: string} {
  const {t} = i18n;
  switch (code) {
    case 'request_opened':
      return {
        title: t('alerts.requestOpened', {type: REQUEST_TYPE_LABELS[parameters.requestType]}),
        body: joinParts(parameters.name, parameters.carrier),
      };
    case 'email_failed':
    case 'email_delayed': {
      const {kind, name, reason, serverReply} = parameters;
      const isFinal = code === 'email_failed';
      const cause = t(`emails.reasons.${reason}`, {address: name ?? t('emails.unknownAddressee')});
      return {
        title: t(isFinal ? 'emails.failedTitle' : 'emails.delayedTitle', {kind: t(`emails.kinds.${kind}`)}),
        body: joinSentences([cause, t(isFinal ? 'alerts.failedBody' : 'emails.advice.willRetry')], serverReply),
      };
    }
    case 'mail_outage':
      return {title: t('alerts.outage'), body: joinSentences([t('alerts.outageBody')], parameters.serverReply)};
    case 'more_emails_failed':
      return {title: t('alerts.moreFailed'), body: t('alerts.moreFailedBody')};
    case 'mailroom_reopened':
      return {title: t('alerts.reopened', {mailroom: parameters.mailroomName}), body: t('alerts.reopenedBody')};
    case 'text':
      return parameters;
  }
}
