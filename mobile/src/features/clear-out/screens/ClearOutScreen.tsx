import type {ClearOutPlan} from '@postnook/domain/clearOut/clearOutPlan';
import {MAX_SELECTED_ITEM_COUNT} from '@postnook/domain/items/callables';
import {useNavigation} from '@react-navigation/native';
import BrushCleaning from 'lucide-react-native/icons/brush-cleaning';
import {useTranslation} from 'react-i18next';
import {Screen} from '@app/components/mailroom/screen';
import {EmptyState, ErrorState} from '@app/components/primitives/empty-state';
import {SkeletonList} from '@app/components/primitives/skeleton';
import {useRoster} from '@app/hooks/useRoster';
import type {ScreenProps} from '@app/navigation/routes';
import {ClearOutForm} from '../components/ClearOutForm';
import {RunProgress} from '../components/RunProgress';
import {RunResult} from '../components/RunResult';
import {useClearOutItemsQuery} from '../hooks/useClearOutItemsQuery';
import {useClearOutRun} from '../hooks/useClearOutRun';
import type {ClearOutRoutes} from '../routes';

type PreviewProps = ClearOutRoutes['ClearOut'] & {onConfirm: (plan: ClearOutPlan) => void};

function Preview({criteria, action, onConfirm}: PreviewProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const roster = useRoster();
  const {data, retry, updatedAt, error: itemsError, isAwaitingServer} = useClearOutItemsQuery(criteria);
  // The cached list is from before this phone's last clear-out.
  const items = isAwaitingServer ? undefined : data;
  const isTooMany = items !== undefined && items.length > MAX_SELECTED_ITEM_COUNT;

  if (roster.isLoaded && items?.length && !isTooMany) {
    return <ClearOutForm items={items} initialAction={action} savedAt={updatedAt} onConfirm={onConfirm} />;
  }

  function renderPlaceholder() {
    const error = itemsError ?? (roster.isLoaded ? null : roster.error);
    if (error) return <ErrorState error={error} onRetry={retry} />;
    if (!items || !roster.isLoaded) return <SkeletonList rowCount={4} pictureSize={40} />;
    return (
      <EmptyState
        icon={BrushCleaning}
        title={isTooMany ? t('clearOut.tooManyTitle', {count: MAX_SELECTED_ITEM_COUNT}) : t('clearOut.emptyTitle')}
        message={t(isTooMany ? 'clearOut.tooManyMessage' : 'clearOut.emptyMessage')}
        action={{label: t('clearOut.backToPackages'), variant: 'secondary', onPress: navigation.goBack}}
      />
    );
  }

  return <Screen title={t('clearOut.title')}>{renderPlaceholder()}</Screen>;
}

export function ClearOutScreen({route}: ScreenProps<'ClearOut'>) {
  const {run, startRun} = useClearOutRun();
  if (!run) return <Preview {...route.params} onConfirm={startRun} />;
  return run.appliedPlan ? <RunResult plan={run.appliedPlan} emailGroup={run.emailGroup} /> : <RunProgress run={run} />;
}
