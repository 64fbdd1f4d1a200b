import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {useTranslation} from 'react-i18next';
import {Screen} from '@app/components/mailroom/screen';
import {AppButton} from '@app/components/primitives/app-button';
import {AppText} from '@app/components/primitives/app-text';
import {Card} from '@app/components/primitives/card';
import {Notice} from '@app/components/primitives/notice';
import {ProgressBar} from '@app/components/primitives/progress-bar';
import type {ClearOutRun} from '../hooks/useClearOutRun';

export function RunProgress({run: {completedCount, totalCount, isInterrupted, resume}}: {run: ClearOutRun}) {
  const {t} = useTranslation();
  const progress = {completedCount, totalCount};
  return (
    <Screen
      title={t('clearOut.title')}
      footer={isInterrupted && <AppButton label={t('clearOut.continue')} requiresConnection onPress={resume} />}
    >
      <Card>
        <ProgressBar {...progress} label={t('packages.selection.progress', progress)} />
      </Card>
      {isInterrupted ? (
        <Notice
          tone="warning"
          icon={CircleAlert}
          title={t('clearOut.interrupted')}
          message={t('clearOut.interruptedHint')}
        />
      ) : (
        <AppText variant="label" color="textSecondary" align="center">
          {t('clearOut.runningHint')}
        </AppText>
      )}
    </Screen>
  );
}
