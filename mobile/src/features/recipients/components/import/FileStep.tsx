import Columns3 from 'lucide-react-native/icons/columns-3';
import Eye from 'lucide-react-native/icons/eye';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import FileX from 'lucide-react-native/icons/file-x';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {useTranslation} from 'react-i18next';
import {AppButton} from '@app/components/primitives/app-button';
import {ListCard} from '@app/components/primitives/card';
import {EmptyState} from '@app/components/primitives/empty-state';
import {IconTile} from '@app/components/primitives/icon-tile';
import {ListRow} from '@app/components/primitives/list-row';
import {Screen} from '@app/components/mailroom/screen';
import {getErrorMessage} from '@app/i18n/getErrorMessage';

const FACTS = [
  {key: 'columns', icon: Columns3, tone: 'info'},
  {key: 'update', icon: RefreshCw, tone: 'success'},
  {key: 'preview', icon: Eye, tone: 'accent'},
] as const;

interface FileStepProps {
  isReading: boolean;
  error: Error | null;
  onPickFile: () => void;
}

export function FileStep({isReading, error, onPickFile}: FileStepProps) {
  const {t} = useTranslation();
  const idleLabel = t(error ? 'rosterImport.chooseAnotherFile' : 'rosterImport.chooseFile');
  return (
    <Screen
      title={t('rosterImport.title')}
      footer={
        <AppButton
          icon={FileUp}
          label={isReading ? t('rosterImport.reading') : idleLabel}
          requiresConnection
          isLoading={isReading}
          onPress={onPickFile}
        />
      }
    >
      {error ? (
        <EmptyState icon={FileX} title={t('rosterImport.unreadable')} message={getErrorMessage(error)} />
      ) : (
        <>
          <EmptyState
            icon={FileSpreadsheet}
            title={t('rosterImport.intro.title')}
            message={t('rosterImport.intro.message')}
          />
          <ListCard>
            {FACTS.map(({key, icon, tone}) => (
              <ListRow
                key={key}
                leading={<IconTile icon={icon} tone={tone} />}
                title={t(`rosterImport.intro.${key}Title`)}
                subtitle={t(`rosterImport.intro.${key}Message`)}
              />
            ))}
          </ListCard>
        </>
      )}
    </Screen>
  );
}
