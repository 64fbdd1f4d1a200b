/** Recognises the kinds of line in a postal address. OCR loses spaces and confuses O with 0, so the patterns allow both. */
import {distance} from 'fastest-levenshtein';

const US_STATES =
  'AL AK AZ AR CA CO CT DE DC FL GA HI ID IL IN IA KS KY LA ME MD MA MI MN MS MO MT NE NV NH NJ NM NY NC ND OH OK OR ' +
  'PA PR RI SC SD TN TX UT VT VA WA WV WI WY GU VI AA AE AP';
const AUSTRALIAN_STATES = 'NSW|VIC|QLD|TAS|ACT|WA|SA|NT';
const STATE = US_STATES.replaceAll(' ', '|').replaceAll('O', '[O0]').replaceAll('I', '[I1L]');
const DIGIT = '[0-9OILSZB|]';

export const STREET_TYPES =
  'STREET|ST|AVENUE|AVE|AV|ROAD|RD|DRIVE|DR|LANE|LN|BOULEVARD|BLVD|COURT|CT|WAY|PARKWAY|PKWY|PKY|PLACE|PL|PLAZA|PLZ|' +
  'CIRCLE|CIR|HIGHWAY|HWY|TERRACE|TER|TRAIL|TRL|SQUARE|SQ|LOOP|PIKE|ROW|CRESCENT|CRES|CLOSE|GARDENS|MEWS|BROADWAY|ROUTE';

/** These are also surnames or plain words, so they show a street only after a house number. */
const NUMBERED_STREET_TYPES =
  'ALLEY|COVE|CROSSING|EXPY|FWY|GREEN|GROVE|HILL|HOLLOW|MALL|PARADE|PARK|PATH|POINT|RIDGE|RUN|TPKE|TURNPIKE|VIEW|WALK';

