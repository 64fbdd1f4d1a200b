import type {LabelField, LabelFields} from '@postnook/domain/labels/labelFields';
import {parsePersonName} from '@postnook/domain/matching/personName';
import {splitWords} from '@postnook/domain/text/normalize';
import {maxBy} from 'es-toolkit';
import type {AddressBlock} from '../layout/addressBlocks';
import type {TextLine} from '../layout/textLine';
import {isCanadianLocality, isLocalityLine} from '../patterns/addressLines';
import {isKnownFullName, isKnownName, isUnspacedFullName} from '../patterns/lexicon';
import {isAmbiguousOrganisation, parseNameLine, repairPersonName, type NameLine} from '../patterns/names';
import {endsInBuildingWord, findBareUnit, findCivicUnit, findDesignatedUnit} from '../patterns/units';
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

function isPersonName({kind, name}: NameLine): boolean {
  return kind === 'person' && !NUMBER.test(name);
}

/** "Baker Hall" could be a building, unless the line lists it with another person. */
function couldBeBuilding({name, prefix, line}: ReadName): boolean {
  return prefix === null && endsInBuildingWord(name) && !/ and |&/i.test(line.text);
}

/** Many pairs of letters are somebody's name, so they count only when every word is a name, as in "Li Wu". */
function isFamiliarName(name: string): boolean {
  const words = splitWords(name).filter(word => word.length > 1);
  return words.some(word => word.length > 2 && isKnownName(word)) || (words.length > 1 && words.every(isKnownName));
}

function scorePerson(person: ReadName): number {
  const {name, prefix} = person;
  if (prefix === 'attention' || prefix === 'careOf') return PERSON_SCORES[prefix];
  if (prefix === 'title') return PERSON_SCORES.familiarName;
  const repairedName = repairPersonName(name);
  const wordCount = parsePersonName(repairedName).words.length;
  if (wordCount < 2 || wordCount > 4 || name.endsWith(':')) return PERSON_SCORES.other;
  return isFamiliarName(repairedName) && !couldBeBuilding(person) ? PERSON_SCORES.familiarName : PERSON_SCORES.fullName;
}

function startsWithFullName(name: string): boolean {
  return isKnownFullName(splitWords(name).slice(0, 2).join(' '));
}

/** Tells whether a name that was not chosen as the addressee could still be a person's. */
function couldBePerson({name, kind, prefix}: NameLine): boolean {
  if (prefix === 'title') return true;
  if (kind === 'organisation' && isAmbiguousOrganisation(name)) return true;
  // "Ana Ruiz Lumen Labs" is a person and a company with no separator.
  if (kind !== 'person') return splitWords(name).length >= 4 && startsWithFullName(name);
  if (NUMBER.test(name) || name.endsWith(':')) return startsWithFullName(name);
  const words = splitWords(repairPersonName(name));
  return words.length > 1 || words.some(word => isKnownName(word) || isUnspacedFullName(word));
}

/** Returns the highest confidence that `person` is the addressee. `names` are all names, in the label's order. */
function getMaxNameConfidence(person: ReadName, names: ReadName[]): number {
  const otherNames = names.filter(({name}) => name !== person.name);
  const earlierNames = otherNames.filter(other => names.indexOf(other) < names.indexOf(person));
  // The first person of an address is its addressee, unless "ATTN" names another.
  if (person.prefix !== 'attention' && earlierNames.some(couldBePerson)) return UNCERTAIN_ADDRESSEE_CONFIDENCE;

  const hasRival = otherNames.some(other => isPersonName(other) && scorePerson(other) === scorePerson(person));
  if (!hasRival) return 1;
  return couldBeBuilding(person) ? UNCERTAIN_ADDRESSEE_CONFIDENCE : DOUBTFUL_NAME_CONFIDENCE;
}

/** Returns the fields that describe the addressee in `block`. */
export function readAddresseeFields(block: AddressBlock): LabelFields {
  const parts = splitAddress(block.lines);
  const names = parts.nameLines.flatMap(readNames);
  const person = maxBy(names.filter(isPersonName), scorePerson);
  const business = names.find(({kind}) => kind === 'organisation');
  // A business alone matches its only recipient, but another line may name a person who was not recognised as one.
  const mayHidePerson = !person && names.some(other => other.name !== business?.name && other.kind !== 'department');
  const unit = findUnit(parts);

  return {
    recipientNameRaw: person && {
      value: repairPersonName(person.name),
      confidence: Math.min(person.line.confidence, getMaxNameConfidence(person, names)),
    },
    unitRaw: unit && {...unit, confidence: unit.confidence ** UNIT_CONFIDENCE_EXPONENT},
    businessNameRaw: business && {
      value: business.name,
      confidence: mayHidePerson ? UNCERTAIN_ADDRESSEE_CONFIDENCE : business.line.confidence,
    },
    destinationAddress: formatAddress(parts.postalLines),
  };
}
