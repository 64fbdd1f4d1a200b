import type {Item} from '@postnook/domain/items/item';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import {searchRecipients} from '@postnook/domain/typeAhead/recipientIndex';
import {useMemo, useRef, useState, type ComponentType, type PropsWithChildren, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';
import {AppText} from '@app/components/primitives/app-text';
import {Column} from '@app/components/primitives/layout';
import {SearchField} from '@app/components/primitives/search-field';
import {Sheet, type SheetProps} from '@app/components/primitives/sheet';
import type {TextFieldProps} from '@app/components/primitives/text-field';
import {useRecipientIndex, useRoster} from '@app/hooks/useRoster';
import {getErrorMessage} from '@app/i18n/getErrorMessage';
import {AddRecipientOffer} from './AddRecipientOffer';
import {PersonRow} from './PersonRow';
import {useNewRecipientForm} from './useNewRecipientForm';

export const MAX_RESULT_COUNT = 20;

export interface RecipientResultsProps extends Pick<RecipientSearchProps, 'onSelect'> {
  recipients: Recipient[];
  query: string;
}

function RecipientResults({recipients, ...rowProps}: RecipientResultsProps) {
  return recipients.map(recipient => (
    <PersonRow key={recipient.id} recipient={recipient} results={recipients} {...rowProps} />
  ));
}

interface RecipientSearchProps extends Pick<TextFieldProps, 'inputRef'> {
  /** `householdName` is the member of the household whom the search named. */
  onSelect: (recipient: Recipient, householdName: string | null) => void;
  /** Also finds people who have moved out, whose packages may still be here. */
  includeArchived?: boolean;
  excludedId?: string;
  renderFooter?: (search: {query: string; isNobodyFound: boolean}) => ReactNode;
  /** Replaces the plain rows. It gets up to `maxCount` matches, best first. */
  Results?: ComponentType<RecipientResultsProps>;
  maxCount?: number;
}

/** A type-ahead over the roster on the device. `children` show until something is typed. */
export function RecipientSearch({
  onSelect,
  includeArchived,
  excludedId,
  inputRef,
  renderFooter,
  Results = RecipientResults,
  maxCount = MAX_RESULT_COUNT,
  children,
}: PropsWithChildren<RecipientSearchProps>) {
  const {t} = useTranslation();
  const {isLoaded, error} = useRoster();
  const index = useRecipientIndex();
  const [text, setText] = useState('');
  const query = text.trim();
  const recipients = useMemo(
    () =>
      query ? searchRecipients(index, query, {includeArchived, maxCount}).filter(({id}) => id !== excludedId) : [],
    [index, query, includeArchived, excludedId, maxCount],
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
        <Results recipients={recipients} query={query} onSelect={onSelect} />
      </Column>
      {recipients.length === 0 && ((!query && children) || <AppText color="textSecondary">{getEmptyText()}</AppText>)}
      {renderFooter?.({query, isNobodyFound})}
    </Column>
  );
}

interface RecipientPickerSheetProps
  extends Omit<SheetProps, 'isTall' | 'onOpened'>, Omit<RecipientSearchProps, 'inputRef' | 'renderFooter'> {
  /** The item whose label a new recipient starts from. */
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
  const openNewRecipientForm = useNewRecipientForm(onSelect);

  function renderFooter({query, isNobodyFound}: {query: string; isNobodyFound: boolean}) {
    // A search that includes archived people is for someone's packages, and a new recipient has none.
    if (searchProps.includeArchived) return null;
    const addRecipient = () => {
      onClose();
      openNewRecipientForm(query, unmatchedItem);
    };
    return <AddRecipientOffer hasStaffHint={isNobodyFound && unmatchedItem !== undefined} onAdd={addRecipient} />;
  }

  return (
    <Sheet isVisible={isVisible} onClose={onClose} onOpened={() => inputRef.current?.focus()} title={title} isTall>
      <RecipientSearch
        {...searchProps}
        inputRef={input => {
          inputRef.current = input;
        }}
        renderFooter={renderFooter}
        onSelect={(recipient, householdName) => {
          onClose();
          onSelect(recipient, householdName);
        }}
      />
    </Sheet>
  );
}
