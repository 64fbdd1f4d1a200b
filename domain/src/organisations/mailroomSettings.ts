import {z} from 'zod';
import {createNameSchema} from './name';
import {timeZoneSchema} from './timeZone';

const MAX_STALE_DAYS = 90;
export const PHOTO_RETENTION_DAY_COUNTS = [30, 90, 180, 365, 730];

const STALE_DAYS_MESSAGE = `Enter a whole number from 1 to ${MAX_STALE_DAYS}`;

export const staleDaysSchema = z
  .int(STALE_DAYS_MESSAGE)
  .min(1, STALE_DAYS_MESSAGE)
  .max(MAX_STALE_DAYS, STALE_DAYS_MESSAGE);

export const mailroomSettingsSchema = z.object({
  name: createNameSchema('Enter your organisation’s name'),
  staleDays: staleDaysSchema,
  timeZone: timeZoneSchema,
  hasPackageNumbers: z.boolean(),
  photoRetentionDays: z.literal(PHOTO_RETENTION_DAY_COUNTS).nullable(),
});

export type MailroomSettings = z.output<typeof mailroomSettingsSchema>;
