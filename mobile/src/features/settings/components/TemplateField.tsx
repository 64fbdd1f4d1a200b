import {TEMPLATE_PLACEHOLDERS, type TemplatePlaceholder} from '@postnook/domain/notifications/template';
import type {Branding} from '@postnook/domain/organisations/branding';
import {useState} from 'react';
import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Chip} from '@app/components/primitives/chip';
import {FormTextField} from '@app/components/primitives/form-text-field';
import {Column, Row} from '@app/components/primitives/layout';
import {space} from '@app/theme/tokens';

export function TemplateField({control}: {control: Control<Branding>}) {
  const {t} = useTranslation();
  const {field} = useController({control, name: 'templateText'});
  const [selection, setSelection] = useState<{start: number; end: number}>();

  function insertPlaceholder(placeholder: TemplatePlaceholder) {
    const {start, end} = selection ?? {start: field.value.length, end: field.value.length};
    const head = `${field.value.slice(0, start)}{${placeholder}}`;
    field.onChange(head + field.value.slice(end));
    setSelection({start: head.length, end: head.length});
  }

  return (
    <Column gap="xxs">
      <FormTextField
        control={control}
        name="templateText"
        label={t('settings.branding.message')}
        hint={t('settings.branding.messageHint')}
        multiline
        onSelectionChange={event => setSelection(event.nativeEvent.selection)}
      />
      <Row wrap style={{columnGap: space.xs}}>
        {TEMPLATE_PLACEHOLDERS.map(placeholder => {
          const name = t(`settings.branding.placeholders.${placeholder}`);
          return (
            <Chip
              key={placeholder}
              label={name}
              accessibilityLabel={t('settings.branding.insertPlaceholder', {name})}
              onPress={() => insertPlaceholder(placeholder)}
            />
          );
        })}
      </Row>
    </Column>
  );
}
