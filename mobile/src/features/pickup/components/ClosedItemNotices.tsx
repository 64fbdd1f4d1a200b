import type {Item} from '@postnook/domain/items/item';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '@app/components/primitives/notice';
import {useItemQuery} from '@app/hooks/useItemQuery';
import {joinParts} from '@app/utils/format';

function ClosedItemNotice({itemId, since}: {itemId: string; since: number}) {
  const {t} = useTranslation();
  const {data: item} = useItemQuery(itemId);
  // The saved list that the screen opens with can hold items that were closed long ago.
  if (!item?.closedAt || item.closedAt < since) return null;
  return (
    <Notice
      tone="warning"
      icon={CircleAlert}
      title={t('pickup.item.closedBy', {name: item.closedByName ?? ''})}
      message={joinParts(item.carrier, item.retailer, t(`common.status.${item.status}`))}
    />
  );
}

/** Names who closed each item that has left the live list `items` since this component mounted. */
export function ClosedItemNotices({items, isHidden}: {items: Item[]; isHidden: boolean}) {
  const itemIds = items.map(item => item.id);
  const [mountedAt] = useState(Date.now);
  const [seenIds, setSeenIds] = useState(itemIds);
  const newIds = itemIds.filter(id => !seenIds.includes(id));
  if (newIds.length > 0) setSeenIds([...seenIds, ...newIds]);

  if (isHidden) return null;
  return seenIds
    .filter(id => !itemIds.includes(id))
    .map(id => <ClosedItemNotice key={id} itemId={id} since={mountedAt} />);
}
