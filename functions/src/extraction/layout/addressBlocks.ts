import {splitWords} from '@postnook/domain/text/normalize';
import {computeQuantile} from '../statistics';
import {
  isCountryLine,
  isLocalityLine,
  isPhoneLine,
  isShippingData,
  isStreetLine,
  parseUsLocality,
} from '../wording/addressLines';
import {isKnownName} from '../wording/lexicon';
import {parseMarker, type MarkerRole} from '../wording/markers';
import {findBareUnit, findDesignatedUnit} from '../wording/units';
import {isAlignedAcrossGap, isNeighbor, MAX_SPACING_ABOVE_LOCALITY} from './paragraphs';
import {findAdjacentLine, getLineSpacing, getVerticalDistance, getWidth, type TextLine} from './textLine';

/** In line heights. */
const MAX_SPACING_BELOW_MARKER = 3;
const MAX_MARKER_GAP = 6;
const MAX_LINE_COUNT = 8;
const MAX_NAME_TAG_LINE_COUNT = 2;
const MIN_LINE_CONFIDENCE = 0.15;

export interface AddressBlock {
  /** From top to bottom, without markers. */
  lines: TextLine[];
  marker: MarkerRole | null;
}

/** A line from which the marker, if it began with one, has been taken. A line that was only a marker has no text. */
interface MarkedLine extends TextLine {
  marker: MarkerRole | null;
}

function separateMarker(line: TextLine): MarkedLine {
  const marker = parseMarker(line.text);
  if (!marker) return {...line, marker: null};
  const markerWidth = marker.remainder ? getWidth(line) * (1 - marker.remainder.length / line.text.length) : 0;
  return {...line, text: marker.remainder, left: line.left + markerWidth, marker: marker.role};
}

const endsAddress = ({text}: TextLine) => isLocalityLine(text) || isCountryLine(text);
const hasStreet = (lines: TextLine[]) => lines.some(({text}) => isStreetLine(text));
const hasUnit = ({text}: TextLine) => findDesignatedUnit(text) !== null;

/** Tells whether the gap above `block` is clearly wider than those inside it, although the block already has a name. */
function isParagraphBreak(above: TextLine, block: TextLine[]): boolean {
  const [top] = block;
  if (!top || !hasStreet(block) || block.length < 3 || isStreetLine(top.text) || hasUnit(top) || isPhoneLine(top.text))
    return false;
  const distances = block.slice(1).map((line, index) => getVerticalDistance(block[index] ?? line, line));
  return getVerticalDistance(above, top) > 1.5 * computeQuantile(distances, 0.5);
}

/** An address may have empty lines below its name and below its street, but not above its name. */
function isWithinReach(above: MarkedLine, block: TextLine[]): boolean {
  const [top] = block;
  if (!top) return false;
  if (block.length === 1 && endsAddress(top)) return isNeighbor(top, above, MAX_SPACING_ABOVE_LOCALITY);
  const lacksName = isStreetLine(top.text) || (!hasStreet(block) && isStreetLine(above.text));
  return isNeighbor(top, above) || (lacksName && !endsAddress(above) && isAlignedAcrossGap(top, above));
}

/** Directly above a street or a phone number, what looks like a locality is a name with a unit. */
function endsPreviousAddress(above: TextLine, block: TextLine[]): boolean {
  const isBelowName = block.slice(0, 1).some(({text}) => isStreetLine(text) || isPhoneLine(text));
  return !isBelowName && (parseUsLocality(above.text) !== null || (isLocalityLine(above.text) && hasStreet(block)));
}

/** A small raised "TO" loses its space or a letter, and shows only in that the first line starts left of the rest. */
function separateRaisedMarker(block: MarkedLine[]): MarkedLine[] {
  const [first, second, third] = block;
  if (!first || !second || !third || first.marker) return block;
  const protrusion = (second.left - first.left) / first.height;
  const isProtruding = protrusion > 0.6 && protrusion < 2.5 && Math.abs(third.left - second.left) < 0.4 * first.height;
  const [firstWord = ''] = first.text.split(' ');
  const text = first.text.replace(/^([T1I7r][O0o]|T(?= \S+ \S))[ .]?(?=\p{Lu})/u, '');
  if (!isProtruding || text === first.text || (firstWord.length > 2 && isKnownName(firstWord))) return block;
  return [{...first, text, marker: 'recipient'}, ...block.slice(1)];
}

/** Returns `anchor` and the lines of its address above it. */
function collectLinesAbove(anchor: MarkedLine, lines: MarkedLine[], markerLines: MarkedLine[]): MarkedLine[] {
  const block = [anchor];
  for (let top = anchor; block.length < MAX_LINE_COUNT;) {
    const above = findAdjacentLine(top, lines, -1);
    if (!above || !isWithinReach(above, block)) break;
    // "SHIP" and "TO:" stacked beside an address mark its first two lines.
    if (top.marker && above.marker !== top.marker) break;
    if (isShippingData(above.text) || isCountryLine(above.text) || isParagraphBreak(above, block)) break;
    if (endsPreviousAddress(above, block)) break;
    if (markerLines.some(marker => isHeadingBetween(marker, above, top))) break;
    block.unshift(above);
    top = above;
  }
  return block;
}

