import {splitWords} from '../text/normalize';
import {getDisplayName} from './displayName';
import type {Recipient} from './recipient';

type NamedRecipient = Pick<Recipient, 'name' | 'preferredName' | 'aliases' | 'householdNames'>;

/** Ignores case, accents, spaces and punctuation. */
export function areNamesEqual(left: string, right: string): boolean {
  return splitWords(left).join('') === splitWords(right).join('');
}

/** Returns whether `name` is one of the recipient's own names, or is in their household. */
export function hasName(recipient: NamedRecipient, name: string): boolean {
  const names = [recipient.name, getDisplayName(recipient), ...recipient.aliases, ...recipient.householdNames];
  return names.some(knownName => areNamesEqual(knownName, name));
}

/** Returns `householdNames` with `name`, unless the recipient has it. The caller checks `MAX_HOUSEHOLD_NAME_COUNT`. */
export function addHouseholdName(recipient: NamedRecipient, name: string): string[] {
  return hasName(recipient, name) ? recipient.householdNames : [...recipient.householdNames, name];
}
