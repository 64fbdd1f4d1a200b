import {requestTypeSchema} from '@postnook/domain/requests/actionRequest';
import {useTranslation} from 'react-i18next';
import {Screen} from '@app/components/mailroom/screen';
import {AppText} from '@app/components/primitives/app-text';
import {ListCard} from '@app/components/primitives/card';
import {OfferedServiceRow} from '../components/OfferedServiceRow';

export function MailServicesScreen() {
  const {t} = useTranslation();
  return (
    <Screen title={t('requests.services.title')}>
      <AppText color="textSecondary">{t('requests.services.intro')}</AppText>
      <ListCard>
        {requestTypeSchema.options.map(type => (
          <OfferedServiceRow key={type} type={type} />
        ))}
      </ListCard>
      <AppText variant="label" color="textSecondary">
        {t('requests.services.note')}
      </AppText>
    </Screen>
  );
}
