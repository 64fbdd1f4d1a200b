import type {Recipient} from '@postnook/domain/recipients/recipient';
import {useTranslation} from 'react-i18next';
import {AppText} from '@app/components/primitives/app-text';
import {Row} from '@app/components/primitives/layout';
import {Section} from '@app/components/primitives/section';
import {Touchable} from '@app/components/primitives/touchable';
import {useFontScale} from '@app/theme/useFontScale';
import type {PickupSelection} from '../hooks/usePickupSelection';
import {useStyles} from './styles';

/** A longer name takes a row of its own; in half a row it would break inside a word. */
const MAX_HALF_WIDTH_NAME_LENGTH = 20;
const MIN_COLLECTOR_WIDTH = 120;

export function CollectorPicker({recipient, selection}: {recipient: Recipient; selection: PickupSelection}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const flexBasis = MIN_COLLECTOR_WIDTH * useFontScale();
  return (
    <Section title={t('pickup.collector.title')}>
      <Row wrap gap="xs" align="stretch" role="radiogroup">
        {selection.collectors.map(({person, role}) => {
          const isChecked = person.id === selection.collector.person.id;
          const roleText = t(`pickup.collector.${role}`, {business: recipient.businessName ?? ''});
          return (
            <Touchable
              key={person.id}
              role="radio"
              aria-checked={isChecked}
              label={`${person.name}, ${roleText}`}
              onPress={() => selection.setCollectorId(person.id)}
              style={[
                styles.collector,
                {flexBasis},
                person.name.length > MAX_HALF_WIDTH_NAME_LENGTH && styles.fullWidthCollector,
                isChecked && styles.checkedCollector,
              ]}
            >
              <AppText weight="bold">{person.name}</AppText>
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
