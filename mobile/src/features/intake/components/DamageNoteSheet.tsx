import {zodResolver} from '@hookform/resolvers/zod';
import {itemDetailsSchema} from '@postnook/domain/intake/callables';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {AppButton} from '@app/components/primitives/app-button';
import {FormTextField} from '@app/components/primitives/form-text-field';
import {Sheet} from '@app/components/primitives/sheet';

const noteFormSchema = itemDetailsSchema.pick({damageNote: true});

interface DamageNoteSheetProps {
  isVisible: boolean;
  onClose: () => void;
  note: string | null;
  onSave: (note: string | null) => void;
}

/** The form outlasts the sheet, so a note that was typed and not saved is still there when it opens again. */
export function DamageNoteSheet({isVisible, onClose, note, onSave}: DamageNoteSheetProps) {
  const {t} = useTranslation();
  const {control, handleSubmit} = useForm({resolver: zodResolver(noteFormSchema), values: {damageNote: note}});
  const saveNote = handleSubmit(({damageNote}) => {
    onClose();
    onSave(damageNote);
  });
  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={t('intake.damage.noteTitle')}>
      <FormTextField control={control} name="damageNote" label={t('intake.damage.note')} multiline />
      <AppButton label={t('intake.damage.saveNote')} onPress={() => void saveNote()} />
    </Sheet>
  );
}
