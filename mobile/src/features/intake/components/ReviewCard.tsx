import type {Item} from '@postnook/domain/items/item';
import {isClosedStatus} from '@postnook/domain/items/status';
import {isLowConfidence, type LabelFieldName} from '@postnook/domain/labels/labelFields';
import {useNavigation} from '@react-navigation/native';
import PenLine from 'lucide-react-native/icons/pen-line';
import UserX from 'lucide-react-native/icons/user-x';
import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';
import {DeskNote} from '@app/components/mailroom/desk-note';
import {LabelFieldGrid} from '@app/components/mailroom/label-field';
import {AppButton} from '@app/components/primitives/app-button';
import {Card} from '@app/components/primitives/card';
import {Notice} from '@app/components/primitives/notice';
import {AddresseeNotice} from '@app/features/recipients/components/AddresseeNotice';
import {MissingNotice} from '@app/features/shelves/components/MissingNotice';
import {useRecipient} from '@app/hooks/useRoster';
import type {BatchEntry} from '../batchEntries';
import {DuplicateNotice} from './DuplicateNotice';
import {NewNumberNotice} from './NewNumberNotice';
import {AliasButton, RecipientChoices} from './RecipientChoices';
import {useStyles} from './ReviewCard.styles';
import {ReviewSummary} from './ReviewSummary';

const CARD_FIELD_NAMES: LabelFieldName[] = ['carrier', 'trackingNumber', 'senderName', 'senderAddress', 'retailer'];

interface ReviewCardProps {
  entry: BatchEntry;
  item: Item;
  /** True when staff chose the recipient on this card. */
  isResolvedHere: boolean;
  onResolve: () => void;
}

/** A ready package is its summary alone. Any other adds what staff must do about it. */
export function ReviewCard({entry, item, isResolvedHere, onResolve}: ReviewCardProps) {
  const styles = useStyles();
  const {t} = useTranslation();
  const navigation = useNavigation();
  const recipient = useRecipient(item.recipientId);
  const {state, original} = entry;
  const openItem = () =>
    navigation.navigate(isClosedStatus(item.status) ? 'ItemDetail' : 'ItemEdit', {itemId: item.id});
  const lowConfidenceFieldNames = CARD_FIELD_NAMES.filter(
    name => item[name] && isLowConfidence(item.fieldConfidence[name]),
  );

  return (
    <Card style={[styles.card, state !== 'matched' && state !== 'reading' && styles.attention]}>
      <ReviewSummary entry={entry} item={item} omittedFieldNames={lowConfidenceFieldNames} onPress={openItem} />
      {lowConfidenceFieldNames.length > 0 && (
        // Screen readers read the fields one by one, and open the item from the summary above.
        <Pressable accessible={false} tabIndex={-1} onPress={openItem}>
          <LabelFieldGrid item={item} fieldNames={lowConfidenceFieldNames} />
        </Pressable>
      )}

      {item.replacedPackageNumber !== null && <NewNumberNotice item={item} oldNumber={item.replacedPackageNumber} />}
      {item.isMissing && <MissingNotice item={item} />}
      <DeskNote recipient={recipient} />
      {original && <DuplicateNotice item={item} original={original} />}
      {state !== 'archived' && <AddresseeNotice item={item} />}
      {state === 'archived' && (
        <>
          <Notice
            tone="warning"
            icon={UserX}
            title={t('intake.card.archived')}
            message={t('intake.card.archivedHint')}
          />
          <RecipientChoices item={item} onChoose={onResolve} />
        </>
      )}
      {state === 'unreadable' && (
        <AppButton
          label={t('intake.card.enterManually')}
          icon={PenLine}
          variant="secondary"
          size="compact"
          onPress={openItem}
        />
      )}
      {item.status === 'unmatched' && (state === 'unmatched' || state === 'duplicate') && (
        <RecipientChoices item={item} onChoose={onResolve} />
      )}
      {isResolvedHere && recipient && <AliasButton item={item} recipient={recipient} />}
    </Card>
  );
}
