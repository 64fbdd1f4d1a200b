import {getCollectorName} from '@postnook/domain/pickups/eligibility';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import UserX from 'lucide-react-native/icons/user-x';
import {useTranslation} from 'react-i18next';
import {AppText} from '@app/components/primitives/app-text';
import {Row} from '@app/components/primitives/layout';
import {NameText} from '@app/components/primitives/name-text';
import {Notice} from '@app/components/primitives/notice';
import {Section} from '@app/components/primitives/section';
import {Touchable} from '@app/components/primitives/touchable';
import {useGuestFormatter} from '@app/features/recipients/hooks/useRecipientStatus';
import {useAnnouncement} from '@app/hooks/useAnnouncement';
import {useFontScale} from '@app/theme/useFontScale';
import type {PickupSelection} from '../hooks/usePickupSelection';
import {useStyles} from './styles';

/** A longer name takes a row of its own; in half a row it would break inside a word. */
const MAX_HALF_WIDTH_NAME_LENGTH = 20;
const MIN_COLLECTOR_WIDTH = 120;

function IneligibleCollectorNotice({name}: {name: string}) {
  const {t} = useTranslation();
  const title = t('pickup.collector.noLongerAllowed', {name});
  useAnnouncement(title);
  return <Notice tone="warning" icon={UserX} title={title} message={t('pickup.collector.chooseAgain')} />;
}

export function CollectorPicker({recipient, selection}: {recipient: Recipient; selection: PickupSelection}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const formatGuest = useGuestFormatter();
  const flexBasis = MIN_COLLECTOR_WIDTH * useFontScale();
  if (selection.collector.role && selection.collectors.length === 1) return null;
  return (
    <Section title={t('pickup.collector.title')}>
      {!selection.collector.role && <IneligibleCollectorNotice name={getCollectorName(selection.collector)} />}
      <Row wrap gap="xs" align="stretch" role="radiogroup">
        {selection.collectors.map(collector => {
          const {person, householdName, role} = collector;
          const name = getCollectorName(collector);
          const isChecked = collector === selection.collector;
          const roleText =
            formatGuest(person) ?? t(`pickup.collector.${role}`, {business: recipient.businessName ?? ''});
          return (
            <Touchable
              key={`${person.id}:${householdName}`}
              role="radio"
              aria-checked={isChecked}
              label={`${name}, ${roleText}`}
              onPress={() => selection.dispatch({type: 'choose_collector', collectorId: person.id, householdName})}
              style={[
                styles.collector,
                {flexBasis},
                name.length > MAX_HALF_WIDTH_NAME_LENGTH && styles.fullWidthCollector,
                isChecked && styles.checkedCollector,
              ]}
            >
              <NameText>{name}</NameText>
              <AppText variant="caption" color="textSecondary">
                {roleText}
              </AppText>
            </Touchable>
          );
        })}
      </Row>
    </Section>
  );
}
