import {zodResolver} from '@hookform/resolvers/zod';
import {mailroomSettingsSchema, shelvesSchema, staleDaysSchema} from '@postnook/domain/organisations/mailroomSettings';
import {useWatch} from 'react-hook-form';
import {z} from 'zod';
import {useMembership} from '@app/hooks/contexts';
import {useCurrentMailroom} from '@app/hooks/useCurrentMailroom';
import {useLiveForm} from '@app/hooks/useLiveForm';

function parseShelfList(text: string): string[] {
  return text.split(',').filter(shelf => shelf.trim());
}

/** The form holds the edits to the shelves and not the list, so that a colleague's shelves stay. */
const shelfEditsSchema = z.object({added: z.array(z.string()), removed: z.array(z.string())});

function applyShelfEdits(storedShelves: string[], {added, removed}: z.infer<typeof shelfEditsSchema>): string[] {
  return [...new Set([...storedShelves.filter(shelf => !removed.includes(shelf)), ...added])];
}

/** `newShelves` is the text of the "Add shelves" field. Saving adds it too, so that nothing typed is lost. */
function createFormSchema(storedShelves: string[]) {
  return mailroomSettingsSchema
    .omit({shelves: true})
    .extend({
      staleDays: z.string().transform(Number).pipe(staleDaysSchema),
      shelfEdits: shelfEditsSchema,
      newShelves: z.string(),
    })
    .transform(({shelfEdits, newShelves, ...settings}, context) => {
      const {data: shelves, error} = shelvesSchema.safeParse([
        ...applyShelfEdits(storedShelves, shelfEdits),
        ...parseShelfList(newShelves),
      ]);
      if (shelves) return {...settings, shelves};
      context.addIssue({code: 'custom', path: ['newShelves'], message: error.issues[0]?.message});
      return z.NEVER;
    });
}

export function useMailroomForm() {
  const storedShelves = useCurrentMailroom().shelves;
  const {name, staleDays, timeZone, photoRetentionDays, hasPackageNumbers} = useMembership().organisation;
  const form = useLiveForm({
    resolver: zodResolver(createFormSchema(storedShelves)),
    values: {
      name,
      staleDays: String(staleDays),
      timeZone,
      photoRetentionDays,
      hasPackageNumbers,
      shelfEdits: {added: [], removed: []},
      newShelves: '',
    },
    mode: 'onTouched',
  });
  const shelves = applyShelfEdits(storedShelves, useWatch({control: form.control, name: 'shelfEdits'}));

  function setShelves(editedShelves: string[]) {
    const added = editedShelves.filter(shelf => !storedShelves.includes(shelf));
    const removed = storedShelves.filter(shelf => !editedShelves.includes(shelf));
    form.setValue('shelfEdits', {added, removed}, {shouldDirty: true});
  }

  function addNewShelves() {
    const {data, error} = shelvesSchema.safeParse([...shelves, ...parseShelfList(form.getValues('newShelves'))]);
    if (error) return form.setError('newShelves', {message: error.issues[0]?.message});
    setShelves(data);
    form.resetField('newShelves');
  }

  return {...form, shelves, setShelves, addNewShelves};
}

export type MailroomFormControl = ReturnType<typeof useMailroomForm>['control'];
