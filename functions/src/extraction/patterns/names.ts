import {GENERATIONS, TITLES} from '@postnook/domain/matching/personName';
import {splitWords} from '@postnook/domain/text/normalize';
import {chunk, range, windowed} from 'es-toolkit';
import {STREET_TYPES} from './addressLines';
import {restoreLetters} from './confusions';
import {hasOrdinaryWords, isKnownFullName, isKnownName} from './lexicon';

const TITLE = new RegExp(
  `^((${[...TITLES].join('|')}|gent\\.m[ao]|sig(\\.ra)?|dott|cpl|spc|ssg|herrn?|frau|mlle|madame|monsieur|sra|dhr|mevr)([. &]+|$))+`,
  'i',
);
/** "Jr." or "III" at the end of a name, and not the "Sr." of "Sr. Analyst". */
const GENERATION = `((?:${[...GENERATIONS].join('|')})\\.?)\\)?(?= ?(?:$|[,/&(-])| and )`;
const SEPARATED_GENERATION = new RegExp(` ?[,/(-] ?${GENERATION}`, 'i');
const SEPARATOR = new RegExp(`( ?[,/&|;(] ?| -|- | and )(?! ?${GENERATION})`, 'i');
/** A customer code, a phone number or an e-mail address. A single digit in a word is a misread letter. */
const CODE =
  /\S*@\S*|(?<=\p{L}{4})\d{3}\S*|(?<![^\s,])(?!\p{L}{4,}\d{3}|\p{L}+,)(?!1\. )(?:\S*\d\d\S*|\p{L}?[^\p{L}\s]*\d[^\p{L}\s]*|\d\p{L})(?!\S)/u;
const OCCUPANT =
  /(\bOR ?)?(CURRENT ?(OCCUPANT|RESIDENT)|POSTAL ?CUSTOMER)|\bOR ?(OCCUPANT|RESIDENT)|^(OCCUPANT|RESIDENT)$/i;
const NAME_PARTICLES = 'de|del|della|der|den|di|da|dos|du|la|le|van|von|bin|al|el|and|of|y';

/** Words that name a part of an organisation or a job, and so neither the organisation nor a person. */
const DEPARTMENT_WORDS = new Set(
  (
    'accounting accounts admin administration administrator admissions billing care coordinator customer department ' +
    'dept director dispatch loading division dock facilities finance fulfillment fulfilment hr mailroom manager marketing ' +
    'operations payable payroll processing purchasing receivable receiving reception resources returns sales ' +
    'service shipping supervisor support team warehouse analyst assistant ceo cfo cto officer president secretary vp'
  ).split(' '),
);
/** Words of sentences, notices and shipping data, which end a name that shares their line. */
const COMMON_WORDS = new Set(
  (
    'at away bag bend birthday box call care center centre certificate class cold collect congratulations date ' +
    'deliver delivery desk ext first floor fragile front gift ground handle happy hello here hi hold human id info information ' +
    'details more use visit invoice is item keep leave left locker mail not note office online only open order overnight package packing ' +
    'paid parcel ph phone pickup please pls postage priority qty recycle ref room services ship side slip standard ' +
    'tear tel thank that the this ticket tracking up ups urgent usps weight welcome with you your'
  ).split(' '),
);

const ORGANISATION_WORDS = new Set(
  (
    'academy advisors agency analytics apartments apts architects associates association bakery bio biotech ' +
    'bldg boutique brands building cafe campus capital center centre cleaners clinic club college commons communications ' +
    'company condominiums condos construction consultants consulting corp corporation council creative dental design ' +
    'designs digital dorm dormitory electric electronics energy engineering enterprises estates financial fitness ' +
    'foods foundation gallery global gmbh group health healthcare holdings hospital hotel inc incorporated industries ' +
    'institute instruments insurance international investments lab laboratories laboratory labs legal library limited ' +
    'llc llp lofts logistics ltd management manufacturing media medical ministries museum networks office partners ' +
    'florist laundry market of pharmacy plc products properties publishing realty research residence residences restaurant ' +
    'robotics salon school sciences services shop society software solutions store studio studios supplies supply ' +
    'systems tech technologies technology therapeutics trading union university ventures village works ' +
    'national ab ag bv kg ltda oy pty sarl sas sl srl'
  ).split(' '),
);
const PLACE_WORD = new RegExp(`^(${STREET_TYPES}|hall|house|towers?|rue|via|calle|avenida|rua|co|bank|press)$`, 'i');
/** OCR loses and adds spaces, so a word this long also counts as the last letters of a line. */
const MIN_SUFFIX_LENGTH = 7;
const MAX_WORD_COUNT = 7;

export type NameKind = 'person' | 'organisation' | 'phrase';

function containsWord(words: string[], vocabulary: Set<string>): boolean {
  const text = words.join('');
  const suffixes = range(Math.max(0, text.length - MIN_SUFFIX_LENGTH + 1)).map(start => text.slice(start));
  return [...words, ...suffixes].some(word => vocabulary.has(word));
}

const isCommonWord = (word: string) =>
  splitWords(word).some(part => COMMON_WORDS.has(part) || DEPARTMENT_WORDS.has(part));

/** Returns `phrase` for a department, a notice or a sentence. Words that are also surnames ("Co", "Bank") decide nothing. */
export function classifyName(name: string): NameKind {
  const words = splitWords(name);
  if (words.every(isCommonWord) || DEPARTMENT_WORDS.has(words.at(-1) ?? '') || /\b(dept|department)/i.test(name))
    return 'phrase';
  if (containsWord(words, ORGANISATION_WORDS) || /&|\.com\b| (co\.|[bn]\.v\.?|s\.[al]\.?)$|(llc|ltd|gmbh)$/i.test(name))
    return 'organisation';
  return words.some(isCommonWord) ? 'phrase' : 'person';
}

