import type {Recipient} from '@postnook/domain/recipients/recipient';
import Package from 'lucide-react-native/icons/package';
import PackageCheck from 'lucide-react-native/icons/package-check';
import {useTranslation} from 'react-i18next';
import {AppText} from '@app/components/primitives/app-text';
import {ConfirmSheet} from '@app/components/primitives/confirm-sheet';
import {Notice} from '@app/components/primitives/notice';
import {formatRecipientDetails, joinParts} from '@app/utils/format';

interface ArchiveConfirmationProps {
  isVisible: boolean;
  recipients: Recipient[];
  itemCountsByRecipientId: Record<string, number>;
  onClose: () => void;
  onConfirm: () => void;
}

export function ArchiveConfirmation({recipients, itemCountsByRecipientId, ...sheetProps}: ArchiveConfirmationProps) {
  const {t} = useTranslation(undefined, {keyPrefix: 'rosterImport.confirmation'});
  const waiting = recipients.flatMap(recipient => {
    const count = itemCountsByRecipientId[recipient.id];
    return count ? {recipient, count} : [];
  });
  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('title', {count: recipients.length})}
      message={t('message')}
      confirmLabel={t('confirm')}
      isDestructive
      requiresConnection
    >
      {waiting.length === 0 ? (
        <Notice tone="success" icon={PackageCheck} title={t('noneWaiting')} />
      ) : (
        <Notice tone="warning" icon={Package} title={t('waiting', {count: waiting.length})} message={t('waitingHint')}>
          {waiting.map(({recipient, count}) => (
            <AppText key={recipient.id} variant="label" weight="bold" tone="warning">
              {joinParts(recipient.name, formatRecipientDetails(recipient), t('packages', {count}))}
            </AppText>
          ))}
        </Notice>
      )}
    </ConfirmSheet>
  );
}
