import {finishBatchCallable} from '@postnook/domain/intake/callables';
import type {Item} from '@postnook/domain/items/item';
import {partition} from 'es-toolkit/array';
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

function countRecipients(items: Item[]): number {
  return new Set(items.map(item => item.recipientId)).size;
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
  const unannouncedItems = items.filter(item => item.status === 'awaiting_notification');
  const [missingItems, readyItems] = partition(unannouncedItems, item => item.isMissing);
  const recipientCount = countRecipients(readyItems.filter(item => !item.isInPerson));
  const inPersonCount = countRecipients(readyItems.filter(item => item.isInPerson));
  const uploadingEntries = entries.filter(({capture}) => capture && getCaptureState(capture, isOnline) !== 'refused');
  const unreadCount = uploadingEntries.filter(({state}) => state === 'reading' || state === 'waiting').length;
  // The e-mail must not leave before the marks and photos that it is to show.
  const hasUnsentEdits = uploadingEntries.some(({item, capture}) => item?.recipientId && capture?.edits);
  const unmatchedCount = entries.filter(({item, state}) => item?.status === 'unmatched' && state !== 'reading').length;
  const captions = [
    isOnline && recipientCount > 0 && unreadCount > 0 && t('intake.review.unreadStay', {count: unreadCount}),
    inPersonCount > 0 && t('intake.review.inPersonStay', {count: inPersonCount}),
    duplicateCount > 0 && t('intake.review.duplicatesSkipped', {count: duplicateCount}),
    missingItems.length > 0 && t('intake.review.missingSkipped', {count: missingItems.length}),
    unmatchedCount > 0 && t('intake.review.unmatchedStay', {count: unmatchedCount}),
  ].filter(caption => caption !== false);

  function getButtonProps(): AppButtonProps {
    const onPress = () => notifyAll.mutate({scope: 'batch', batchId}, {onSuccess: onFinish});
    if (notifyAll.isPending) return {label: t('intake.review.notifying'), isLoading: true, onPress};
    if (!isOnline && uploadingEntries.length > 0) {
      return {label: t('intake.review.waitingForConnection'), icon: CloudOff, onPress};
    }
    if (hasUnsentEdits) return {label: t('intake.review.savingEdits'), isLoading: true, onPress};
    if (recipientCount > 0) {
      const people = t('common.peopleCount', {count: recipientCount});
      return {label: t('intake.review.notifyAll', {people}), icon: Send, onPress};
    }
    if (unreadCount > 0) return {label: t('intake.review.reading', {count: unreadCount}), isLoading: true, onPress};
    const finish = () => finishBatch.mutate({batchId}, {onSuccess: onFinish});
    return {label: t('intake.review.finish'), icon: Check, isLoading: finishBatch.isPending, onPress: finish};
  }

  return (
    <>
      <AppButton {...getButtonProps()} requiresConnection />
      {captions.map(caption => (
        <AppText key={caption} variant="caption" color="textSecondary" align="center">
          {caption}
        </AppText>
      ))}
    </>
  );
}
