import {getItemSpans} from '../intake/itemMatch';
import type {Item} from '../items/item';
import type {NameSpan} from '../labels/nameSpan';
import type {Recipient} from '../recipients/recipient';
import {addAlias, canSaveAlias, replaceRecipient} from './alias';
import {matchLabel, type CandidateFinder} from './matchLabel';

export interface RememberedLabel {
  /** The name that labels will match. */
  text: string;
  /** The recipient with a new alias, or as their business's mail contact. */
  recipient: Recipient;
}

/** Returns false when the business has a mail contact or only one member, so Remember never replaces an admin's choice. */
async function canBecomeMailContact(contact: Recipient, spans: NameSpan[], findCandidates: CandidateFinder) {
  if ((await matchLabel(spans, findCandidates)).recipientId) return false;
  const {recipientId, matchedName} = await matchLabel(spans, replaceRecipient(findCandidates, contact));
  return recipientId === contact.id && matchedName?.kind === 'business';
}

/** Returns the change to `recipient` that makes the label of `item` match them, or `null` when there is none. */
export async function planRememberedLabel(
  item: Item,
  recipient: Recipient,
  findCandidates: CandidateFinder,
): Promise<RememberedLabel | null> {
  if (item.direction !== 'inbound') return null;
  const spans = getItemSpans(item);
  const contact = {...recipient, isMailContact: true};
  if (recipient.businessName && (await canBecomeMailContact(contact, spans, findCandidates))) {
    return {text: recipient.businessName, recipient: contact};
  }

  const alias = item.recipientNameRaw;
  const canSave = alias !== null && (await canSaveAlias(alias, recipient, spans, findCandidates));
  return canSave ? {text: alias, recipient: addAlias(recipient, alias)} : null;
}
