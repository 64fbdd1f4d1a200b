import {ROSTER_FIELDS, type RosterField} from '@postnook/domain/recipients/roster';
import {splitWords} from '@postnook/domain/text/normalize';

const PERSON = '(?:recipient|resident|tenant|student|member|employee|occupant|contact|person|customer|user)';
const QUALIFIER = `(?:${PERSON}|primary|legal|work|business|school|campus|university)?`;

/** The spellings of each field's header, without spaces or accents, the most certain first. */
const HEADER_PATTERNS: Record<RosterField, string[]> = {
  name: [
    `(?!username|businessname|schoolname|campusname|universityname)${QUALIFIER}(?:full|display)?names?`,
    'nom|nomcomplet|nombre|nombrecompleto|naam|nome|lastfirst|lastnamefirstname',
    `(?!user)${PERSON}s?`,
  ],
  givenName: [`${QUALIFIER}(?:first|given|fore|f)name|first|given|vorname|prenom|voornaam`, 'preferredfirstname'],
  surname: [`${QUALIFIER}(?:last|family|sur|l)name|last|nachname|nomdefamille|apellidos?|achternaam|cognome`],
  email: [
    `${QUALIFIER}e?mails?(?:1|address(?:es)?|addr|adresse|id|1value|1address)?`,
    'courriel|correo(?:electronico)?|adressee?mail|primarysmtpaddress',
    '(?:personal|home|preferred|other)email(?:address)?',
    'userprincipalname',
  ],
  unit: [
    `${PERSON}?(?:unit|apartment|apt|suite|flat|aptsuite|aptunit|unitapt|bldgunit)(?:number|no|num|name)?`,
    '(?:mailbox|box|campusbox|pmb|mailstop|mailcode)(?:number|no|num)?',
    '(?:room|office|desk|wohnung|zimmer|appartement|apartamento)(?:number|no|num|location)?',
  ],
  businessName: ['(?:business|company|organi[sz]ation1?|employer|firm)(?:name)?|firma|empresa|entreprise|societe'],
};

const HEADER_EXPRESSIONS = new Map(
  ROSTER_FIELDS.map(field => [field, HEADER_PATTERNS[field].map(pattern => new RegExp(`^(?:${pattern})$`))]),
);

/** Drops notes such as "[Required]" and "(optional)". */
function normalizeHeader(header: string): string {
  return splitWords(header.replace(/\[[^[\]]*\]|\([^()]*\)/g, '')).join('');
}

/** Returns the indexes of the columns whose header names `field`, the most certain first. */
export function findHeaderIndexes(headers: string[], field: RosterField): number[] {
  const normalizedHeaders = headers.map(normalizeHeader);
  return (HEADER_EXPRESSIONS.get(field) ?? []).flatMap(expression =>
    normalizedHeaders.flatMap((header, index) => (expression.test(header) ? [index] : [])),
  );
}

export function countKnownHeaders(cells: string[]): number {
  return ROSTER_FIELDS.filter(field => findHeaderIndexes(cells, field).length > 0).length;
}
