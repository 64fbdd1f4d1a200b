import type {LabelEvidence, NameSpan} from '@postnook/domain/labels/nameSpan';
import {splitWords} from '@postnook/domain/text/normalize';
import {minBy, uniq, without} from 'es-toolkit';
import {distance} from 'fastest-levenshtein';
import type {TextBlock} from '../layout/addressBlocks';
import type {CaptionedLine} from '../layout/captionedLines';
import {isCountryLine, isPostalLine, isStreetLine, parseUsLocality} from '../patterns/addressLines';
import {CAPTION_EVIDENCE, splitAtCaptions, type CaptionRole} from '../patterns/captions';
import {findNamedCarrier} from '../patterns/carriers';
import {hasOrdinaryWords, isKnownFullName, isKnownName, startsWithGivenName} from '../patterns/lexicon';
import {
  classifyName,
  listNameParts,
  removeJoinedCaption,
  repairPersonName,
  splitAtCommonWords,
  splitNames,
} from '../patterns/names';
import {endsInBuildingWord, findBareUnit, findDesignatedUnit} from '../patterns/units';
import {splitAddress} from './addressParts';

/** A less likely reading of a line does not count as a mention. */
const MIN_ALTERNATIVE_LIKELIHOOD = 0.05;
const MAX_ALTERNATIVE_EDIT_COUNT = 3;
/** Below this, text outside an address is as often a box's print read upside down as a name. */
const MIN_NOTE_CONFIDENCE = 0.4;
const CAPITALISED_WORDS = /^(\p{Lu}\p{Ll}{2,}( |$))+$/u;

/** A span with only the evidence that its own block gives. */
type BlockSpan = Omit<NameSpan, 'blockIndex' | 'units'>;

interface LineName {
  text: string;
  role: CaptionRole | null;
  line: CaptionedLine;
}

function removeUnits(text: string): string {
  const match = findDesignatedUnit(text);
  return match ? removeUnits(match.remainder) : (findBareUnit(text, 'name')?.remainder ?? text);
}

/** Returns the names of `text`, a reading of `line`. A phrase is followed by the names within it. */
function listLineNames(line: CaptionedLine, lineText = line.text): LineName[] {
  return splitAtCaptions(lineText, line.nameRole).flatMap(({role, text}) =>
    splitNames(removeUnits(text))
      .flatMap(name => uniq([name, ...(classifyName(name) === 'phrase' ? splitAtCommonWords(name) : [])]))
      .map(name => ({text: classifyName(name) === 'person' ? repairPersonName(name) : name, role, line})),
  );
}

/** Returns what the line's other readings have in place of `name`. */
function listAlternatives({text, line}: LineName): string[] {
  const alternatives = line.alternatives
    .filter(({likelihood}) => likelihood >= MIN_ALTERNATIVE_LIKELIHOOD)
    .flatMap(reading => minBy(listLineNames(line, reading.text), other => distance(other.text, text))?.text ?? []);
  const closeAlternatives = alternatives.filter(other => distance(other, text) <= MAX_ALTERNATIVE_EDIT_COUNT);
  return without(uniq([...closeAlternatives, removeJoinedCaption(text)]), text);
}

