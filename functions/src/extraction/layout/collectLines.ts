import {percentile} from 'es-toolkit';
import {
  isCountryLine,
  isLocalityLine,
  isPhoneLine,
  isReferenceLine,
  isShippingData,
  isStreetLine,
  parseUsLocality,
} from '../patterns/addressLines';
import {findDesignatedUnit} from '../patterns/units';
import {isHeadingBetween, type MarkedLine} from './markedLines';
import {isAlignedAcrossGap, isNeighbor, MAX_SPACING_ABOVE_LOCALITY} from './paragraphs';
import {findAdjacentLine, getVerticalDistance, type TextLine} from './textLine';

const MAX_LINE_COUNT = 8;

export const endsAddress = ({text}: TextLine) => isLocalityLine(text) || isCountryLine(text);
const hasStreet = (lines: TextLine[]) => lines.some(({text}) => isStreetLine(text));
export const hasUnit = ({text}: TextLine) => findDesignatedUnit(text) !== null;

/** Tells whether a line is of a kind that follows the name in an address. */
function isBelowName({text}: TextLine): boolean {
  return isStreetLine(text) || isLocalityLine(text) || findDesignatedUnit(text)?.remainder === '';
}

/** A stray piece of a letter must not hide the line that lies beyond it. */
function removeSpecks(lines: MarkedLine[], reference: TextLine): MarkedLine[] {
  return lines.filter(line => line.height > reference.height / 2);
}

/** Tells whether the gap above `block` is clearly wider than those inside it, although the block already has a name. */
function isParagraphBreak(above: TextLine, block: TextLine[]): boolean {
  const [top] = block;
  if (!top || block.length < 3 || !hasStreet(block)) return false;
  if (isStreetLine(top.text) || hasUnit(top) || isPhoneLine(top.text)) return false;
  const distances = block.slice(1).map((line, index) => getVerticalDistance(block[index] ?? line, line));
  return getVerticalDistance(above, top) > 1.5 * percentile(distances, 50);
}

/** An address may have empty lines below its name and below its street, but not above its name. */
function isWithinReach(above: MarkedLine, block: TextLine[]): boolean {
  const [top] = block;
  if (!top) return false;
  if (block.length === 1 && endsAddress(top)) return isNeighbor(top, above, MAX_SPACING_ABOVE_LOCALITY);
  const lacksName = isStreetLine(top.text) || (!hasStreet(block) && isStreetLine(above.text));
  return isNeighbor(top, above) || (lacksName && !endsAddress(above) && isAlignedAcrossGap(top, above));
}

/** Directly above a street or a phone number, what looks like a locality is a name with a unit, unless it has a street. */
function endsPreviousAddress(above: TextLine, block: TextLine[], lines: TextLine[]): boolean {
  const previous = findAdjacentLine(above, lines, -1);
  if (previous && hasStreet(block) && isLocalityLine(above.text) && isStreetLine(previous.text)) return true;
  const expectsName = block.slice(0, 1).some(({text}) => isStreetLine(text) || isPhoneLine(text));
  return !expectsName && (parseUsLocality(above.text) !== null || (isLocalityLine(above.text) && hasStreet(block)));
}

/** A marker starts its address, except that "SHIP" and "TO:" stacked beside one may join any of its lines. */
function startsAddress(top: MarkedLine, above: MarkedLine): boolean {
  if (!top.marker || above.marker === top.marker) return false;
  return !isBelowName(top) || !isNeighbor(top, above) || endsAddress(above);
}

function isReferenceInAddress(above: TextLine, top: TextLine): boolean {
  return isReferenceLine(above.text) && isBelowName(top) && isNeighbor(top, above);
}

/** Returns `anchor` and the lines of its address above it. */
export function collectLinesAbove(anchor: MarkedLine, lines: MarkedLine[], markerLines: MarkedLine[]): MarkedLine[] {
  const block = [anchor];
  for (let top = anchor; block.length < MAX_LINE_COUNT;) {
    const above = findAdjacentLine(top, removeSpecks(lines, top), -1);
    if (!above || !isWithinReach(above, block)) break;
    if (startsAddress(top, above)) break;
    if (isShippingData(above.text) && !isReferenceInAddress(above, top)) break;
    if (isCountryLine(above.text) || isParagraphBreak(above, block)) break;
    if (endsPreviousAddress(above, block, lines)) break;
    if (markerLines.some(marker => isHeadingBetween(marker, above, top))) break;
    block.unshift(above);
    top = above;
  }
  return block;
}

function canFollowLocality(line: TextLine, locality: TextLine): boolean {
  // "2874 El Camino Real" reads like a European postcode and town, until a line with a postcode follows it.
  const isBelowStreet = /^\d/.test(locality.text) && /^\p{L}{3}.*\d{3}$/u.test(line.text) && !isPhoneLine(line.text);
  return isCountryLine(line.text) || hasUnit(line) || isBelowStreet;
}

/** Returns the lines of the address of `anchor` below it. */
export function collectLinesBelow(anchor: MarkedLine, lines: MarkedLine[]): MarkedLine[] {
  const block: MarkedLine[] = [];
  for (let bottom = anchor; block.length < MAX_LINE_COUNT / 2;) {
    const below = findAdjacentLine(bottom, removeSpecks(lines, bottom), 1);
    if (!below || !isNeighbor(bottom, below) || isShippingData(below.text)) break;
    if (below.marker && below.marker !== bottom.marker) break;
    if (endsAddress(bottom) && !canFollowLocality(below, bottom)) break;
    block.push(below);
    bottom = below;
  }
  return block;
}
