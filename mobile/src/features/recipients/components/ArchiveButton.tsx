import {archiveRecipientsCallable, restoreRecipientCallable} from '@postnook/domain/recipients/callables';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Package from 'lucide-react-native/icons/package';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppButton} from '@app/components/primitives/app-button';
import {ConfirmSheet} from '@app/components/primitives/confirm-sheet';
import {Notice} from '@app/components/primitives/notice';
import {useCallableMutation} from '@app/hooks/useCallableMutation';
import {showToast} from '@app/utils/toast';
import {showSavedToast} from '../showSavedToast';

interface ArchiveButtonProps {
  recipient: Recipient;
  /** `undefined` while it is unknown, which disables the button: the confirmation must mention open items. */
  openItemCount: number | undefined;
}

export function ArchiveButton({recipient: {id, name, archived}, openItemCount}: ArchiveButtonProps) {
  const {t} = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const archiveMutation = useCallableMutation(archiveRecipientsCallable, {
    onSuccess() {
      setIsConfirming(false);
      showToast('success', t('recipients.archive.done', {name}));
    },
  });

  return (
    <>
      {!archived && (
        <AppButton
          variant="dangerLink"
          icon={Archive}
          label={t('recipients.archive.action')}
          requiresConnection
          disabled={openItemCount === undefined}
          onPress={() => setIsConfirming(true)}
        />
      )}
      <ConfirmSheet
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('recipients.archive.title', {name})}
        message={t('recipients.archive.message')}
        confirmLabel={t('recipients.archive.confirm')}
        isDestructive
        requiresConnection
        isLoading={archiveMutation.isPending}
        onConfirm={() => archiveMutation.mutate({recipientIds: [id]})}
      >
        {openItemCount ? (
          <Notice
            tone="warning"
            icon={Package}
            title={t('recipients.archive.openItems', {count: openItemCount})}
            message={t('recipients.archive.openItemsHint')}
          />
        ) : null}
      </ConfirmSheet>
    </>
  );
}

export function RestoreButton({recipient: {id, name}}: {recipient: Recipient}) {
  const {t} = useTranslation();
  const restoreMutation = useCallableMutation(restoreRecipientCallable, {
    onSuccess: result => showSavedToast(t('recipients.archive.restored', {name}), result),
  });
  return (
    <AppButton
      variant="secondary"
      icon={ArchiveRestore}
      label={t('recipients.archive.restore')}
      requiresConnection
      isLoading={restoreMutation.isPending}
      onPress={() => restoreMutation.mutate({recipientId: id})}
    />
  );
}
