import type {Recipient} from '@postnook/domain/recipients/recipient';
import {searchRecipients} from '@postnook/domain/typeAhead/recipientIndex';
import {useMemo, useState, type PropsWithChildren} from 'react';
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

const MAX_RESULT_COUNT = 20;

interface RecipientSearchProps {
  onSelect: (recipient: Recipient) => void;
  /** Also finds people who have moved out, whose packages may still be here. */
  includeArchived?: boolean;
  excludedId?: string;
  autoFocus?: boolean;
}

/** A type-ahead over the roster on the device. `children` show until something is typed. */
export function RecipientSearch({
  onSelect,
  includeArchived,
  excludedId,
  autoFocus,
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
    </Column>
  );
}

type RecipientPickerSheetProps = PropsWithChildren<
  Omit<SheetProps, 'isTall'> & Omit<RecipientSearchProps, 'autoFocus'>
>;

export function RecipientPickerSheet({isVisible, onClose, title, onSelect, ...searchProps}: RecipientPickerSheetProps) {
  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={title} isTall>
      <RecipientSearch
        {...searchProps}
        autoFocus
        onSelect={recipient => {
          onClose();
          onSelect(recipient);
        }}
      />
    </Sheet>
  );
}
