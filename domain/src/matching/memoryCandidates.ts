import type {Recipient} from '../recipients/recipient';
import {getRecipientMatchKeys} from './matchKeys';
import type {CandidateFinder} from './matchLabel';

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
  return async (matchKeys, limit) =>
    [...new Set(matchKeys.flatMap(matchKey => recipientsByKey.get(matchKey) ?? []))].slice(0, limit);
}
