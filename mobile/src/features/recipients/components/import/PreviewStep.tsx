import {planImport} from '@postnook/domain/recipients/importPlan';
import type {ParsedRoster} from '@postnook/domain/recipients/roster';
import {FlashList} from '@shopify/flash-list';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppButton} from '@app/components/primitives/app-button';
import {AppText} from '@app/components/primitives/app-text';
import {Card, ListCard} from '@app/components/primitives/card';
import {ConfirmSheet} from '@app/components/primitives/confirm-sheet';
import {Column, Row} from '@app/components/primitives/layout';
import {ListRow, ToggleRow} from '@app/components/primitives/list-row';
import {Notice} from '@app/components/primitives/notice';
import {Screen} from '@app/components/mailroom/screen';
import {useRoster} from '@app/hooks/useRoster';
import {getErrorMessage} from '@app/i18n/getErrorMessage';
import type {RosterChanges} from '@app/services/rosterImport';
import {CardRow} from '../CardRow';
import {CountTile} from './CountTile';
import {getPreviewGroups, type PreviewGroupName} from './previewGroups';
import {useStyles} from './PreviewStep.styles';

const ROW_GROUP_NAMES = ['additions', 'updates', 'skippedRows'] as const;

interface PreviewStepProps {
  roster: ParsedRoster;
  /** Why the previous attempt stopped. */
  importError: Error | null;
  isArchivingAbsent: boolean;
  onArchivingAbsentChange: (isArchivingAbsent: boolean) => void;
  onImport: (changes: RosterChanges) => void;
}

export function PreviewStep({
  roster,
  importError,
  isArchivingAbsent,
  onArchivingAbsentChange,
  onImport,
}: PreviewStepProps) {
  const styles = useStyles();
  const {t} = useTranslation(undefined, {keyPrefix: 'recipients.import.preview'});
  const {recipientsById} = useRoster();
  const plan = useMemo(() => planImport(roster, [...recipientsById.values()]), [roster, recipientsById]);
  const groups = useMemo(() => getPreviewGroups(roster, plan), [roster, plan]);
  const [chosenGroupName, setChosenGroupName] = useState<PreviewGroupName | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);

  const groupNames: PreviewGroupName[] = [
    ...ROW_GROUP_NAMES,
    ...(isArchivingAbsent ? ['absentRecipients' as const] : []),
  ];
  const groupName = chosenGroupName ?? groupNames.find(name => groups[name].length > 0) ?? 'additions';
  const importCount = plan.additions.length + plan.updates.length;
  const archiveCount = isArchivingAbsent ? plan.absentRecipients.length : 0;

  function startImport(): void {
    onImport({
      rows: [...plan.additions, ...plan.updates.map(update => update.row)],
      archivedIds: isArchivingAbsent ? plan.absentRecipients.map(recipient => recipient.id) : [],
    });
  }

  function getButtonLabel(): string {
    if (importError) return t('resume');
    if (importCount > 0) return t('confirm', {count: importCount});
    if (archiveCount > 0) return t('confirmArchiveOnly', {count: archiveCount});
    // An earlier import of this file may have stopped after saving its rows and before matching the packages.
    return plan.unchangedCount > 0 ? t('confirmMatchOnly') : t('nothingToImport');
  }

  const header = (
    <Column gap="sm" style={styles.header}>
      {importError && (
        <Notice
          tone="danger"
          icon={CloudAlert}
          title={t('stopped')}
          message={t('stoppedHint', {error: getErrorMessage(importError)})}
        />
      )}
      {roster.nameConflicts.length > 0 && (
        <Notice
          tone="warning"
          icon={TriangleAlert}
          title={t('conflicts', {count: roster.nameConflicts.length})}
          message={t('conflictsHint')}
        />
      )}
      {plan.absentRecipients.length > 0 && (
        <ListCard>
          <ToggleRow
            title={t('archiveAbsent', {count: plan.absentRecipients.length})}
            subtitle={t('archiveAbsentHint')}
            value={isArchivingAbsent}
            onChange={value => {
              onArchivingAbsentChange(value);
              setChosenGroupName(value ? 'absentRecipients' : null);
            }}
          />
        </ListCard>
      )}
      <Row gap="xs" align="stretch" wrap role="tablist">
        {groupNames.map(name => (
          <CountTile
            key={name}
            label={t(name)}
            count={groups[name].length}
            isSelected={name === groupName}
            onPress={() => setChosenGroupName(name)}
          />
        ))}
      </Row>
      {plan.unchangedCount > 0 && (
        <AppText variant="label" color="textSecondary">
          {t('unchanged', {count: plan.unchangedCount})}
        </AppText>
      )}
    </Column>
  );

  return (
    <Screen
      title={t('title')}
      isScrollable={false}
      footer={
        <AppButton
          label={getButtonLabel()}
          requiresConnection
          disabled={roster.recipients.length + archiveCount === 0 && !importError}
          onPress={archiveCount > 0 ? () => setIsConfirming(true) : startImport}
        />
      }
    >
      <FlashList
        data={groups[groupName]}
        renderItem={({item: getEntry, index}) => (
          <CardRow index={index} rowCount={groups[groupName].length}>
            <ListRow {...getEntry()} />
          </CardRow>
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <Card>
            <AppText color="textSecondary">{t(`emptyGroup.${groupName}`)}</AppText>
          </Card>
        }
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={styles.list}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('archiveTitle', {count: archiveCount})}
        message={t('archiveMessage')}
        confirmLabel={t('archiveConfirm')}
        isDestructive
        requiresConnection
        onConfirm={startImport}
      />
    </Screen>
  );
}
