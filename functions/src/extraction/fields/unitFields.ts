import type {LabelField} from '@postnook/domain/labels/labelFields';
import {uniqBy} from 'es-toolkit';
import type {CaptionedLine} from '../layout/captionedLines';
import type {TextLine} from '../layout/textLine';
import {isCanadianLocality, isLocalityLine, isShippingData, isStreetLine} from '../patterns/addressLines';
import {classifyName} from '../patterns/names';
import {findBareUnit, findCivicUnit, findDesignatedUnit, type UnitMatch} from '../patterns/units';
import type {AddressParts} from './addressParts';

const MAX_UNIT_COUNT = 3;
const BARE_UNIT_CONFIDENCE = 0.9;
/** No lexicon confirms a unit, so it is wrong more often than the rest of an unsure line. */
const UNIT_CONFIDENCE_EXPONENT = 1.5;

function createField({unit}: UnitMatch, confidence: number): LabelField {
  return {value: unit, confidence: confidence ** UNIT_CONFIDENCE_EXPONENT};
}

function listDesignatedUnits(line: TextLine): LabelField[] {
  const match = findDesignatedUnit(line.text);
  return match ? [createField(match, line.confidence), ...listDesignatedUnits({...line, text: match.remainder})] : [];
}

function findUndesignatedUnit({nameLines, postalLines}: AddressParts): LabelField | undefined {
  const [street] = postalLines;
  const civicMatch = street && postalLines.some(({text}) => isCanadianLocality(text)) && findCivicUnit(street.text);
  if (civicMatch) return createField(civicMatch, street.confidence);
  // Until the street is known to have its own number, a bare number could be the house's.
  const hasHouseNumber =
    !postalLines.some(({text}) => isLocalityLine(text)) ||
    postalLines.some(({text}) => isStreetLine(text) && /\d/.test(text));
  const lines = hasHouseNumber ? [...nameLines, ...postalLines] : nameLines.slice(0, 1);
  // Below a street and a town, a number alone is a postcode.
  const isPostcode = (line: CaptionedLine) => postalLines.indexOf(line) >= 2 && /^\d+$/.test(line.text);
  for (const line of lines.filter(line => !isShippingData(line.text) && !isPostcode(line))) {
    const isNameLine = nameLines.includes(line);
    const match = (isNameLine || !isLocalityLine(line.text)) && findBareUnit(line.text, isNameLine ? 'name' : 'street');
    // "Ticket 4471" is no name with a unit.
    const isCaptioned = isNameLine && match && match.remainder && classifyName(match.remainder) === 'phrase';
    if (match && !isCaptioned) return createField(match, line.confidence * BARE_UNIT_CONFIDENCE);
  }
  return undefined;
}

/** Returns the units of an address. In "STE 200 PMB 12" the later one is the more specific, and comes first. */
export function listUnits(parts: AddressParts): LabelField[] {
  const lines = [...parts.nameLines, ...parts.postalLines];
  const units = lines.flatMap(listDesignatedUnits);
  if (units.length === 0) return [findUndesignatedUnit(parts) ?? []].flat();
  const isSuite = ({value}: LabelField) =>
    lines.some(({text}) => new RegExp(`(SUITE|STE)\\W*${value}\\b`, 'i').test(text));
  return uniqBy(units, ({value}) => value)
    .sort((first, second) => Number(isSuite(first)) - Number(isSuite(second)))
    .slice(0, MAX_UNIT_COUNT);
}
