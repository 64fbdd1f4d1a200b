import type {Item} from '@postnook/domain/items/item';
import {isItemWaiting} from '@postnook/domain/items/itemOutcome';
import {groupByMailroom, type MailroomGroup} from '@postnook/domain/mailrooms/mailroomGroups';
import {useNavigation} from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import Route from 'lucide-react-native/icons/route';
import {useTranslation} from 'react-i18next';
import {ListCard} from '@app/components/primitives/card';
import {IconTile} from '@app/components/primitives/icon-tile';
import {ListRow} from '@app/components/primitives/list-row';
import {Notice} from '@app/components/primitives/notice';
import {Section} from '@app/components/primitives/section';
import {useMembership} from '@app/hooks/contexts';
import {joinParts} from '@app/utils/format';
import {joinLines} from '@app/utils/formatRecipient';
import {formatMailroomGroup} from '../formatMailroomGroup';
import type {RecordedPickup} from '../hooks/useRecordPickupMutation';
import {useItemText} from './ItemSummary';

function RemoteItemRow({item, recipientId}: {item: Item; recipientId: string}) {
  const navigation = useNavigation();
  const {title, addressee, details} = useItemText(item, recipientId);
  return (
    <ListRow
      title={title}
      subtitle={joinParts(addressee, details)}
      onPress={() => navigation.navigate('ItemDetail', {itemId: item.id})}
    />
  );
}

function GroupCard({group, recipientId}: {group: MailroomGroup; recipientId: string}) {
  const {mailroom, isInTransit, items} = group;
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon={isInTransit ? Route : MapPin} tone={isInTransit ? 'warning' : 'info'} />}
        title={formatMailroomGroup(group)}
        subtitle={isInTransit ? null : joinLines(mailroom.directions, mailroom.openingHours)}
      />
      {items.map(item => (
        <RemoteItemRow key={item.id} item={item} recipientId={recipientId} />
      ))}
    </ListCard>
  );
}

/** The items that this mailroom cannot hand over, with what staff tell the collector about where to go. */
export function RemoteItems({items, recipientId}: {items: Item[]; recipientId: string}) {
  const {t} = useTranslation();
  const groups = groupByMailroom(useMembership().organisation, items);
  if (groups.length === 0) return null;
  return (
    <Section title={t('pickup.elsewhere.title')}>
      {groups.map(group => (
        <GroupCard key={`${group.mailroom.id}:${group.isInTransit}`} group={group} recipientId={recipientId} />
      ))}
    </Section>
  );
}

/** Says what a recorded pickup has left in other mailrooms. */
export function RemoteItemsNotice({pickup: {proof, remoteItems}}: {pickup: RecordedPickup}) {
  const {t} = useTranslation();
  const groups = groupByMailroom(useMembership().organisation, remoteItems);
  if (groups.length === 0) return null;
  const isCodeValid =
    proof.method === 'code' &&
    remoteItems.every(item => isItemWaiting(item) && !item.transfer && item.recipientId === proof.collectedById);
  return (
    <Notice
      tone="info"
      icon={MapPin}
      title={t('pickup.elsewhere.stillWaiting', {groups: groups.map(formatMailroomGroup).join(', ')})}
      message={isCodeValid ? t('pickup.elsewhere.codeStillWorks') : null}
    />
  );
}