/** Matched against a line without spaces or punctuation. */
const US_LOCALITY = new RegExp(`^([A-Z][A-Z015]{2,}?)(${STATE})(${DIGIT}{5})(${DIGIT}{4})?(USA?)?$`);
const CANADIAN_LOCALITY = /^[A-Z015]{3,}[A-Z][\dO][A-Z][\dO][A-Z][\dO](CA|CANADA)?$/;
const COMPACT_LOCALITIES = [
  CANADIAN_LOCALITY,
  /^[A-Z]*[A-Z]{1,2}\d[A-Z\d]?[\dO][A-Z]{2}(GB|UK)?$/,
  new RegExp(`^[A-Z]{3,}(${AUSTRALIAN_STATES})\\d{4}$`),
];
/** A postcode before the town, as in most of Europe, or after it with no state. */
const OTHER_LOCALITIES = [
  /^([A-Z]{1,2}[ -]?)?(\d{4,5}(-\d{4})?|\d{3} \d\d|\d\d-\d{3})( ?[A-Z]{2} | ?)\p{L}[\p{L} .,'-]{2,}( \d\d?)?$/iu,
  /^\p{L}[\p{L}0 .,'-]{2,}(?<! \p{L}\p{L}?)\d{5,6}(-\d{4})?$/u,
];

const NUMBERED_STREET = new RegExp(
  `^[\\dIOLS]*\\d[\\dIOLS]*.{2,}?(${STREET_TYPES}| (${NUMBERED_STREET_TYPES}))(\\b|(?=APT|UNIT|STE|SUITE|BOX|RM|\\d{1,5}(?!\\d)))`,
  'i',
);
const OTHER_STREETS = [
  new RegExp(`\\S (${STREET_TYPES})\\.?( [NSEW]{1,2})?( \\d{1,4})?$`, 'i'),
  /(STRASSE|STRAßE|STR\.|WEG|PLATZ|ALLEE|STRAAT|LAAN|KADE|GRACHT|GATAN|V[AÄ]GEN|VEIEN|VEJ) ?\d/i,
  /^(\d+,? ?)?(RUE|VIA|CALLE|AVENIDA|RUA|CHEMIN|UL\.) /i,
  /^P\.? ?[O0]\.? ?B[O0]X|^(PSC|CMR|RR) ?\d/i,
];

const COUNTRY_NAMES = (
  'US USA UNITEDSTATES UNITEDSTATESUS UNITEDSTATESOFAMERICA CA CANADA UK GB UNITEDKINGDOM GREATBRITAIN ENGLAND ' +
  'SCOTLAND WALES IRELAND GERMANY DEUTSCHLAND FRANCE SPAIN ITALY PORTUGAL NETHERLANDS THENETHERLANDS BELGIUM AUSTRIA ' +
  'SWITZERLAND SWEDEN NORWAY DENMARK FINLAND POLAND CZECHREPUBLIC GREECE TURKEY ISRAEL INDIA PAKISTAN CHINA HONGKONG ' +
  'TAIWAN JAPAN KOREA SOUTHKOREA SINGAPORE VIETNAM THAILAND PHILIPPINES AUSTRALIA NEWZEALAND MEXICO BRAZIL SOUTHAFRICA'
).split(' ');
const MIN_FUZZY_COUNTRY_LENGTH = 8;

const PHONE_NUMBER = /^((TEL|PH|PHONE|MOBILE|CONTACT)[.: ]*)?\+?[\d ().-]{9,}(( ?X| ?EXT\.?) ?\d+)?$/i;
const TRAILING_DATA =
  /(?<=\p{L}.*)[ ,]*(\+1[ .-]?|(?<!\d)1?)\(?\d{3}\)?[ .-]?\d{3}[ .-]?\d{4}$|(?<=^[\p{L}.,'-]+( [\p{L}.'-]+)+) (\S+@\S+|P[O0] ?#.*|\d+ ?LBS?)$/u;
const REFERENCE = /^(REF|REFERENCE|INV|INVOICE|P[O0]|RMA|[O0]RDER|ACCT|ACCOUNT|CUSTOMER REF)\b ?(NO|ID)? ?[.:#\d]|@/i;
const SHIPPING_DATA = new RegExp(
  [
    '^(CAD|DIMS|DWT|ACTWGT|TRK|DATE|DEPOT|SHP( ?D?WT)?)\\b ?(NO|ID)? ?[.:#\\d]',
    '^[O0]R[I1]G[I1]N ?([I1]D|:|\\d)|FROM( ZIP)?[ :]*\\d{5}$|^SHIP ?DATE|^DEPT ?:$|^BILL(ING)? ?(SENDER|:)|TRACKING|POSTAGE|PERMIT ?N|PRESORT|PRSRT',
    'PRIORITY ?MAIL|FIRST.?CLASS|GROUND ?ADVANTAGE|PARCEL ?SELECT|LEAVE ?IF ?NO|SERVICE ?REQUESTED|SIGNATURE ?REQ',
    '\\d ?(LBS?|KG|OZ)\\b|\\bFORM ?\\d|^\\d+ ?[O0]F ?\\d+$|\\d/\\d\\d/\\d\\d|(?<![\\d*])\\*{3}|AUTO\\W*\\d-DIGIT|\\d\\.\\d{3}|WWW\\.',
    '^(EVS$|RDC ?\\d|ZONE ?\\d|NO ?SURCHARGE|(PERSONAL|PRIVATE)\\W*(AND)? ?CONFIDENTIAL|RESIDENTIAL$|SAMPLE$)',
    '^(FRAGILE|THIS ?SIDE ?UP|HANDLE ?WITH ?CARE|DO ?NOT ?BEND|PLEASE ?RECYCLE|(PAR ?AVION|AIR ?MAIL))',
  ].join('|'),
  'i',
);

/** Returns the letters and digits of `text` in upper case. */
export function compactText(text: string): string {
  return text.toUpperCase().replace(/[^\p{L}\d|]/gu, '');
}

export function countDigits(text: string): number {
  return text.match(/\d/g)?.length ?? 0;
}

/** Returns the town, state and ZIP code of a US locality line, with OCR's confusions still in them. */
export function parseUsLocality(text: string) {
  const [, town, state, zipCode, zipExtension] = US_LOCALITY.exec(compactText(text)) ?? [];
  if (!town || !state || !zipCode) return null;
  // "ANH HAMMES 2415" is not in Maine: a ZIP code with letters needs a state that stands apart from the town.
  const isStateSeparate = new RegExp(`^(\\W*\\w){${town.length}}\\W`).test(text);
  return countDigits(zipCode) >= (isStateSeparate ? 2 : 5) ? {town, state, zipCode, zipExtension} : null;
}

export function isStreetLine(text: string): boolean {
  return !parseUsLocality(text) && [NUMBERED_STREET, ...OTHER_STREETS].some(pattern => pattern.test(text));
}

/** Tells whether `text` is the line with the postcode, which ends an address but for its country. */
export function isLocalityLine(text: string): boolean {
  if (parseUsLocality(text)) return true;
  if (isStreetLine(text) || isShippingData(text) || /\d:\d/.test(text)) return false;
  return (
    COMPACT_LOCALITIES.some(pattern => pattern.test(compactText(text)) && countDigits(text) >= 2) ||
    OTHER_LOCALITIES.some(pattern => pattern.test(text))
  );
}

export const isPostalLine = (text: string) => isStreetLine(text) || isLocalityLine(text);

/** Returns the name, street and locality of an address that is on one line, and any other line whole. */
export function splitAddressLine(text: string): string[] {
  // The comma between a town and its state or postcode separates nothing.
  const parts = text
    .split(/ ?(?:[·•|]| - |,(?! ?(?:[A-Z]{2}\.?,? ?)?[\d-]{5,10}$)) ?|(?<=^\D+ \D+) (?=\d{2,5} \p{L}+ \p{L})/u)
    .filter(Boolean);
  const streetIndex = parts.findIndex(part => isStreetLine(part) && /\d/.test(part));
  const localityIndex = parts.findLastIndex(isLocalityLine);
  const hasName = streetIndex > 0 && /^\D+ \D+$/.test(parts[0] ?? '') && /^\d/.test(parts[streetIndex] ?? '');
  return hasName || localityIndex >= 2 || (streetIndex >= 0 && localityIndex > streetIndex) ? parts : [text];
}

export function isCanadianLocality(text: string): boolean {
  return CANADIAN_LOCALITY.test(compactText(text));
}

export function isCountryLine(text: string): boolean {
  const compact = compactText(text);
  return COUNTRY_NAMES.some(name => distance(name, compact) <= (name.length >= MIN_FUZZY_COUNTRY_LENGTH ? 1 : 0));
}

export function isPhoneLine(text: string): boolean {
  return PHONE_NUMBER.test(text) && countDigits(text) >= 7;
}

/** Removes the phone number, e-mail address, order number or weight that follows a name or a street on its line. */
export function removeTrailingData(text: string): string {
  return isPhoneLine(text) ? text : text.replace(TRAILING_DATA, '');
}

/** Tells whether `text` is an order number or an e-mail address, which shippers also put into a spare address line. */
export function isReferenceLine(text: string): boolean {
  return REFERENCE.test(text);
}

/** Tells whether `text` is a carrier's or shipper's data, which is never a name or a postal line. */
export function isShippingData(text: string): boolean {
  return isReferenceLine(text) || SHIPPING_DATA.test(text);
}
