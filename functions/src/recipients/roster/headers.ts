import {ROSTER_FIELDS, type RosterField} from '@postnook/domain/rosterImport/roster';
import {splitWords} from '@postnook/domain/text/normalize';

const PERSON =
  '(?:recipient|resident|tenant|student|member|employee|occupant|contact|person|customer|user|worker|staff|lessee|leaseholder)';
const QUALIFIER = `(?:${PERSON}|primary|legal|work|business|school|campus|university){0,2}`;

/** The spellings of each field's header, without spaces or accents, the most certain first. */
const HEADER_PATTERNS: Record<RosterField, string[]> = {
  name: [
    `(?!username|businessname|schoolname|campusname|universityname)${QUALIFIER}(?:full|display)?names?`,
    'nom|nomcomplet|nombre|nombrecompleto|naam|nome|lastfirst|lastnamefirstname',
    `(?!user)(?:primary)?${PERSON}s?`,
  ],
  givenName: [`${QUALIFIER}(?:first|given|fore|f)name|first|given|vorname|prenom|voornaam`, 'preferredfirstname'],
  surname: [`${QUALIFIER}(?:last|family|sur|l)name|last|nachname|nomdefamille|apellidos?|achternaam|cognome`],
  email: [
    `${QUALIFIER}e?mails?(?:1|address(?:es)?|addr|adresse|id|1value|1address)?`,
    'courriel|correo(?:electronico)?|adressee?mail|primarysmtpaddress',
    '(?:company|institution(?:al)?|college|office)email(?:address)?|email(?:work|primary)',
    '(?:personal|home|preferred|other)email(?:address)?',
    'userprincipalname',
  ],
  unit: [
    `${PERSON}?(?:unit|apartment|apt|suite|flat|aptsuite|aptunit|unitapt|bldgunit)(?:number|no|num|name|code)?`,
    '(?:mailbox|box|campusbox|pmb|mailstop|mailcode)(?:number|no|num)?',
    '(?:assigned|dorm)?(?:room|office|desk|wohnung|zimmer|appartement|apartamento)(?:number|no|num|location)?',
    'roomspace|bedspace|roombed|physicaldeliveryofficename|unitid',
  ],
  businessName: ['(?:business|company|organi[sz]ation1?|employer|firm)(?:name)?|firma|empresa|entreprise|societe'],
  building: [
    '(?:building|bldg|(?:residence|res)?hall|dorm(?:itory)?|tower|block|roomlocation)(?:name|number|no)?',
    'gebaude|haus|batiment|immeuble|edificio|buildingid|buildingcode',
    '(?:property|residence|community|site)(?:name)?',
  ],
  externalId: [
    '(?:student|employee|emp|empl|staff|worker|member|membership|resident|tenant|person|personnel|external)(?:id|code|number|no|num|idnumber)',
    '(?:campus|university|banner|sis|badge|card)(?:id|number|no)|idnumber|matrikelnummer|personalnummer|matricule',
    'id',
  ],
  preferredName: [
    `${PERSON}?(?:(?:preferred|pref|chosen|lived)(?:first|given|full)?name|(?:first)?namepreferred)`,
    'nickname|knownas|goesby|preferred|rufname',
  ],
  phone: [
    `${QUALIFIER}(?:mobile|cell)(?:phone)?(?:number|no)?|phone(?:mobile|cell)|handy|portable|movil`,
    `${QUALIFIER}(?:home)?(?:phone|telephone|tel)s?(?:numbers?|no|1|1value)?|contactnumber|telefon(?:nummer)?|telefono`,
  ],
  status: [
    `(?:${PERSON}|lease|tenancy|residency|occupancy|employment|enroll?ment|membership|housing|booking|entry|account)status`,
    'status|statut|estado',
    '(?:is|account)?(?:active|enabled|current|inactive|disabled|suspended|archived|terminated|movedout)',
  ],
};

const HEADER_EXPRESSIONS = new Map(
  ROSTER_FIELDS.map(field => [field, HEADER_PATTERNS[field].map(pattern => new RegExp(`^(?:${pattern})$`))]),
);

/** Drops notes such as "[Required]" and "(optional)", and reads "Student #" as "Student No". */
function normalizeHeader(header: string): string {
  return splitWords(header.replace(/\[[^[\]]*\]|\((?!preferred\))[^()]*\)/gi, '').replace(/#\s*$/, ' no')).join('');
}

/** Returns the indexes of the columns whose header names `field`, the most certain first. */
export function findHeaderIndexes(headers: string[], field: RosterField): number[] {
  const normalizedHeaders = headers.map(normalizeHeader);
  return (HEADER_EXPRESSIONS.get(field) ?? []).flatMap(expression =>
    normalizedHeaders.flatMap((header, index) => (expression.test(header) ? [index] : [])),
  );
}

/** Leaves out the status, whose headers, such as "Active", are also values. */
export function countKnownHeaders(cells: string[]): number {
  const headers = cells.map(normalizeHeader);
  return [...HEADER_EXPRESSIONS].filter(
    ([field, expressions]) =>
      field !== 'status' && expressions.some(expression => headers.some(header => expression.test(header))),
  ).length;
}
