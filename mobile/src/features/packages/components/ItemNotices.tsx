import {StackActions, useNavigation} from '@react-navigation/native';
import type {EmailFailure, Item} from '@postnook/domain/items/item';
import {isClosedStatus} from '@postnook/domain/items/status';
import {REQUEST_TYPE_LABELS} from '@postnook/domain/requests/actionRequest';
import Copy from 'lucide-react-native/icons/copy';
import Inbox from 'lucide-react-native/icons/inbox';
import MailX from 'lucide-react-native/icons/mail-x';
import Pencil from 'lucide-react-native/icons/pencil';
import {useTranslation} from 'react-i18next';
import {AppButton, type AppButtonProps} from '@app/components/primitives/app-button';
import {AppText} from '@app/components/primitives/app-text';
import {Row} from '@app/components/primitives/layout';
import {Notice} from '@app/components/primitives/notice';
import {useMembership} from '@app/hooks/contexts';
import {useRecipient} from '@app/hooks/useRoster';
import {space} from '@app/theme/tokens';
import {formatDate, formatDayAndTime, joinParts} from '@app/utils/format';
import type {ItemCommands} from '../hooks/useItemCommands';
import {useActionRequestQuery} from '../hooks/useItemDetailQueries';
import {COMMAND_ICONS} from './commandIcons';

interface ItemNoticesProps {
  item: Item;
  commands: ItemCommands;
}

function NoticeButton(props: AppButtonProps) {
  return (
    <Row style={{marginTop: space.xs}}>
      <AppButton variant="secondary" size="compact" {...props} />
    </Row>
  );
}

function getAdviceKey({reason, willRetry}: EmailFailure, isAdmin: boolean) {
  if (willRetry) return 'willRetry';
  if (reason !== 'rejected') return 'resendLater';
  return isAdmin ? 'checkAddress' : 'askAdmin';
}

function EmailFailureNotice({item, commands, failure}: ItemNoticesProps & {failure: EmailFailure}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {isAdmin} = useMembership();
  const recipient = useRecipient(item.recipientId);
  const address = recipient?.email ?? t('packages.failure.theRecipient');
  const reason = t(`packages.failure.${failure.reason}`, {address});
  const advice = t(`packages.failure.${getAdviceKey(failure, isAdmin)}`);
  return (
    <Notice tone="danger" icon={MailX} title={t('packages.failure.title')} message={`${reason} ${advice}`}>
      {failure.serverReply ? (
        <AppText variant="caption" tone="danger" selectable>
          {t('packages.failure.reply', {reply: failure.serverReply})}
        </AppText>
      ) : null}
      <Row wrap style={{columnGap: space.xs}}>
        {isAdmin && recipient && failure.reason === 'rejected' && (
          <NoticeButton
            label={t('packages.failure.editAddress')}
            icon={Pencil}
            requiresConnection
            onPress={() => navigation.navigate('RecipientForm', {recipientId: recipient.id})}
          />
        )}
        <NoticeButton
          label={t('packages.commands.resend')}
          icon={COMMAND_ICONS.resend}
          requiresConnection
          isLoading={commands.pendingCommand === 'resend'}
          onPress={() => commands.runCommand('resend')}
        />
      </Row>
    </Notice>
  );
}

function OpenRequestNotice({requestId}: {requestId: string}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {timeZone} = useMembership().organisation;
  const {data: request} = useActionRequestQuery(requestId);
  const details =
    request &&
    joinParts(
      request.forwardAddress,
      request.holdUntil !== null && t('packages.request.until', {date: formatDate(request.holdUntil, timeZone)}),
      formatDayAndTime(request.createdAt, timeZone),
    );
  return (
    <Notice
      tone="accent"
      icon={Inbox}
      title={
        request ? t('packages.request.title', {type: REQUEST_TYPE_LABELS[request.type]}) : t('packages.openRequest')
      }
      message={details}
    >
      <NoticeButton
        label={t('packages.request.open')}
        onPress={() => navigation.dispatch(StackActions.popTo('Tabs', {screen: 'Requests'}))}
      />
    </Notice>
  );
}

function LinkedItemNotice({link, itemId}: {link: 'duplicate' | 'previous'; itemId: string}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Notice
      tone={link === 'duplicate' ? 'warning' : 'info'}
      icon={link === 'duplicate' ? Copy : COMMAND_ICONS.log_again}
      title={t(`packages.links.${link}`)}
    >
      <NoticeButton
        label={t('packages.links.open')}
        onPress={() => navigation.dispatch(StackActions.push('ItemDetail', {itemId}))}
      />
    </Notice>
  );
}

/** What needs staff before anything else on Item detail. */
export function ItemNotices({item, commands}: ItemNoticesProps) {
  return (
    <>
      {item.emailFailure && <EmailFailureNotice item={item} commands={commands} failure={item.emailFailure} />}
      {item.openRequestId && <OpenRequestNotice requestId={item.openRequestId} />}
      {item.duplicateOfItemId && !isClosedStatus(item.status) && (
        <LinkedItemNotice link="duplicate" itemId={item.duplicateOfItemId} />
      )}
      {item.previousItemId && <LinkedItemNotice link="previous" itemId={item.previousItemId} />}
    </>
  );
}
