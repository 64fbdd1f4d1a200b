import {readFileSync} from 'node:fs';
import {getNameVariants} from '@postnook/domain/matching/nicknames';
import {normalizeText, splitWords} from '@postnook/domain/text/normalize';
import {groupBy, mapValues} from 'es-toolkit';
import {requirePackage} from '../packageFiles';

const ADDRESS_WORDS = new Set(
  (
    'to from ship attn return address deliver apt unit ste suite room rm box flat campus hall floor bldg st street ave ' +
    'avenue rd road dr drive ln lane ct court blvd way pkwy north south east west inc llc ltd'
  ).split(' '),
);

/** Common given names that the table of nicknames lacks. */
const GIVEN_NAMES = new Set(
  (
    'aaron adam alan alice amy ana ann anna brian bruce carl carlos carol chloe claire diana diane emily emma eric ' +
    'erin eva gary george grace hannah heather helen ian jack jane jason jean jeremy joan juan julia julie justin ' +
    'karen keith kyle laura lauren liam linda lisa lucy luis luke maria marie mark mary michelle nancy noah paul ' +
    'rachel roger ruth ryan sara sarah sean sharon simon sophia sophie'
  ).split(' '),
);

const PREFIX_LENGTH = 3;

let knownNamesByPrefix: Record<string, string> | undefined;

/** Keeps the names of each prefix in one string, which takes a fraction of the memory of a set. */
function loadKnownNames(): Record<string, string> {
  const names =
    readFileSync(requirePackage.resolve('humannames'), 'utf8')
      .toLowerCase()
      .match(/"[^"]+"/g) ?? [];
  return mapValues(
    groupBy(names, name => name.slice(0, PREFIX_LENGTH + 1)),
    group => group.join(''),
  );
}

/** Tells whether `word` is among the 197,000 given names and surnames of `humannames`, which loads on first use. */
export function isKnownName(word: string): boolean {
  knownNamesByPrefix ??= loadKnownNames();
  const quotedWord = `"${normalizeText(word)}"`;
  return knownNamesByPrefix[quotedWord.slice(0, PREFIX_LENGTH + 1)]?.includes(quotedWord) ?? false;
}

/** Tells whether `text` is two or three known names and nothing else. */
export function isKnownFullName(text: string): boolean {
  const words = splitWords(text);
  return words.length >= 2 && words.length <= 3 && words.every(word => word.length > 2 && isKnownName(word));
}

/** Tells whether `name` starts with a word that is far more often a given name than a surname. */
export function startsWithGivenName(name: string): boolean {
  const [word = ''] = splitWords(name);
  return getNameVariants(word).length > 0 || GIVEN_NAMES.has(word);
}

/** Returns the natural logarithm of how much likelier `word` is in an address than arbitrary characters are. */
export function scoreWord(word: string): number {
  if (/^\d*$/.test(word)) return 0;
  if (/\d/.test(word)) return /^[A-HJKMNP-Z]?\d+([A-HJ-NP-Z]|st|nd|rd|th)?$/.test(word) ? 0 : -1.5;
  const casePenalty = /\p{Ll}\p{Lu}|\p{Lu}{2}\p{Ll}|^\p{Ll}/u.test(word.replace(/^Ma?c/, '')) ? 1 : 0;
  if (ADDRESS_WORDS.has(word.toLowerCase())) return 1 + 0.4 * word.length - casePenalty;
  // Most short strings are somebody's name, so they are little evidence.
  return (word.length > 2 && isKnownName(word) ? 0.6 * (word.length - 2) : 0) - casePenalty;
}
