import {usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '@app/components/mailroom/screen';
import {useRoster} from '@app/hooks/useRoster';
import type {ScreenProps} from '@app/navigation/routes';
import {showToast} from '@app/utils/toast';
import {ColumnsStep} from '../components/import/ColumnsStep';
import {FileStep} from '../components/import/FileStep';
import {PreviewStep} from '../components/import/PreviewStep';
import {ProgressStep} from '../components/import/ProgressStep';
import {ResultStep} from '../components/import/ResultStep';
import {RosterLoadingState} from '../components/RosterLoadingState';
import {useImportMutation} from '../hooks/useImportMutation';
import {useRosterFile} from '../hooks/useRosterFile';

export function RosterImportScreen({navigation}: ScreenProps<'RosterImport'>) {
  const {t} = useTranslation();
  const {isLoaded} = useRoster();
  const {file, pickMutation, remapMutation} = useRosterFile();
  const importMutation = useImportMutation();
  const [isPreviewing, setIsPreviewing] = useState(false);
  const [isArchivingAbsent, setIsArchivingAbsent] = useState(false);
  const pickFile = () => pickMutation.mutate();

  // From the preview, Back returns to the columns.
  usePreventRemove(isPreviewing && !importMutation.isSuccess, () => {
    if (importMutation.isPending) return showToast('info', t('recipients.import.progress.message'));
    importMutation.reset();
    setIsArchivingAbsent(false);
    setIsPreviewing(false);
  });

  if (!file) return <FileStep isReading={pickMutation.isPending} error={pickMutation.error} onPickFile={pickFile} />;
  if (!isPreviewing) {
    return (
      <ColumnsStep
        file={file}
        isReading={remapMutation.isPending}
        onPickFile={pickFile}
        onContinue={mapping => remapMutation.mutate(mapping, {onSuccess: () => setIsPreviewing(true)})}
      />
    );
  }
  if (importMutation.isPending) return <ProgressStep {...importMutation.progress} />;
  if (importMutation.isSuccess) {
    const skippedCount = file.roster.skippedRows.length + file.roster.nameConflicts.length;
    return <ResultStep counts={importMutation.counts} skippedCount={skippedCount} onDone={() => navigation.goBack()} />;
  }
  if (!isLoaded) {
    return (
      <Screen title={t('recipients.import.preview.title')}>
        <RosterLoadingState />
      </Screen>
    );
  }
  return (
    <PreviewStep
      roster={file.roster}
      importError={importMutation.error}
      isArchivingAbsent={isArchivingAbsent}
      onArchivingAbsentChange={setIsArchivingAbsent}
      onImport={importMutation.mutate}
    />
  );
}
