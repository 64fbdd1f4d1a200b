import {z} from 'zod';
import type {Item} from '../items/item';
import type {ItemChange} from '../items/itemChange';
import type {Actor} from '../items/itemEvent';
import {markSeen} from '../items/itemTransitions';
import {isClosedStatus} from '../items/status';
import {documentSchema, idSchema, timeSchema} from '../shared/fields';

export interface ShelfReference {
  mailroomId: string;
  shelf: string;
}

/** The newest finished check of a shelf. */
export const shelfCheckSchema = documentSchema.extend({
  mailroomId: z.string(),
  shelf: z.string(),
  checkedAt: timeSchema,
  checkedBy: z.string(),
  checkedByName: z.string(),
  foundCount: z.number(),
  missingCount: z.number(),
});

export type ShelfCheck = z.infer<typeof shelfCheckSchema>;

/** What a check found of one item. `shelfVersion` is the item's, as the phone last knew it. */
export const observationSchema = z.object({itemId: idSchema, shelfVersion: z.int(), isSeen: z.boolean()});
export type Observation = z.infer<typeof observationSchema>;

export function isOnShelf(item: Item, {mailroomId, shelf}: ShelfReference): boolean {
  return !isClosedStatus(item.status) && item.mailroomId === mailroomId && item.location === shelf;
}

/**
 * Returns the item and the changes to write for `observation`, or `null` when there is nothing to write. An item that
 * has been closed, moved or seen by someone else since the phone read it is left as it is, so a repeat has no effect.
 */
export function applyObservation(
  item: Item,
  {shelfVersion, isSeen}: Observation,
  reference: ShelfReference,
  actor: Actor,
): {item: Item; changes: ItemChange[]} | null {
  if (!isOnShelf(item, reference) || item.shelfVersion !== shelfVersion) return null;
  const parameters = {location: reference.shelf};
  if (isSeen)
    return item.isMissing ? {item, changes: [{kind: 'found', actor, parameters}]} : {item: markSeen(item), changes: []};
  return item.isMissing ? null : {item, changes: [{kind: 'missing', actor, parameters}]};
}
