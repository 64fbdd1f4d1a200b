import {useTranslation} from 'react-i18next';
import {AppText} from '@app/components/primitives/app-text';
import {FormTextField} from '@app/components/primitives/form-text-field';
import {Section} from '@app/components/primitives/section';
import type {MailroomForm} from '../hooks/useMailroomForm';

export function CollectionSection({form: {control}}: {form: MailroomForm}) {
  const {t} = useTranslation();
  return (
    <Section title={t('mailrooms.collection')}>
      <AppText variant="label" color="textSecondary">
        {t('mailrooms.collectionHint')}
      </AppText>
      <FormTextField
        control={control}
        name="directions"
        label={t('mailrooms.directions')}
        placeholder={t('mailrooms.directionsPlaceholder')}
        multiline
      />
      <FormTextField
        control={control}
        name="openingHours"
        label={t('mailrooms.openingHours')}
        placeholder={t('mailrooms.openingHoursPlaceholder')}
        multiline
      />
    </Section>
  );
}
