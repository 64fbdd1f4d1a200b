import type {ExportFormat} from '@postnook/domain/analytics/exportFile';
import Share from 'lucide-react-native/icons/share';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppButton} from '@app/components/primitives/app-button';
import {AppText} from '@app/components/primitives/app-text';
import {IconButton} from '@app/components/primitives/icon-button';
import {ProgressBar} from '@app/components/primitives/progress-bar';
import {Sheet} from '@app/components/primitives/sheet';
import {useExportMutation, type FetchExport} from '../hooks/useExportMutation';
import {useMailroomOptions} from '../hooks/useMailroomOptions';

interface ExportProps {
  title: string;
  message: string;
  mailroomId: string | null;
  fetchExport: FetchExport;
}

function FormatButtons({fetchExport, onDone}: Pick<ExportProps, 'fetchExport'> & {onDone: () => void}) {
  const {t} = useTranslation();
  const {mutate, isPending, variables: pendingFormat, progress} = useExportMutation(fetchExport);

  function getButtonProps(format: ExportFormat) {
    const isLoading = isPending && pendingFormat === format;
    return {
      label: t(isLoading ? 'analytics.export.preparing' : `analytics.export.${format}`),
      isLoading,
      disabled: isPending && !isLoading,
      requiresConnection: true,
      onPress: () => mutate(format, {onSuccess: onDone}),
    };
  }

  return (
    <>
      {progress && <ProgressBar {...progress} label={t('analytics.export.progress', progress)} />}
      {isPending && pendingFormat === 'xlsx' && (
        <AppText variant="label" color="textSecondary" align="center">
          {t('analytics.export.durationHint')}
        </AppText>
      )}
      <AppButton {...getButtonProps('xlsx')} icon={Share} />
      <AppButton {...getButtonProps('csv')} variant="secondary" />
    </>
  );
}

/** The header's Export button, with its sheet. */
export function ExportAction({title, message, mailroomId, fetchExport}: ExportProps) {
  const {t} = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  const mailroomName = useMailroomOptions().find(({value}) => value === mailroomId)?.label;
  return (
    <>
      <IconButton icon={Share} color="onDark" label={t('analytics.export.open')} onPress={() => setIsVisible(true)} />
      <Sheet isVisible={isVisible} onClose={() => setIsVisible(false)} title={title}>
        {mailroomName ? <AppText weight="bold">{mailroomName}</AppText> : null}
        <AppText color="textSecondary">
          {message} {t('analytics.export.warning')}
        </AppText>
        <FormatButtons fetchExport={fetchExport} onDone={() => setIsVisible(false)} />
      </Sheet>
    </>
  );
}
