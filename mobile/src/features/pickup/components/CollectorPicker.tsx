import type {Recipient} from '@postnook/domain/recipients/recipient';
import {useTranslation} from 'react-i18next';
import {AppText} from '@app/components/app-text';
import {Row} from '@app/components/layout';
import {Section} from '@app/components/section';
import {Touchable} from '@app/components/touchable';
import type {PickupSelection} from '../hooks/usePickupSelection';
import {useStyles} from './styles';

export function CollectorPicker({recipient, selection}: {recipient: Recipient; selection: PickupSelection}) {
  const styles = useStyles();
  const {t} = useTranslation();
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
              style={[styles.collector, isChecked && styles.checkedCollector]}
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
