import type {Item} from '@postnook/domain/items/item';
import {normalizeBusinessName} from '@postnook/domain/matching/businessName';
import {planRememberedLabel} from '@postnook/domain/matching/rememberLabel';
import {getBusinessKey, type Recipient} from '@postnook/domain/recipients/recipient';
import {createCandidateFinder} from '../matching/matchItem';
import {rematchItems} from '../matching/rematchItems';
import {readRecipient, writeRecipient} from '../recipients/recipientWriter';
import type {Dependencies} from '../shared/dependencies';

/** True when an earlier call, whose response was lost, has saved the label. */
function isRemembered({recipientNameRaw, businessNameRaw}: Item, recipient: Recipient): boolean {
  const labelName = recipientNameRaw ?? businessNameRaw;
  if (!labelName) return false;
  const isBusinessLabel = normalizeBusinessName(labelName) === getBusinessKey(recipient.businessName);
  return recipient.aliases.includes(labelName) || (recipient.isMailContact && isBusinessLabel);
}

/**
 * Saves the name on the label of `item` as an alias of its recipient, or makes them their business's mail contact, if
 * that makes the label match them. It then matches the other open labels again, and returns whether the label is saved.
 */
export async function rememberSpelling(dependencies: Dependencies, item: Item): Promise<boolean> {
  const {orgId, direction, recipientId} = item;
  if (direction !== 'inbound' || !recipientId) return false;

  const savedRecipient = await dependencies.database.firestore.runTransaction(async transaction => {
    const recipient = await readRecipient(dependencies, transaction, orgId, recipientId);
    if (isRemembered(item, recipient)) return recipient;
    const label = await planRememberedLabel(item, recipient, createCandidateFinder(dependencies, orgId));
    return label && writeRecipient(dependencies, transaction, label.recipient);
  });
  if (savedRecipient) await rematchItems(dependencies, orgId, savedRecipient);
  return savedRecipient !== null;
}
