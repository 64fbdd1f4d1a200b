import {
  ROSTER_FIELDS,
  assignColumn,
  getMappingProblem,
  type ColumnMapping,
  type RosterField,
} from '@postnook/domain/recipients/roster';
import Check from 'lucide-react-native/icons/check';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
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
  onContinue: (mapping: ColumnMapping) => void;
}

export function ColumnsStep({file, isReading, onPickFile, onContinue}: ColumnsStepProps) {
  const {t} = useTranslation();
  const [mapping, setMapping] = useState(file.roster.mapping);
  const [editedField, setEditedField] = useState<RosterField>('name');
  const [isChoosing, setIsChoosing] = useState(false);
  const problem = getMappingProblem(mapping);

  const options = [
    {value: undefined, label: t('recipients.import.columns.notImported')},
    ...file.roster.columns.map(({header, example}, index) => ({
      value: index,
      label: joinParts(
        header ? `“${header}”` : t('recipients.import.columns.unnamed', {number: index + 1}),
        example && t('recipients.import.columns.example', {example}),
      ),
    })),
  ];

  return (
    <Screen
      title={t('recipients.import.title')}
      footer={
        <AppButton
          label={t('recipients.import.columns.continue')}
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
          subtitle={t('recipients.import.chooseAnotherFile')}
          disabled={isReading}
          onPress={onPickFile}
        />
      </ListCard>
      <Section title={t('recipients.import.columns.title')}>
        {problem ? (
          <Notice tone="danger" icon={TriangleAlert} title={problem} />
        ) : (
          <AppText color="textSecondary">{t('recipients.import.columns.message')}</AppText>
        )}
        <ListCard>
          {ROSTER_FIELDS.map(field => {
            const isMapped = mapping[field] !== undefined;
            return (
              <ListRow
                key={field}
                leading={<IconTile icon={isMapped ? Check : Minus} tone={isMapped ? 'success' : 'neutral'} size={32} />}
                title={t(`recipients.fields.${field}`)}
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
        title={t('recipients.import.columns.sheetTitle', {field: t(`recipients.fields.${editedField}`)})}
        options={options}
        value={mapping[editedField]}
        onChange={columnIndex => setMapping(assignColumn(mapping, editedField, columnIndex))}
      />
    </Screen>
  );
}
