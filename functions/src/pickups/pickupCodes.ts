import type {Item} from '@postnook/domain/items/item';
import {isClosedStatus} from '@postnook/domain/items/status';
import {PICKUP_CODE_LENGTH, PICKUP_CODE_LIFETIME_MS} from '@postnook/domain/pickups/pickupCode';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import {DAY_MS} from '@postnook/domain/shared/time';
import {difference, isSubset} from 'es-toolkit';
import type {Transaction} from 'firebase-admin/firestore';
import {z} from 'zod';
import {getAddressHash} from '../shared/addressHash';
import {computeHmac, type IssuedCode} from '../shared/codes';
import {deleteAtSchema, getCollection, getReadableDocuments} from '../shared/collection';
import type {Config} from '../shared/config';
import type {Dependencies} from '../shared/dependencies';
import {buildQuery} from '../shared/query';

/** A code is kept this long after it expires, so that entering it is reported as expired instead of wrong. */
const EXPIRED_CODE_RETENTION_MS = 30 * DAY_MS;

/** A code releases all of its holder's items, but only while one of those that it was issued for is open. */
const storedCodeSchema = z.object({
  orgId: z.string(),
  recipientId: z.string(),
  addressHash: z.string(),
  /** The items that the code's e-mail is about. */
  itemIds: z.array(z.string()),
  /** The holder's other items that were waiting when the code was issued. */
  otherItemIds: z.array(z.string()).default([]),
  expiresAt: z.number(),
  /** When it was used with nothing waiting in another mailroom. */
  spentAt: z.number().nullable(),
  /** The items that waited in other mailrooms at its first use. It works once more in each mailroom that holds one. */
  remoteItemIds: z.array(z.string()).default([]),
  /** The mailrooms in which it has been used, when there were `remoteItemIds`. */
  spentMailroomIds: z.array(z.string()).default([]),
  deleteAt: deleteAtSchema,
});

type StoredCode = z.infer<typeof storedCodeSchema>;

interface CodeRequest {
  /** Names what asks for the code, such as an outbox entry. One source has one live code at most. */
  sourceId: string;
  itemIds: string[];
  otherItemIds?: string[];
}

export function getPickupCodes({database}: Dependencies) {
  return getCollection(database.firestore, 'pickupCodes', storedCodeSchema);
}

/** The document id is the HMAC of the recipient's id and the code; the code itself is not stored. */
export function getPickupCodeReference(dependencies: Dependencies, recipientId: string, code: string) {
  return getPickupCodes(dependencies).doc(computeHmac(dependencies.config, 'pickup_code', recipientId, code));
}

async function readOpenItems({database}: Dependencies, transaction: Transaction, itemIds: string[]): Promise<Item[]> {
  if (itemIds.length === 0) return [];
  const items = getReadableDocuments(await transaction.getAll(...itemIds.map(id => database.items.doc(id))));
  return items.filter(item => !isClosedStatus(item.status));
}

/** Returns those of `itemIds` that are open and still belong to `recipientId`. */
export async function readOpenItemIds(
  dependencies: Dependencies,
  transaction: Transaction,
  recipientId: string,
  itemIds: string[],
): Promise<string[]> {
  const items = await readOpenItems(dependencies, transaction, itemIds);
  return items.filter(item => item.recipientId === recipientId).map(item => item.id);
}

/** Whether a code that has been used once still works in each of `mailroomIds`. */
async function isValidAfterUse(
  dependencies: Dependencies,
  transaction: Transaction,
  {remoteItemIds, spentMailroomIds}: StoredCode,
  mailroomIds: string[],
): Promise<boolean> {
  const remoteItems = await readOpenItems(dependencies, transaction, remoteItemIds);
  const validMailroomIds = difference(
    remoteItems.map(item => item.mailroomId),
    spentMailroomIds,
  );
  return validMailroomIds.length > 0 && isSubset(validMailroomIds, mailroomIds);
}

/** `mailroomIds` is where the code is shown. It is empty when only one mailroom is open. */
export async function readCodeStatus(
  dependencies: Dependencies,
  transaction: Transaction,
  holder: Recipient,
  storedCode: StoredCode,
  mailroomIds: string[],
): Promise<'accepted' | 'expired' | 'spent'> {
  const {config, getTime} = dependencies;
  const {spentAt, spentMailroomIds, expiresAt, addressHash, itemIds, otherItemIds} = storedCode;
  if (spentAt !== null) return 'spent';
  if (expiresAt <= getTime() || addressHash !== getAddressHash(config, holder)) return 'expired';
  if (spentMailroomIds.length > 0) {
    return (await isValidAfterUse(dependencies, transaction, storedCode, mailroomIds)) ? 'accepted' : 'spent';
  }
  const openItemIds = await readOpenItemIds(dependencies, transaction, holder.id, [...itemIds, ...otherItemIds]);
  return openItemIds.length > 0 ? 'accepted' : 'expired';
}

/** Whether an e-mail or a page has issued a code to `recipientId` at or after `time`. */
export async function hasCodeIssuedSince(dependencies: Dependencies, orgId: string, recipientId: string, time: number) {
  const {docs} = await buildQuery(getPickupCodes(dependencies), orgId).where('recipientId', '==', recipientId).get();
  return getReadableDocuments(docs).some(({expiresAt}) => expiresAt - PICKUP_CODE_LIFETIME_MS >= time);
}

/** The digits are unpredictable without the signing secret, and a retry can compute them again although none is stored. */
function deriveCode(config: Config, ...parts: string[]): string {
  const digest = BigInt(`0x${computeHmac(config, 'pickup_code_digits', ...parts)}`);
  return digest.toString().slice(-PICKUP_CODE_LENGTH);
}

/** Returns the live code of `sourceId`, or else creates one. The recipient's other codes and their lock stay as they are. */
export function issuePickupCode(
  dependencies: Dependencies,
  recipient: Recipient,
  {sourceId, itemIds, otherItemIds = []}: CodeRequest,
): Promise<IssuedCode & {id: string}> {
  const {config, database, getTime} = dependencies;
  const addressHash = getAddressHash(config, recipient);

  return database.firestore.runTransaction(async transaction => {
    for (let index = 0; ; index++) {
      const code = deriveCode(config, sourceId, addressHash, String(index));
      const reference = getPickupCodeReference(dependencies, recipient.id, code);
      const storedCode = (await transaction.get(reference)).data();

      if (!storedCode) {
        const expiresAt = getTime() + PICKUP_CODE_LIFETIME_MS;
        const deleteAt = new Date(expiresAt + EXPIRED_CODE_RETENTION_MS);
        const holderFields = {orgId: recipient.orgId, recipientId: recipient.id, addressHash};
        transaction.create(reference, {
          ...holderFields,
          itemIds,
          otherItemIds,
          expiresAt,
          spentAt: null,
          remoteItemIds: [],
          spentMailroomIds: [],
          deleteAt,
        });
        return {id: reference.id, code, expiresAt, revokeCode: async () => void (await reference.delete())};
      }
      const isUnused = storedCode.spentMailroomIds.length === 0;
      if (isUnused && (await readCodeStatus(dependencies, transaction, recipient, storedCode, [])) === 'accepted') {
        // An earlier attempt may have delivered this code, so a later attempt's failure must not revoke it.
        return {id: reference.id, code, expiresAt: storedCode.expiresAt, revokeCode: async () => {}};
      }
    }
  });
}
