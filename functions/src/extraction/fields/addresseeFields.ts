import type {LabelField, LabelFields} from '@postnook/domain/labels/labelFields';
import {splitWords} from '@postnook/domain/text/normalize';
import type {AddressBlock} from '../layout/addressBlocks';
import type {TextLine} from '../layout/textLine';
import {findBest} from '../statistics';
import {isCanadianLocality, isLocalityLine} from '../wording/addressLines';
import {isKnownName} from '../wording/lexicon';
import {parseNameLine, repairPersonName, type NameLine} from '../wording/names';
import {endsInBuildingWord, findBareUnit, findCivicUnit, findDesignatedUnit} from '../wording/units';
import {formatAddress, splitAddress, type AddressParts} from './addressParts';

/** An addressee's line is preferred in this order; lines of equal score keep their order on the label. */
const PERSON_SCORES = {attention: 5, familiarName: 4, fullName: 3, careOf: 2, other: 1};
/** A digit or two in a name are misread letters; more in a row are a reference. */
const NUMBER = /\d{3}/;
/** A student or order number after a name of two or more words. */
const TRAILING_REFERENCE = /(?<=\p{L} \p{L}{3,})[ ,(#-]+[A-Z]{0,2}\d{6,}\)?$/u;
const BARE_UNIT_CONFIDENCE = 0.9;
/** No lexicon confirms a unit, so it is wrong more often than the rest of an unsure line. */
const UNIT_CONFIDENCE_EXPONENT = 1.5;
const DOUBTFUL_NAME_CONFIDENCE = 0.65;
/** Low enough that the matcher only suggests, and never matches automatically. */
export const UNCERTAIN_ADDRESSEE_CONFIDENCE = 0.2;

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
  const text = (unitMatch?.remainder ?? line.text).replace(TRAILING_REFERENCE, '');
  return parseNameLine(text).map(name => ({...name, line}));
}

function scorePerson({name, prefix}: NameLine): number {
  if (prefix === 'attention' || prefix === 'careOf') return PERSON_SCORES[prefix];
  if (prefix === 'title') return PERSON_SCORES.familiarName;
  const words = splitWords(repairPersonName(name));
  if (words.length < 2 || words.length > 4 || name.endsWith(':')) return PERSON_SCORES.other;
  const isFamiliar = words.some(word => word.length > 2 && isKnownName(word)) && !endsInBuildingWord(name);
  return isFamiliar ? PERSON_SCORES.familiarName : PERSON_SCORES.fullName;
}

/** Returns the fields that describe the addressee in `block`. */
export function readAddresseeFields(block: AddressBlock): LabelFields {
  const parts = splitAddress(block.lines);
  const names = parts.nameLines.flatMap(readNames);
  const people = names.filter(({kind, name}) => kind === 'person' && !NUMBER.test(name));
  const person = findBest(people, scorePerson);
  const business = names.find(({kind}) => kind === 'organisation');
  // A business alone matches its only recipient, but another line may name a person who was not recognised as one.
  const mayHidePerson = !person && names.some(other => other.name !== business?.name && other.kind !== 'department');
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
    businessNameRaw: business && {
      value: business.name,
      confidence: mayHidePerson ? UNCERTAIN_ADDRESSEE_CONFIDENCE : business.line.confidence,
    },
    destinationAddress: formatAddress(parts.postalLines),
  };
}
