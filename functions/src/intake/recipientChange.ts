import type {Item} from '@postnook/domain/items/item';
import type {ItemChange} from '@postnook/domain/items/itemChange';
import type {Actor} from '@postnook/domain/items/itemEvent';
import {findHouseholdName} from '@postnook/domain/matching/householdMember';
import {getAddresseeName} from '@postnook/domain/recipients/displayName';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import {assertOnRoster} from '@postnook/domain/recipients/recipientStatus';
import {AppError} from '@postnook/domain/shared/errors';

/** Returns the change by which staff give `item` to `recipient`, or name them as an outbound item's sender. */
export function buildRecipientChange(item: Item, recipient: Recipient, actor: Actor): ItemChange {
  assertOnRoster(recipient);
  if (recipient.archived) throw new AppError('recipient_archived', `Recipient ${recipient.id} is archived`);
  const householdName = item.direction === 'inbound' ? findHouseholdName(recipient, item.recipientNameRaw) : null;
  const change = {
    actor,
    fields: {recipientId: recipient.id, householdName, isInPerson: recipient.email === null, matchConfidence: 1},
    parameters: {personName: getAddresseeName({householdName}, recipient)},
  };
  if (item.direction === 'outbound') return {kind: 'edited', ...change};
  return {kind: item.status === 'unmatched' ? 'set_recipient' : 'change_recipient', ...change};
}

/** Returns the change by which staff undo the match of `item`. An e-mail that is on its way cannot be undone. */
export function buildClearRecipientChange(item: Item, actor: Actor): ItemChange {
  if (item.pendingEmailId) throw new AppError('status_conflict', `Item ${item.id} is being notified`);
  return {
    kind: 'clear_recipient',
    actor,
    fields: {recipientId: null, matchConfidence: 0, matchDoubt: 'cleared_by_staff'},
  };
}
