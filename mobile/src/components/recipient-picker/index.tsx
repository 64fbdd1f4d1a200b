import type {Item} from '@postnook/domain/items/item';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import {searchRecipients} from '@postnook/domain/typeAhead/recipientIndex';
import {useMemo, useState, type PropsWithChildren, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '@app/components/app-text';
import {Avatar} from '@app/components/avatar';
import {Column} from '@app/components/layout';
import {ListRow} from '@app/components/list-row';
import {SearchField} from '@app/components/search-field';
import {Sheet, type SheetProps} from '@app/components/sheet';
import {useRecipientIndex, useRoster} from '@app/hooks/useRoster';
import {getErrorMessage} from '@app/i18n/getErrorMessage';
import {formatRecipientDetails, joinParts} from '@app/utils/format';
import {AddRecipientOffer} from './AddRecipientOffer';

const MAX_RESULT_COUNT = 20;

interface RecipientSearchProps {
  onSelect: (recipient: Recipient) => void;
  /** Also finds people who have moved out, whose packages may still be here. */
  includeArchived?: boolean;
  excludedId?: string;
  autoFocus?: boolean;
  /** Shows while the loaded roster gives no result. */
  emptyFooter?: ReactNode;
}

/** A type-ahead over the roster on the device. `children` show until something is typed. */
export function RecipientSearch({
  onSelect,
  includeArchived,
  excludedId,
  autoFocus,
  emptyFooter,
  children,
}: PropsWithChildren<RecipientSearchProps>) {
  const {t} = useTranslation();
  const {isLoaded, error} = useRoster();
  const index = useRecipientIndex();
  const [text, setText] = useState('');
  const query = text.trim();
  const recipients = useMemo(
    () =>
      query
        ? searchRecipients(index, query, {includeArchived, maxCount: MAX_RESULT_COUNT}).filter(
            ({id}) => id !== excludedId,
          )
        : [],
    [index, query, includeArchived, excludedId],
  );

  function getEmptyText(): string {
    if (!isLoaded) return error ? getErrorMessage(error) : t('common.recipientSearch.loading');
    if (index.length === 0) return t('common.recipientSearch.emptyRoster');
    return query ? t('common.recipientSearch.noResults', {query}) : t('common.recipientSearch.hint');
  }

  return (
    <Column gap="xs">
      <SearchField
        placeholder={t('common.recipientSearch.placeholder')}
        value={text}
        onChangeText={setText}
        autoFocus={autoFocus}
      />
      <Column>
        {recipients.map(recipient => (
          <ListRow
            key={recipient.id}
            leading={<Avatar name={recipient.name} />}
            title={recipient.name}
            subtitle={joinParts(
              recipient.archived && t('common.movedOut'),
              formatRecipientDetails(recipient) || recipient.email,
            )}
            onPress={() => onSelect(recipient)}
          />
        ))}
      </Column>
      {recipients.length === 0 && ((!query && children) || <AppText color="textSecondary">{getEmptyText()}</AppText>)}
      {recipients.length === 0 && isLoaded && emptyFooter}
    </Column>
  );
}

interface RecipientPickerSheetProps
  extends Omit<SheetProps, 'isTall'>, Omit<RecipientSearchProps, 'autoFocus' | 'emptyFooter'> {
  /** Offers to add this item's addressee when nobody is found. */
  unmatchedItem?: Item;
}

export function RecipientPickerSheet({
  isVisible,
  onClose,
  title,
  onSelect,
  unmatchedItem,
  ...searchProps
}: PropsWithChildren<RecipientPickerSheetProps>) {
  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={title} isTall>
      <RecipientSearch
        {...searchProps}
        autoFocus
        emptyFooter={unmatchedItem && <AddRecipientOffer item={unmatchedItem} onLeave={onClose} />}
        onSelect={recipient => {
          onClose();
          onSelect(recipient);
        }}
      />
    </Sheet>
  );
}