/** Takes off a "TO" or "SHIP" that lost the space before the name. "Tobias" and "Shipley" stay. */
export function removeJoinedCaption(name: string): string {
  return isKnownName(name.split(' ')[0] ?? '') ? name : name.replace(/^(SHIP|[T1I7][O0o])(?=\p{Lu}\p{L})/u, '');
}

/** Repairs what OCR does to a person's name: digits for letters, and spaces lost or added. */
export function repairPersonName(name: string): string {
  const bareName = removeJoinedCaption(name);
  const repaired = restoreLetters(isKnownFullName(bareName) ? bareName : name)
    .replace(/\/(?=\p{Lu})/u, ' ')
    .replace(/[^\p{L} .,'’-]/gu, '')
    .replace(/([.,])(?=\p{L})/gu, '$1 ')
    .replace(/ ?- ?/g, '-')
    .replace(/^[ .,'-]+|[ ,'-]+$/g, '');
  if (!/^\p{Lu}/u.test(repaired) || !/\p{Ll}{2}/u.test(repaired)) return repaired;
  const strayLowerCaseStart = new RegExp(`(?<=\\p{L}) (?!(${NAME_PARTICLES})\\b)(?=\\p{Ll})`, 'gu');
  const hasTwoCapitalisedWords = /\p{Lu}.* \p{Lu}/u.test(repaired);
  return hasTwoCapitalisedWords
    ? repaired.replace(strayLowerCaseStart, '')
    : repaired.replace(/^(\S*?\p{Ll}{2})(\p{Lu}\p{Ll}\S*)$/u, '$1 $2');
}

/** False in "Ruiz Lopez, Ana Maria", "Acme Widgets, Inc", "Ana & Leo Ruiz" and "Ana Ruiz - Lopez". */
function separatesNames(before: string, separator: string, after: string): boolean {
  const isFullName = (text: string) => splitWords(text.replace(TITLE, '')).length >= 2;
  const kind = classifyName(after);
  if (/&|and/i.test(separator)) return isFullName(before) && isFullName(after) && kind === 'person';
  if (separator.includes(',')) {
    return (
      isFullName(before) &&
      (kind === 'phrase' || (isFullName(after) && (kind === 'organisation' || classifyName(before) !== 'person')))
    );
  }
  if (separator.includes('-')) return isFullName(after) || kind !== 'person';
  // A slash inside a word is a misread letter, and one between two single words is that of "RUIZ/ANA".
  return separator !== '/' || (!/^\p{Ll}/u.test(after) && `${before}${after}`.includes(' '));
}

function splitAtSeparators(text: string): string[] {
  const [first = '', ...pieces] = text.replace(SEPARATED_GENERATION, ', $1').split(SEPARATOR);
  const names = [first];
  // `split` returns each separator, the generation's unmatched group, and the text after them.
  for (const [separator = '', , after = ''] of chunk(pieces, 3)) {
    const before = names.pop() ?? '';
    names.push(...(separatesNames(before, separator, after) ? [before, after] : [before + separator + after]));
  }
  return names;
}

/** Returns the names in text without captions, in order: none for a reference number, two for "Ana Ruiz / Acme". */
export function splitNames(text: string): string[] {
  return text
    .replace(OCCUPANT, '')
    .split(CODE)
    .flatMap(splitAtSeparators)
    .map(name => name.replace(/^[^\p{L}\d]+|[^\p{L}\d.]+$/gu, '').replace(TITLE, ''))
    .filter(name => (name.match(/\p{L}/gu)?.length ?? 0) >= 2);
}

/** Returns the runs of words between the common words of a phrase: "Ana Ruiz" in "Ana Ruiz Office Manager". */
export function splitAtCommonWords(phrase: string): string[] {
  const marked = phrase.split(' ').map(word => (isCommonWord(word) ? '\n' : word));
  return marked.join(' ').split('\n').flatMap(splitNames);
}

export interface NamePart {
  text: string;
  /** True when the words around `text` could continue it, as a further name or into a place's or a company's. */
  isContinued: boolean;
}

/** Returns each run of two or three words in a longer `name`. */
export function listNameParts(name: string, isInAddress: boolean): NamePart[] {
  const words = name.split(/ +/).slice(0, MAX_WORD_COUNT);
  const isOrganisationWord = (word: string) => containsWord(splitWords(word), ORGANISATION_WORDS);
  const continuesName = (word: string) => PLACE_WORD.test(word) || word.length === 1 || isKnownName(word);
  return [2, 3].flatMap(length =>
    windowed(words, length).flatMap((part, index) => {
      const [before, after] = [words.slice(0, index), words.slice(index + length)];
      if (words.length === length || part.some(isCommonWord)) return [];
      const followsName = before.some(word => word.length > 2 || continuesName(word));
      const isBusiness = isInAddress && before.length >= 2 && hasOrdinaryWords(before.join(' '));
      const followsOrganisation =
        (isBusiness || isOrganisationWord(before.at(-1) ?? '')) && !/^of$/i.test(before.at(-1) ?? '');
      const precedesName =
        !part.at(-1)?.endsWith(',') && after.some(word => continuesName(word) || isOrganisationWord(word));
      return {
        text: part.join(' ').replace(/,$/, ''),
        isContinued: (followsName && !followsOrganisation) || precedesName,
      };
    }),
  );
}
