import {getDisplayName} from '@postnook/domain/recipients/displayName';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import Share from 'lucide-react-native/icons/share';
import {useTranslation} from 'react-i18next';
import {AppButton} from '@app/components/primitives/app-button';
import {AppText} from '@app/components/primitives/app-text';
import {Column} from '@app/components/primitives/layout';
import {ProgressBar} from '@app/components/primitives/progress-bar';
import {Sheet} from '@app/components/primitives/sheet';
import {useRecipientExportMutation} from '../../hooks/useRecipientExportMutation';

interface ExportProps {
  recipient: Recipient;
  onClose: () => void;
}

function ExportControls({recipient, onClose}: ExportProps) {
  const {t} = useTranslation();
  const {mutate, isPending, progress} = useRecipientExportMutation(recipient);
  return (
    <>
      {isPending && progress.totalCount > 0 && (
        <ProgressBar {...progress} label={t('erasure.export.progress', progress)} />
      )}
      <Column gap="xs">
        <AppButton
          label={t('erasure.export.confirm')}
          icon={Share}
          isLoading={isPending}
          requiresConnection
          onPress={() => mutate(undefined, {onSuccess: onClose})}
        />
        <AppButton label={t('common.cancel')} variant="secondary" onPress={onClose} />
      </Column>
    </>
  );
}

export function RecipientExportSheet({recipient, isVisible, onClose}: ExportProps & {isVisible: boolean}) {
  const {t} = useTranslation();
  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={t('erasure.export.title', {name: getDisplayName(recipient)})}>
      <AppText color="textSecondary">{t('erasure.export.message')}</AppText>
      <ExportControls recipient={recipient} onClose={onClose} />
    </Sheet>
  );
}
