import {getFirstName} from '@postnook/domain/text/firstName';
import type {HomeCounts} from '@postnook/domain/home/callables';
import {useNavigation} from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Check from 'lucide-react-native/icons/check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Send from 'lucide-react-native/icons/send';
import {useTranslation} from 'react-i18next';
import {AppButton} from '@app/components/primitives/app-button';
import {AppText} from '@app/components/primitives/app-text';
import {Avatar} from '@app/components/primitives/avatar';
import {Card} from '@app/components/primitives/card';
import {IconButton} from '@app/components/primitives/icon-button';
import {IconTile} from '@app/components/primitives/icon-tile';
import {Column, Row} from '@app/components/primitives/layout';
import {HeaderBackground} from '@app/components/primitives/screen-header';
import {Touchable} from '@app/components/primitives/touchable';
import {useUnreadAlertCount} from '@app/features/alerts/hooks/useUnreadAlertCount';
import {useMembership} from '@app/hooks/contexts';
import {useNotifyAllMutation} from '@app/hooks/useNotifyAllMutation';
import {useNow} from '@app/hooks/useNow';
import {MAX_BAR_FONT_SCALE} from '@app/theme/tokens';
import {useOpenPackages} from '../hooks/useOpenPackages';
import {Count} from './Count';
import {useStyles} from './styles';

interface HomeHeaderProps {
  counts: HomeCounts | undefined;
  /** The newest unfinished batch. */
  batchId: string | undefined;
}

function getPartOfDay(time: number) {
  const hour = new Date(time).getHours();
  if (hour < 12) return 'morning';
  return hour < 18 ? 'afternoon' : 'evening';
}

function NotificationAction({counts, batchId}: HomeHeaderProps) {
  const styles = useStyles();
  const {t} = useTranslation();
  const navigation = useNavigation();
  const notifyAll = useNotifyAllMutation();
  const buttonProps = {variant: 'accent', size: 'compact', style: styles.notificationButton} as const;

  if (counts?.readyToNotify) {
    const onPress = () => notifyAll.mutate({scope: 'ready'});
    return (
      <AppButton
        {...buttonProps}
        label={t('home.notifyAll')}
        icon={Send}
        requiresConnection
        isLoading={notifyAll.isPending}
        onPress={onPress}
      />
    );
  }
  if (batchId) {
    return (
      <AppButton
        {...buttonProps}
        label={t('home.review')}
        icon={ListChecks}
        onPress={() => navigation.navigate('BatchReview', {batchId})}
      />
    );
  }
  return counts ? <IconTile icon={Check} tone="success" /> : null;
}

function NotificationCard({counts, batchId}: HomeHeaderProps) {
  const styles = useStyles();
  const {t} = useTranslation();
  const openPackages = useOpenPackages();
  const count = counts?.awaitingNotification;
  const inReviewCount = counts ? counts.awaitingNotification - counts.readyToNotify : 0;

  return (
    <Card style={styles.notificationCard}>
      <Touchable
        label={t('home.countLabel', {name: t('home.awaitingNotification'), value: count ?? t('common.loading')})}
        onPress={() => openPackages('awaiting_notification')}
        style={styles.notificationCount}
      >
        <AppText variant="label" color="textSecondary">
          {t('home.awaitingNotification')}
        </AppText>
        <Row gap="xs" align="baseline">
          <Count value={count} />
          {count !== undefined && <AppText>{t('home.packages', {count})}</AppText>}
        </Row>
        {inReviewCount > 0 && (
          <AppText variant="caption" color="textSecondary">
            {t('home.inReview', {count: inReviewCount})}
          </AppText>
        )}
      </Touchable>
      <NotificationAction counts={counts} batchId={batchId} />
    </Card>
  );
}

/** `hasError` hides the count's card, which would otherwise show a skeleton without end. */
export function HomeHeader({hasError, ...props}: HomeHeaderProps & {hasError: boolean}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {organisation, staffUser} = useMembership();
  const unreadCount = useUnreadAlertCount();
  const greeting = t(`home.greeting.${getPartOfDay(useNow())}`, {name: getFirstName(staffUser.displayName)});

  return (
    <HeaderBackground isBelowStatusBar>
      <Column gap="sm" style={styles.header}>
        <Row gap="xxs">
          <Column fill>
            <AppText
              variant="label"
              color="onDarkSecondary"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {organisation.name}
            </AppText>
            <AppText
              variant="heading"
              color="onDark"
              role="heading"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {greeting}
            </AppText>
          </Column>
          <IconButton
            icon={Bell}
            color="onDark"
            label={unreadCount > 0 ? t('home.unreadAlerts', {count: unreadCount}) : t('home.alerts')}
            hasDot={unreadCount > 0}
            onPress={() => navigation.navigate('Alerts')}
          />
          <Touchable label={t('home.openSettings')} onPress={() => navigation.navigate('Settings')}>
            <Avatar name={staffUser.displayName} size={44} isProminent />
          </Touchable>
        </Row>
        {!hasError && <NotificationCard {...props} />}
      </Column>
    </HeaderBackground>
  );
}
