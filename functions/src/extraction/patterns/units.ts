import {STREET_TYPES} from './addressLines';
import {restoreDigits} from './confusions';

const DESIGNATORS =
  'APP?ARTE?MENT|APTO(?= )|APP?T|UN[I1L]T|SU[I1L]TE|STE|R[O0]{2}M|RM|FLAT|(?:CAMPUS ?|MAIL ?)?B[O0]X|MSC|HUB|PMB|CMB|CPO|SPC|' +
  'MAIL ?(?:STOP|CODE)|MC|OFFICE|DESK';
/** "4B", "1203", "N434", "12-B", "PH2", and the same with OCR's confusions or spaces between the characters. */
const IDENTIFIER = '((?:[A-Z]{1,2}[ -]?)?[\\dOIL|](?: ?[\\dOILSZ|]){0,5}(?:[ -]?[A-Z]|-\\d{1,4})?|[A-Z])(?![A-Z\\d])';
const BARE_IDENTIFIER = '((?:[A-Z]-?)?\\d{1,4}-?[A-Z]?)';

const DESIGNATED_UNIT = new RegExp(`(?:(?<![A-Z])(?:${DESIGNATORS})[ .:,#-]*(?:NO\\.? ?)?|# ?)${IDENTIFIER}`, 'gi');
/** After a lost space, only a number shows that the designator is not the end of a longer word. */
const ATTACHED_UNIT = new RegExp(`(?:APT|UNIT|SUITE|STE|ROOM|RM|BOX)[ .#]*(?=[A-Z]?\\d)${IDENTIFIER}`, 'gi');
const POST_OFFICE_BOX = /P\.? ?[O0]\.? ?B[O0]X/i;
const BUILDING_WORDS = 'BLDG|BUILDING|HALL|TOWERS?|HOUSE|QUAD|LODGE|MANOR';
const UNIT_BEFORE_BUILDING = new RegExp(`^${BARE_IDENTIFIER} ?[A-Z][A-Z .'-]*(?:${BUILDING_WORDS})\\.?$`, 'i');
const UNIT_AFTER_BUILDING = new RegExp(`^[A-Z][A-Z .'-]*(?:BLDG|BUILDING|TOWER)[ .,]*${BARE_IDENTIFIER}$`, 'i');
/** Above the street this could be a person and a unit: "Tom Hall 214". */
const UNIT_AFTER_RESIDENCE = new RegExp(`^[A-Z][A-Z .'-]*(?:${BUILDING_WORDS})[ .,]*${BARE_IDENTIFIER}$`, 'i');
const UNIT_ALONE = new RegExp(`^${BARE_IDENTIFIER}$`, 'i');
/** After a name, five digits, or digits after an abbreviation ("ID 8312"), are a customer's code. */
const UNIT_AFTER_NAME =
  /(?:(?<![ ,-]|\S \S+ [A-Z]{1,3}|\d)[ ,-]+((?:[A-Z]-?)?\d(?: ?\d){0,3}(?:-\d{1,4}|-?[A-Z])?)|(?<=[A-Z]{4})(\d{3,4}|\d{1,2}[A-Z](?<=\d\d[A-Z])))$/i;
/** A short word between the street and a last number is a misread designator. */
const UNIT_AFTER_STREET = new RegExp(
  `(?<=^\\d.*(?<!COUNTY |STATE )(?!HWY|HIGHWAY|ROUTE)(?:${STREET_TYPES})\\.?)[ ,]+(?:[A-Z]{2,5}\\.? )?${BARE_IDENTIFIER}$`,
  'i',
);

export interface UnitMatch {
  unit: string;
  /** The line without the unit and its designator. */
  remainder: string;
}

/** Restores the digits of `identifier`. A letter may stand at either end, unless it is one that units avoid. */
function normalizeIdentifier(identifier: string): string {
  const compact = identifier.replaceAll(' ', '').toUpperCase();
  if (compact.length === 1) return compact;
  const [, prefix = '', number = '', suffix = ''] = /^([A-HJKMNP-Z]*)(.*?)([A-HJ-NP-Z]?)$/.exec(compact) ?? [];
  const hasLetterSuffix = !identifier.endsWith('l');
  return prefix + restoreDigits(number) + (hasLetterSuffix ? suffix : '1');
}

function createMatch(text: string, match: RegExpExecArray | null | undefined): UnitMatch | null {
  const identifier = match?.[1] ?? match?.[2];
  if (!match || !identifier) return null;
  return {
    unit: normalizeIdentifier(identifier),
    remainder: text.replace(match[0], ' ').replace(/^[\s,-]+|[\s,-]+$/g, ''),
  };
}

/** Finds a unit that its wording identifies: "Apt 4B", "#2382", "HUB 1436", "240 NORTH BLDG". */
export function findDesignatedUnit(text: string): UnitMatch | null {
  if (POST_OFFICE_BOX.test(text)) return null;
  const isPlausible = ([whole, identifier = '']: RegExpExecArray) =>
    /\d/.test(identifier) || /^(#|(APT|UNIT|SUITE|STE|FLAT|ROOM)[ .#])/i.test(whole);
  // In "Unit 12 14 Wattle St", the second number is the house's.
  const unitText = text.replace(/(?<=^\D+\d+) \d+ \p{L}{3}.*/u, '');
  const match = [...unitText.matchAll(DESIGNATED_UNIT), ...text.matchAll(ATTACHED_UNIT)].find(isPlausible);
  return createMatch(text, match ?? UNIT_BEFORE_BUILDING.exec(text) ?? UNIT_AFTER_BUILDING.exec(text));
}

/** Finds the unit that Canadian addresses put before the street number: "28D-415 Alder St". */
export function findCivicUnit(text: string): UnitMatch | null {
  return createMatch(text, /^([A-Z]?\d{1,5}[A-Z]?) ?- ?(?=\d)/i.exec(text));
}

/** Finds a unit with no designator: alone on its line, after the street, or after a name, as in "A. Ruiz 4B". */
export function findBareUnit(text: string, lineKind: 'name' | 'street'): UnitMatch | null {
  const patterns = lineKind === 'name' ? [UNIT_AFTER_NAME] : [UNIT_AFTER_STREET, UNIT_AFTER_RESIDENCE];
  return createMatch(text, [UNIT_ALONE, ...patterns].map(pattern => pattern.exec(text)).find(Boolean));
}

/** Tells whether `name` could be a building that is named after a person: "Baker Hall", "Alder Court". */
export function endsInBuildingWord(name: string): boolean {
  return new RegExp(` (${BUILDING_WORDS}|COURT|PLAZA|PLACE|SQUARE)\\W*$`, 'i').test(name);
}
