import type {Item} from '@postnook/domain/items/item';
import {isLowConfidence, type LabelFieldName} from '@postnook/domain/labels/labelFields';
import type {Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {TextInputProps} from 'react-native';
import {FormTextField} from '@app/components/primitives/form-text-field';
import {Column} from '@app/components/primitives/layout';
import type {ItemFormInput, ItemFormValues} from '../hooks/useItemForm';

type EditableFieldName = LabelFieldName & keyof ItemFormInput;

const FIELD_NAMES: Record<Item['direction'], EditableFieldName[]> = {
  inbound: ['recipientNameRaw', 'unitRaw', 'carrier', 'trackingNumber', 'retailer', 'senderName', 'senderAddress'],
  outbound: ['recipientNameRaw', 'destinationAddress', 'carrier', 'trackingNumber', 'senderName', 'senderAddress'],
};

const INPUT_PROPS: Partial<Record<EditableFieldName, TextInputProps>> = {
  unitRaw: {autoCapitalize: 'characters'},
  trackingNumber: {autoCapitalize: 'characters'},
};

interface ItemFieldsFormProps {
  control: Control<ItemFormInput, unknown, ItemFormValues>;
  item: Pick<Item, 'direction' | 'fieldConfidence'>;
}

/** The inputs for an item's label fields. Those read with low confidence are highlighted. */
export function ItemFieldsForm({control, item}: ItemFieldsFormProps) {
  const {t} = useTranslation();
  return (
    <Column gap="sm">
      {FIELD_NAMES[item.direction].map(name => (
        <FormTextField
          key={name}
          control={control}
          name={name}
          label={t(`common.fields.${name}`)}
          warning={isLowConfidence(item.fieldConfidence[name]) ? t('common.fields.lowConfidence') : undefined}
          autoCapitalize="words"
          autoCorrect={false}
          {...INPUT_PROPS[name]}
        />
      ))}
    </Column>
  );
}
