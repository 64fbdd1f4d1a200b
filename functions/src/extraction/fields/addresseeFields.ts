import type {LabelField, LabelFields} from '@postnook/domain/labels/labelFields';
import {splitWords} from '@postnook/domain/text/normalize';
import type {AddressBlock} from '../layout/addressBlocks';
import type {TextLine} from '../layout/textLine';
import {findBest} from '../statistics';
import {isCanadianLocality, isLocalityLine} from '../wording/addressLines';
import {isKnownName} from '../wording/lexicon';
import {parseNameLine, repairPersonName, type NameLine} from '../wording/names';
import {findBareUnit, findCivicUnit, findDesignatedUnit} from '../wording/units';
import {formatAddress, splitAddress, type AddressParts} from './addressParts';

const PREFIX_SCORES = {attention: 3, title: 2, careOf: 0};
/** A digit or two in a name are misread letters; more in a row are a reference. */
const NUMBER = /\d{3}/;
const BARE_UNIT_CONFIDENCE = 0.9;
/** No lexicon confirms a unit, so it is wrong more often than the rest of an unsure line. */
const UNIT_CONFIDENCE_EXPONENT = 1.5;
const DOUBTFUL_NAME_CONFIDENCE = 0.65;

type ReadName = NameLine & {line: TextLine};

function findUnit({nameLines, postalLines}: AddressParts): LabelField | undefined {
  for (const line of [...nameLines, ...postalLines]) {
    const match = findDesignatedUnit(line.text);
    if (match) return {value: match.unit, confidence: line.confidence};
  }
  const [street] = postalLines;
  const civicMatch = street && postalLines.some(({text}) => isCanadianLocality(text)) && findCivicUnit(street.text);
  if (civicMatch) return {value: civicMatch.unit, confidence: street.confidence};
  for (const line of [...nameLines, ...postalLines.filter(({text}) => !isLocalityLine(text))]) {
    const match = findBareUnit(line.text, nameLines.includes(line) ? 'name' : 'street');
    if (match) return {value: match.unit, confidence: line.confidence * BARE_UNIT_CONFIDENCE};
  }
  return undefined;
}

function readNames(line: TextLine): ReadName[] {
  const unitMatch = findDesignatedUnit(line.text) ?? findBareUnit(line.text, 'name');
  return parseNameLine(unitMatch?.remainder ?? line.text).map(name => ({...name, line}));
}

/** Among several lines that could be a person, the one marked as such wins, then a full and known name, then the first. */
function scorePerson({name, prefix}: NameLine): number {
  const words = splitWords(repairPersonName(name));
  const isFullName = words.length >= 2 && words.length <= 4;
  const isKnown = words.every(word => word.length === 1 || isKnownName(word));
  return (prefix ? PREFIX_SCORES[prefix] : 0) + (isFullName ? 0.5 : 0) + (isKnown ? 0.25 : 0);
}

/** Returns the fields that describe the addressee in `block`. */
export function readAddresseeFields(block: AddressBlock): LabelFields {
  const parts = splitAddress(block.lines);
  const names = parts.nameLines.flatMap(readNames);
  const people = names.filter(({kind, name}) => kind === 'person' && !NUMBER.test(name));
  const person = findBest(people, scorePerson);
  const business = names.find(({kind}) => kind === 'organisation');
  const unit = findUnit(parts);
  const hasRival = people.some(
    other => person && other.name !== person.name && scorePerson(other) === scorePerson(person),
  );

  return {
    recipientNameRaw: person && {
      value: repairPersonName(person.name),
      confidence: Math.min(person.line.confidence, hasRival ? DOUBTFUL_NAME_CONFIDENCE : 1),
    },
    unitRaw: unit && {...unit, confidence: unit.confidence ** UNIT_CONFIDENCE_EXPONENT},
    businessNameRaw: business && {value: business.name, confidence: business.line.confidence},
    destinationAddress: formatAddress(parts.postalLines),
  };
}
