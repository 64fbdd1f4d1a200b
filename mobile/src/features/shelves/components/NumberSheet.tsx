import {zodResolver} from '@hookform/resolvers/zod';
import type {ItemCode} from '@postnook/domain/shelves/itemCode';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {AppButton} from '@app/components/primitives/app-button';
import {FormTextField} from '@app/components/primitives/form-text-field';
import {Sheet, type SheetProps} from '@app/components/primitives/sheet';
import type {ActiveCheck} from '../hooks/useShelfCheck';
import {CodeResult} from './CodeResult';

const formSchema = z.object({
  packageNumber: z
    .string()
    .trim()
    .regex(/^\d{1,6}$/, 'Enter the number that is written on the box')
    .transform(Number),
});

function NumberForm({check}: {check: ActiveCheck}) {
  const {t} = useTranslation();
  const [lastCode, setLastCode] = useState<ItemCode | null>(null);
  const {control, handleSubmit, reset} = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {packageNumber: ''},
    reValidateMode: 'onSubmit',
  });
  const submitNumber = handleSubmit(({packageNumber}) => {
    const code = {kind: 'packageNumber', value: packageNumber} as const;
    check.enterCode(code);
    setLastCode(code);
    reset();
  });

  return (
    <>
      {lastCode && <CodeResult key={lastCode.value} check={check} code={lastCode} />}
      <FormTextField
        control={control}
        name="packageNumber"
        label={t('shelves.number.label')}
        hint={t('shelves.number.hint')}
        inputMode="numeric"
        submitBehavior="submit"
        onSubmitEditing={() => void submitNumber()}
      />
      <AppButton label={t('shelves.number.button')} onPress={() => void submitNumber()} />
    </>
  );
}

/** Takes one number after another, for packages without a barcode. */
export function NumberSheet({check, ...sheetProps}: Pick<SheetProps, 'isVisible' | 'onClose'> & {check: ActiveCheck}) {
  const {t} = useTranslation();
  return (
    <Sheet {...sheetProps} title={t('shelves.number.title')}>
      <NumberForm check={check} />
    </Sheet>
  );
}
