import type {Collector} from '@postnook/domain/pickups/eligibility';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import {useNavigation} from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppButton} from '@app/components/primitives/app-button';
import {ListCard} from '@app/components/primitives/card';
import {Row} from '@app/components/primitives/layout';
import {Screen} from '@app/components/mailroom/screen';
import {Notice} from '@app/components/primitives/notice';
import {SuccessHeader} from '@app/components/primitives/success-header';
import {formatProof} from '../formatProof';
import type {RecordedPickup} from '../hooks/useRecordPickupMutation';
import {DesignatorList} from './DesignatorList';
import {ItemSummary} from './ItemSummary';
import {RemoteItemsNotice} from './RemoteItems';
import {useStyles} from './styles';

interface PickupSuccessProps {
  recipient: Recipient;
  collector: Collector | undefined;
  pickup: RecordedPickup;
  onNext: () => void;
}

/** Keeps the shelves in view, because staff may confirm first and fetch the packages afterwards. */
export function PickupSuccess({recipient, collector, pickup, onNext}: PickupSuccessProps) {
  const styles = useStyles();
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {items, proof, isEarlierAttempt} = pickup;

  const footer = (
    <Row gap="xs" wrap>
      <AppButton
        label={t('pickup.success.next')}
        icon={ScanQrCode}
        variant="secondary"
        onPress={onNext}
        style={styles.footerButton}
      />
      <AppButton label={t('common.done')} onPress={() => navigation.goBack()} style={styles.footerButton} />
    </Row>
  );

  return (
    <Screen title={t('pickup.title')} footer={footer}>
      <SuccessHeader title={t('pickup.success.title', {count: proof.itemIds.length})} message={formatProof(proof)} />
      {isEarlierAttempt && (
        <Notice
          tone="warning"
          icon={CircleAlert}
          title={t('pickup.success.earlierAttempt')}
          message={t('pickup.success.earlierAttemptHint')}
        />
      )}
      <RemoteItemsNotice pickup={pickup} />
      <ListCard>
        {items.map(item => (
          <View key={item.id} style={styles.row}>
            <ItemSummary item={item} recipientId={recipient.id} isStatusHidden />
          </View>
        ))}
      </ListCard>
      {collector && <DesignatorList collector={collector} excludedId={recipient.id} />}
    </Screen>
  );
}
