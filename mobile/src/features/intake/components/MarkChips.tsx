import Mail from 'lucide-react-native/icons/mail';
import PackageX from 'lucide-react-native/icons/package-x';
import Snowflake from 'lucide-react-native/icons/snowflake';
import {useTranslation} from 'react-i18next';
import type {CaptureEdits} from '@app/store/captureQueueStore';
import type {EntryDetails} from '../batchEntries';
import {CameraChip, CameraChipBar} from './CameraChip';

interface MarkChipsProps {
  /** Those of the package in hand; `undefined` while there is none. */
  details: EntryDetails | undefined;
  onEdit: (edits: CaptureEdits) => void;
  onDamaged: () => void;
}

export function MarkChips({details, onEdit, onDamaged}: MarkChipsProps) {
  const {t} = useTranslation();
  const {isLetter = false, perishable = false, isDamaged = false} = details ?? {};
  return (
    <CameraChipBar>
      <CameraChip
        label={t('common.letter')}
        icon={Mail}
        isChecked={isLetter}
        disabled={!details}
        onPress={() => onEdit({isLetter: !isLetter})}
      />
      <CameraChip
        label={t('common.perishable')}
        icon={Snowflake}
        isChecked={perishable}
        disabled={!details}
        onPress={() => onEdit({perishable: !perishable})}
      />
      <CameraChip
        label={t('common.damaged')}
        icon={PackageX}
        isChecked={isDamaged}
        disabled={!details}
        onPress={onDamaged}
      />
    </CameraChipBar>
  );
}