function isHeadingBetween(marker: TextLine, above: TextLine, below: TextLine): boolean {
  return findAdjacentLine(below, [marker, above], -1) === marker && getLineSpacing(above, marker) > 0.6;
}

function canFollowLocality(line: TextLine, locality: TextLine): boolean {
  // "2874 El Camino Real" reads like a European postcode and town, until a line with a postcode follows it.
  const isBelowStreet = /^\d/.test(locality.text) && /^\p{L}{3}.*\d{3}$/u.test(line.text) && !isPhoneLine(line.text);
  return isCountryLine(line.text) || hasUnit(line) || isBelowStreet;
}

/** Returns the lines of the address of `anchor` below it. */
function collectLinesBelow(anchor: MarkedLine, lines: MarkedLine[]): MarkedLine[] {
  const block: MarkedLine[] = [];
  for (let bottom = anchor; block.length < MAX_LINE_COUNT / 2;) {
    const below = findAdjacentLine(bottom, lines, 1);
    if (!below || !isNeighbor(bottom, below) || isShippingData(below.text)) break;
    if (below.marker && below.marker !== bottom.marker) break;
    if (endsAddress(bottom) && !canFollowLocality(below, bottom)) break;
    block.push(below);
    bottom = below;
  }
  return block;
}

/** Tells whether `marker` stands above `line` as its heading, or to its left. */
function isIntroducedBy(line: TextLine, marker: TextLine): boolean {
  if (line.groupIndex !== marker.groupIndex) return false;
  const height = Math.max(line.height, marker.height);
  const distance = getVerticalDistance(marker, line) / height;
  const isInReach = marker.left < line.left + 2 * height && line.left - marker.right < MAX_MARKER_GAP * height;
  const isBeside = marker.right < line.left + height;
  return isInReach && distance > (isBeside ? -1.5 : 0) && distance < MAX_SPACING_BELOW_MARKER;
}

function findMarkerRole(block: MarkedLine[], markerLines: MarkedLine[]): MarkerRole | null {
  const [top] = block;
  const inlineRole = block.find(line => line.marker)?.marker;
  if (inlineRole || !top) return inlineRole ?? null;
  const [nearest] = markerLines
    .filter(marker => isIntroducedBy(top, marker))
    .sort((first, second) => getLineSpacing(first, top) - getLineSpacing(second, top));
  return nearest?.marker ?? null;
}

/** A parcel that is delivered by hand may carry only a name, such as "Ana Ruiz" or "A. Ruiz 4B". */
function isNameTag(text: string): boolean {
  const unitMatch = findBareUnit(text, 'name');
  const words = splitWords(unitMatch?.remainder ?? text);
  const countsAsName = (word: string) => (unitMatch ? !/\d/.test(word) : word.length > 2 && isKnownName(word));
  return words.length >= 2 && words.length <= 3 && words.every(countsAsName);
}

/** Finds the addresses among `textLines`, by growing each from its most recognisable line. */
export function findAddressBlocks(textLines: TextLine[]): AddressBlock[] {
  const markedLines = textLines.filter(line => line.confidence >= MIN_LINE_CONFIDENCE).map(separateMarker);
  let markerLines = markedLines.filter(line => line.marker && !line.text);
  let freeLines = markedLines.filter(line => line.text).sort((first, second) => second.y - first.y);

  const wordedLineCount = freeLines.filter(({text}) => /\p{L}{3}/u.test(text) && !isShippingData(text)).length;

  const anchorTests: ((line: MarkedLine) => boolean)[] = [
    line => isLocalityLine(line.text),
    line => isStreetLine(line.text),
    line => hasUnit(line),
    line => line.marker !== null,
    line => markerLines.some(marker => findAdjacentLine(marker, freeLines, 1) === line && isIntroducedBy(line, marker)),
    line => markerLines.some(marker => getLineSpacing(marker, line) < 0.5 && isIntroducedBy(line, marker)),
    line => wordedLineCount <= MAX_NAME_TAG_LINE_COUNT && isNameTag(line.text),
  ];

  const blocks: AddressBlock[] = [];
  for (const isAnchor of anchorTests) {
    for (const anchor of freeLines) {
      if (!freeLines.includes(anchor) || isShippingData(anchor.text) || !isAnchor(anchor)) continue;
      const lines = [...collectLinesAbove(anchor, freeLines, markerLines), ...collectLinesBelow(anchor, freeLines)];
      if (lines.length === 1 && endsAddress(anchor)) continue;
      const blockLines = separateRaisedMarker(lines);
      blocks.push({lines: blockLines, marker: findMarkerRole(blockLines, markerLines)});
      freeLines = freeLines.filter(line => !lines.includes(line));
      markerLines = markerLines.filter(line => !lines.slice(0, 1).some(top => isIntroducedBy(top, line)));
    }
  }
  return blocks;
}
