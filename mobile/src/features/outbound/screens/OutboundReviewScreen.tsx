import FileX from 'lucide-react-native/icons/file-x';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, ErrorState} from '@app/components/primitives/empty-state';
import {Screen} from '@app/components/mailroom/screen';
import {useCaptures} from '@app/hooks/useCaptureQueue';
import {useItemQuery} from '@app/hooks/useItemQuery';
import type {ScreenProps} from '@app/navigation/routes';
import {DraftForm} from '../components/DraftForm';
import {DraftProgress} from '../components/DraftProgress';
import {SentSummary} from '../components/SentSummary';

export function OutboundReviewScreen({navigation, route}: ScreenProps<'OutboundReview'>) {
  const {t} = useTranslation();
  const {itemId} = route.params;
  const {data: item, error, retry, updatedAt} = useItemQuery(itemId);
  const capture = useCaptures().find(({id}) => id === itemId);
  const [isManualEntry, setIsManualEntry] = useState(false);
  // A capture leaves the queue both when it is uploaded and when it is discarded after a refusal.
  const [wasRefused, setWasRefused] = useState(false);
  if (capture && wasRefused !== (capture.refusalCode !== null)) setWasRefused(!wasRefused);

  if (item?.status === 'sent') return <SentSummary item={item} />;
  if (item?.status === 'draft' && (item.extractionStatus !== 'pending' || isManualEntry)) {
    return <DraftForm item={item} savedAt={updatedAt} />;
  }

  function renderPlaceholder() {
    const isPhotoDiscarded = wasRefused && !capture && !item;
    if (isPhotoDiscarded || (item && item.status !== 'draft')) {
      return (
        <EmptyState
          icon={FileX}
          title={t('outbound.review.removedTitle')}
          message={
            item
              ? t('outbound.review.removedMessage', {name: item.closedByName ?? ''})
              : t('outbound.review.photoDiscarded')
          }
          action={{label: t('common.done'), onPress: () => navigation.goBack()}}
        />
      );
    }
    if (error && !capture) return <ErrorState error={error} onRetry={retry} />;
    return <DraftProgress item={item} capture={capture} onEnterManually={() => setIsManualEntry(true)} />;
  }

  return <Screen title={t('outbound.review.title')}>{renderPlaceholder()}</Screen>;
}
