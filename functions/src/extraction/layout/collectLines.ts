import {percentile} from 'es-toolkit';
import {
  isCountryLine,
  isLocalityLine,
  isPhoneLine,
  isReferenceLine,
  isShippingData,
  isStreetLine,
  parseUsLocality,
  splitAddressLine,
} from '../patterns/addressLines';
import {splitAtCaptions} from '../patterns/captions';
import {findDesignatedUnit} from '../patterns/units';
import type {CaptionedLine} from './captionedLines';
import {isAlignedAcrossGap, isNeighbor, MAX_SPACING_ABOVE_LOCALITY} from './paragraphs';
import {findAdjacentLine, getLineSpacing, getVerticalDistance, type TextLine} from './textLine';

const MAX_LINE_COUNT = 8;
/** In line heights, for a name in larger print than its street. */
const MAX_SPACING_BELOW_NAME = 1.9;

export const endsAddress = ({text}: TextLine) =>
  isLocalityLine(text) || isCountryLine(text) || splitAddressLine(text).some(isLocalityLine);
const hasStreet = (lines: TextLine[]) => lines.some(({text}) => isStreetLine(text));
export const hasUnit = ({text}: TextLine) => findDesignatedUnit(text) !== null;

/** Tells whether a line is of a kind that follows the name in an address. */
function isBelowName({text}: TextLine): boolean {
  if (splitAddressLine(text).length > 1) return /^\d/.test(text);
  return isStreetLine(text) || isLocalityLine(text) || findDesignatedUnit(text)?.remainder === '';
}

/** A stray piece of a letter must not hide the line that lies beyond it. */
function filterNoiseLines(lines: CaptionedLine[], reference: TextLine): CaptionedLine[] {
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
function isWithinMaxSpacing(above: TextLine, block: TextLine[]): boolean {
  const [top] = block;
  if (!top) return false;
  if (block.length === 1 && endsAddress(top) && isBelowName(top))
    return isNeighbor(top, above, MAX_SPACING_ABOVE_LOCALITY);
  const lacksName = isBelowName(top) || isPhoneLine(top.text) || (!hasStreet(block) && isStreetLine(above.text));
  const isNear = isAlignedAcrossGap(top, above) || getLineSpacing(top, above) <= MAX_SPACING_BELOW_NAME;
  return isNeighbor(top, above) || (lacksName && !endsAddress(above) && isNear);
}

/** Directly above a street or a phone number, what looks like a locality is a name with a unit, unless it has a street. */
function endsPreviousAddress(above: TextLine, block: TextLine[], lines: TextLine[]): boolean {
  if (!block.some(isBelowName)) return endsAddress(above) && !block.some(({text}) => isCountryLine(text));
  if (endsAddress(above) && splitAddressLine(above.text).length > 1) return true;
  const previous = findAdjacentLine(above, lines, -1);
  if (previous && hasStreet(block) && isLocalityLine(above.text) && isStreetLine(previous.text)) return true;
  const expectsName = block.slice(0, 1).some(({text}) => isStreetLine(text) || isPhoneLine(text));
  return !expectsName && (parseUsLocality(above.text) !== null || (isLocalityLine(above.text) && hasStreet(block)));
}

/** A caption starts its block, except that "SHIP" and "TO:" stacked beside an address may join any of its lines. */
function startsBlock(top: CaptionedLine, above: CaptionedLine): boolean {
  if (!top.blockRole) return false;
  if (above.blockRole) return above.blockRole !== top.blockRole;
  return !isBelowName(top) || !isNeighbor(top, above) || endsAddress(above);
}

function isReferenceInAddress(above: TextLine, top: TextLine): boolean {
  return isReferenceLine(above.text) && isBelowName(top) && isNeighbor(top, above);
}

/** Returns `anchor` and the lines of its block above it. */
export function collectLinesAbove(anchor: CaptionedLine, lines: CaptionedLine[]): CaptionedLine[] {
  const block = [anchor];
  for (let top = anchor; block.length < MAX_LINE_COUNT;) {
    const above = findAdjacentLine(top, filterNoiseLines(lines, top), -1);
    if (!above || !isWithinMaxSpacing(above, block) || startsBlock(top, above)) break;
    if (isShippingData(above.text) && !isReferenceInAddress(above, top)) break;
    if (isCountryLine(above.text) || isParagraphBreak(above, block)) break;
    if (endsPreviousAddress(above, block, lines)) break;
    block.unshift(above);
    top = above;
  }
  return block;
}

function namesContact({nameRole, text}: CaptionedLine): boolean {
  const role = nameRole ?? splitAtCaptions(text)[0]?.role;
  return role === 'attention' || role === 'contact' || role === 'name';
}

function canFollowLocality(line: CaptionedLine, locality: TextLine): boolean {
  // "2874 El Camino Real" reads like a European postcode and town, until a line with a postcode follows it.
  const isBelowStreet = /^\d/.test(locality.text) && /^\p{L}{3}.*\d{3}$/u.test(line.text) && !isPhoneLine(line.text);
  return isCountryLine(line.text) || isPhoneLine(line.text) || hasUnit(line) || isBelowStreet || namesContact(line);
}

/** Returns the lines of the block of `anchor` below it. */
export function collectLinesBelow(anchor: CaptionedLine, lines: CaptionedLine[]): CaptionedLine[] {
  const block = [anchor];
  for (let bottom = anchor; block.length <= MAX_LINE_COUNT / 2;) {
    const below = findAdjacentLine(bottom, filterNoiseLines(lines, bottom), 1);
    if (!below || !isNeighbor(bottom, below) || isShippingData(below.text)) break;
    if (below.blockRole && below.blockRole !== bottom.blockRole) break;
    const locality = block.findLast(endsAddress);
    if (locality && !canFollowLocality(below, locality)) break;
    block.push(below);
    bottom = below;
  }
  return block.slice(1);
}

/** Returns the lines that name a contact in a column to the right of the address `block`, as on DHL's labels. */
export function collectContactsBeside(block: CaptionedLine[], lines: CaptionedLine[]): CaptionedLine[] {
  const isBeside = (line: TextLine) =>
    block.some(
      other => other.groupIndex === line.groupIndex && line.left > other.right && getLineSpacing(other, line) < 1,
    );
  // A contact with a postal line below it heads an address of its own.
  const headsAddress = (line: TextLine) => [findAdjacentLine(line, lines, 1) ?? []].flat().some(isBelowName);
  return lines.filter(
    line => !block.includes(line) && !line.blockRole && isBeside(line) && namesContact(line) && !headsAddress(line),
  );
}
