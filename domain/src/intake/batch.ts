import {z} from 'zod';
import {documentSchema, timeSchema} from '../shared/fields';

export const MAX_BATCH_SIZE = 50;

export const batchSchema = documentSchema.extend({
  mailroomId: z.string(),
  staffId: z.string(),
  staffName: z.string(),
  /** Items that staff removed are not counted. */
  itemCount: z.number(),
  /** True until staff notify the batch or finish its review. */
  open: z.boolean(),
  createdAt: timeSchema,
});

export type Batch = z.infer<typeof batchSchema>;
