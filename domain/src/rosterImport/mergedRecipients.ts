import type {Recipient} from '../recipients/recipient';
import {isOnRoster} from '../recipients/recipientStatus';
import {listKeys} from './uniqueKeys';

/** Maps each address and id that only a merged record still has to the id of the record that replaced it. */
export function indexSurvivorIds(recipients: readonly Recipient[]): Map<string, string> {
  const survivorIds = new Map<string, string>();
  for (const recipient of recipients) {
    if (recipient.mergedIntoId === null) continue;
    for (const key of listKeys(recipient)) survivorIds.set(key, recipient.mergedIntoId);
  }
  if (survivorIds.size === 0) return survivorIds;
  for (const key of recipients.filter(isOnRoster).flatMap(listKeys)) survivorIds.delete(key);
  return survivorIds;
}
