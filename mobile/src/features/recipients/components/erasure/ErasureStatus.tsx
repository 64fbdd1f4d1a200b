import {useNavigation} from '@react-navigation/native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Eraser from 'lucide-react-native/icons/eraser';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {useTranslation} from 'react-i18next';
import {Screen} from '@app/components/mailroom/screen';
import {AppButton} from '@app/components/primitives/app-button';
import {EmptyState} from '@app/components/primitives/empty-state';
import {ProgressBar} from '@app/components/primitives/progress-bar';
import {useMembership} from '@app/hooks/contexts';
import {formatDate} from '@app/utils/format';
import type {Erasure} from '../../hooks/useErasure';

interface ErasureStatusProps {
  erasedAt: number;
  isErasurePending: boolean;
  erasure: Erasure;
}

/** What the recipient's screen shows from the start of their erasure on. */
export function ErasureStatus({erasedAt, isErasurePending, erasure}: ErasureStatusProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {timeZone} = useMembership().organisation;
  const {isRunning, completedPercent, error} = erasure;
  const title = t('recipients.detail.title');

  if (!isErasurePending || erasure.isComplete) {
    return (
      <Screen title={title} footer={<AppButton label={t('common.done')} onPress={() => navigation.goBack()} />}>
        <EmptyState
          icon={ShieldCheck}
          title={t('erasure.status.complete', {date: formatDate(erasedAt, timeZone)})}
          message={t('erasure.status.completeHint')}
        />
      </Screen>
    );
  }
  if (isRunning) {
    return (
      <Screen title={title}>
        <EmptyState icon={Eraser} title={t('erasure.status.running')} message={t('erasure.status.runningHint')}>
          <ProgressBar
            completedCount={completedPercent}
            totalCount={100}
            label={t('erasure.status.percent', {percent: completedPercent})}
          />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      footer={<AppButton label={t('erasure.status.continue')} requiresConnection onPress={erasure.continueErasure} />}
    >
      <EmptyState
        icon={error ? CloudAlert : Eraser}
        title={t(error ? 'erasure.status.interrupted' : 'erasure.status.pending')}
        message={t('erasure.status.pendingHint')}
      />
    </Screen>
  );
}
