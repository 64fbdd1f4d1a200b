import type {Item} from '@postnook/domain/items/item';
import {StackActions, useNavigation} from '@react-navigation/native';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Camera from 'lucide-react-native/icons/camera';
import {useTranslation} from 'react-i18next';
import {AppButton} from '@app/components/primitives/app-button';
import {AppText} from '@app/components/primitives/app-text';
import {Card, Divider} from '@app/components/primitives/card';
import {LabelFieldGrid} from '@app/components/mailroom/label-field';
import {Column, Row} from '@app/components/primitives/layout';
import {Thumbnail} from '@app/components/mailroom/media-image';
import {Pill} from '@app/components/primitives/pill';
import {Screen} from '@app/components/mailroom/screen';
import {StatusPill} from '@app/components/mailroom/status-pill';
import {SuccessHeader} from '@app/components/primitives/success-header';
import {useRecipient} from '@app/hooks/useRoster';
import {useStyles} from './styles';

export function SentSummary({item}: {item: Item}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const navigation = useNavigation();
  const name = useRecipient(item.recipientId)?.name ?? t('common.fields.senderName');

  const footer = (
    <Row gap="xs" wrap>
      <AppButton
        label={t('outbound.sent.next')}
        icon={Camera}
        variant="secondary"
        onPress={() => navigation.dispatch(StackActions.popTo('Outbound'))}
        style={styles.footerButton}
      />
      <AppButton
        label={t('common.done')}
        onPress={() => navigation.dispatch(StackActions.popToTop())}
        style={styles.footerButton}
      />
    </Row>
  );

  return (
    <Screen title={t('outbound.review.title')} footer={footer}>
      <SuccessHeader
        title={t('outbound.sent.title')}
        message={t(item.trackingNumber ? 'outbound.sent.withTracking' : 'outbound.sent.withoutTracking', {name})}
      />
      <Card>
        <Row gap="sm">
          <Thumbnail item={item} />
          <Column fill gap="xxs">
            <AppText weight="bold">{t('outbound.waiting.from', {name})}</AppText>
            <Row wrap gap="xxs">
              <Pill tone="neutral" icon={ArrowUpRight} label={t('outbound.title')} />
              <StatusPill item={item} />
            </Row>
          </Column>
        </Row>
        <Divider />
        <LabelFieldGrid
          item={item}
          fieldNames={['carrier', 'trackingNumber', 'recipientNameRaw', 'destinationAddress']}
        />
      </Card>
    </Screen>
  );
}
