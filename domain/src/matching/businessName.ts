import type {Recipient} from '../recipients/recipient';
import {splitWords} from '../text/normalize';

const IGNORED_WORDS = new Set(
  'and co company corp corporation gmbh inc incorporated limited llc llp ltd plc the'.split(' '),
);

/** Returns the form in which "The Sable Co." and "SABLE" compare equal; it is empty for a missing name. */
export function normalizeBusinessName(businessName: string | null | undefined): string {
  return splitWords((businessName ?? '').replaceAll('.', ''))
    .filter(word => !IGNORED_WORDS.has(word))
    .join('');
}

/** Returns the normalized names of a recipient's business. A roster may hold a business in its name column. */
export function getBusinessNames({businessName, name}: Pick<Recipient, 'businessName' | 'name'>): string[] {
  return [businessName, name].map(normalizeBusinessName);
}
