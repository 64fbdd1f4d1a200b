import {DEFAULT_BRAND_COLOR} from '@postnook/domain/organisations/organisation';
import {useNavigation} from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import MapPin from 'lucide-react-native/icons/map-pin';
import Palette from 'lucide-react-native/icons/palette';
import ScanLine from 'lucide-react-native/icons/scan-line';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import {useTranslation} from 'react-i18next';
import {ListCard} from '@app/components/primitives/card';
import {IconTile} from '@app/components/primitives/icon-tile';
import {ListRow} from '@app/components/primitives/list-row';
import {Section} from '@app/components/primitives/section';
import {useStaffListQuery} from '@app/features/staff/hooks/useStaffQueries';
import {useMembership} from '@app/hooks/contexts';
import {useRoster} from '@app/hooks/useRoster';

/** The first steps of a new organisation's admin. It shows until the first package is logged. */
export function SetupChecklist() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {shelves, logoUrl, brandColor} = useMembership().organisation;
  const {data: staffUsers = []} = useStaffListQuery(true);
  const steps = [
    {name: 'recipients', route: 'Recipients', icon: Users, isDone: useRoster().recipientsById.size > 0},
    {name: 'shelves', route: 'MailroomSettings', icon: MapPin, isDone: shelves.length > 0},
    {
      name: 'branding',
      route: 'Branding',
      icon: Palette,
      isDone: logoUrl !== null || brandColor !== DEFAULT_BRAND_COLOR,
    },
    {name: 'staff', route: 'Staff', icon: UserPlus, isDone: staffUsers.length > 1},
    {name: 'scan', route: 'Scan', icon: ScanLine, isDone: false},
  ] as const;

  return (
    <Section title={t('home.checklist.title')}>
      <ListCard>
        {steps.map(({name, route, icon, isDone}) => (
          <ListRow
            key={name}
            leading={<IconTile icon={isDone ? Check : icon} tone={isDone ? 'success' : 'accent'} />}
            title={t(`home.checklist.${name}`)}
            subtitle={isDone ? t('home.checklist.done') : t(`home.checklist.${name}Hint`)}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
