import type {Recipient} from '../recipients/recipient';

/** A name by which a label can address a recipient. */
export interface RecipientName {
  text: string;
  /** An `alias` is a spelling that staff saved. */
  kind: 'name' | 'alias' | 'business';
}

export type NamedRecipient = Pick<Recipient, 'name' | 'aliases' | 'businessName'>;

/** Returns every name of `recipient`. Scoring, the match keys and the checks of a new alias all start from this list. */
export function listRecipientNames({name, aliases, businessName}: NamedRecipient): RecipientName[] {
  return [
    {text: name, kind: 'name'},
    ...aliases.map((text): RecipientName => ({text, kind: 'alias'})),
    ...(businessName ? [{text: businessName, kind: 'business'} as const] : []),
  ];
}

export function listPersonNames(recipient: NamedRecipient): string[] {
  return listRecipientNames(recipient).flatMap(({text, kind}) => (kind === 'business' ? [] : text));
}
