import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {EmptyState} from '@app/components/primitives/empty-state';
import {Screen} from '@app/components/mailroom/screen';
import {ProgressBar} from '@app/components/primitives/progress-bar';

export function ProgressStep({savedCount, totalCount}: {savedCount: number; totalCount: number}) {
  const {t} = useTranslation(undefined, {keyPrefix: 'recipients.import'});
  const status = savedCount < totalCount ? t('progress.count', {savedCount, totalCount}) : t('progress.matching');
  return (
    <Screen title={t('title')} headerLeft={<View />}>
      <EmptyState icon={CloudUpload} title={t('progress.title')} message={t('progress.message')}>
        <ProgressBar completedCount={savedCount} totalCount={totalCount} label={status} />
      </EmptyState>
    </Screen>
  );
}
