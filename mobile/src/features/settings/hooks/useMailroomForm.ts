import {zodResolver} from '@hookform/resolvers/zod';
import {mailroomSettingsSchema, shelvesSchema, staleDaysSchema} from '@postnook/domain/organisations/mailroomSettings';
import {useForm} from 'react-hook-form';
import {z} from 'zod';
import {useMembership} from '@app/hooks/contexts';

function parseShelfList(text: string): string[] {
  return text.split(',').filter(shelf => shelf.trim());
}

/** `newShelves` is the text of the "Add shelves" field. Saving adds it too, so that nothing typed is lost. */
const mailroomFormSchema = mailroomSettingsSchema
  .extend({staleDays: z.string().transform(Number).pipe(staleDaysSchema), newShelves: z.string()})
  .transform(({newShelves, ...settings}, context) => {
    const {data: shelves, error} = shelvesSchema.safeParse([...settings.shelves, ...parseShelfList(newShelves)]);
    if (shelves) return {...settings, shelves};
    context.addIssue({code: 'custom', path: ['newShelves'], message: error.issues[0]?.message});
    return z.NEVER;
  });

export function useMailroomForm() {
  const {name, staleDays, timeZone, shelves, photoRetentionDays} = useMembership().organisation;
  const form = useForm({
    resolver: zodResolver(mailroomFormSchema),
    defaultValues: {name, staleDays: String(staleDays), timeZone, shelves, photoRetentionDays, newShelves: ''},
    mode: 'onTouched',
  });

  function addNewShelves() {
    const values = form.getValues();
    const {data, error} = shelvesSchema.safeParse([...values.shelves, ...parseShelfList(values.newShelves)]);
    if (error) return form.setError('newShelves', {message: error.issues[0]?.message});
    form.setValue('shelves', data, {shouldDirty: true});
    form.resetField('newShelves');
  }

  return {...form, addNewShelves};
}

export type MailroomFormControl = ReturnType<typeof useMailroomForm>['control'];
