import {findPerishableSender} from '@postnook/domain/intake/perishableSenders';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import {findMovedOutAddressee, getAwayUntil} from '@postnook/domain/recipients/recipientStatus';
import {isArrivalScan} from '@postnook/domain/transfers/transferChange';
import type {LucideIcon} from 'lucide-react-native';
import Copy from 'lucide-react-native/icons/copy';
import Layers from 'lucide-react-native/icons/layers';
import PackageX from 'lucide-react-native/icons/package-x';
import Plane from 'lucide-react-native/icons/plane';
import Route from 'lucide-react-native/icons/route';
import Snowflake from 'lucide-react-native/icons/snowflake';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import UserSearch from 'lucide-react-native/icons/user-search';
import UserX from 'lucide-react-native/icons/user-x';
import {useTranslation} from 'react-i18next';
import {AppText} from '@app/components/primitives/app-text';
import {Row} from '@app/components/primitives/layout';
import {Touchable} from '@app/components/primitives/touchable';
import {useOpenItemsQuery} from '@app/features/recipients/hooks/useRecipientItemsQuery';
import {useMembership} from '@app/hooks/contexts';
import {useAnnouncement} from '@app/hooks/useAnnouncement';
import {useCurrentMailroom} from '@app/hooks/useCurrentMailroom';
import {useNow} from '@app/hooks/useNow';
import {useRoster} from '@app/hooks/useRoster';
import {useTheme} from '@app/theme/ThemeContext';
import {MAX_BAR_FONT_SCALE} from '@app/theme/tokens';
import {formatDate} from '@app/utils/format';
import type {BatchEntry, EntryDetails} from '../batchEntries';
import {findOtherShelf} from '../otherShelf';
import {useStyles} from './ParcelCard.styles';

function AdviceLine({icon: Icon, text, isWarning = false}: {icon: LucideIcon; text: string; isWarning?: boolean}) {
  const styles = useStyles();
  const color = isWarning ? 'warningOnDark' : 'onDark';
  useAnnouncement(text);
  return (
    <Row gap="xxs" align="flex-start">
      <Icon size={14} color={useTheme().colors[color]} style={styles.adviceIcon} />
      <AppText variant="label" color={color} numberOfLines={2} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {text}
      </AppText>
    </Row>
  );
}

export interface ParcelAdviceProps {
  entry: BatchEntry;
  details: EntryDetails;
  onMove: (location: string) => void;
}

function ShelfAdvice({entry, details, onMove, recipientId}: ParcelAdviceProps & {recipientId: string}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const {data: openItems = []} = useOpenItemsQuery(recipientId);
  const mailroom = useCurrentMailroom();
  const shelf = findOtherShelf(
    details,
    openItems.filter(({id, mailroomId}) => id !== entry.id && mailroomId === mailroom.id),
  );
  if (!shelf) return null;
  return (
    <Row wrap style={styles.shelfAdvice}>
      <AdviceLine icon={Layers} text={t('intake.advice.otherShelf', {count: shelf.count, shelf: shelf.location})} />
      <Touchable label={t('intake.advice.move')} onPress={() => onMove(shelf.location)} style={styles.adviceButton}>
        <AppText variant="label" weight="bold" color="accentText" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {t('intake.advice.move')}
        </AppText>
      </Touchable>
    </Row>
  );
}

/** What staff should know before they put the package down, the most urgent first. */
export function ParcelAdvice({recipient, ...props}: ParcelAdviceProps & {recipient: Recipient | undefined}) {
  const {t} = useTranslation();
  const now = useNow();
  const {timeZone} = useMembership().organisation;
  const {recipientsById} = useRoster();
  const {item, original, state} = props.entry;
  const {perishable, isDamaged, damageNote} = props.details;
  const perishableSender = item && perishable && findPerishableSender(item);
  const movedOutAddressee = item && findMovedOutAddressee(item, recipientsById);
  const awayUntil = recipient && getAwayUntil(recipient, now);
  const isArrival = item && original && isArrivalScan(item, original);
  const doubt = state === 'unmatched' && !movedOutAddressee && item?.matchDoubt;
  return (
    <>
      {isArrival && <AdviceLine icon={Route} text={t('transfers.rescan.advice')} isWarning />}
      {state === 'duplicate' && !isArrival && <AdviceLine icon={Copy} text={t('intake.card.duplicate')} isWarning />}
      {movedOutAddressee && <AdviceLine icon={UserX} text={t('intake.card.archived')} isWarning />}
      {awayUntil ? (
        <AdviceLine icon={Plane} text={t('intake.advice.away', {date: formatDate(awayUntil, timeZone)})} isWarning />
      ) : null}
      {doubt && <AdviceLine icon={UserSearch} text={t(`intake.doubt.${doubt}`)} isWarning />}
      {recipient?.deskNote ? <AdviceLine icon={StickyNote} text={recipient.deskNote} isWarning /> : null}
      {perishableSender && (
        <AdviceLine icon={Snowflake} text={t('intake.advice.perishable', {sender: perishableSender})} />
      )}
      {isDamaged && damageNote ? <AdviceLine icon={PackageX} text={damageNote} /> : null}
      {recipient && state === 'matched' && <ShelfAdvice {...props} recipientId={recipient.id} />}
    </>
  );
}
