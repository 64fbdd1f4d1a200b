import type {Item} from '../items/item';
import {normalizeText} from '../text/normalize';
import {getBusinessKey, type Recipient} from './recipient';

/**
 * Returns the name that screens and greetings use. A `preferredName` of several words is the whole name. One of a
 * single word replaces the given name, so that "Sam" for "Samantha Lee" is "Sam Lee".
 */
export function getDisplayName({name, preferredName}: Pick<Recipient, 'name' | 'preferredName'>): string {
  if (!preferredName) return name;
  if (/\s/.test(preferredName)) return preferredName;

  const words = name.split(/\s+/);
  const index = words.findIndex(word => normalizeText(word) === normalizeText(preferredName));
  // A preferred name that ends `name` is the given name of a name written surname first.
  const surnames = index === words.length - 1 ? words.slice(0, -1) : words.slice(Math.max(index, 0) + 1);
  return [preferredName, ...surnames].join(' ');
}

/** Returns the name of the person whom `item` is for: its `recipient`, or a member of their household. */
export function getAddresseeName({householdName}: Pick<Item, 'householdName'>, recipient: Recipient): string {
  return householdName ?? getDisplayName(recipient);
}

/**
 * Returns the business that `item` is for: the recipient's, in the roster's spelling, when the label names it, or else
 * the only name on the label. Beside a person's name, any other organisation may be just their building or campus.
 */
export function findAddressedBusiness(
  {recipientNameRaw, businessNameRaw}: Pick<Item, 'recipientNameRaw' | 'businessNameRaw'>,
  {businessName}: Pick<Recipient, 'businessName'>,
): string | null {
  const businessKey = getBusinessKey(businessName);
  if (businessKey && [businessNameRaw, recipientNameRaw].map(getBusinessKey).includes(businessKey)) return businessName;
  return recipientNameRaw ? null : businessNameRaw;
}
