import {isLegalForm} from '@postnook/domain/matching/businessName';
import {getNameVariants} from '@postnook/domain/matching/nicknames';
import {TITLES, isNameSuffix, reorderSurnameFirst} from '@postnook/domain/matching/personName';
import {splitWords} from '@postnook/domain/text/normalize';
import {chunk} from 'es-toolkit';

const CONJUNCTION_PATTERN = /\s*[&+]\s+|\s+(?:and|und|et)\s+|(?<!\bc)\s*\/\s*/i;
const BUSINESS_WORDS = new Set(
  `agency architects associates bakery bar bros brothers cafe clinic consulting daughters dental department design
  development group labs law legal media office partners services shop solutions son sons studio studios`.split(/\s+/),
);
/** The particles and the commonest surnames that start a surname of several words. */
const SURNAME_STARTS = new Set(
  `al da das de del della di dos du el la le mac san santa st ten ter van von almeida alvarez castillo castro chavez
  costa cruz diaz fernandez ferreira flores garcia gomez gonzalez gutierrez hernandez jimenez lopez martinez mendoza
  morales moreno munoz nunez oliveira ortiz pereira perez ramirez ramos reyes rivera rodrigues rodriguez romero ruiz
  sanchez santos silva souza torres vargas vazquez`.split(/\s+/),
);

export interface NameContext {
  /** True when most of the column is written "Last, First". */
  isSurnameFirstColumn: boolean;
  email: string | null;
}

/** Leaves out titles, suffixes, and the initials that follow the first word. */
function listNameWords(text: string): string[] {
  const words = text.split(' ').filter(word => !isNameSuffix(word) && !TITLES.has(splitWords(word).join('')));
  return words.filter((word, index) => index === 0 || !/^\p{Lu}\.?$/u.test(word));
}

function isBusinessName(cell: string): boolean {
  const words = cell.split(/[ ,]+/);
  const hasLegalForm = words.length > 1 && /\p{L}/u.test(words.at(-1) ?? '') && isLegalForm(words.at(-1) ?? '');
  return hasLegalForm || (CONJUNCTION_PATTERN.test(cell) && splitWords(cell).some(word => BUSINESS_WORDS.has(word)));
}

/** Splits at commas, and keeps a suffix such as "Jr." with the text before it. */
function splitAtCommas(text: string): string[] {
  return text
    .replace(/,\s*$/, '')
    .split(',')
    .reduce<string[]>((segments, segment) => {
      const isSuffix = segments.length > 0 && isNameSuffix(segment);
      return isSuffix ? segments.with(-1, `${segments.at(-1)},${segment}`) : [...segments, segment.trim()];
    }, []);
}

/** Tells "Ana Ruiz, Leo Park" from "García López, María José", which have the same shape. */
function areTwoPeople(left: string, right: string, {isSurnameFirstColumn, email}: NameContext): boolean {
  if (listNameWords(left).length < 2 || listNameWords(right).length < 2) return false;
  const [firstWord = '', ...otherWords] = splitWords(left);
  const lastWord = splitWords(right).at(-1) ?? '';
  if (SURNAME_STARTS.has(firstWord)) return false;
  if (getNameVariants(firstWord).length > 0 || SURNAME_STARTS.has(lastWord) || otherWords.includes(lastWord))
    return true;
  if (getNameVariants(lastWord).length > 0) return false;
  return !isSurnameFirstColumn || (email?.startsWith(firstWord) ?? false);
}

/** Returns the last word with its particles, or everything after the given name where that starts a surname. */
function getSurname(name: string): string {
  const [, ...words] = listNameWords(name);
  return words.slice(words.findIndex(word => SURNAME_STARTS.has(splitWords(word).join('')))).join(' ');
}

/** Gives "John" in "John & Mary Smith" the surname of the next whole name. Returns `null` when there is none. */
function completeGivenNames(names: string[]): string[] | null {
  const completedNames = names.map((name, index) => {
    if (listNameWords(name).length > 1) return name;
    const wholeName = names.slice(index).find(other => listNameWords(other).length > 1);
    return wholeName && listNameWords(name).length === 1 ? `${name} ${getSurname(wholeName)}` : null;
  });
  return completedNames.every(name => name !== null) ? completedNames : null;
}

function splitGroup(text: string, context: NameContext): string[] {
  const [firstPart = '', ...laterParts] = text.split(CONJUNCTION_PATTERN).filter(Boolean);
  const segments = splitAtCommas(firstPart);
  const [surname = '', givenNames = ''] = segments;
  const isGivenNameList =
    laterParts.length > 0 &&
    !laterParts.some(part => part.includes(',')) &&
    segments.every(segment => !segment.includes(' ')) &&
    listNameWords(laterParts.at(-1) ?? '').length > 1;
  const isList =
    segments.length === 1 ||
    isGivenNameList ||
    (segments.length === 2 ? areTwoPeople(surname, givenNames, context) : segments.every(name => name.includes(' ')));
  if (isList) return completeGivenNames([...segments, ...laterParts].map(reorderSurnameFirst)) ?? [text];

  if (segments.length > 2 && segments.length % 2 === 0) {
    return [...chunk(segments, 2).map(pair => pair.join()), ...laterParts].map(reorderSurnameFirst);
  }

  // "Smith, John & Mary", or "Ruiz, Ana & Park, Leo".
  const laterNames = laterParts.map(part =>
    part.includes(',') || listNameWords(part).length > 1 ? reorderSurnameFirst(part) : `${part} ${surname}`,
  );
  return [reorderSurnameFirst(firstPart), ...laterNames];
}

/** Returns the people in a name cell, each as "First Last". "Lumen Labs, Inc." and "Smith & Sons" stay as they are. */
export function splitNames(cell: string, context: NameContext): string[] {
  if (!/[,;|&+/]| (?:and|und|et) /i.test(cell) || isBusinessName(cell)) return [cell];
  const groups = cell.split(/[;|]/).map(group => group.trim());
  return groups.filter(Boolean).flatMap(group => splitGroup(group, context));
}

/** Returns the people of a first and a last name column, whose first name cell may be "John & Mary". */
export function joinNames(givenNameCell: string, surname: string): string[] {
  const givenNames = surname ? givenNameCell.split(CONJUNCTION_PATTERN) : [givenNameCell];
  const surnames = surname.split(CONJUNCTION_PATTERN);
  const hasSurnameEach = surnames.length === givenNames.length;
  return givenNames.map((givenName, index) => `${givenName} ${hasSurnameEach ? surnames[index] : surname}`.trim());
}

export function isSurnameFirstColumn(cells: string[]): boolean {
  const names = cells.filter(Boolean);
  return names.filter(name => /^[^ ,]+ ?,|, ?[^ ,]+$/.test(name)).length >= names.length / 2;
}
