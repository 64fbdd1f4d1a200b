import Building2 from 'lucide-react-native/icons/building-2';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useState} from 'react';
import {useController, useWatch, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ListCard} from '@app/components/primitives/card';
import {FormTextField} from '@app/components/primitives/form-text-field';
import {IconTile} from '@app/components/primitives/icon-tile';
import {ListRow, ToggleRow} from '@app/components/primitives/list-row';
import {Section} from '@app/components/primitives/section';
import type {TextFieldProps} from '@app/components/primitives/text-field';
import {useTheme} from '@app/theme/ThemeContext';
import type {RecipientFormInput, RecipientFormValues} from '../recipientForm';

interface FieldsProps {
  control: Control<RecipientFormInput, unknown, RecipientFormValues>;
}

const NAME_PROPS = {autoCapitalize: 'words', autoCorrect: false, autoComplete: 'off'} as const;
const TEXT_FIELDS = [
  {name: 'householdNames', props: {...NAME_PROPS, multiline: true}},
  {name: 'preferredName', props: NAME_PROPS},
  {name: 'phone', props: {inputMode: 'tel', autoComplete: 'off'}},
  {name: 'externalId', props: {autoCapitalize: 'none', autoCorrect: false}},
  {name: 'building', props: NAME_PROPS},
  {name: 'deskNote', props: {multiline: true}},
] as const satisfies {name: keyof RecipientFormInput; props: Partial<TextFieldProps>}[];

function MailContactToggle({control}: FieldsProps) {
  const {t} = useTranslation();
  const businessName = useWatch({control, name: 'businessName'})?.trim();
  const {field} = useController({control, name: 'isMailContact'});
  if (!businessName) return null;
  return (
    <ListCard>
      <ToggleRow
        leading={<IconTile icon={Building2} tone="indigo" />}
        title={t('people.facts.mailContact')}
        subtitle={t('people.facts.mailContactHint', {businessName})}
        value={field.value}
        onChange={field.onChange}
      />
    </ListCard>
  );
}

/** The fields that most desks never use. They stay behind one row, unless the recipient has any of them. */
export function MoreDetailsFields({control, initialValues}: FieldsProps & {initialValues: RecipientFormInput}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const [isExpanded, setIsExpanded] = useState(
    initialValues.isMailContact || TEXT_FIELDS.some(({name}) => initialValues[name]),
  );

  if (!isExpanded) {
    return (
      <ListCard>
        <ListRow
          title={t('people.form.more')}
          subtitle={t('people.form.moreHint')}
          trailing={<ChevronDown size={18} color={colors.textSecondary} />}
          onPress={() => setIsExpanded(true)}
        />
      </ListCard>
    );
  }
  return (
    <>
      <MailContactToggle control={control} />
      <Section title={t('people.form.more')} />
      {TEXT_FIELDS.map(({name, props}) => (
        <FormTextField
          key={name}
          control={control}
          name={name}
          label={t(`people.form.${name}`)}
          hint={t(`people.form.${name}Hint`)}
          {...props}
        />
      ))}
    </>
  );
}
