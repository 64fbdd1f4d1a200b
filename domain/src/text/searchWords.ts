import {splitWords} from './normalize';

/** A word of a query. It matches a stored word that starts with any of its `spellings`. */
export interface SearchTerm {
  word: string;
  /** `word`, and `word` joined to those before it: in "Fed Ex", "ex" is also spelled "fedex". */
  spellings: string[];
}

const MAX_JOINED_WORD_COUNT = 3;
const UNIT_DESIGNATORS = new Set(['unit', 'apt', 'apartment']);
/** These also occur in names, such as "Office Depot", so they are designators only before a number. */
const AMBIGUOUS_DESIGNATORS = new Set(['box', 'flat', 'mailbox', 'no', 'office', 'rm', 'room', 'ste', 'suite']);
const SURNAME_PARTICLES = new Set('al da de del di du el la le mac mc o st van von'.split(' '));

function isUnitDesignator(word: string, nextWord: string | undefined): boolean {
  if (nextWord === undefined) return false;
  return UNIT_DESIGNATORS.has(word) || (AMBIGUOUS_DESIGNATORS.has(word) && /\d/.test(nextWord));
}

/** Splits `text` into normalized words, without unit designators: "Unit 16-D" is ["16", "d"]. */
function splitSignificantWords(text: string): string[] {
  return splitWords(text).filter((word, index, words) => !isUnitDesignator(word, words[index + 1]));
}

/** Returns the form in which a typed unit equals a stored one: "Apt 4-B" is "4b". */
export function getUnitKey(unit: string | null): string {
  return splitSignificantWords(unit ?? '').join('');
}

/** Returns the searchable words of a unit, so that "4-B" is found by "4b" as well as by its parts. */
export function getUnitWords(unit: string | null): string[] {
  return unit ? [...splitWords(unit), getUnitKey(unit)] : [];
}

/** Returns the searchable words of an id, so that "S-00412" is found by "s00412", "00412" and "412". */
export function getExternalIdWords(externalId: string): string[] {
  const words = splitWords(externalId);
  const wholeId = words.join('');
  return [...new Set([...words, wholeId, wholeId.replace(/^\D+/, ''), wholeId.replace(/^\D*0*/, '')])].filter(Boolean);
}

/** Returns the searchable words of a person's name, so that "Mc Dermott" is also found by "mcdermott". */
export function getNameWords(name: string): string[] {
  const words = splitWords(name);
  return [
    ...words,
    ...words.flatMap((word, index) => (SURNAME_PARTICLES.has(word) ? word + (words[index + 1] ?? '') : [])),
  ];
}

export function parseSearchTerms(text: string): SearchTerm[] {
  return splitSignificantWords(text).map((word, index, words) => {
    const joinableWords = words.slice(0, index + 1).slice(-MAX_JOINED_WORD_COUNT);
    return {word, spellings: joinableWords.map((_, start) => joinableWords.slice(start).join(''))};
  });
}
