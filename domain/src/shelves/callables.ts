import {z} from 'zod';
import {itemFilterSchema} from '../items/itemFilter';
import {shelfNameSchema} from '../mailrooms/mailroomChanges';
import {defineCallable, emptyResponseSchema} from '../shared/callable';
import {idSchema} from '../shared/fields';
import {observationSchema, shelfCheckSchema} from './shelfCheck';
import {canFilterByShelf} from './shelfFilter';

/** The most items on a shelf that one check covers. */
export const MAX_CHECKED_ITEM_COUNT = 1000;

/** Counts the items that match `filter` on each listed shelf, then on each unlisted one that has any, then on none. */
export const countShelfItemsCallable = defineCallable({
  name: 'countShelfItems',
  access: 'staff',
  request: z.object({
    mailroomId: idSchema,
    filter: itemFilterSchema
      .omit({shelf: true})
      .refine(({status}) => canFilterByShelf(status), 'This status cannot be counted by shelf'),
  }),
  response: z.object({counts: z.array(z.object({name: z.string().nullable(), count: z.number()}))}),
  timeoutMs: 20_000,
});

/** Renames a shelf and carries its open items and its last check. A repeat finishes an interrupted call. */
export const renameShelfCallable = defineCallable({
  name: 'renameShelf',
  access: 'admin',
  request: z
    .object({mailroomId: idSchema, oldName: shelfNameSchema, newName: shelfNameSchema})
    .refine(({oldName, newName}) => oldName !== newName, 'Enter a different name'),
  response: emptyResponseSchema,
  timeoutMs: 60_000,
});

export const finishShelfCheckCallable = defineCallable({
  name: 'finishShelfCheck',
  access: 'staff',
  request: z.object({
    mailroomId: idSchema,
    shelf: shelfNameSchema,
    observations: z.array(observationSchema).max(MAX_CHECKED_ITEM_COUNT),
  }),
  response: shelfCheckSchema.pick({foundCount: true, missingCount: true}),
  timeoutMs: 60_000,
});
