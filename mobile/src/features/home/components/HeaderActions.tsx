import type {HomeCounts} from '@postnook/domain/home/callables';
import {useNavigation} from '@react-navigation/native';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import Search from 'lucide-react-native/icons/search';
import Send from 'lucide-react-native/icons/send';
import {useTranslation} from 'react-i18next';
import {AppButton} from '@app/components/primitives/app-button';
import {AppText} from '@app/components/primitives/app-text';
import {Card} from '@app/components/primitives/card';
import {Column, Row} from '@app/components/primitives/layout';
import {useMailroomFilter} from '@app/hooks/useCurrentMailroom';
import {useNotifyAllMutation} from '@app/hooks/useNotifyAllMutation';
import {useStyles} from './styles';

/** Pickup leads until something is ready to notify. That card comes last, so that its arrival moves no button. */
export function HeaderActions({counts}: {counts: HomeCounts | undefined}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const navigation = useNavigation();
  const mailroomId = useMailroomFilter();
  const notifyAll = useNotifyAllMutation();
  const readyCount = counts
    ? counts.readyToNotify - counts.readyMissing - counts.inPerson - counts.duplicateItemIds.length
    : 0;
  const inReviewCount = counts ? counts.awaitingNotification - counts.readyToNotify - counts.transfers.unannounced : 0;

  return (
    <>
      <Row gap="xs" wrap>
        <AppButton
          label={t('home.pickup')}
          icon={ScanQrCode}
          variant={readyCount > 0 ? 'onDark' : 'accent'}
          onPress={() => navigation.navigate('PickupStart')}
          style={styles.action}
        />
        <AppButton
          label={t('home.search')}
          icon={Search}
          variant="onDark"
          onPress={() => navigation.navigate('Search')}
          style={styles.action}
        />
      </Row>
      {readyCount > 0 && (
        <Card style={styles.notificationCard}>
          <Column style={styles.notificationCount}>
            <AppText variant="title">{t('home.ready', {count: readyCount})}</AppText>
            <AppText variant="label" color="textSecondary">
              {inReviewCount > 0 ? t('home.inReview', {count: inReviewCount}) : t('home.readyHint')}
            </AppText>
          </Column>
          <AppButton
            label={t('home.notifyAll')}
            icon={Send}
            variant="accent"
            size="compact"
            requiresConnection
            isLoading={notifyAll.isPending}
            onPress={() => notifyAll.mutate({scope: 'ready', mailroomId})}
            style={styles.notificationButton}
          />
        </Card>
      )}
    </>
  );
}
