import {MAX_CHECKED_ITEM_COUNT} from '@postnook/domain/shelves/callables';
import Boxes from 'lucide-react-native/icons/boxes';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '@app/components/mailroom/screen';
import {ConfirmSheet} from '@app/components/primitives/confirm-sheet';
import {EmptyState, ErrorState} from '@app/components/primitives/empty-state';
import {IconButton} from '@app/components/primitives/icon-button';
import {SkeletonList} from '@app/components/primitives/skeleton';
import type {ScreenProps} from '@app/navigation/routes';
import {CheckList} from '../components/CheckList';
import {CheckResult} from '../components/CheckResult';
import {FinishButton, type CheckCounts} from '../components/FinishButton';
import {useShelfCheck} from '../hooks/useShelfCheck';

export function ShelfCheckScreen({route}: ScreenProps<'ShelfCheck'>) {
  const {t} = useTranslation();
  const {reference, query, check} = useShelfCheck(route.params);
  const [finalCounts, setFinalCounts] = useState<CheckCounts | null>(null);
  const [isRestarting, setIsRestarting] = useState(false);
  const title = t('shelves.check.title', {shelf: reference.shelf});

  if (finalCounts) return <CheckResult shelf={reference.shelf} counts={finalCounts} items={check?.items ?? []} />;
  if (!check) {
    return (
      <Screen title={title}>
        {query.error ? <ErrorState error={query.error} onRetry={query.retry} /> : <SkeletonList rowCount={6} />}
      </Screen>
    );
  }
  if (check.items.length > MAX_CHECKED_ITEM_COUNT) {
    return (
      <Screen title={title}>
        <EmptyState
          icon={Boxes}
          title={t('shelves.check.tooMany.title')}
          message={t('shelves.check.tooMany.message', {count: MAX_CHECKED_ITEM_COUNT})}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={title}
      headerRight={
        check.isStored && (
          <IconButton
            icon={RotateCcw}
            color="onDark"
            label={t('shelves.restart.open')}
            onPress={() => setIsRestarting(true)}
          />
        )
      }
      isScrollable={false}
      savedAt={query.updatedAt}
      footer={<FinishButton check={check} onFinished={setFinalCounts} />}
    >
      <CheckList check={check} onRefresh={query.refresh} />
      <ConfirmSheet
        isVisible={isRestarting}
        onClose={() => setIsRestarting(false)}
        title={t('shelves.restart.title')}
        message={t('shelves.restart.message')}
        confirmLabel={t('shelves.restart.button')}
        isDestructive
        onConfirm={() => {
          setIsRestarting(false);
          check.deleteDraft();
        }}
      />
    </Screen>
  );
}
