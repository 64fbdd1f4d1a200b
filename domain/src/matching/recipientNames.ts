import {uniq} from 'es-toolkit/array';
import {getDisplayName} from '../recipients/displayName';
import type {Recipient} from '../recipients/recipient';

/** A name by which a label can address a recipient. */
export interface RecipientName {
  text: string;
  /** An `alias` is a spelling that staff saved. */
  kind: 'name' | 'alias' | 'household' | 'business';
}

export type NamedRecipient = Pick<Recipient, 'name' | 'preferredName' | 'aliases' | 'householdNames' | 'businessName'>;

/** Returns every name of `recipient`. Scoring, the match keys and the checks of a new alias all start from this list. */
export function listRecipientNames(recipient: NamedRecipient): RecipientName[] {
  const {name, aliases, householdNames, businessName} = recipient;
  return [
    ...uniq([name, getDisplayName(recipient)]).map((text): RecipientName => ({text, kind: 'name'})),
    ...aliases.map((text): RecipientName => ({text, kind: 'alias'})),
    ...householdNames.map((text): RecipientName => ({text, kind: 'household'})),
    ...(businessName ? [{text: businessName, kind: 'business'} as const] : []),
  ];
}

export function listPersonNames(recipient: NamedRecipient): string[] {
  return listRecipientNames(recipient).flatMap(({text, kind}) => (kind === 'business' ? [] : text));
}
