import type {ParsedRoster} from '@postnook/domain/rosterImport/roster';
import {FlashList} from '@shopify/flash-list';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppButton} from '@app/components/primitives/app-button';
import {AppText} from '@app/components/primitives/app-text';
import {Card} from '@app/components/primitives/card';
import {Screen} from '@app/components/mailroom/screen';
import type {ImportRequest} from '@app/services/rosterImport';
import {useImportPreview} from '../../hooks/useImportPreview';
import {useOpenItemCountsMutation} from '../../hooks/useOpenItemCountsMutation';
import {CardRow} from '../CardRow';
import {ArchiveConfirmation} from './ArchiveConfirmation';
import type {PreviewGroupName} from './previewEntries';
import {PreviewHeader} from './PreviewHeader';
import {PreviewRow} from './PreviewRow';
import {useStyles} from './PreviewStep.styles';

const GROUP_NAMES: PreviewGroupName[] = ['additions', 'updates', 'skippedRows', 'archivals'];

interface PreviewStepProps {
  roster: ParsedRoster;
  onImport: (request: Omit<ImportRequest, 'importId'>) => void;
}

export function PreviewStep({roster, onImport}: PreviewStepProps) {
  const styles = useStyles();
  const {t} = useTranslation(undefined, {keyPrefix: 'rosterImport.preview'});
  const preview = useImportPreview(roster);
  const itemCountsMutation = useOpenItemCountsMutation();
  const [chosenGroupName, setChosenGroupName] = useState<PreviewGroupName | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);

  const {groups, counts, unchangedCount} = preview;
  const groupNames = GROUP_NAMES.filter(name => name !== 'archivals' || groups.archivals.length > 0);
  const groupName =
    groupNames.find(name => name === chosenGroupName) ??
    groupNames.find(name => groups[name].length > 0) ??
    'additions';
  const entries = groups[groupName];
  const importCount = counts.additions + counts.updates;

  const startImport = () => onImport(preview.buildRequest());
  const confirmArchiving = () => itemCountsMutation.mutate(undefined, {onSuccess: () => setIsConfirming(true)});

  function getButtonLabel(): string {
    if (importCount > 0) return t('confirm', {count: importCount});
    if (counts.archivals > 0) return t('confirmArchiveOnly', {count: counts.archivals});
    // An earlier import of this file may have stopped after saving its rows and before matching the packages.
    return unchangedCount > 0 ? t('confirmMatchOnly') : t('nothingToImport');
  }

  return (
    <Screen
      title={t('title')}
      isScrollable={false}
      footer={
        <AppButton
          label={getButtonLabel()}
          requiresConnection
          disabled={importCount + counts.archivals + unchangedCount === 0}
          isLoading={itemCountsMutation.isPending}
          onPress={counts.archivals > 0 ? confirmArchiving : startImport}
        />
      }
    >
      <FlashList
        data={entries}
        renderItem={({item: entry, index}) => (
          <CardRow index={index} rowCount={entries.length}>
            <PreviewRow
              entry={entry}
              isTicked={preview.isTicked(entry)}
              onChange={value => preview.setTicked([entry], value)}
            />
          </CardRow>
        )}
        ListHeaderComponent={
          <PreviewHeader
            roster={roster}
            preview={preview}
            groupNames={groupNames}
            groupName={groupName}
            onSelectGroup={setChosenGroupName}
          />
        }
        ListEmptyComponent={
          <Card>
            <AppText color="textSecondary">{t(`emptyGroup.${groupName}`)}</AppText>
          </Card>
        }
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={styles.list}
      />
      <ArchiveConfirmation
        isVisible={isConfirming}
        recipients={preview.archivedRecipients}
        itemCountsByRecipientId={itemCountsMutation.data ?? {}}
        onClose={() => setIsConfirming(false)}
        onConfirm={startImport}
      />
    </Screen>
  );
}
