import {getRecipientMatchKeys} from '@postnook/domain/matching/matchKeys';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import {isOnRoster} from '@postnook/domain/recipients/recipientStatus';

/** Returns the stored form of `recipient`, with the index fields that derive from it. */
export function addRecipientIndexFields(recipient: Recipient) {
  return {...recipient, matchKeys: isOnRoster(recipient) ? getRecipientMatchKeys(recipient) : []};
}
