import {getDisplayName} from '@postnook/domain/recipients/displayName';
import {getFirstName} from '@postnook/domain/text/firstName';
import type {Collector} from '@postnook/domain/pickups/eligibility';
import {StackActions, useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Avatar} from '@app/components/primitives/avatar';
import {ListCard} from '@app/components/primitives/card';
import {ListRow} from '@app/components/primitives/list-row';
import {Section} from '@app/components/primitives/section';
import {formatRecipientDetails} from '@app/utils/format';

export function listOtherDesignators({person, designators}: Collector, excludedId: string) {
  return person.archived ? [] : designators.filter(designator => designator.id !== excludedId);
}

/** Links to the pickups of the people who designated `collector`, other than `excludedId`. */
export function DesignatorList({collector, excludedId}: {collector: Collector; excludedId: string}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {person} = collector;
  const designators = listOtherDesignators(collector, excludedId);
  if (designators.length === 0) return null;

  return (
    <Section title={t('pickup.collector.alsoCollectsFor', {name: getFirstName(getDisplayName(person))})}>
      <ListCard>
        {designators.map(designator => (
          <ListRow
            key={designator.id}
            leading={<Avatar name={getDisplayName(designator)} />}
            title={getDisplayName(designator)}
            subtitle={formatRecipientDetails(designator)}
            onPress={() =>
              navigation.dispatch(StackActions.replace('Pickup', {recipientId: designator.id, collectorId: person.id}))
            }
          />
        ))}
      </ListCard>
    </Section>
  );
}
