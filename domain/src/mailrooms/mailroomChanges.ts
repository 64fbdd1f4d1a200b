import {uniqBy} from 'es-toolkit/array';
import {z} from 'zod';
import {AppError} from '../shared/errors';
import {MAX_SHORT_TEXT_LENGTH, createOptionalTextSchema, createRequiredTextSchema} from '../shared/fields';
import {buildMailroom, findMailroom, type Mailroom} from './mailroom';

/** Closed mailrooms count too, since every phone downloads them with the organisation. */
export const MAX_MAILROOM_COUNT = 20;
const MAX_SHELF_COUNT = 200;
const MAX_DESCRIPTION_LENGTH = 200;

export const shelfNameSchema = createRequiredTextSchema(MAX_SHORT_TEXT_LENGTH, 'Enter a name for the shelf');

/** Keeps the first of the names that differ only in case. */
export const shelvesSchema = z
  .array(shelfNameSchema)
  .transform(shelves => uniqBy(shelves, shelf => shelf.toLowerCase()))
  .refine(shelves => shelves.length <= MAX_SHELF_COUNT, `Use ${MAX_SHELF_COUNT} shelves or fewer`);

export const mailroomDetailsSchema = z.object({
  name: createRequiredTextSchema(MAX_SHORT_TEXT_LENGTH, 'Enter a name for the mailroom'),
  directions: createOptionalTextSchema(MAX_DESCRIPTION_LENGTH),
  openingHours: createOptionalTextSchema(MAX_DESCRIPTION_LENGTH),
});

const changedShelvesSchema = z.array(shelfNameSchema).max(MAX_SHELF_COUNT);

/** An edit names only what it changes, so that two admins' edits of one mailroom both hold. */
export const mailroomChangesSchema = mailroomDetailsSchema
  .extend({addedShelves: changedShelvesSchema, removedShelves: changedShelvesSchema})
  .partial();

export type MailroomChanges = z.output<typeof mailroomChangesSchema>;

export function applyShelfChanges(
  shelves: string[],
  {addedShelves = [], removedShelves = []}: Pick<MailroomChanges, 'addedShelves' | 'removedShelves'>,
): string[] {
  const keptShelves = shelves.filter(shelf => !removedShelves.includes(shelf));
  return uniqBy([...keptShelves, ...addedShelves], shelf => shelf.toLowerCase());
}

function createMailroom(mailrooms: Mailroom[], mailroomId: string, name: string | undefined): Mailroom {
  if (name === undefined) throw new AppError('not_found', `Mailroom ${mailroomId} does not exist, and has no name`);
  if (mailrooms.length >= MAX_MAILROOM_COUNT) {
    const count = MAX_MAILROOM_COUNT;
    throw new AppError('too_many_mailrooms', `The organisation already has ${count} mailrooms`, {count});
  }
  return buildMailroom({id: mailroomId, name});
}

/** Returns `mailrooms` after `changes`. A new `mailroomId` is appended, and needs a name. */
export function applyMailroomChanges(mailrooms: Mailroom[], mailroomId: string, changes: MailroomChanges): Mailroom[] {
  const {addedShelves, removedShelves, ...details} = changes;
  const stored = findMailroom({mailrooms}, mailroomId);
  const original = stored ?? createMailroom(mailrooms, mailroomId, details.name);
  const edited = {
    ...original,
    ...details,
    shelves: applyShelfChanges(original.shelves, {addedShelves, removedShelves}),
  };

  const duplicate = mailrooms.find(other => other !== stored && other.name.toLowerCase() === edited.name.toLowerCase());
  if (duplicate) {
    const {id, name} = duplicate;
    throw new AppError('mailroom_name_in_use', `Mailroom ${id} already has the name of ${mailroomId}`, {name});
  }
  if (edited.shelves.length > MAX_SHELF_COUNT) {
    const count = MAX_SHELF_COUNT;
    throw new AppError('too_many_shelves', `Mailroom ${mailroomId} would have over ${count} shelves`, {count});
  }
  return stored ? mailrooms.map(other => (other === stored ? edited : other)) : [...mailrooms, edited];
}
