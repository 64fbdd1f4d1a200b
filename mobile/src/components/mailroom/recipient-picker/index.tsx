import type {Item} from '@postnook/domain/items/item';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import {searchRecipients} from '@postnook/domain/typeAhead/recipientIndex';
import {useMemo, useRef, useState, type PropsWithChildren, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';
import {AppText} from '@app/components/primitives/app-text';
import {Avatar} from '@app/components/primitives/avatar';
import {Column} from '@app/components/primitives/layout';
import {ListRow} from '@app/components/primitives/list-row';
import {SearchField} from '@app/components/primitives/search-field';
import {Sheet, type SheetProps} from '@app/components/primitives/sheet';
import type {TextFieldProps} from '@app/components/primitives/text-field';
import {useRecipientIndex, useRoster} from '@app/hooks/useRoster';
import {getErrorMessage} from '@app/i18n/getErrorMessage';
import {formatRecipientDetails, joinParts} from '@app/utils/format';
import {AddRecipientOffer} from './AddRecipientOffer';

const MAX_RESULT_COUNT = 20;

interface RecipientSearchProps extends Pick<TextFieldProps, 'inputRef'> {
  onSelect: (recipient: Recipient) => void;
  /** Also finds people who have moved out, whose packages may still be here. */
  includeArchived?: boolean;
  excludedId?: string;
  /** Shows when a search finds nobody, or the roster is empty. */
  emptyFooter?: ReactNode;
}

/** A type-ahead over the roster on the device. `children` show until something is typed. */
export function RecipientSearch({
  onSelect,
  includeArchived,
  excludedId,
  inputRef,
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
  const isNobodyFound = isLoaded && recipients.length === 0 && (query !== '' || index.length === 0);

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
        inputRef={inputRef}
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
      {isNobodyFound && emptyFooter}
    </Column>
  );
}

interface RecipientPickerSheetProps
  extends Omit<SheetProps, 'isTall' | 'onOpened'>, Omit<RecipientSearchProps, 'inputRef' | 'emptyFooter'> {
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
  const inputRef = useRef<Pick<TextInput, 'focus'> | null | undefined>(null);
  return (
    <Sheet isVisible={isVisible} onClose={onClose} onOpened={() => inputRef.current?.focus()} title={title} isTall>
      <RecipientSearch
        {...searchProps}
        inputRef={input => {
          inputRef.current = input;
        }}
        emptyFooter={unmatchedItem && <AddRecipientOffer item={unmatchedItem} onLeave={onClose} />}
        onSelect={recipient => {
          onClose();
          onSelect(recipient);
        }}
      />
    </Sheet>
  );
}
