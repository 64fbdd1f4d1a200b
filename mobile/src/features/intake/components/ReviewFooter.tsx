import {finishBatchCallable} from '@postnook/domain/intake/callables';
import Check from 'lucide-react-native/icons/check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Send from 'lucide-react-native/icons/send';
import {useTranslation} from 'react-i18next';
import {AppButton, type AppButtonProps} from '@app/components/primitives/app-button';
import {AppText} from '@app/components/primitives/app-text';
import {useCallableMutation} from '@app/hooks/useCallableMutation';
import {useIsOnline} from '@app/hooks/useConnection';
import {useNotifyAllMutation} from '@app/hooks/useNotifyAllMutation';
import {getCaptureState, type BatchEntry} from '../batchEntries';

interface ReviewFooterProps {
  batchId: string;
  entries: BatchEntry[];
  onFinish: () => void;
}

export function ReviewFooter({batchId, entries, onFinish}: ReviewFooterProps) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const notifyAll = useNotifyAllMutation();
  const finishBatch = useCallableMutation(finishBatchCallable);

  const items = entries.flatMap(({item, original}) => (item && !original ? item : []));
  const duplicateCount = entries.filter(
    ({item, original}) => original && item?.status === 'awaiting_notification',
  ).length;
  const recipientCount = new Set(
    items.filter(item => item.status === 'awaiting_notification').map(item => item.recipientId),
  ).size;
  const uploadingCount = entries.filter(
    ({capture}) => capture && getCaptureState(capture, isOnline) !== 'refused',
  ).length;
  const unmatchedCount = entries.filter(({item, state}) => item?.status === 'unmatched' && state !== 'reading').length;

  function getButtonProps(): AppButtonProps {
    const notify = () => notifyAll.mutate({scope: 'batch', batchId}, {onSuccess: onFinish});
    if (uploadingCount > 0) {
      const label = isOnline
        ? t('intake.review.reading', {count: uploadingCount})
        : t('intake.review.waitingForConnection');
      return {label, icon: CloudOff, isLoading: isOnline, onPress: notify};
    }
    if (recipientCount > 0 || notifyAll.isPending) {
      const people = t('common.peopleCount', {count: recipientCount});
      const label = notifyAll.isPending ? t('intake.review.notifying') : t('intake.review.notifyAll', {people});
      return {label, icon: Send, isLoading: notifyAll.isPending, onPress: notify};
    }
    const finish = () => finishBatch.mutate({batchId}, {onSuccess: onFinish});
    return {label: t('intake.review.finish'), icon: Check, isLoading: finishBatch.isPending, onPress: finish};
  }

  return (
    <>
      <AppButton {...getButtonProps()} requiresConnection />
      {duplicateCount > 0 && (
        <AppText variant="caption" color="textSecondary" align="center">
          {t('intake.review.duplicatesSkipped', {count: duplicateCount})}
        </AppText>
      )}
      {unmatchedCount > 0 && (
        <AppText variant="caption" color="textSecondary" align="center">
          {t('intake.review.unmatchedStay', {count: unmatchedCount})}
        </AppText>
      )}
    </>
  );
}
