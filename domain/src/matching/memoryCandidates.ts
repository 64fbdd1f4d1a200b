import type {Recipient} from '../recipients/recipient';
import type {CandidateFinder} from './matchAddressee';
import {getRecipientMatchKeys} from './matchKeys';

/** Indexes a roster in memory by the same keys that Firestore holds. */
export function createMemoryCandidateFinder(recipients: Recipient[]): CandidateFinder {
  const recipientsByKey = new Map<string, Recipient[]>();
  for (const recipient of recipients) {
    for (const matchKey of getRecipientMatchKeys(recipient)) {
      const entries = recipientsByKey.get(matchKey) ?? [];
      entries.push(recipient);
      recipientsByKey.set(matchKey, entries);
    }
  }
  return async (matchKey, limit) => recipientsByKey.get(matchKey)?.slice(0, limit) ?? [];
}
