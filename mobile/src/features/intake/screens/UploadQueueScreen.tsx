import CloudCheck from 'lucide-react-native/icons/cloud-check';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import {EmptyState} from '@app/components/primitives/empty-state';
import {Screen, useListContentStyle} from '@app/components/mailroom/screen';
import {useCaptures} from '@app/hooks/useCaptureQueue';
import type {ScreenProps} from '@app/navigation/routes';
import {space} from '@app/theme/tokens';
import {CaptureCard} from '../components/CaptureCard';

const LIST_STYLE = {flexGrow: 1, gap: space.sm, paddingTop: space.md};

export function UploadQueueScreen({navigation}: ScreenProps<'UploadQueue'>) {
  const {t} = useTranslation();
  const captures = useCaptures();
  const sortedCaptures = [
    ...captures.filter(capture => capture.refusalCode),
    ...captures.filter(capture => !capture.refusalCode),
  ];
  return (
    <Screen title={t('intake.queue.title')} isScrollable={false}>
      <FlatList
        data={sortedCaptures}
        keyExtractor={capture => capture.id}
        renderItem={({item: capture}) => <CaptureCard capture={capture} />}
        contentContainerStyle={[LIST_STYLE, useListContentStyle()]}
        ListEmptyComponent={
          <EmptyState
            icon={CloudCheck}
            title={t('intake.queue.empty')}
            message={t('intake.queue.emptyMessage')}
            action={{label: t('common.done'), onPress: () => navigation.goBack()}}
          />
        }
      />
    </Screen>
  );
}
