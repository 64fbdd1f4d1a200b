import {SYSTEM_ACTOR, type ItemEvent, type ItemEventKind} from '@postnook/domain/items/itemEvent';
import type {LucideIcon} from 'lucide-react-native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Copy from 'lucide-react-native/icons/copy';
import Inbox from 'lucide-react-native/icons/inbox';
import MailCheck from 'lucide-react-native/icons/mail-check';
import MailX from 'lucide-react-native/icons/mail-x';
import MapPin from 'lucide-react-native/icons/map-pin';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import ScanLine from 'lucide-react-native/icons/scan-line';
import ScanText from 'lucide-react-native/icons/scan-text';
import SearchX from 'lucide-react-native/icons/search-x';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserX from 'lucide-react-native/icons/user-x';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '@app/components/primitives/app-text';
import {Card} from '@app/components/primitives/card';
import {Column, Row} from '@app/components/primitives/layout';
import {useMembership} from '@app/hooks/contexts';
import {useTheme} from '@app/theme/ThemeContext';
import {formatDayAndTime, joinParts} from '@app/utils/format';
import {formatEventParameters} from '../formatEventParameters';
import {useItemEventsQuery} from '../hooks/useItemDetailQueries';
import {CardPlaceholder} from './CardPlaceholder';
import {COMMAND_ICONS} from './commandIcons';
import {useStyles} from './ItemTimeline.styles';

const EVENT_ICONS: Record<ItemEventKind, LucideIcon> = {
  ...COMMAND_ICONS,
  scanned: ScanLine,
  added_by_hand: PackagePlus,
  logged_again: COMMAND_ICONS.log_again,
  label_read: ScanText,
  label_unreadable: ScanText,
  set_recipient: BadgeCheck,
  clear_recipient: UserX,
  edited: Pencil,
  address_missing: COMMAND_ICONS.tell_in_person,
  address_added: MailCheck,
  duplicate_found: Copy,
  duplicate_kept: BadgeCheck,
  recipient_merged: BadgeCheck,
  transfer_sent: COMMAND_ICONS.transfer,
  transfer_received: MapPin,
  transfer_undone: Undo2,
  moved: COMMAND_ICONS.move,
  shelf_renamed: Pencil,
  missing: SearchX,
  found: BadgeCheck,
  notify: MailCheck,
  email_resent: MailCheck,
  email_failed: MailX,
  final_notice_sent: CalendarClock,
  final_date_passed: CalendarClock,
  reminder_sent: BellRing,
  record_sent: COMMAND_ICONS.send_record,
  request_opened: Inbox,
  request_accepted: Inbox,
  request_completed: Inbox,
  request_declined: Inbox,
  request_cancelled: Inbox,
};

function TimelineEntry({event, isLast}: {event: ItemEvent; isLast: boolean}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {timeZone} = useMembership().organisation;
  const Icon = EVENT_ICONS[event.kind];
  const isAutomatic = event.actorId === SYSTEM_ACTOR.id;
  const detail = formatEventParameters(event.parameters);

  return (
    <Row gap="sm" align="stretch" accessible>
      <Column align="center">
        <View style={styles.node}>
          <Icon size={16} color={colors.accent} />
        </View>
        {!isLast && <View style={styles.connector} />}
      </Column>
      <Column fill style={!isLast && styles.spaced}>
        <AppText weight="bold">
          {isAutomatic && event.kind === 'set_recipient'
            ? t('packages.history.matched')
            : t(`packages.events.${event.kind}`)}
        </AppText>
        {detail ? <AppText variant="label">{detail}</AppText> : null}
        <AppText variant="caption" color="textSecondary">
          {joinParts(formatDayAndTime(event.at, timeZone), !isAutomatic && event.actorName)}
        </AppText>
      </Column>
    </Row>
  );
}

export function ItemTimeline({itemId}: {itemId: string}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const {data: events, error, retry, isTruncated} = useItemEventsQuery(itemId);
  if (events?.length === 0) return null;

  return (
    <Card style={styles.card}>
      <AppText variant="title" role="heading">
        {t('packages.history.title')}
      </AppText>
      {isTruncated && (
        <AppText variant="label" color="textSecondary">
          {t('packages.history.truncated')}
        </AppText>
      )}
      {events ? (
        <View>
          {events.map((event, index) => (
            <TimelineEntry key={event.id} event={event} isLast={index === events.length - 1} />
          ))}
        </View>
      ) : (
        <CardPlaceholder error={error} onRetry={retry} />
      )}
    </Card>
  );
}
