import Share from 'lucide-react-native/icons/share';
import {useTranslation} from 'react-i18next';
import {AppButton} from '@app/components/primitives/app-button';
import {AppText} from '@app/components/primitives/app-text';
import {Sheet} from '@app/components/primitives/sheet';
import {useExportMutation} from '../hooks/useExportMutation';

interface ExportProps {
  dayCount: number;
  onClose: () => void;
}

function ExportButton({dayCount, onClose}: ExportProps) {
  const {t} = useTranslation();
  const {mutate, isPending, fetchedRowCount} = useExportMutation(dayCount);
  const hasProgress = isPending && fetchedRowCount > 0;
  return (
    <AppButton
      label={hasProgress ? t('analytics.export.progress', {count: fetchedRowCount}) : t('analytics.export.confirm')}
      icon={Share}
      isLoading={isPending}
      requiresConnection
      onPress={() => mutate(undefined, {onSuccess: onClose})}
    />
  );
}

export function ExportSheet({isVisible, dayCount, onClose}: ExportProps & {isVisible: boolean}) {
  const {t} = useTranslation();
  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={t('analytics.export.title', {count: dayCount})}>
      <AppText color="textSecondary">{t('analytics.export.message')}</AppText>
      <ExportButton dayCount={dayCount} onClose={onClose} />
      <AppButton label={t('common.cancel')} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
