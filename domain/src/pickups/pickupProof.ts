import {z} from 'zod';
import {documentSchema, timeSchema} from '../shared/fields';

export const proofMethodSchema = z.enum(['code', 'photo', 'signature', 'attestation']);
export type ProofMethod = z.infer<typeof proofMethodSchema>;

export const pickupProofSchema = documentSchema.extend({
  itemIds: z.array(z.string()),
  /** `null` for a courier who took outbound items. */
  collectedById: z.string().nullable(),
  /** The names at the time of the pickup, which a later rename does not change. */
  collectedByName: z.string(),
  staffName: z.string(),
  method: proofMethodSchema,
  evidenceKey: z.string().nullable(),
  staffId: z.string(),
  at: timeSchema,
});

export type PickupProof = z.infer<typeof pickupProofSchema>;
