import {useNavigation} from '@react-navigation/native';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import {useTranslation} from 'react-i18next';
import {AppButton} from '@app/components/primitives/app-button';
import {Avatar} from '@app/components/primitives/avatar';
import {ListCard} from '@app/components/primitives/card';
import {ListRow} from '@app/components/primitives/list-row';
import {formatRecipientDetails} from '@app/utils/format';

/** The people whom the search text names, each one tap from their pickup. */
export function PeopleCard({people}: {people: Recipient[]}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  if (people.length === 0) return null;
  return (
    <ListCard>
      {people.map(person => (
        <ListRow
          key={person.id}
          leading={<Avatar name={person.name} isProminent />}
          title={person.name}
          subtitle={formatRecipientDetails(person) || person.email}
          trailing={
            <AppButton
              label={t('search.startPickup')}
              accessibilityLabel={t('search.startPickupFor', {name: person.name})}
              size="compact"
              onPress={() => navigation.navigate('Pickup', {recipientId: person.id})}
            />
          }
        />
      ))}
    </ListCard>
  );
}
