import {getEditedFields} from '@postnook/domain/intake/itemFields';
import type {Item} from '@postnook/domain/items/item';
import {isActionAllowed} from '@postnook/domain/items/status';
import {findHouseholdName} from '@postnook/domain/matching/householdMember';
import {getDisplayName} from '@postnook/domain/recipients/displayName';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import PackageX from 'lucide-react-native/icons/package-x';
import Snowflake from 'lucide-react-native/icons/snowflake';
import UserSearch from 'lucide-react-native/icons/user-search';
import UserX from 'lucide-react-native/icons/user-x';
import {useState} from 'react';
import {useWatch, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Avatar} from '@app/components/primitives/avatar';
import {ListCard} from '@app/components/primitives/card';
import {FormTextField} from '@app/components/primitives/form-text-field';
import {IconTile} from '@app/components/primitives/icon-tile';
import {ListRow, ToggleRow} from '@app/components/primitives/list-row';
import {RecipientPickerSheet} from '@app/components/mailroom/recipient-picker';
import {Section} from '@app/components/primitives/section';
import {ShelfPickerSheet} from '@app/components/mailroom/shelf-picker';
import {SuggestionRow} from '@app/components/mailroom/suggestion-row';
import {RecipientWarning} from '@app/features/packages/components/RecipientWarning';
import {useRecipient} from '@app/hooks/useRoster';
import {formatRecipientDetails} from '@app/utils/format';
import {useAliasOffer} from '../hooks/useAliasOffer';
import type {ItemFormInput, ItemFormValues} from '../hooks/useItemForm';
import {ItemFieldsForm} from './ItemFieldsForm';
import {MatchDoubtNote} from './MatchDoubtNote';

const MARK_DIRTY = {shouldDirty: true};

interface ItemFormProps {
  form: UseFormReturn<ItemFormInput, unknown, ItemFormValues>;
  item: Item;
}

function RecipientSection({form: {control, setValue}, item}: ItemFormProps) {
  const {t} = useTranslation();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const [recipientId, labelName, labelUnit, saveAlias] = useWatch({
    control,
    name: ['recipientId', 'recipientNameRaw', 'unitRaw', 'saveAlias'],
  });
  const recipient = useRecipient(recipientId);
  const isInbound = item.direction === 'inbound';
  const isChanged = recipientId !== item.recipientId;
  const canClear =
    recipientId !== null &&
    (!item.recipientId || (isActionAllowed(item.status, 'clear_recipient') && !item.pendingEmailId));
  const editedFields = getEditedFields(item, {
    recipientNameRaw: labelName?.trim() || null,
    unitRaw: labelUnit?.trim() || null,
  });
  const alias = useAliasOffer({...item, ...editedFields}, isChanged ? recipient : undefined);
  const name = recipient && (findHouseholdName(recipient, labelName) ?? getDisplayName(recipient));

  function chooseRecipient({id}: Recipient, householdName: string | null = null): void {
    setValue('recipientId', id, MARK_DIRTY);
    // The server takes the member of a household from the label's name.
    if (isInbound && householdName && !labelName) setValue('recipientNameRaw', householdName, MARK_DIRTY);
  }

  return (
    <Section title={t(isInbound ? 'intake.edit.recipient' : 'intake.edit.sentBy')}>
      <ListCard>
        <ListRow
          leading={name ? <Avatar name={name} /> : <IconTile icon={UserSearch} tone="accent" />}
          title={name ?? t('intake.edit.chooseRecipient')}
          subtitle={recipient ? formatRecipientDetails(recipient) : t('intake.edit.chooseHint')}
          onPress={() => setIsPickerVisible(true)}
        />
        {!recipientId &&
          item.suggestions.map(suggestion => (
            <SuggestionRow
              key={suggestion.recipientId}
              item={item}
              suggestion={suggestion}
              onChoose={chooseRecipient}
            />
          ))}
        {alias && recipient ? (
          <ToggleRow
            leading={<IconTile icon={BookmarkPlus} tone="indigo" />}
            title={t('intake.card.rememberAlias', {alias, name: getDisplayName(recipient)})}
            subtitle={t('intake.edit.aliasHint')}
            value={saveAlias}
            onChange={value => setValue('saveAlias', value, MARK_DIRTY)}
          />
        ) : null}
        {isInbound && canClear ? (
          <ListRow
            leading={<IconTile icon={UserX} tone="neutral" />}
            title={t('intake.edit.clearRecipient')}
            subtitle={t('intake.edit.clearHint')}
            onPress={() => setValue('recipientId', null, MARK_DIRTY)}
          />
        ) : null}
      </ListCard>
      {!recipientId && <MatchDoubtNote item={item} />}
      {isChanged && <RecipientWarning item={item} command="change_recipient" />}
      <RecipientPickerSheet
        isVisible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        title={t('intake.edit.chooseRecipient')}
        unmatchedItem={{...item, ...editedFields}}
        onSelect={chooseRecipient}
      />
    </Section>
  );
}

function StorageCard({form: {control, setValue}, item}: ItemFormProps) {
  const {t} = useTranslation();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const [location, perishable, isLetter, isDamaged] = useWatch({
    control,
    name: ['location', 'perishable', 'isLetter', 'isDamaged'],
  });
  return (
    <>
      <ListCard>
        {!item.transfer && (
          <ListRow
            leading={<IconTile icon={MapPin} tone="accent" />}
            title={location ? t('common.shelfName', {shelf: location}) : t('intake.scan.chooseShelf')}
            onPress={() => setIsPickerVisible(true)}
          />
        )}
        <ToggleRow
          leading={<IconTile icon={Snowflake} tone="info" />}
          title={t('common.perishable')}
          subtitle={t('intake.edit.perishableHint')}
          value={perishable}
          onChange={value => setValue('perishable', value, MARK_DIRTY)}
        />
        <ToggleRow
          leading={<IconTile icon={Mail} tone="indigo" />}
          title={t('common.letter')}
          subtitle={t('intake.edit.letterHint')}
          value={isLetter}
          onChange={value => setValue('isLetter', value, MARK_DIRTY)}
        />
        <ToggleRow
          leading={<IconTile icon={PackageX} tone="warning" />}
          title={t('common.damaged')}
          subtitle={t('intake.edit.damagedHint')}
          value={isDamaged}
          onChange={value => setValue('isDamaged', value, MARK_DIRTY)}
        />
      </ListCard>
      {isDamaged && <FormTextField control={control} name="damageNote" label={t('intake.damage.note')} multiline />}
      <ShelfPickerSheet
        isVisible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        mailroomId={item.mailroomId}
        value={location}
        onChange={value => setValue('location', value, MARK_DIRTY)}
      />
    </>
  );
}

export function ItemForm({form, item}: ItemFormProps) {
  const {t} = useTranslation();
  return (
    <>
      <RecipientSection form={form} item={item} />
      <StorageCard form={form} item={item} />
      <Section title={t('intake.edit.label')}>
        <ItemFieldsForm control={form.control} item={item} />
      </Section>
      <FormTextField control={form.control} name="notes" label={t('intake.edit.notes')} multiline />
    </>
  );
}
