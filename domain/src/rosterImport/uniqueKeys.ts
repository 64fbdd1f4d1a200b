import type {Recipient} from '../recipients/recipient';
import {indexBy} from './identity';

type KeyedPerson = Pick<Recipient, 'email' | 'externalId'>;

export function getEmailKey({email}: KeyedPerson): string | null {
  return email && `email:${email}`;
}

export function getIdKey({externalId}: KeyedPerson): string | null {
  return externalId && `id:${externalId}`;
}

/** Returns the values that no two recipients may share. */
export function listKeys(person: KeyedPerson): string[] {
  return [getEmailKey(person), getIdKey(person)].filter(key => key !== null);
}

export interface KeyConflict {
  field: 'email' | 'externalId';
  owner: Recipient;
}

/**
 * Returns the updates, by recipient id, that would give someone another's address or id. A value that its owner gives
 * up in `updatesById` is free, so two people can exchange addresses.
 */
export function findKeyConflicts(
  recipients: Recipient[],
  updatesById: Map<string, Recipient>,
): Map<string, KeyConflict> {
  const claims: {key: string; owner: Recipient}[] = [];
  const keptKeys: typeof claims = [];
  for (const owner of recipients) {
    const storedKeys = listKeys(owner);
    for (const key of listKeys(updatesById.get(owner.id) ?? owner)) {
      (storedKeys.includes(key) ? keptKeys : claims).push({key, owner});
    }
  }

  const claimsByKey = indexBy(claims, claim => claim.key);
  const conflicts = new Map<string, KeyConflict>();
  // A rejected update keeps its stored keys, which this loop then visits too.
  const pendingKeys = [...keptKeys, ...claims];
  for (const {key, owner} of pendingKeys) {
    for (const {owner: claimant} of claimsByKey.get(key) ?? []) {
      if (claimant === owner || conflicts.has(claimant.id)) continue;
      conflicts.set(claimant.id, {field: key.startsWith('email:') ? 'email' : 'externalId', owner});
      pendingKeys.push(...listKeys(claimant).map(storedKey => ({key: storedKey, owner: claimant})));
    }
  }
  return conflicts;
}
