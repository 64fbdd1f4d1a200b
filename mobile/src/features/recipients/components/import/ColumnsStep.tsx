import {
  ROSTER_FIELDS,
  assignColumn,
  getMappingProblem,
  type ColumnMapping,
  type RosterField,
} from '@postnook/domain/rosterImport/roster';
import Check from 'lucide-react-native/icons/check';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Layers from 'lucide-react-native/icons/layers';
import Minus from 'lucide-react-native/icons/minus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppButton} from '@app/components/primitives/app-button';
import {AppText} from '@app/components/primitives/app-text';
import {ListCard} from '@app/components/primitives/card';
import {IconTile} from '@app/components/primitives/icon-tile';
import {ListRow} from '@app/components/primitives/list-row';
import {Notice} from '@app/components/primitives/notice';
import {OptionSheet} from '@app/components/primitives/option-sheet';
import {Screen} from '@app/components/mailroom/screen';
import {Section} from '@app/components/primitives/section';
import {joinParts} from '@app/utils/format';
import type {RosterFile} from '../../hooks/useRosterFile';

interface ColumnsStepProps {
  file: RosterFile;
  isReading: boolean;
  onPickFile: () => void;
  onSelectSheet: (sheetIndex: number) => void;
  onContinue: (mapping: ColumnMapping) => void;
}

export function ColumnsStep({file, isReading, onPickFile, onSelectSheet, onContinue}: ColumnsStepProps) {
  const {t} = useTranslation();
  const [mapping, setMapping] = useState(file.roster.mapping);
  const [editedField, setEditedField] = useState<RosterField>('name');
  const [isChoosing, setIsChoosing] = useState(false);
  const [isChoosingSheet, setIsChoosingSheet] = useState(false);
  const {sheetNames, sheetIndex} = file.roster;
  const problem = getMappingProblem(mapping);

  const options = [
    {value: undefined, label: t('rosterImport.columns.notImported')},
    ...file.roster.columns.map(({header, example}, index) => ({
      value: index,
      label: joinParts(
        header ? `“${header}”` : t('rosterImport.columns.unnamed', {number: index + 1}),
        example && t('rosterImport.columns.example', {example}),
      ),
    })),
  ];

  return (
    <Screen
      title={t('rosterImport.title')}
      footer={
        <AppButton
          label={t('rosterImport.columns.continue')}
          requiresConnection
          disabled={problem !== null}
          isLoading={isReading}
          onPress={() => onContinue(mapping)}
        />
      }
    >
      <ListCard>
        <ListRow
          leading={<IconTile icon={FileSpreadsheet} tone="accent" />}
          title={file.name}
          subtitle={t('rosterImport.chooseAnotherFile')}
          disabled={isReading}
          onPress={onPickFile}
        />
        {sheetNames.length > 1 && (
          <ListRow
            leading={<IconTile icon={Layers} tone="info" />}
            title={t('rosterImport.columns.sheet', {name: sheetNames[sheetIndex] ?? ''})}
            subtitle={t('rosterImport.columns.sheetCount', {count: sheetNames.length})}
            disabled={isReading}
            onPress={() => setIsChoosingSheet(true)}
          />
        )}
      </ListCard>
      <Section title={t('rosterImport.columns.title')}>
        {problem ? (
          <Notice tone="danger" icon={TriangleAlert} title={problem} />
        ) : (
          <AppText color="textSecondary">{t('rosterImport.columns.message')}</AppText>
        )}
        <ListCard>
          {ROSTER_FIELDS.map(field => {
            const isMapped = mapping[field] !== undefined;
            return (
              <ListRow
                key={field}
                leading={<IconTile icon={isMapped ? Check : Minus} tone={isMapped ? 'success' : 'neutral'} size={32} />}
                title={t(`rosterImport.fields.${field}`)}
                subtitle={options.find(option => option.value === mapping[field])?.label}
                onPress={() => {
                  setEditedField(field);
                  setIsChoosing(true);
                }}
              />
            );
          })}
        </ListCard>
      </Section>
      <OptionSheet
        isVisible={isChoosing}
        onClose={() => setIsChoosing(false)}
        title={t('rosterImport.columns.sheetTitle', {field: t(`rosterImport.fields.${editedField}`)})}
        options={options}
        value={mapping[editedField]}
        onChange={columnIndex => setMapping(assignColumn(mapping, editedField, columnIndex))}
      />
      <OptionSheet
        isVisible={isChoosingSheet}
        onClose={() => setIsChoosingSheet(false)}
        title={t('rosterImport.columns.chooseSheet')}
        options={sheetNames.map((label, value) => ({label, value}))}
        value={sheetIndex}
        onChange={onSelectSheet}
      />
    </Screen>
  );
}
