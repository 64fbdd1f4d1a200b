import type {EmailFailure} from '@postnook/domain/emails/emailFailure';
import {resolveEmailFailureCallable} from '@postnook/domain/notifications/callables';
import {useNavigation} from '@react-navigation/native';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import MailX from 'lucide-react-native/icons/mail-x';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import {useTranslation} from 'react-i18next';
import {AppButton} from '@app/components/primitives/app-button';
import {AppText} from '@app/components/primitives/app-text';
import {Row} from '@app/components/primitives/layout';
import {Notice} from '@app/components/primitives/notice';
import {useMembership} from '@app/hooks/contexts';
import {useCallableMutation} from '@app/hooks/useCallableMutation';
import {space} from '@app/theme/tokens';
import {formatDayAndTime, joinParts} from '@app/utils/format';
import {showToast} from '@app/utils/toast';

interface EmailFailureNoticeProps {
  failure: EmailFailure;
  /** The item that shows the failure. */
  item?: {id: string; recipientId: string | null};
}

const BUTTON_PROPS = {variant: 'secondary', size: 'compact', requiresConnection: true} as const;

function getAdviceKey({reason, willRetry}: EmailFailure, isAdmin: boolean) {
  if (willRetry) return 'willRetry';
  if (reason !== 'rejected') return 'resendLater';
  return isAdmin ? 'checkAddress' : 'askAdmin';
}

/** Says which e-mail failed and why, with what staff can do about it. */
export function EmailFailureNotice({failure, item}: EmailFailureNoticeProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {isAdmin, organisation} = useMembership();
  const {mutate, isPending, variables} = useCallableMutation(resolveEmailFailureCallable, {
    onSuccess(_response, {action}) {
      if (action === 'resend') showToast('info', t('emails.resending'));
    },
  });

  const {emailId, kind, addressee, reason, serverReply, willRetry, at} = failure;
  const tone = willRetry ? 'warning' : 'danger';
  const cause = t(`emails.reasons.${reason}`, {address: addressee?.email ?? t('emails.unknownAddressee')});
  const editableRecipientId =
    isAdmin && (reason === 'rejected' || reason === 'mailbox_unavailable') && item?.recipientId;
  const getActionProps = (action: 'resend' | 'dismiss') => ({
    label: t(`emails.${action}`),
    isLoading: isPending && variables.action === action,
    disabled: isPending && variables.action !== action,
    onPress: () => mutate({emailId, itemId: item?.id ?? null, action}),
  });

  return (
    <Notice
      tone={tone}
      icon={willRetry ? MailWarning : MailX}
      title={t(willRetry ? 'emails.delayedTitle' : 'emails.failedTitle', {kind: t(`emails.kinds.${kind}`)})}
      message={`${cause} ${t(`emails.advice.${getAdviceKey(failure, isAdmin)}`)}`}
    >
      <AppText variant="caption" tone={tone}>
        {joinParts(!item && addressee?.name, formatDayAndTime(at, organisation.timeZone))}
      </AppText>
      {serverReply ? (
        <AppText variant="caption" tone={tone} selectable>
          {t('emails.reply', {reply: serverReply})}
        </AppText>
      ) : null}
      <Row wrap gap="xs" style={{marginTop: space.xs}}>
        {editableRecipientId ? (
          <AppButton
            {...BUTTON_PROPS}
            label={t('emails.editAddress')}
            icon={Pencil}
            onPress={() => navigation.navigate('RecipientForm', {recipientId: editableRecipientId})}
          />
        ) : null}
        <AppButton {...BUTTON_PROPS} {...getActionProps('resend')} icon={Send} />
        {!willRetry && <AppButton {...BUTTON_PROPS} {...getActionProps('dismiss')} />}
      </Row>
    </Notice>
  );
}
