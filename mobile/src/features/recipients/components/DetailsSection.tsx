import {getDisplayName} from '@postnook/domain/recipients/displayName';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import Building2 from 'lucide-react-native/icons/building-2';
import IdCard from 'lucide-react-native/icons/id-card';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserRound from 'lucide-react-native/icons/user-round';
import Users from 'lucide-react-native/icons/users';
import {useTranslation} from 'react-i18next';
import {CallButton} from '@app/components/mailroom/call-button';
import {ListCard} from '@app/components/primitives/card';
import {IconTile} from '@app/components/primitives/icon-tile';
import {ListRow} from '@app/components/primitives/list-row';
import {Section} from '@app/components/primitives/section';

/** The optional fields that the recipient has. It renders nothing without any. */
export function DetailsSection({recipient}: {recipient: Recipient}) {
  const {t} = useTranslation();
  const {name, phone, externalId, householdNames, isMailContact, businessName} = recipient;
  const displayName = getDisplayName(recipient);
  const rows = [
    {icon: UserRound, title: displayName === name ? null : name, subtitle: t('people.facts.name')},
    {icon: Users, title: householdNames.join(', '), subtitle: t('people.facts.household')},
    {
      icon: Smartphone,
      title: phone,
      subtitle: t('people.facts.phone'),
      trailing: phone && <CallButton name={displayName} phone={phone} />,
    },
    {icon: IdCard, title: externalId, subtitle: t('people.facts.externalId')},
    {
      icon: Building2,
      title: isMailContact && businessName ? t('people.facts.mailContact') : null,
      subtitle: t('people.facts.mailContactHint', {businessName: businessName ?? ''}),
    },
  ].flatMap(({title, ...row}) => (title ? {...row, title} : []));
  if (rows.length === 0) return null;

  return (
    <Section title={t('people.facts.title')}>
      <ListCard>
        {rows.map(({icon, ...row}) => (
          <ListRow key={row.subtitle} leading={<IconTile icon={icon} tone="neutral" />} {...row} />
        ))}
      </ListCard>
    </Section>
  );
}
