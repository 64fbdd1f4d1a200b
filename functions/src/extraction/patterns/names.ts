import {GENERATIONS, TITLES} from '@postnook/domain/matching/personName';
import {splitWords} from '@postnook/domain/text/normalize';
import {countDigits} from './addressLines';
import {restoreLetters} from './confusions';

const ATTENTION_PREFIX = /^(ATTN|ATTENTION|ATT(?=[.:])|FAO(?=[ .:])|FOR(?=:))[\s.:;,]*/i;
const CARE_OF_PREFIX = /^(C ?[/|1I] ?[O0](?![a-z]{2})|C\/[O0]|CL[O0](?= )|CARE OF)[\s.:;,]*/i;
const INLINE_PREFIX = /[ ,]+(?=C\/[O0]|C[L1][O0] |ATTN)/i;
const NAME_CAPTION = /^(NAME|CONTACT) ?: ?/i;
const TITLE = new RegExp(`^((${[...TITLES].join('|')})[. &]+)+(?=\\S)`, 'i');
/** "Jr." or "III" at the end of a name, and not the "Sr." of "Sr. Analyst". */
const GENERATION = `((?:${[...GENERATIONS].join('|')})\\.?)\\)?(?= ?(?:$|[,/&(-])| and )`;
const SEPARATED_GENERATION = new RegExp(` ?[,/(-] ?${GENERATION}`, 'i');
const SEPARATOR = ' ?[,/&]| \\((?=[^)]*\\)?$)| -|- | and ';
/** Two or more words, a separator that no generation follows, and the rest of the line. */
const SEPARATED_PARTS = new RegExp(
  `^(?<first>\\S+ \\S.*?)(?<separator>${SEPARATOR})(?! ?${GENERATION})(?<rest>.+?)\\)?$`,
  'i',
);
const OCCUPANT =
  /(\bOR ?)?(CURRENT ?(OCCUPANT|RESIDENT)|POSTAL ?CUSTOMER)|\bOR ?(OCCUPANT|RESIDENT)|^(OCCUPANT|RESIDENT)$/i;
const NAME_PARTICLES = 'de|del|della|der|den|di|da|dos|du|la|le|van|von|bin|al|el|and|of|y';

/** Words that name a part of an organisation or a job, and so neither the organisation nor a person. */
const DEPARTMENT_WORDS = new Set(
  (
    'accounting accounts admin administration administrator admissions billing care coordinator customer department ' +
    'dept director dispatch division dock facilities finance fulfillment fulfilment hr mailroom manager marketing ' +
    'operations payable payroll processing purchasing receivable receiving reception resources returns sales ' +
    'service shipping supervisor support team warehouse analyst assistant ceo cfo cto officer president secretary vp'
  ).split(' '),
);
const FILLER_WORDS = new Set('and center centre desk front human of office order online services the'.split(' '));

const ORGANISATION_WORDS = new Set(
  (
    'academy advisors agency analytics apartments apts architects associates association bakery bank bio biotech ' +
    'bldg boutique brands building cafe campus capital center centre clinic club co college commons communications ' +
    'company condominiums condos construction consultants consulting corp corporation council creative dental design ' +
    'designs digital dorm dormitory electric electronics energy engineering enterprises estates financial fitness ' +
    'foods foundation gallery global gmbh group health healthcare holdings hospital hotel inc incorporated industries ' +
    'institute instruments insurance international investments lab laboratories laboratory labs legal library limited ' +
    'llc llp lofts logistics ltd management manufacturing media medical ministries museum networks office partners ' +
    'pharmacy plaza plc press products properties publishing realty research residence residences restaurant ' +
    'robotics salon school sciences services shop society software solutions store studio studios supplies supply ' +
    'systems tech technologies technology therapeutics tower towers trading union university ventures village works ' +
    'bv ltda oy pty sarl srl'
  ).split(' '),
);
/** The `ORGANISATION_WORDS` that are also surnames. */
const SURNAME_ENDING = / (bank|plaza|press|towers)$/i;
/** OCR loses and adds spaces, so a word this long also counts as the last letters of a line. */
const MIN_SUFFIX_LENGTH = 7;

