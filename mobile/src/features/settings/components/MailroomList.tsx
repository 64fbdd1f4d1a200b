import type {Mailroom} from '@postnook/domain/mailrooms/mailroom';
import {MAX_MAILROOM_COUNT} from '@postnook/domain/mailrooms/mailroomChanges';
import {useNavigation} from '@react-navigation/native';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import Plus from 'lucide-react-native/icons/plus';
import Warehouse from 'lucide-react-native/icons/warehouse';
import {useTranslation} from 'react-i18next';
import {ListCard} from '@app/components/primitives/card';
import {IconTile} from '@app/components/primitives/icon-tile';
import {ListRow} from '@app/components/primitives/list-row';
import {useServices} from '@app/hooks/contexts';

function MailroomRow({mailroom: {id, name, shelves, isClosed}}: {mailroom: Mailroom}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      title={name}
      subtitle={isClosed ? t('mailrooms.closed') : t('mailrooms.shelfCount', {count: shelves.length})}
      leading={<IconTile icon={isClosed ? DoorClosed : Warehouse} tone={isClosed ? 'neutral' : 'success'} />}
      onPress={() => navigation.navigate('MailroomEdit', {mailroomId: id})}
    />
  );
}

/** A row for each of `mailrooms`, and one that adds another. */
export function MailroomList({mailrooms}: {mailrooms: Mailroom[]}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {createId} = useServices();
  return (
    <ListCard>
      {mailrooms.map(mailroom => (
        <MailroomRow key={mailroom.id} mailroom={mailroom} />
      ))}
      {mailrooms.length < MAX_MAILROOM_COUNT && (
        <ListRow
          title={t('mailrooms.add')}
          subtitle={mailrooms.length === 0 ? t('mailrooms.addHint') : null}
          leading={<IconTile icon={Plus} tone="accent" />}
          onPress={() => navigation.navigate('MailroomEdit', {mailroomId: createId()})}
        />
      )}
    </ListCard>
  );
}
