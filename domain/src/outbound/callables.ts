import {z} from 'zod';
import {pickupProofSchema} from '../pickups/pickupProof';
import {defineCallable} from '../shared/callable';
import {MAX_NAME_LENGTH, createIdListSchema, createRequiredTextSchema, idSchema} from '../shared/fields';

export const MAX_HANDOVER_ITEM_COUNT = 100;

/** Marks every item sent, with one proof for all of them, or changes none when any of them cannot be sent. */
export const recordCourierHandoverCallable = defineCallable({
  name: 'recordCourierHandover',
  access: 'staff',
  request: z.object({
    proofId: idSchema,
    itemIds: createIdListSchema(MAX_HANDOVER_ITEM_COUNT),
    courierName: createRequiredTextSchema(MAX_NAME_LENGTH),
    proof: z.object({method: z.enum(['photo', 'signature']), evidenceKey: idSchema}),
  }),
  /** The stored proof. For a repeated `proofId` it is the first call's, whatever this call asked for. */
  response: pickupProofSchema,
  timeoutMs: 60_000,
});
