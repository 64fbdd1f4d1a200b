import type {Item} from '@postnook/domain/items/item';
import {isClosedStatus} from '@postnook/domain/items/status';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Inbox from 'lucide-react-native/icons/inbox';
import Mail from 'lucide-react-native/icons/mail';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import MailX from 'lucide-react-native/icons/mail-x';
import PackageX from 'lucide-react-native/icons/package-x';
import SearchX from 'lucide-react-native/icons/search-x';
import Route from 'lucide-react-native/icons/route';
import Send from 'lucide-react-native/icons/send';
import Snowflake from 'lucide-react-native/icons/snowflake';
import {useTranslation} from 'react-i18next';
import {Row} from '@app/components/primitives/layout';
import {Pill} from '@app/components/primitives/pill';
import {StatusPill} from '@app/components/mailroom/status-pill';

/** What staff should notice about an item, besides its status. */
export function getItemFlags(item: Item) {
  const {perishable, isLetter, isDamaged, emailFailure, pendingEmailId, openRequestId, status} = item;
  const isExpired = isClosedStatus(status) ? undefined : item.finalNotice?.isExpired;
  const flags = [
    {isSet: item.isMissing, labelKey: 'shelves.missing.pill', tone: 'danger', icon: SearchX},
    {isSet: Boolean(item.transfer), labelKey: 'transfers.title', tone: 'warning', icon: Route},
    {isSet: perishable && !isClosedStatus(status), labelKey: 'common.perishable', tone: 'danger', icon: Snowflake},
    {isSet: isDamaged, labelKey: 'common.damaged', tone: 'warning', icon: PackageX},
    {isSet: isLetter, labelKey: 'common.letter', tone: 'neutral', icon: Mail},
    {isSet: pendingEmailId !== null && !emailFailure, labelKey: 'emails.sendingPill', tone: 'info', icon: Send},
    {isSet: emailFailure?.willRetry === true, labelKey: 'emails.delayedPill', tone: 'warning', icon: MailWarning},
    {isSet: emailFailure?.willRetry === false, labelKey: 'packages.emailFailed', tone: 'danger', icon: MailX},
    {isSet: openRequestId !== null, labelKey: 'packages.openRequest', tone: 'accent', icon: Inbox},
    {isSet: isExpired === false, labelKey: 'clearOut.finalNotice', tone: 'warning', icon: CalendarClock},
    {isSet: isExpired === true, labelKey: 'clearOut.pastFinalDate', tone: 'danger', icon: CalendarClock},
  ] as const;
  return flags.filter(flag => flag.isSet);
}

export function ItemPills({item, isCompact = false}: {item: Item; isCompact?: boolean}) {
  const {t} = useTranslation();
  return (
    <Row gap="xxs" wrap>
      <StatusPill item={item} />
      {getItemFlags(item).map(({labelKey, tone, icon}) => (
        <Pill key={labelKey} tone={tone} icon={icon} label={t(labelKey)} isIconOnly={isCompact && icon !== SearchX} />
      ))}
    </Row>
  );
}
