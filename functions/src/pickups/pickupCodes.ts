import {PICKUP_CODE_LIFETIME_MS} from '@postnook/domain/pickups/pickupCode';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import {DAY_MS} from '@postnook/domain/shared/time';
import {z} from 'zod';
import {getAddressHash} from '../shared/addressHash';
import {computeHmac, generateSixDigitCode, type IssuedCode} from '../shared/codes';
import {deleteAtSchema, getCollection} from '../shared/collection';
import type {Dependencies} from '../shared/dependencies';

/** A code is kept this long after it expires, so that entering it is reported as expired instead of wrong. */
const EXPIRED_CODE_RETENTION_MS = 30 * DAY_MS;

const pickupCodeSchema = z.object({
  orgId: z.string(),
  recipientId: z.string(),
  addressHash: z.string(),
  /** The items that the code's e-mail listed. The code covers all of the recipient's open items. */
  itemIds: z.array(z.string()),
  expiresAt: z.number(),
  spentAt: z.number().nullable(),
  deleteAt: deleteAtSchema,
});

/** The document id is the HMAC of the recipient's id and the code; the code itself is not stored. */
export function getPickupCodeReference({database, config}: Dependencies, recipientId: string, code: string) {
  const codes = getCollection(database.firestore, 'pickupCodes', pickupCodeSchema);
  return codes.doc(computeHmac(config, 'pickup_code', recipientId, code));
}

/** Creates a code for an e-mail to `recipient`. Their earlier codes and their lock stay as they are. */
export async function issuePickupCode(
  dependencies: Dependencies,
  recipient: Recipient,
  itemIds: string[],
): Promise<IssuedCode> {
  const code = generateSixDigitCode();
  const expiresAt = dependencies.getTime() + PICKUP_CODE_LIFETIME_MS;
  const reference = getPickupCodeReference(dependencies, recipient.id, code);
  await reference.set({
    orgId: recipient.orgId,
    recipientId: recipient.id,
    addressHash: getAddressHash(dependencies.config, recipient),
    itemIds,
    expiresAt,
    spentAt: null,
    deleteAt: new Date(expiresAt + EXPIRED_CODE_RETENTION_MS),
  });
  return {
    code,
    expiresAt,
    async revokeCode() {
      await reference.delete();
    },
  };
}
