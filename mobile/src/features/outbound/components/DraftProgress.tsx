import type {Item} from '@postnook/domain/items/item';
import {useNavigation} from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {AppButton} from '@app/components/primitives/app-button';
import {ListCard} from '@app/components/primitives/card';
import {EmptyState} from '@app/components/primitives/empty-state';
import {Column} from '@app/components/primitives/layout';
import {ListRow} from '@app/components/primitives/list-row';
import {Thumbnail} from '@app/components/mailroom/media-image';
import {Skeleton, SkeletonGroup} from '@app/components/primitives/skeleton';
import {getCaptureState} from '@app/features/intake/batchEntries';
import {useIsOnline} from '@app/hooks/useConnection';
import type {Capture} from '@app/store/captureQueueStore';
import {useTheme} from '@app/theme/ThemeContext';
import {CONTROL_HEIGHT, radius} from '@app/theme/tokens';

const SKELETON_FIELD_COUNT = 4;

interface DraftProgressProps {
  /** Absent until the upload has created the item. */
  item: Item | null | undefined;
  capture: Capture | undefined;
  onEnterManually: () => void;
}

/** Shows a draft while its photo is uploaded and its label is read. */
export function DraftProgress({item, capture, onEnterManually}: DraftProgressProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const navigation = useNavigation();
  const isOnline = useIsOnline();

  if (capture && getCaptureState(capture, isOnline) === 'refused') {
    const action = {label: t('outbound.review.seeUploads'), onPress: () => navigation.navigate('UploadQueue')};
    return <EmptyState icon={CircleAlert} title={t('outbound.review.refused')} action={action} />;
  }
  if (capture && !isOnline) {
    const action = {label: t('common.done'), onPress: () => navigation.goBack()};
    return (
      <EmptyState
        icon={CloudOff}
        title={t('outbound.review.waiting')}
        message={t('outbound.review.waitingHint')}
        action={action}
      />
    );
  }

  return (
    <>
      {(item || capture) && (
        <ListCard>
          <ListRow
            leading={<Thumbnail item={item} captureId={capture?.id} />}
            title={t(item ? 'outbound.review.reading' : 'outbound.review.uploading')}
            trailing={<ActivityIndicator color={colors.accentText} />}
          />
        </ListCard>
      )}
      <SkeletonGroup>
        <Column gap="md">
          {Array.from({length: SKELETON_FIELD_COUNT}, (_, index) => (
            <Column key={index} gap="xs">
              <Skeleton width="35%" />
              <Skeleton height={CONTROL_HEIGHT} borderRadius={radius.control} />
            </Column>
          ))}
        </Column>
      </SkeletonGroup>
      {item && <AppButton label={t('outbound.review.enterManually')} variant="link" onPress={onEnterManually} />}
    </>
  );
}
