import {useNavigation} from '@react-navigation/native';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import {useTranslation} from 'react-i18next';
import {AppButton} from '@app/components/primitives/app-button';
import {Avatar} from '@app/components/primitives/avatar';
import {ListCard} from '@app/components/primitives/card';
import {ListRow} from '@app/components/primitives/list-row';
import {formatRecipientRow} from '@app/utils/formatRecipient';

/** The people whom the search text names, each one tap from their pickup. */
export function PeopleCard({people}: {people: Recipient[]}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  if (people.length === 0) return null;
  return (
    <ListCard>
      {people.map(person => {
        const {title, subtitle} = formatRecipientRow(person, people);
        return (
          <ListRow
            key={person.id}
            leading={<Avatar name={title} isProminent />}
            title={title}
            subtitle={subtitle}
            trailing={
              <AppButton
                label={t('search.startPickup')}
                accessibilityLabel={t('search.startPickupFor', {name: title})}
                size="compact"
                onPress={() => navigation.navigate('Pickup', {recipientId: person.id})}
              />
            }
          />
        );
      })}
    </ListCard>
  );
}
