import {AppError, type ErrorCode} from '@postnook/domain/shared/errors';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppButton} from '@app/components/primitives/app-button';
import {AppText} from '@app/components/primitives/app-text';
import {Card} from '@app/components/primitives/card';
import {ConfirmSheet} from '@app/components/primitives/confirm-sheet';
import {IconButton} from '@app/components/primitives/icon-button';
import {Row, TextColumn} from '@app/components/primitives/layout';
import {Thumbnail} from '@app/components/mailroom/media-image';
import {PackageBadge} from '@app/components/mailroom/package-badge';
import {useCaptureActions} from '@app/hooks/useCaptureQueue';
import {useIsOnline} from '@app/hooks/useConnection';
import {useNow} from '@app/hooks/useNow';
import {i18n} from '@app/i18n';
import {getErrorMessage} from '@app/i18n/getErrorMessage';
import type {Capture} from '@app/store/captureQueueStore';
import {formatTimeAgo, joinParts} from '@app/utils/format';
import {showErrorToast} from '@app/utils/toast';
import {CARD_THUMBNAIL_SIZE, useStyles} from './ReviewCard.styles';

function getNonRetryableErrorMessage(code: ErrorCode): string {
  if (code === 'not_found') return i18n.t('intake.card.missingPhoto');
  if (code === 'batch_full') return i18n.t('intake.card.batchFull');
  return getErrorMessage(new AppError(code, 'The server refused a capture'));
}

function getStatusText({refusalCode, failureCode}: Capture, isOnline: boolean) {
  if (refusalCode) {
    return {title: i18n.t('intake.card.refused'), message: getNonRetryableErrorMessage(refusalCode), hasFailed: true};
  }
  if (failureCode && isOnline) {
    const hintKey = failureCode === 'timeout' ? 'intake.card.timeoutHint' : 'intake.card.failingHint';
    return {title: i18n.t('intake.card.failing'), message: i18n.t(hintKey), hasFailed: true};
  }
  const title = i18n.t(isOnline ? 'intake.card.uploading' : 'intake.card.waiting');
  return {title, message: i18n.t('intake.card.waitingHint'), hasFailed: false};
}

/** A photo that has no item yet: it is waiting, uploading, failing, or was refused. */
export function CaptureCard({capture}: {capture: Capture}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const now = useNow();
  const {retryCapture, discardCapture} = useCaptureActions();
  const [isConfirmVisible, setIsConfirmVisible] = useState(false);
  const {id, location, takenAt, direction} = {...capture, ...capture.edits};
  const {title, message, hasFailed} = getStatusText(capture, useIsOnline());

  return (
    <Card style={hasFailed && styles.attention}>
      <Row gap="xs" wrap justify="flex-end">
        <Thumbnail captureId={id} size={CARD_THUMBNAIL_SIZE} />
        <TextColumn>
          <AppText weight="bold">{title}</AppText>
          <AppText variant="label" color={hasFailed ? 'error' : 'textSecondary'}>
            {message}
          </AppText>
          <AppText variant="label" color="textSecondary">
            {joinParts(direction === 'outbound' && t('intake.queue.outbound'), formatTimeAgo(takenAt, now))}
          </AppText>
        </TextColumn>
        <PackageBadge packageNumber={capture.leasedNumber?.number ?? null} location={location} />
        <IconButton icon={Trash} label={t('intake.card.discard')} onPress={() => setIsConfirmVisible(true)} />
      </Row>
      {hasFailed && (
        <AppButton
          label={t('common.retry')}
          icon={RotateCw}
          variant="secondary"
          size="compact"
          onPress={() => void retryCapture(id).catch(showErrorToast)}
        />
      )}
      <ConfirmSheet
        isVisible={isConfirmVisible}
        onClose={() => setIsConfirmVisible(false)}
        title={t('intake.card.discardTitle')}
        message={t('intake.card.discardMessage')}
        confirmLabel={t('intake.card.discardConfirm')}
        isDestructive
        onConfirm={() => {
          setIsConfirmVisible(false);
          discardCapture(id).catch(showErrorToast);
        }}
      />
    </Card>
  );
}
