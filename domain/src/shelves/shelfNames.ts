import {without} from 'es-toolkit/array';
import {z} from 'zod';
import {applyMailroomFields, findMailroom, getMailroom, type Mailroom} from '../mailrooms/mailroom';
import {applyMailroomChanges} from '../mailrooms/mailroomChanges';
import {AppError} from '../shared/errors';

/** An organisation keeps this many of its newest renames. */
const MAX_RENAME_COUNT = 400;

export const shelfRenameSchema = z.object({mailroomId: z.string(), oldName: z.string(), newName: z.string()});
export type ShelfRename = z.infer<typeof shelfRenameSchema>;

interface ShelfOwner {
  mailrooms: Mailroom[];
  shelfRenames: ShelfRename[];
}

/** Returns the entry of `shelves` that equals `name`, ignoring case. */
export function findListedShelf(shelves: string[], name: string): string | undefined {
  return shelves.find(shelf => shelf.toLowerCase() === name.toLowerCase());
}

/**
 * Returns the current name of the shelf that was called `name`, for a name that a phone stored before a rename. A
 * listed name, and one whose successor has been removed, is returned unchanged.
 */
export function resolveShelf<Name extends string | null>(owner: ShelfOwner, mailroomId: string, name: Name) {
  const shelves = findMailroom(owner, mailroomId)?.shelves ?? [];
  if (name === null || shelves.includes(name)) return name;
  const rename = owner.shelfRenames.find(entry => entry.mailroomId === mailroomId && entry.oldName === name);
  return rename && shelves.includes(rename.newName) ? rename.newName : name;
}

function renameListEntry(owner: ShelfOwner, {mailroomId, oldName, newName}: ShelfRename): Mailroom[] {
  const {shelves} = getMailroom(owner, mailroomId);
  const isListed = shelves.includes(oldName);
  const duplicate = findListedShelf(without(shelves, oldName), newName);
  if (duplicate !== undefined && (isListed || duplicate !== newName)) {
    throw new AppError('shelf_exists', `Cannot rename shelf ${oldName}: ${duplicate} is listed`, {name: duplicate});
  }
  return isListed
    ? applyMailroomFields(owner, mailroomId, {shelves: shelves.map(shelf => (shelf === oldName ? newName : shelf))})
    : applyMailroomChanges(owner.mailrooms, mailroomId, {addedShelves: [newName]});
}

/**
 * Returns the organisation's fields after `rename`. Only an unlisted `oldName` may take the name of a listed shelf:
 * that is the case in a repeated request, and when a mistyped name is corrected.
 */
export function applyShelfRename(owner: ShelfOwner, rename: ShelfRename): ShelfOwner {
  const {mailroomId, oldName, newName} = rename;
  const earlierRenames = owner.shelfRenames.flatMap(entry => {
    if (entry.mailroomId !== mailroomId) return entry;
    if (entry.oldName === oldName || entry.oldName === newName) return [];
    return entry.newName === oldName ? {...entry, newName} : entry;
  });
  return {
    mailrooms: renameListEntry(owner, rename),
    shelfRenames: [...earlierRenames, rename].slice(-MAX_RENAME_COUNT),
  };
}
