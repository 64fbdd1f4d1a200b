import {getRecipientMatchKeys} from '@postnook/domain/matching/matchKeys';
import type {Recipient} from '@postnook/domain/recipients/recipient';

/** Returns the stored form of `recipient`, with the index fields that derive from it. */
export function addRecipientIndexFields(recipient: Recipient) {
  return {...recipient, matchKeys: getRecipientMatchKeys(recipient)};
}
