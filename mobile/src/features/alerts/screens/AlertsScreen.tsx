import Bell from 'lucide-react-native/icons/bell';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '@app/components/primitives/app-text';
import {EmptyState, ErrorState} from '@app/components/primitives/empty-state';
import {Column} from '@app/components/primitives/layout';
import {Screen} from '@app/components/mailroom/screen';
import {SkeletonList} from '@app/components/primitives/skeleton';
import {useMembership} from '@app/hooks/contexts';
import type {ScreenProps} from '@app/navigation/routes';
import {AlertCard} from '../components/AlertCard';
import {MAX_LISTED_ALERT_COUNT, useAlertsQuery} from '../hooks/useAlertsQuery';
import {useMarkAlertsRead} from '../hooks/useMarkAlertsRead';

export function AlertsScreen({navigation}: ScreenProps<'Alerts'>) {
  const {t} = useTranslation();
  const {data: alerts, error, retry, refresh, updatedAt} = useAlertsQuery();
  // Opening the screen marks the alerts as read; they keep their "New" label until it closes.
  const [initialReadAt] = useState(useMembership().staffUser.alertsReadAt);
  useMarkAlertsRead(alerts?.[0]?.createdAt);

  function renderContent() {
    if (error) return <ErrorState error={error} onRetry={retry} />;
    if (!alerts) return <SkeletonList pictureSize={40} />;
    if (alerts.length === 0) {
      return (
        <EmptyState
          icon={Bell}
          title={t('alerts.emptyTitle')}
          message={t('alerts.emptyMessage')}
          action={{label: t('alerts.backToHome'), onPress: () => navigation.popTo('Tabs', {screen: 'Home'})}}
        />
      );
    }
    return (
      <Column gap="xs">
        {alerts.map(alert => (
          <AlertCard key={alert.id} alert={alert} isNew={alert.createdAt > initialReadAt} />
        ))}
        {alerts.length === MAX_LISTED_ALERT_COUNT && (
          <AppText variant="label" color="textSecondary" align="center">
            {t('alerts.limitReached', {count: MAX_LISTED_ALERT_COUNT})}
          </AppText>
        )}
      </Column>
    );
  }

  return (
    <Screen title={t('alerts.title')} savedAt={updatedAt} onRefresh={refresh}>
      {renderContent()}
    </Screen>
  );
}
