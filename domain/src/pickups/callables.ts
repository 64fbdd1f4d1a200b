import {z} from 'zod';
import {defineCallable} from '../shared/callable';
import {MAX_NAME_LENGTH, createIdListSchema, idSchema} from '../shared/fields';
import {codeLockStateSchema} from './codeLock';
import {pickupCodeSchema} from './pickupCode';
import {pickupProofSchema} from './pickupProof';

export const MAX_PICKUP_ITEM_COUNT = 200;

/** `recipientId` is the person whose pickup is open, and `collectorId` the person at the desk. */
const pickupPartiesSchema = z.object({recipientId: idSchema, collectorId: idSchema});
export type PickupPartyIds = z.infer<typeof pickupPartiesSchema>;

export const getPickupCodeLockCallable = defineCallable({
  name: 'getPickupCodeLock',
  access: 'staff',
  request: pickupPartiesSchema,
  response: codeLockStateSchema,
});

const codeCheckSchema = z.discriminatedUnion('result', [
  /** `holderId` is the recipient that the code was mailed to. */
  z.object({result: z.enum(['accepted', 'expired', 'spent']), holderId: z.string(), lock: codeLockStateSchema}),
  z.object({result: z.enum(['wrong', 'locked']), lock: codeLockStateSchema}),
]);

export type CodeCheck = z.infer<typeof codeCheckSchema>;

/** Checks a code without spending it. A wrong code counts towards the lock. */
export const verifyPickupCodeCallable = defineCallable({
  name: 'verifyPickupCode',
  access: 'staff',
  request: pickupPartiesSchema.extend({
    code: pickupCodeSchema,
    /** Where the code is shown, since it works once in each mailroom. */
    mailroomId: idSchema.optional(),
  }),
  response: codeCheckSchema,
});

export const sendPickupCodeCallable = defineCallable({
  name: 'sendPickupCode',
  access: 'staff',
  request: z.object({emailId: idSchema, recipientId: idSchema}),
  /** `isQueued` is false when the recipient has nothing to collect. */
  response: z.object({isQueued: z.boolean()}),
});

const proofInputSchema = z.discriminatedUnion('method', [
  z.object({method: z.literal('code'), code: pickupCodeSchema}),
  z.object({method: z.enum(['photo', 'signature']), evidenceKey: idSchema}),
  z.object({method: z.literal('attestation')}),
]);

export type ProofInput = z.infer<typeof proofInputSchema>;

export const recordPickupCallable = defineCallable({
  name: 'recordPickup',
  access: 'staff',
  request: pickupPartiesSchema.extend({
    /** One of the collector's `householdNames`, when that member is at the desk in their place. */
    householdName: z.string().max(MAX_NAME_LENGTH).nullable().default(null),
    proofId: idSchema,
    itemIds: createIdListSchema(MAX_PICKUP_ITEM_COUNT),
    /** Items of the same people that wait in other mailrooms. A code stays valid there. */
    remoteItemIds: z.array(idSchema).max(MAX_PICKUP_ITEM_COUNT).default([]),
    proof: proofInputSchema,
  }),
  /** The stored proof. For a repeated `proofId` it is the first call's, whatever this call asked for. */
  response: pickupProofSchema,
  timeoutMs: 60_000,
});
