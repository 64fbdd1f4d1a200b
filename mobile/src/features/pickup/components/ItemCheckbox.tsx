import {isClosedStatus} from '@postnook/domain/items/status';
import {getRowChange, type PickupRow} from '@postnook/domain/pickups/pickupSelection';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useStatusLabel} from '@app/components/mailroom/status-pill';
import {CheckboxMark} from '@app/components/primitives/checkbox';
import {Notice} from '@app/components/primitives/notice';
import {Touchable} from '@app/components/primitives/touchable';
import {useItemQuery} from '@app/hooks/useItemQuery';
import {joinParts} from '@app/utils/format';
import {formatPackageBadge} from '@app/utils/formatPackageBadge';
import {ItemSummary, useItemText} from './ItemSummary';
import {useStyles} from './styles';

function RemovedItemNotice({itemId}: {itemId: string}) {
  const {t} = useTranslation();
  const {data: item} = useItemQuery(itemId);
  const title =
    item && isClosedStatus(item.status)
      ? t('pickup.change.closed', {name: item.closedByName ?? '', status: t(`common.status.${item.status}`)})
      : t('pickup.change.removed');
  return <Notice tone="warning" icon={CircleAlert} title={title} />;
}

export function RowChangeNotice({row}: {row: PickupRow}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const status = useStatusLabel(row.item);
  const change = getRowChange(row);
  if (!change) return null;
  return (
    <View style={styles.rowNotice}>
      {change === 'removed' ? (
        <RemovedItemNotice itemId={row.item.id} />
      ) : (
        <Notice tone="warning" icon={CircleAlert} title={t(`pickup.change.${change}`, {status})} />
      )}
    </View>
  );
}

interface ItemCheckboxProps {
  row: PickupRow;
  recipientId: string;
  isChecked: boolean;
  onToggle: () => void;
}

export function ItemCheckbox({row, recipientId, isChecked, onToggle}: ItemCheckboxProps) {
  const styles = useStyles();
  const {t} = useTranslation();
  const {item, isCollectable} = row;
  const {title, addressee, details} = useItemText(item, recipientId);
  const label = joinParts(
    title,
    addressee,
    details,
    useStatusLabel(item),
    formatPackageBadge(item.packageNumber, item.location),
    item.isMissing && t('shelves.missing.pill'),
    item.isDamaged && t('common.damaged'),
    item.openRequestId && t('packages.openRequest'),
    item.notes,
  );
  return (
    <View>
      <Touchable
        role="checkbox"
        aria-checked={isChecked}
        label={label}
        disabled={!isCollectable}
        onPress={onToggle}
        style={[styles.row, !isCollectable && styles.removedRow]}
      >
        <CheckboxMark isChecked={isChecked} />
        <ItemSummary item={item} recipientId={recipientId} isStatusHidden={!isCollectable} />
      </Touchable>
      {item.isMissing && isCollectable && (
        <View style={styles.rowNotice}>
          <Notice
            tone="danger"
            icon={SearchX}
            title={t('shelves.missing.pill')}
            message={t('shelves.missing.pickupHint')}
          />
        </View>
      )}
      <RowChangeNotice row={row} />
    </View>
  );
}
