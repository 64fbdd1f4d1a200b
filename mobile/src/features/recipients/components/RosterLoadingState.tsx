import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '@app/components/primitives/empty-state';
import {SkeletonList} from '@app/components/primitives/skeleton';
import {useRoster} from '@app/hooks/useRoster';

/** Shows until the roster is on the device. It has no Retry, because the roster's synchronisation retries by itself. */
export function RosterLoadingState() {
  const {t} = useTranslation();
  const {error} = useRoster();
  if (!error) return <SkeletonList rowCount={7} pictureSize={40} />;
  return <EmptyState icon={CloudAlert} title={t('common.loadFailed')} message={t('recipients.syncFailed')} />;
}
