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
import {Column, Row} from '@app/components/primitives/layout';
import {Thumbnail} from '@app/components/mailroom/media-image';
import {useCaptureActions} from '@app/hooks/useCaptureQueue';
import {useIsOnline} from '@app/hooks/useConnection';
import {useNow} from '@app/hooks/useNow';
import {i18n} from '@app/i18n';
import {getErrorMessage} from '@app/i18n/getErrorMessage';
import type {Capture} from '@app/store/captureQueueStore';
import {formatTimeAgo, joinParts} from '@app/utils/format';
import {showErrorToast} from '@app/utils/toast';
import {CARD_THUMBNAIL_SIZE, useStyles} from './ReviewCard.styles';

function getRefusalMessage(code: ErrorCode): string {
  if (code === 'not_found') return i18n.t('intake.card.missingPhoto');
  if (code === 'batch_full') return i18n.t('intake.card.batchFull');
  return getErrorMessage(new AppError(code, 'The server refused a capture'));
}

/** A photo that has no item yet: it is waiting, uploading, or was refused. */
export function CaptureCard({capture}: {capture: Capture}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const now = useNow();
  const {retryCapture, discardCapture} = useCaptureActions();
  const [isConfirmVisible, setIsConfirmVisible] = useState(false);
  const {id, refusalCode, location, takenAt, direction} = capture;
  const progressTitle = t(useIsOnline() ? 'intake.card.uploading' : 'intake.card.waiting');

  return (
    <Card style={refusalCode && styles.attention}>
      <Row gap="sm">
        <Thumbnail photoKey={id} isQueued size={CARD_THUMBNAIL_SIZE} />
        <Column fill>
          <AppText weight="bold">{refusalCode ? t('intake.card.refused') : progressTitle}</AppText>
          <AppText variant="label" color={refusalCode ? 'error' : 'textSecondary'}>
            {refusalCode ? getRefusalMessage(refusalCode) : t('intake.card.waitingHint')}
          </AppText>
          <AppText variant="label" color="textSecondary">
            {joinParts(
              direction === 'outbound' && t('intake.queue.outbound'),
              location && t('common.shelfName', {shelf: location}),
              formatTimeAgo(takenAt, now),
            )}
          </AppText>
        </Column>
        <IconButton icon={Trash} label={t('intake.card.discard')} onPress={() => setIsConfirmVisible(true)} />
      </Row>
      {refusalCode && (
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
