import {z} from 'zod';
import {documentSchema, timeSchema} from '../shared/fields';

export const staffAlertSchema = documentSchema.extend({
  staffId: z.string(),
  title: z.string(),
  body: z.string(),
  /** The item that the alert opens. */
  itemId: z.string().nullable(),
  createdAt: timeSchema,
});

export type StaffAlert = z.infer<typeof staffAlertSchema>;
