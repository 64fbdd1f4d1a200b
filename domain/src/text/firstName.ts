import {TITLES, reorderSurnameFirst} from '../matching/personName';
import {splitWords} from './normalize';

/** A name with one of these words is a household's or a business's, and has no first name. */
const GROUP_WORDS = new Set('the and family household team office inc llc llp ltd gmbh corp company'.split(' '));
const INITIALS_PATTERN = /^\p{Lu}$|^(\p{L}\.)+$/u;

/** Turns "PRIYA" and "mary-jane" into "Priya" and "Mary-Jane". Mixed case and initials such as "JJ" stay. */
function restoreCase(name: string): string {
  const isUpperCase = name === name.toUpperCase() && name.length > 2;
  if (!isUpperCase && name !== name.toLowerCase()) return name;
  return name.toLowerCase().replace(/(?<![\p{L}\p{M}])\p{L}/gu, letter => letter.toUpperCase());
}

/** Returns what to call someone in a greeting. It is the whole of `name` when that shows no first name, as "Dr. Shah". */
export function getFirstName(name: string): string {
  const wholeName = name.trim();
  if (wholeName.includes('&') || splitWords(wholeName).some(word => GROUP_WORDS.has(word))) return wholeName;

  const words = reorderSurnameFirst(wholeName).split(/\s+/);
  const index = words.findIndex(word => !TITLES.has(splitWords(word).join('')) && !INITIALS_PATTERN.test(word));
  const firstName = words[index];
  const isSurname = index > 0 && index === words.length - 1;
  return restoreCase(firstName && !isSurname ? firstName : words.join(' '));
}
