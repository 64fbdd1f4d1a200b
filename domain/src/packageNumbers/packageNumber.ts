import {z} from 'zod';
import type {Item} from '../items/item';
import {isClosedStatus} from '../items/status';
import {idSchema} from '../shared/fields';
import {DAY_MS} from '../shared/time';

/** The most numbers that a phone holds for offline use. Two phones then stay within two digits. */
export const MAX_LEASE_SIZE = 45;
/** A phone takes no number from an older lease, and returns those that are left. */
export const LEASE_USE_PERIOD_MS = 7 * DAY_MS;
/** After this the server may reuse a leased number. The margin is for a photo that waits on an offline phone. */
export const LEASE_EXPIRY_MS = 90 * DAY_MS;

export const leasedNumberSchema = z.object({number: z.int().positive(), leaseId: idSchema});
export type LeasedNumber = z.infer<typeof leasedNumberSchema>;

/** Returns `null` for a closed item, because another package may have its number by now. */
export function getOpenPackageNumber({status, packageNumber}: Pick<Item, 'status' | 'packageNumber'>): number | null {
  return isClosedStatus(status) ? null : packageNumber;
}