export type NameKind = 'person' | 'organisation' | 'department';

export interface NameLine {
  name: string;
  kind: NameKind;
  prefix: 'attention' | 'careOf' | 'title' | null;
}

function containsWord(words: string[], vocabulary: Set<string>): boolean {
  const text = words.join('');
  return [...vocabulary].some(
    word => words.includes(word) || (word.length >= MIN_SUFFIX_LENGTH && text.endsWith(word)),
  );
}

function classifyName(name: string): NameKind {
  const words = splitWords(name);
  if (containsWord(words, DEPARTMENT_WORDS)) {
    const otherText = [...DEPARTMENT_WORDS, ...FILLER_WORDS]
      .sort((first, second) => second.length - first.length)
      .reduce((text, word) => text.replaceAll(word, ''), words.join(''));
    return otherText.length <= 1 || /\b(dept|department)/i.test(name) ? 'department' : 'organisation';
  }
  return containsWord(words, ORGANISATION_WORDS) || /&|\.com\b/i.test(name) ? 'organisation' : 'person';
}

/** Tells whether an organisation's `name` could be a person's: "Maria Sales", "Eva Plaza", "Ana & Leo Ruiz". */
export function isAmbiguousOrganisation(name: string): boolean {
  const words = splitWords(name.replace(SURNAME_ENDING, ''));
  return name.includes(' ') && !containsWord(words, ORGANISATION_WORDS);
}

/** Repairs what OCR does to a person's name: digits for letters, and spaces lost or added. */
export function repairPersonName(name: string): string {
  const repaired = restoreLetters(name)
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

function parseName(text: string): NameLine | null {
  const untitled = text.replace(NAME_CAPTION, '').replace(ATTENTION_PREFIX, '').replace(CARE_OF_PREFIX, '');
  const name = untitled.replace(TITLE, '').replace(OCCUPANT, '').trim();
  const letterCount = name.match(/\p{L}/gu)?.length ?? 0;
  if (letterCount < 2 || countDigits(name) >= letterCount) return null;

  const kind = classifyName(name);
  if (ATTENTION_PREFIX.test(text)) return {name, kind, prefix: 'attention'};
  if (CARE_OF_PREFIX.test(text)) return {name, kind, prefix: 'careOf'};
  return {name, kind, prefix: TITLE.test(untitled) ? 'title' : null};
}

/** False for the rest of "Ruiz Lopez, Ana Maria", "Acme Widgets, Inc" and "Morgan Lewis & Bockius LLP". */
function isSeparateName(separator: string, rest: string): boolean {
  const kind = classifyName(rest);
  const isFullName = splitWords(rest).length >= 2;
  if (/&|and/i.test(separator)) return isFullName && kind === 'person';
  if (/[,-]/.test(separator)) return kind === 'department' || (isFullName && kind === 'organisation');
  // A slash inside a word is a misread letter.
  return separator !== '/' || isFullName || kind !== 'person';
}

/** Splits a person from the job, company or second person that follows on the line. */
function splitAfterPerson(text: string): string[] {
  const {first = '', separator = '', rest = ''} = SEPARATED_PARTS.exec(text)?.groups ?? {};
  if (splitWords(first.replace(TITLE, '')).length < 2 || classifyName(first) !== 'person') return [text];
  return isSeparateName(separator, rest) ? [first, rest] : [text];
}

/** Returns the names on a line above the street: none for a reference number, two for "Acme Inc c/o Ana Ruiz". */
export function parseNameLine(text: string): NameLine[] {
  return text
    .split(INLINE_PREFIX)
    .map(part => part.replace(SEPARATED_GENERATION, ', $1'))
    .flatMap(splitAfterPerson)
    .flatMap(part => parseName(part) ?? []);
}
