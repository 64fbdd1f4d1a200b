import {isItemWaiting} from '@postnook/domain/items/itemOutcome';
import {getRowChange, type PickupRow} from '@postnook/domain/pickups/pickupSelection';
import {getDisplayName} from '@postnook/domain/recipients/displayName';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import {useNavigation} from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import PackageOpen from 'lucide-react-native/icons/package-open';
import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {ListCard} from '@app/components/primitives/card';
import {EmptyState} from '@app/components/primitives/empty-state';
import {Notice} from '@app/components/primitives/notice';
import {SkeletonList} from '@app/components/primitives/skeleton';
import {showToast} from '@app/utils/toast';
import type {PickupSelection} from '../hooks/usePickupSelection';
import {ItemCheckbox} from './ItemCheckbox';

/** A hold that starts or ends changes nothing that can be handed over, and often comes from this screen's own Away. */
function needsToast(row: PickupRow): boolean {
  const change = getRowChange(row);
  const isHoldChange =
    change === 'status_changed' &&
    row.initialItem !== null &&
    isItemWaiting(row.initialItem) &&
    isItemWaiting(row.item);
  return change !== null && !isHoldChange;
}

/** The changed row is often scrolled out of view, so each new change also shows a toast. */
export function useChangeToast(rows: PickupRow[]): void {
  const {t} = useTranslation();
  const reportedChangesRef = useRef<string[]>([]);
  useEffect(() => {
    const changes = rows.filter(needsToast).map(row => [row.item.id, getRowChange(row), row.item.status].join());
    if (changes.some(change => !reportedChangesRef.current.includes(change))) {
      showToast('info', t('pickup.change.title'), t('pickup.change.message'));
    }
    reportedChangesRef.current = changes;
  }, [rows, t]);
}

export function ItemChecklist({recipient, selection}: {recipient: Recipient; selection: PickupSelection}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {rows, selectedItems, isWaitingForColleagues, dispatch} = selection;
  useChangeToast(rows);

  if (rows.length === 0 && isWaitingForColleagues) return <SkeletonList rowCount={2} pictureSize={48} />;
  if (rows.length === 0 && selection.remoteItems.length > 0) {
    return (
      <Notice
        tone="warning"
        icon={MapPin}
        title={t('pickup.elsewhere.nothingHere')}
        message={t('pickup.elsewhere.nothingHereHint')}
      />
    );
  }
  if (rows.length === 0) {
    const openUnmatched = () =>
      navigation.navigate('Tabs', {screen: 'Packages', params: {filter: {status: 'unmatched'}}}, {pop: true});
    return (
      <EmptyState
        icon={PackageOpen}
        title={t('pickup.empty.title')}
        message={t('pickup.empty.message', {name: getDisplayName(recipient)})}
        action={{label: t('pickup.empty.action'), variant: 'secondary', onPress: openUnmatched}}
      />
    );
  }
  return (
    <ListCard>
      {rows.map(row => (
        <ItemCheckbox
          key={`${row.item.recipientId}:${row.item.id}`}
          row={row}
          recipientId={recipient.id}
          isChecked={selectedItems.includes(row.item)}
          onToggle={() => dispatch({type: 'toggle_item', itemId: row.item.id})}
        />
      ))}
    </ListCard>
  );
}
