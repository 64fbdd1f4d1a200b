import {zodResolver} from '@hookform/resolvers/zod';
import type {Mailroom} from '@postnook/domain/mailrooms/mailroom';
import {
  applyShelfChanges,
  mailroomDetailsSchema,
  shelvesSchema,
  type MailroomChanges,
} from '@postnook/domain/mailrooms/mailroomChanges';
import {difference} from 'es-toolkit/array';
import {useWatch} from 'react-hook-form';
import {z} from 'zod';
import {useLiveForm} from '@app/hooks/useLiveForm';
import {pickChangedFields} from '@app/utils/forms';

function parseShelfList(text: string): string[] {
  return text.split(',').filter(shelf => shelf.trim());
}

function getShelfChanges(storedShelves: string[], shelves: string[]) {
  return {addedShelves: difference(shelves, storedShelves), removedShelves: difference(storedShelves, shelves)};
}

/**
 * The form holds the changes to the shelves and not the list, so that a colleague's shelves stay. `newShelves` is the
 * text of the "Add shelves" field. Saving adds it too, so that nothing typed is lost.
 */
function createFormSchema(mailroom: Mailroom) {
  return mailroomDetailsSchema
    .extend({
      shelfChanges: z.object({addedShelves: z.array(z.string()), removedShelves: z.array(z.string())}),
      newShelves: z.string(),
    })
    .transform(({shelfChanges, newShelves, ...details}, context): MailroomChanges => {
      const {data: shelves, error} = shelvesSchema.safeParse([
        ...applyShelfChanges(mailroom.shelves, shelfChanges),
        ...parseShelfList(newShelves),
      ]);
      if (shelves) return {...pickChangedFields(details, mailroom), ...getShelfChanges(mailroom.shelves, shelves)};
      context.addIssue({code: 'custom', path: ['newShelves'], message: error.issues[0]?.message});
      return z.NEVER;
    });
}

/** Submits only what differs from `mailroom`. */
export function useMailroomForm(mailroom: Mailroom) {
  const form = useLiveForm({
    resolver: zodResolver(createFormSchema(mailroom)),
    values: {
      name: mailroom.name,
      directions: mailroom.directions ?? '',
      openingHours: mailroom.openingHours ?? '',
      shelfChanges: {addedShelves: [], removedShelves: []},
      newShelves: '',
    },
    mode: 'onTouched',
  });
  const shelves = applyShelfChanges(mailroom.shelves, useWatch({control: form.control, name: 'shelfChanges'}));

  function setShelves(editedShelves: string[]) {
    form.setValue('shelfChanges', getShelfChanges(mailroom.shelves, editedShelves), {shouldDirty: true});
  }

  function addNewShelves() {
    const {data, error} = shelvesSchema.safeParse([...shelves, ...parseShelfList(form.getValues('newShelves'))]);
    if (error) return form.setError('newShelves', {message: error.issues[0]?.message});
    setShelves(data);
    form.resetField('newShelves');
  }

  return {...form, mailroom, shelves, setShelves, addNewShelves};
}

export type MailroomForm = ReturnType<typeof useMailroomForm>;
