import type {Item} from '@postnook/domain/items/item';
import {getDisplayName} from '@postnook/domain/recipients/displayName';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import UserSearch from 'lucide-react-native/icons/user-search';
import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {AppButton} from '@app/components/primitives/app-button';
import {Avatar} from '@app/components/primitives/avatar';
import {ListCard} from '@app/components/primitives/card';
import {IconTile} from '@app/components/primitives/icon-tile';
import {ListRow} from '@app/components/primitives/list-row';
import {RecipientPickerSheet} from '@app/components/mailroom/recipient-picker';
import {Section} from '@app/components/primitives/section';
import {SuggestionRow} from '@app/components/mailroom/suggestion-row';
import {FieldError} from '@app/components/primitives/text-field';
import {useRecipient} from '@app/hooks/useRoster';
import {formatRecipientDetails} from '@app/utils/format';
import type {DraftFormControl} from '../hooks/useDraftForm';

export function SenderField({item, control}: {item: Item; control: DraftFormControl}) {
  const {t} = useTranslation();
  const {field, fieldState} = useController({control, name: 'recipientId'});
  const sender = useRecipient(field.value);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const openPicker = () => setIsPickerVisible(true);
  const chooseSender = ({id}: Recipient) => field.onChange(id);

  return (
    <Section title={t('outbound.review.senderTitle')}>
      {sender ? (
        <ListCard>
          <ListRow
            leading={<Avatar name={getDisplayName(sender)} isProminent />}
            title={getDisplayName(sender)}
            subtitle={formatRecipientDetails(sender) || sender.email}
            trailing={
              <AppButton
                label={t('outbound.review.changeSender')}
                accessibilityLabel={t('outbound.review.changeSenderLabel')}
                variant="link"
                size="compact"
                onPress={openPicker}
              />
            }
          />
        </ListCard>
      ) : (
        <ListCard>
          {item.suggestions.map(suggestion => (
            <SuggestionRow key={suggestion.recipientId} item={item} suggestion={suggestion} onChoose={chooseSender} />
          ))}
          <ListRow
            leading={<IconTile icon={UserSearch} tone="accent" />}
            title={t(item.suggestions.length > 0 ? 'outbound.review.findOtherSender' : 'outbound.review.findSender')}
            onPress={openPicker}
          />
        </ListCard>
      )}
      {fieldState.error?.message ? <FieldError message={fieldState.error.message} /> : null}
      <RecipientPickerSheet
        isVisible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        title={t('outbound.review.findSender')}
        onSelect={chooseSender}
      />
    </Section>
  );
}
