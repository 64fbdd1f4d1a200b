import {DEFAULT_BRAND_COLOR} from '@postnook/domain/organisations/organisation';
import {DAY_MS} from '@postnook/domain/shared/time';
import {useNavigation} from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import MapPin from 'lucide-react-native/icons/map-pin';
import Palette from 'lucide-react-native/icons/palette';
import ScanLine from 'lucide-react-native/icons/scan-line';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {AppButton} from '@app/components/primitives/app-button';
import {ListCard} from '@app/components/primitives/card';
import {IconTile} from '@app/components/primitives/icon-tile';
import {ListRow} from '@app/components/primitives/list-row';
import {Section} from '@app/components/primitives/section';
import {useStaffListQuery} from '@app/features/staff/hooks/useStaffQueries';
import {useMembership, useRuntime} from '@app/hooks/contexts';
import {useNow} from '@app/hooks/useNow';
import {useRoster} from '@app/hooks/useRoster';

/** After this, a mailroom with packages is no longer new, whichever steps it has skipped. */
const SETUP_PERIOD_MS = 30 * DAY_MS;

function SetupSteps({hasHistory, onHide}: {hasHistory: boolean; onHide: () => void}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {mailrooms, logoUrl, brandColor} = useMembership().organisation;
  const {data: staffUsers} = useStaffListQuery(true);
  const roster = useRoster();
  if (!staffUsers || !roster.isLoaded) return null;

  const steps = [
    {name: 'recipients', route: 'Recipients', icon: Users, isDone: roster.recipientsById.size > 0},
    {
      name: 'shelves',
      route: 'MailroomSettings',
      icon: MapPin,
      isDone: mailrooms.some(({shelves}) => shelves.length > 0),
    },
    {
      name: 'branding',
      route: 'Branding',
      icon: Palette,
      isDone: logoUrl !== null || brandColor !== DEFAULT_BRAND_COLOR,
    },
    {name: 'staff', route: 'Staff', icon: UserPlus, isDone: staffUsers.length > 1},
    {name: 'scan', route: 'Scan', icon: ScanLine, isDone: hasHistory},
  ] as const;
  if (steps.every(step => step.isDone)) return null;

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
      {hasHistory && <AppButton label={t('home.checklist.hide')} variant="link" size="compact" onPress={onHide} />}
    </Section>
  );
}

/** The first steps of a new organisation's admin. It shows until every step is done, or the admin hides it. */
export function SetupChecklist({hasHistory}: {hasHistory: boolean}) {
  const {preferencesStore} = useRuntime();
  const {id: orgId, createdAt} = useMembership().organisation;
  const hiddenOrgIds = useStore(preferencesStore, state => state.hiddenChecklistOrgIds);
  const isNew = useNow() - createdAt < SETUP_PERIOD_MS;
  if (hasHistory && (!isNew || hiddenOrgIds.includes(orgId))) return null;

  const hideChecklist = () => void preferencesStore.setState({hiddenChecklistOrgIds: [...hiddenOrgIds, orgId]});
  return <SetupSteps hasHistory={hasHistory} onHide={hideChecklist} />;
}
