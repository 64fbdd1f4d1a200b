import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppButton} from '@app/components/primitives/app-button';
import {EmptyState} from '@app/components/primitives/empty-state';
import {Screen} from '@app/components/mailroom/screen';
import {ProgressBar} from '@app/components/primitives/progress-bar';
import {getErrorMessage} from '@app/i18n/getErrorMessage';

interface ProgressStepProps {
  savedCount: number;
  totalCount: number;
  /** Why the import stopped. */
  error: Error | null;
  onResume: () => void;
}

export function ProgressStep({savedCount, totalCount, error, onResume}: ProgressStepProps) {
  const {t} = useTranslation(undefined, {keyPrefix: 'rosterImport'});
  const isMatching = savedCount === totalCount && !error;
  const status = isMatching ? t('progress.matching') : t('progress.count', {savedCount, totalCount});
  const progressBar = <ProgressBar completedCount={savedCount} totalCount={totalCount} label={status} />;

  if (error) {
    return (
      <Screen
        title={t('title')}
        footer={<AppButton label={t('progress.resume')} requiresConnection onPress={onResume} />}
      >
        <EmptyState
          icon={CloudAlert}
          title={t('progress.stopped')}
          message={t('progress.stoppedHint', {error: getErrorMessage(error)})}
        >
          {progressBar}
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen title={t('title')} headerLeft={<View />}>
      <EmptyState icon={CloudUpload} title={t('progress.title')} message={t('progress.message')}>
        {progressBar}
      </EmptyState>
    </Screen>
  );
}
