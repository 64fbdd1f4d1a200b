import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '@app/components/primitives/app-text';
import {EmptyState} from '@app/components/primitives/empty-state';
import {Column} from '@app/components/primitives/layout';
import {Screen} from '@app/components/mailroom/screen';
import {useStyles} from './ProgressStep.styles';

export function ProgressStep({savedCount, totalCount}: {savedCount: number; totalCount: number}) {
  const styles = useStyles();
  const {t} = useTranslation(undefined, {keyPrefix: 'recipients.import'});
  const percent = totalCount > 0 ? Math.floor((savedCount / totalCount) * 100) : 100;
  const status = savedCount < totalCount ? t('progress.count', {savedCount, totalCount}) : t('progress.matching');
  return (
    <Screen title={t('title')} headerLeft={<View />}>
      <EmptyState icon={CloudUpload} title={t('progress.title')} message={t('progress.message')}>
        <Column
          gap="xs"
          accessible
          role="progressbar"
          aria-label={status}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.content}
        >
          <View style={styles.track}>
            <View style={[styles.fill, {width: `${percent}%`}]} />
          </View>
          <AppText weight="bold" align="center">
            {status}
          </AppText>
        </Column>
      </EmptyState>
    </Screen>
  );
}
