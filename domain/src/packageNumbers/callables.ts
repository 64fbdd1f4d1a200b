import {z} from 'zod';
import {defineCallable} from '../shared/callable';
import {idSchema} from '../shared/fields';
import {MAX_LEASE_SIZE, leasedNumberSchema} from './packageNumber';

/** Reserves numbers for the calling phone. A repeat with the same `leaseId` returns the same numbers. */
export const leasePackageNumbersCallable = defineCallable({
  name: 'leasePackageNumbers',
  access: 'staff',
  request: z.object({
    leaseId: idSchema,
    count: z.int().min(1).max(MAX_LEASE_SIZE),
    /** Numbers of earlier leases that the phone will not use. */
    returnedNumbers: z.array(leasedNumberSchema).max(MAX_LEASE_SIZE),
  }),
  response: z.object({numbers: z.array(z.number())}),
});
