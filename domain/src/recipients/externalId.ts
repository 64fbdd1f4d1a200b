import {splitWords} from '../text/normalize';
import type {Recipient} from './recipient';

/** A card's barcode can differ from the roster in case, punctuation and leading zeros. */
function normalizeExternalId(externalId: string): string {
  return splitWords(externalId).join('').replace(/^0+/, '');
}

/** Returns the recipient whose `externalId` is `text`, unless several have it. */
export function findByExternalId(recipients: Iterable<Recipient>, text: string): Recipient | undefined {
  const key = normalizeExternalId(text);
  if (!key) return undefined;
  const matches = [...recipients].filter(({externalId}) => externalId && normalizeExternalId(externalId) === key);
  return matches.length === 1 ? matches[0] : matches.find(({externalId}) => externalId === text);
}