/** Returns what `name` is taken for when the roster does not have it. `names` are all names of its block, in order. */
function getSpanKind(name: LineName, names: LineName[], isAddressed: boolean): NameSpan['kind'] {
  const {text, line, role} = name;
  const kind = classifyName(text);
  const laterNames = names.slice(names.indexOf(name) + 1);
  const precedesCareOf = laterNames.some(other => other.role === 'careOf');
  if (kind === 'organisation') return precedesCareOf && startsWithGivenName(text) ? 'person' : 'organisation';
  if (kind === 'phrase' || findNamedCarrier([name])) return 'other';

  const laterPeople = laterNames.filter(other => classifyName(other.text) === 'person' && other.text.includes(' '));
  const isBuilding = endsInBuildingWord(text) && !startsWithGivenName(text) && !precedesCareOf;
  if (isBuilding && laterPeople.length > 0) return 'organisation';
  const words = splitWords(text);
  if (words.length === 1) {
    // "Gift Banda" and "Imani Sales" are worded as phrases, but could be people.
    const isPhrase = classifyName(line.text) === 'phrase' && !isKnownFullName(line.text);
    const isWholeLine = !/\d/.test(removeUnits(line.text)) && !isPhrase;
    const isGivenName = startsWithGivenName(text) || precedesCareOf || line.text === `${text},`;
    const isName = isAddressed ? isWholeLine || isGivenName : isWholeLine && isGivenName;
    // Three letters are more often a company's or a depot's initials.
    return isName && text.length > (isKnownName(text) ? 2 : 3) ? 'person' : 'other';
  }
  if (isAddressed || (role && role !== 'for')) return 'person';

  // Outside an address, capitals above a name in mixed case are a shop's heading.
  const isHeading = !/\p{Ll}/u.test(text) && laterPeople.some(other => /\p{Ll}/u.test(other.text));
  const hasKnownName = !/^\d/.test(line.text) && words.some(word => word.length > 2 && isKnownName(word));
  const isNameShaped = line.text === text || hasKnownName || CAPITALISED_WORDS.test(text);
  return isNameShaped && /\p{L}{3}/u.test(text) && !isHeading && line.confidence >= MIN_NOTE_CONFIDENCE
    ? 'person'
    : 'other';
}

/** Returns the spans of `block`: each name, and each part of a longer one. */
export function listBlockSpans(block: TextBlock): BlockSpan[] {
  const {nameLines, postalLines} = splitAddress(block.lines);
  const isAddressed = block.addressPartCount > 0 || block.role !== null;
  const isPostal = ({line, role}: LineName) =>
    (!role || role === 'unknown') && block.addressPartCount > 0 && postalLines.includes(line);
  const isStreet = (name: LineName) => {
    const {text} = name.line;
    if (isPostal(name)) return isPostalLine(text) || /\d/.test(removeUnits(text));
    return !name.role && /^\d/.test(text) && isStreetLine(text);
  };
  // Only a US address is sure to have its town on the postcode's line, and no district above it.
  const lastPostalIndex = postalLines.findLastIndex(({text}) => isStreetLine(text) || parseUsLocality(text));
  const isPlace = (name: LineName) => {
    if (isPostal(name)) return postalLines.indexOf(name.line) > lastPostalIndex;
    // An estate, as in "Unit 4 Alder Park".
    const numberedText = name.line.text.replace(/^\D*/, '');
    return numberedText.includes(name.text) && isStreetLine(numberedText);
  };
  const names = [...nameLines, ...postalLines]
    .filter(({text}) => !isCountryLine(text))
    .flatMap(line => listLineNames(line));

  let followsPerson = false;
  return names.flatMap(name => {
    const {text, role, line} = name;
    const kind = isPostal(name) ? 'other' : getSpanKind(name, names, isAddressed);
    const evidence: LabelEvidence[] = [];
    if (role && role !== 'contact') evidence.push(CAPTION_EVIDENCE[role]);
    if (isStreet(name)) evidence.push('streetName');
    else if (isPlace(name)) evidence.push('placeName');
    if (followsPerson) evidence.push('laterName');
    followsPerson ||= kind === 'person' && !['careOf', 'signOff', 'sender', 'other'].includes(role ?? '');

    const {confidence} = line;
    const parts = classifyName(text) === 'phrase' ? [] : listNameParts(text, isAddressed);
    const isCaptioned = role !== null || (block.addressPartCount === 0 && block.role !== null);
    const wording: LabelEvidence[] =
      kind === 'person' && !isCaptioned && hasOrdinaryWords(text) ? ['ordinaryWords'] : [];
    return [
      {text, confidence, alternatives: listAlternatives(name), kind, evidence: [...evidence, ...wording]},
      ...parts.map(({text: partText, isContinued}): BlockSpan => {
        const partEvidence: LabelEvidence[] = isContinued ? [...evidence, 'partOfLongerName'] : evidence;
        return {text: partText, confidence, alternatives: [], kind: 'other', evidence: partEvidence};
      }),
    ];
  });
}
