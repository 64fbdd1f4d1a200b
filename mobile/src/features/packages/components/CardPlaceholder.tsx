import {useTranslation} from 'react-i18next';
import {AppButton} from '@app/components/primitives/app-button';
import {AppText} from '@app/components/primitives/app-text';
import {Row} from '@app/components/primitives/layout';
import {Skeleton, SkeletonGroup} from '@app/components/primitives/skeleton';
import {getErrorMessage} from '@app/i18n/getErrorMessage';

/** The loading or error state of one card, while the rest of the screen shows. */
export function CardPlaceholder({error, onRetry}: {error: Error | null; onRetry: () => void}) {
  const {t} = useTranslation();
  if (!error) {
    return (
      <SkeletonGroup>
        <Skeleton width="60%" />
        <Skeleton width="40%" height={12} />
      </SkeletonGroup>
    );
  }
  return (
    <Row gap="xs" justify="space-between">
      <AppText variant="label" color="textSecondary">
        {getErrorMessage(error)}
      </AppText>
      <AppButton label={t('common.retry')} variant="secondary" size="compact" requiresConnection onPress={onRetry} />
    </Row>
  );
}
