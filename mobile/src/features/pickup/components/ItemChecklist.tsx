import type {Item} from '@postnook/domain/items/item';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import {useNavigation} from '@react-navigation/native';
import PackageOpen from 'lucide-react-native/icons/package-open';
import {useTranslation} from 'react-i18next';
import {ListCard} from '@app/components/primitives/card';
import {CheckboxMark} from '@app/components/primitives/checkbox';
import {EmptyState} from '@app/components/primitives/empty-state';
import {SkeletonList} from '@app/components/primitives/skeleton';
import {useStatusLabel} from '@app/components/mailroom/status-pill';
import {Touchable} from '@app/components/primitives/touchable';
import {joinParts} from '@app/utils/format';
import type {PickupSelection} from '../hooks/usePickupSelection';
import {ItemSummary, useItemText} from './ItemSummary';
import {useStyles} from './styles';

interface ItemCheckboxProps {
  item: Item;
  recipientId: string;
  isChecked: boolean;
  onToggle: () => void;
}

function ItemCheckbox({item, recipientId, isChecked, onToggle}: ItemCheckboxProps) {
  const styles = useStyles();
  const {t} = useTranslation();
  const {title, addressee, details} = useItemText(item, recipientId);
  const shelf = item.location && t('common.shelfName', {shelf: item.location});
  const label = joinParts(title, addressee, details, useStatusLabel(item), shelf);
  return (
    <Touchable role="checkbox" aria-checked={isChecked} label={label} onPress={onToggle} style={styles.row}>
      <CheckboxMark isChecked={isChecked} />
      <ItemSummary item={item} recipientId={recipientId} />
    </Touchable>
  );
}

interface ItemChecklistProps {
  recipient: Recipient;
  selection: PickupSelection;
  /** True while more items may arrive. */
  isLoading: boolean;
}

export function ItemChecklist({recipient, selection, isLoading}: ItemChecklistProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {items, selectedItems, toggleItem} = selection;

  if (items.length === 0 && isLoading) return <SkeletonList rowCount={2} pictureSize={48} />;
  if (items.length === 0) {
    const openUnmatched = () =>
      navigation.navigate('Tabs', {screen: 'Packages', params: {filter: {status: 'unmatched'}}}, {pop: true});
    return (
      <EmptyState
        icon={PackageOpen}
        title={t('pickup.empty.title')}
        message={t('pickup.empty.message', {name: recipient.name})}
        action={{label: t('pickup.empty.action'), variant: 'secondary', onPress: openUnmatched}}
      />
    );
  }
  return (
    <ListCard>
      {items.map(item => (
        <ItemCheckbox
          key={item.id}
          item={item}
          recipientId={recipient.id}
          isChecked={selectedItems.includes(item)}
          onToggle={() => toggleItem(item)}
        />
      ))}
    </ListCard>
  );
}
