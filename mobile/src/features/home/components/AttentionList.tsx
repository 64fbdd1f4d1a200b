import type {HomeCounts} from '@postnook/domain/home/callables';
import {useNavigation} from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Copy from 'lucide-react-native/icons/copy';
import MailX from 'lucide-react-native/icons/mail-x';
import SearchX from 'lucide-react-native/icons/search-x';
import Snowflake from 'lucide-react-native/icons/snowflake';
import UserSearch from 'lucide-react-native/icons/user-search';
import {useTranslation} from 'react-i18next';
import {ListCard} from '@app/components/primitives/card';
import {IconTile} from '@app/components/primitives/icon-tile';
import {ListRow} from '@app/components/primitives/list-row';
import {SkeletonList} from '@app/components/primitives/skeleton';
import {useFailedEmailsQuery} from '@app/features/emails/hooks/useEmailQueries';
import {useMembership} from '@app/hooks/contexts';
import {useOpenPackages} from '../hooks/useOpenPackages';

const GROUPS = [
  {name: 'unmatched', filter: 'unmatched', icon: UserSearch, tone: 'danger'},
  {name: 'missing', filter: 'missing', icon: SearchX, tone: 'danger'},
  {name: 'emailFailed', filter: 'email_failed', icon: MailX, tone: 'danger'},
  {name: 'perishable', filter: 'perishable', icon: Snowflake, tone: 'info'},
  {name: 'pastFinalDate', filter: 'past_final_date', icon: CalendarClock, tone: 'warning'},
  {name: 'stale', filter: 'stale', icon: Clock, tone: 'warning'},
] as const;

export function AttentionList({counts}: {counts: HomeCounts | undefined}) {
  const {t} = useTranslation();
  const {staleDays} = useMembership().organisation;
  const navigation = useNavigation();
  const failedEmailCount = useFailedEmailsQuery().data?.length ?? 0;
  const openPackages = useOpenPackages();
  if (!counts) return <SkeletonList rowCount={1} pictureSize={40} />;

  const groups = GROUPS.filter(({name}) => counts[name] > 0);
  const [duplicateItemId] = counts.duplicateItemIds;
  const days = t('home.attention.days', {count: staleDays});
  return (
    <ListCard>
      {groups.map(({name, filter, icon, tone}) => (
        <ListRow
          key={name}
          leading={<IconTile icon={icon} tone={tone} />}
          title={t(`home.attention.${name}`, {count: counts[name], days})}
          subtitle={t(`home.attention.${name}Hint`)}
          onPress={() => openPackages(filter)}
        />
      ))}
      {duplicateItemId && (
        <ListRow
          leading={<IconTile icon={Copy} tone="warning" />}
          title={t('intake.review.duplicatesSkipped', {count: counts.duplicateItemIds.length})}
          subtitle={t('intake.review.duplicateDecisionHint')}
          onPress={() => navigation.navigate('ItemDetail', {itemId: duplicateItemId})}
        />
      )}
      {failedEmailCount > 0 && (
        <ListRow
          leading={<IconTile icon={MailX} tone="danger" />}
          title={t('emails.attention', {count: failedEmailCount})}
          subtitle={t('emails.attentionHint')}
          onPress={() => navigation.navigate('FailedEmails')}
        />
      )}
      {groups.length === 0 && !duplicateItemId && failedEmailCount === 0 && (
        <ListRow
          leading={<IconTile icon={CircleCheck} tone="success" />}
          title={t('home.attention.none')}
          subtitle={t('home.attention.noneHint')}
        />
      )}
    </ListCard>
  );
}
