import {buildCollector} from '@postnook/domain/pickups/eligibility';
import {isCollectedInPerson} from '@postnook/domain/pickups/pickupProof';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import {StackActions, useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '@app/components/mailroom/screen';
import {useRuntime} from '@app/hooks/contexts';
import {useRoster} from '@app/hooks/useRoster';
import type {RecordedPickup} from '../hooks/useRecordPickupMutation';
import type {PickupParams} from '../routes';
import {listOtherDesignators} from './DesignatorList';
import {PickupSuccess} from './PickupSuccess';

interface PickupOutcomeProps {
  recipient: Recipient;
  pickup: RecordedPickup;
  params: PickupParams;
}

/**
 * A pickup that began at the scanner returns to it, unless there is more to read: a warning about an earlier attempt,
 * or other people whom the collector collects for.
 */
export function PickupOutcome({recipient, pickup, params}: PickupOutcomeProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {preferencesStore} = useRuntime();
  const {recipientsById} = useRoster();
  const {collectedById, method} = pickup.proof;
  const person = recipientsById.get(collectedById ?? '');
  const collector =
    person && isCollectedInPerson(pickup.proof, person)
      ? buildCollector(person, [...recipientsById.values()])
      : undefined;
  const collectsForOthers = collector !== undefined && listOtherDesignators(collector, recipient.id).length > 0;
  const [returnsToScanner] = useState(params.isFromScanner && !pickup.isEarlierAttempt && !collectsForOthers);

  const openScanner = (lastPickup?: RecordedPickup) =>
    navigation.dispatch(StackActions.replace('PickupStart', {lastPickup, ignoredCode: params.code}));

  const finishPickup = useEffectEvent(() => {
    // A scanned code says nothing about how this desk checks people who come without one.
    if (method !== 'code' || !params.code) preferencesStore.setState({lastProofMethod: method});
    if (returnsToScanner) openScanner(pickup);
  });
  useEffect(() => finishPickup(), []);

  if (returnsToScanner) return <Screen title={t('pickup.title')}>{null}</Screen>;
  return <PickupSuccess recipient={recipient} collector={collector} pickup={pickup} onNext={() => openScanner()} />;
}
