import {isHandoverRowSelected} from '@postnook/domain/outbound/handoverSelection';
import type {PickupRow} from '@postnook/domain/pickups/pickupSelection';
import {View} from 'react-native';
import {ListCard} from '@app/components/primitives/card';
import {CheckboxMark} from '@app/components/primitives/checkbox';
import {Touchable} from '@app/components/primitives/touchable';
import {RowChangeNotice} from '@app/features/pickup/components/ItemCheckbox';
import {useChangeToast} from '@app/features/pickup/components/ItemChecklist';
import {ParcelSummary, useParcelText} from './ParcelSummary';
import {useStyles} from './styles';

function ParcelCheckbox({row, onToggle}: {row: PickupRow; onToggle: () => void}) {
  const styles = useStyles();
  const isChecked = isHandoverRowSelected(row);
  return (
    <View>
      <Touchable
        role="checkbox"
        aria-checked={isChecked}
        label={useParcelText(row.item).label}
        disabled={!row.isCollectable}
        onPress={onToggle}
        style={[styles.row, !row.isCollectable && styles.removedRow]}
      >
        <CheckboxMark isChecked={isChecked} />
        <ParcelSummary item={row.item} />
      </Touchable>
      <RowChangeNotice row={row} />
    </View>
  );
}

export function HandoverChecklist({rows, onToggle}: {rows: PickupRow[]; onToggle: (itemId: string) => void}) {
  useChangeToast(rows);
  return (
    <ListCard>
      {rows.map(row => (
        <ParcelCheckbox key={row.item.id} row={row} onToggle={() => onToggle(row.item.id)} />
      ))}
    </ListCard>
  );
}
