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
  const pickFile = () => pickMutation.mutate();

  // From the preview, Back returns to the columns.
  usePreventRemove(isPreviewing && !importMutation.isSuccess, () => {
    if (importMutation.isPending) return showToast('info', t('rosterImport.progress.message'));
    importMutation.reset();
    setIsPreviewing(false);
  });

  if (!file) return <FileStep isReading={pickMutation.isPending} error={pickMutation.error} onPickFile={pickFile} />;
  if (!isPreviewing) {
    const {sheetIndex} = file.roster;
    return (
      <ColumnsStep
        key={sheetIndex}
        file={file}
        isReading={remapMutation.isPending}
        onPickFile={pickFile}
        onSelectSheet={index => index !== sheetIndex && remapMutation.mutate({sheetIndex: index, mapping: null})}
        onContinue={mapping => remapMutation.mutate({sheetIndex, mapping}, {onSuccess: () => setIsPreviewing(true)})}
      />
    );
  }
  if (importMutation.isSuccess) return <ResultStep result={importMutation.data} onDone={() => navigation.goBack()} />;
  if (!importMutation.isIdle) {
    return (
      <ProgressStep {...importMutation.progress} error={importMutation.error} onResume={importMutation.resumeImport} />
    );
  }
  if (!isLoaded) {
    return (
      <Screen title={t('rosterImport.preview.title')}>
        <RosterLoadingState />
      </Screen>
    );
  }
  return <PreviewStep roster={file.roster} onImport={importMutation.startImport} />;
}
