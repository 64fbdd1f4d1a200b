import {z} from 'zod';
import {MAX_SHORT_TEXT_LENGTH, createRequiredTextSchema} from '../shared/fields';
import {createNameSchema} from './name';
import {timeZoneSchema} from './timeZone';

const MAX_STALE_DAYS = 90;
const MAX_SHELF_COUNT = 200;
export const PHOTO_RETENTION_DAY_COUNTS = [30, 90, 180, 365, 730];

const STALE_DAYS_MESSAGE = `Enter a whole number from 1 to ${MAX_STALE_DAYS}`;

export const staleDaysSchema = z
  .int(STALE_DAYS_MESSAGE)
  .min(1, STALE_DAYS_MESSAGE)
  .max(MAX_STALE_DAYS, STALE_DAYS_MESSAGE);

/** Keeps the first of the names that differ only in case. */
function removeDuplicateShelves(shelves: string[]): string[] {
  const keys = shelves.map(shelf => shelf.toLowerCase());
  return shelves.filter((shelf, index) => keys.indexOf(shelf.toLowerCase()) === index);
}

export const shelvesSchema = z
  .array(createRequiredTextSchema(MAX_SHORT_TEXT_LENGTH, 'Enter a name for the shelf'))
  .max(MAX_SHELF_COUNT, `Use ${MAX_SHELF_COUNT} shelves or fewer`)
  .transform(removeDuplicateShelves);

export const mailroomSettingsSchema = z.object({
  name: createNameSchema('Enter your organisation’s name'),
  staleDays: staleDaysSchema,
  timeZone: timeZoneSchema,
  shelves: shelvesSchema,
  hasPackageNumbers: z.boolean(),
  photoRetentionDays: z.literal(PHOTO_RETENTION_DAY_COUNTS).nullable(),
});

export type MailroomSettings = z.output<typeof mailroomSettingsSchema>;
