import type {ParsedRoster} from '@postnook/domain/rosterImport/roster';
import {useTranslation} from 'react-i18next';
import {AppButton} from '@app/components/primitives/app-button';
import {AppText} from '@app/components/primitives/app-text';
import {ListCard} from '@app/components/primitives/card';
import {Column, Row} from '@app/components/primitives/layout';
import {ToggleRow} from '@app/components/primitives/list-row';
import type {ImportPreview} from '../../hooks/useImportPreview';
import {CountTile} from './CountTile';
import {FileNotices} from './FileNotices';
import {formatTruncatedList} from './formatTruncatedList';
import type {PreviewGroupName} from './previewEntries';
import {useStyles} from './PreviewStep.styles';

const MAX_UNUSED_COLUMN_COUNT = 20;
const ARCHIVE_SWITCHES = [
  {option: 'departed', textKey: 'archiveDeparted'},
  {option: 'unlisted', textKey: 'archiveUnlisted'},
] as const;

interface PreviewHeaderProps {
  roster: ParsedRoster;
  preview: ImportPreview;
  groupNames: PreviewGroupName[];
  groupName: PreviewGroupName;
  onSelectGroup: (groupName: PreviewGroupName) => void;
}

export function PreviewHeader({roster, preview, groupNames, groupName, onSelectGroup}: PreviewHeaderProps) {
  const styles = useStyles();
  const {t} = useTranslation(undefined, {keyPrefix: 'rosterImport'});
  const {absent, archiveOptions, unchangedCount} = preview;
  const switches = ARCHIVE_SWITCHES.filter(({option}) => absent[option].length > 0);
  const tickableEntries = preview.groups[groupName].filter(entry => entry.keys.length > 0);
  const areAllTicked = tickableEntries.every(preview.isTicked);
  const usedIndexes = Object.values(roster.mapping);
  const unusedHeaders = roster.columns.flatMap(({header, example}, index) =>
    usedIndexes.includes(index) || !(header || example) ? [] : header || t('columns.unnamed', {number: index + 1}),
  );

  return (
    <Column gap="sm" style={styles.header}>
      <FileNotices roster={roster} />
      {switches.length > 0 && (
        <ListCard>
          {switches.map(({option, textKey}) => (
            <ToggleRow
              key={option}
              title={t(`preview.${textKey}`, {count: absent[option].length})}
              subtitle={t(`preview.${textKey}Hint`)}
              value={archiveOptions[option]}
              onChange={value => {
                preview.setArchiveOptions({...archiveOptions, [option]: value});
                onSelectGroup('archivals');
              }}
            />
          ))}
        </ListCard>
      )}
      {(unchangedCount > 0 || unusedHeaders.length > 0) && (
        <Column>
          {unchangedCount > 0 && (
            <AppText variant="label" weight="bold">
              {t('preview.unchanged', {count: unchangedCount})}
            </AppText>
          )}
          {unusedHeaders.length > 0 && (
            <AppText variant="label" color="textSecondary">
              {t('preview.unusedColumns', {headers: formatTruncatedList(unusedHeaders, MAX_UNUSED_COLUMN_COUNT)})}
            </AppText>
          )}
        </Column>
      )}
      <Row gap="xs" align="stretch" wrap role="tablist">
        {groupNames.map(name => (
          <CountTile
            key={name}
            label={t(`preview.${name}`)}
            count={preview.counts[name]}
            isSelected={name === groupName}
            onPress={() => onSelectGroup(name)}
          />
        ))}
      </Row>
      {tickableEntries.length > 0 && (
        <Row gap="xs">
          <Column fill>
            <AppText variant="label" color="textSecondary">
              {t(`preview.hint.${groupName}`)}
            </AppText>
          </Column>
          {tickableEntries.length > 1 && (
            <AppButton
              variant="link"
              size="compact"
              label={t(areAllTicked ? 'preview.untickAll' : 'preview.tickAll')}
              onPress={() => preview.setTicked(tickableEntries, !areAllTicked)}
            />
          )}
        </Row>
      )}
    </Column>
  );
}
