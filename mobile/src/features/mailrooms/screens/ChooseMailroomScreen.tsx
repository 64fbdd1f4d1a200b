import {listOpenMailrooms} from '@postnook/domain/mailrooms/mailroom';
import MapPin from 'lucide-react-native/icons/map-pin';
import Warehouse from 'lucide-react-native/icons/warehouse';
import {useTranslation} from 'react-i18next';
import {ListCard} from '@app/components/primitives/card';
import {IconTile} from '@app/components/primitives/icon-tile';
import {ListRow} from '@app/components/primitives/list-row';
import {AuthPage} from '@app/features/auth/components/AuthPage';
import {useMembership} from '@app/hooks/contexts';
import {useCurrentMailroom, useMailroomChoice} from '@app/hooks/useCurrentMailroom';

export function ChooseMailroomScreen() {
  const {t} = useTranslation();
  const {organisation} = useMembership();
  const {name, isClosed} = useCurrentMailroom();
  const {chooseMailroom} = useMailroomChoice();

  return (
    <AuthPage
      isCentered
      icon={MapPin}
      title={t('mailrooms.choice.title')}
      subtitle={isClosed ? t('mailrooms.choice.closedSubtitle', {name}) : t('mailrooms.choice.subtitle')}
    >
      <ListCard>
        {listOpenMailrooms(organisation).map(mailroom => (
          <ListRow
            key={mailroom.id}
            title={mailroom.name}
            subtitle={mailroom.directions}
            leading={<IconTile icon={Warehouse} tone="success" />}
            onPress={() => chooseMailroom(mailroom.id)}
          />
        ))}
      </ListCard>
    </AuthPage>
  );
}
