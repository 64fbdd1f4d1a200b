import {StackActions, useNavigation} from '@react-navigation/native';
import type {Item} from '@postnook/domain/items/item';
import {REQUEST_TYPE_LABELS} from '@postnook/domain/requests/actionRequest';
import Inbox from 'lucide-react-native/icons/inbox';
import {useTranslation} from 'react-i18next';
import {AppText} from '@app/components/primitives/app-text';
import {Notice, NoticeButton} from '@app/components/primitives/notice';
import {FinalNoticeBanner} from '@app/features/clear-out/components/FinalNoticeBanner';
import {EmailFailureNotice} from '@app/features/emails/components/EmailFailureNotice';
import {LiveDuplicateNotice} from '@app/features/intake/components/DuplicateNotice';
import {NewNumberNotice} from '@app/features/intake/components/NewNumberNotice';
import {MissingNotice} from '@app/features/shelves/components/MissingNotice';
import {TransferNotice} from '@app/features/transfers/components/TransferNotice';
import {useMembership} from '@app/hooks/contexts';
import {useMailroomFilter, useMailroomLabel} from '@app/hooks/useCurrentMailroom';
import {useItemQuery} from '@app/hooks/useItemQuery';
import {formatDate, formatDayAndTime, joinParts} from '@app/utils/format';
import {useActionRequestQuery, useNewestCopy} from '../hooks/useItemDetailQueries';
import {COMMAND_ICONS} from './commandIcons';
import {DamageNotice} from './DamageNotice';

function OpenRequestNotice({requestId}: {requestId: string}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {timeZone} = useMembership().organisation;
  const {data: request} = useActionRequestQuery(requestId);
  const listedMailroomId = useMailroomFilter();
  const mailroomLabel = useMailroomLabel(request?.mailroomId);
  const isElsewhere = request && listedMailroomId !== null && request.mailroomId !== listedMailroomId;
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
      {isElsewhere && mailroomLabel ? (
        <AppText variant="label" tone="accent">
          {t('mailrooms.requestElsewhere', {name: mailroomLabel})}
        </AppText>
      ) : (
        <NoticeButton
          label={t('packages.request.open')}
          onPress={() => navigation.dispatch(StackActions.popTo('Tabs', {screen: 'Requests'}))}
        />
      )}
    </Notice>
  );
}

function LinkedItemNotice({link, itemId}: {link: 'previous' | 'copy'; itemId: string}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Notice tone="info" icon={COMMAND_ICONS.log_again} title={t(`packages.links.${link}`)}>
      <NoticeButton
        label={t('packages.links.open')}
        onPress={() => navigation.dispatch(StackActions.push('ItemDetail', {itemId}))}
      />
    </Notice>
  );
}

/** A package that is logged again keeps its number unless another package has taken it. */
function LoggedAgainNumberNotice({item, previousItemId}: {item: Item; previousItemId: string}) {
  const {data: previousItem} = useItemQuery(previousItemId);
  return previousItem ? <NewNumberNotice item={item} oldNumber={previousItem.packageNumber} /> : null;
}

/** What needs staff before anything else on Item detail. */
export function ItemNotices({item}: {item: Item}) {
  const copy = useNewestCopy(item);
  return (
    <>
      {item.previousItemId && <LoggedAgainNumberNotice item={item} previousItemId={item.previousItemId} />}
      {item.replacedPackageNumber !== null && <NewNumberNotice item={item} oldNumber={item.replacedPackageNumber} />}
      {item.isMissing && <MissingNotice item={item} />}
      {item.transfer && <TransferNotice transfer={item.transfer} />}
      {item.emailFailure && <EmailFailureNotice item={item} failure={item.emailFailure} />}
      {item.finalNotice && !item.closedAt && <FinalNoticeBanner finalNotice={item.finalNotice} />}
      {item.openRequestId && <OpenRequestNotice requestId={item.openRequestId} />}
      <LiveDuplicateNotice item={item} />
      {item.isDamaged && <DamageNotice item={item} />}
      {item.previousItemId && <LinkedItemNotice link="previous" itemId={item.previousItemId} />}
      {copy && <LinkedItemNotice link="copy" itemId={copy.id} />}
    </>
  );
}
