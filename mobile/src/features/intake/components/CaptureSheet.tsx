import {getAddresseeName} from '@postnook/domain/recipients/displayName';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '@app/components/primitives/confirm-sheet';
import {Row} from '@app/components/primitives/layout';
import {Thumbnail} from '@app/components/mailroom/media-image';
import {useRecipient} from '@app/hooks/useRoster';
import {joinParts} from '@app/utils/format';
import type {BatchEntry} from '../batchEntries';
import {useRemoveEntryMutation} from '../hooks/useRemoveEntryMutation';

interface CaptureSheetProps {
  entries: BatchEntry[];
  selectedId: string | null;
  onClose: () => void;
  onRemoved: (id: string) => void;
}

/** Shows one photo of the tray, and offers to remove it. */
export function CaptureSheet({entries, selectedId, onClose, onRemoved}: CaptureSheetProps) {
  const {t} = useTranslation();
  const removeEntry = useRemoveEntryMutation();
  const index = entries.findIndex(({id}) => id === selectedId);
  const entry = entries[index];
  const recipient = useRecipient(entry?.item?.recipientId);
  if (!entry) return null;

  const {id, item, state, packageNumber} = entry;
  function handleRemoved() {
    onRemoved(id);
    onClose();
  }

  return (
    <ConfirmSheet
      isVisible
      onClose={onClose}
      title={
        packageNumber === null
          ? t('intake.scan.shotTitle', {number: index + 1})
          : t('intake.scan.packageTitle', {number: packageNumber})
      }
      message={
        joinParts(item && recipient ? getAddresseeName(item, recipient) : item?.recipientNameRaw, item?.carrier) ||
        t(`intake.state.${state}`)
      }
      confirmLabel={t('intake.scan.removeCapture')}
      cancelLabel={t('intake.scan.keepCapture')}
      isDestructive
      isLoading={removeEntry.isPending}
      requiresConnection={!entry.capture}
      onConfirm={() => removeEntry.mutate(id, {onSuccess: handleRemoved})}
    >
      <Row justify="center">
        <Thumbnail item={item} captureId={id} size={160} />
      </Row>
    </ConfirmSheet>
  );
}
