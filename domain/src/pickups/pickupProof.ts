import {z} from 'zod';
import type {Recipient} from '../recipients/recipient';
import {documentSchema, timeSchema} from '../shared/fields';

export const proofMethodSchema = z.enum(['code', 'photo', 'signature', 'attestation']);
export type ProofMethod = z.infer<typeof proofMethodSchema>;

export const pickupProofSchema = documentSchema.extend({
  itemIds: z.array(z.string()),
  /** `null` for a courier who took outbound items. For a member of a household, it is the id of their recipient. */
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

/** Returns false when a member of `person`'s household collected, although the proof then has `person`'s id. */
export function isCollectedInPerson({collectedById, collectedByName}: PickupProof, person: Recipient): boolean {
  return collectedById === person.id && collectedByName === person.name;
}
