import {splitWords} from '../text/normalize';

const IGNORED_WORDS = new Set(
  'and co company corp corporation gmbh inc incorporated limited llc llp ltd plc the'.split(' '),
);

const splitBusinessName = (businessName: string) => splitWords(businessName.replaceAll('.', ''));

/** Returns whether `text` has no word that tells one business from another, as "Inc." has not. */
export function isLegalForm(text: string): boolean {
  return splitBusinessName(text).every(word => IGNORED_WORDS.has(word));
}

/** Returns the form in which "The Sable Co." and "SABLE" compare equal; it is empty for a missing name. */
export function normalizeBusinessName(businessName: string | null | undefined): string {
  const words = splitBusinessName(businessName ?? '');
  return words.filter(word => !IGNORED_WORDS.has(word)).join('') || words.join('');
}
