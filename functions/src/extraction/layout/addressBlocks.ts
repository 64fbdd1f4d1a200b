import {
  isCountryLine,
  isLocalityLine,
  isPhoneLine,
  isPostalLine,
  isReferenceLine,
  isShippingData,
  isStreetLine,
  parseUsLocality,
  splitAddressLine,
} from '../patterns/addressLines';
import {splitAtCaptions, type BlockRole} from '../patterns/captions';
import {isKnownFullName} from '../patterns/lexicon';
import {findDesignatedUnit} from '../patterns/units';
import {attachCaptions, type CaptionedLine} from './captionedLines';
import {isAlignedAcrossGap, isNeighbor} from './paragraphs';
import {findAdjacentLine, getLineSpacing, type TextLine} from './textLine';

const MIN_LINE_CONFIDENCE = 0.15;
/** In line heights, for a name that differs from its street in size or indent. */
const MAX_SPACING_BELOW_NAME = 2.6;

/** An address, or any other paragraph. */
export interface TextBlock {
  /** From top to bottom. An address on one line is split into its parts. */
  lines: CaptionedLine[];
  role: BlockRole | null;
  /** From 0 to 2: whether the block has a street, and a locality. A single line is no address. */
  addressPartCount: number;
}

const getRole = (lines: CaptionedLine[]) => lines.find(line => line.blockRole)?.blockRole ?? null;
const hasStreet = (lines: TextLine[]) => lines.some(({text}) => isStreetLine(text));
const namesContact = ({nameRole, text}: CaptionedLine) =>
  ['attention', 'contact', 'name'].includes(nameRole ?? splitAtCaptions(text)[0]?.role ?? '');

/** Tells whether a line is of a kind that follows the name in an address. */
const isBelowName = ({text}: TextLine) => isPostalLine(text) || findDesignatedUnit(text)?.remainder === '';

/** Tells whether `lines` end an address. Near the top, what looks like a town may be a name with a number. */
function isComplete(lines: TextLine[]): boolean {
  const texts = lines.flatMap(({text}) => splitAddressLine(text));
  const lastTexts = texts.slice(texts.findLastIndex(isStreetLine) + 1);
  const isEnd = (text: string) => isLocalityLine(text) && (texts.indexOf(text) >= 2 || hasStreet(lines));
  return lastTexts.some(text => isEnd(text) || parseUsLocality(text) !== null || isCountryLine(text));
}

/** `next` is the line below `line`. */
function continuesBlock(block: CaptionedLine[], bottom: CaptionedLine, line: CaptionedLine, next?: TextLine): boolean {
  const isNear = isNeighbor(bottom, line);
  // A caption starts its block, except that "SHIP" and "TO:" stacked beside an address may join any of its lines.
  if (line.blockRole && line.blockRole !== getRole(block)) {
    return isNear && isBelowName(line) && !getRole(block) && !isComplete(block);
  }
  if (isComplete(block)) {
    const isPostal = hasStreet(block) ? findDesignatedUnit(line.text) && !hasStreet([line]) : isBelowName(line);
    return isNear && (Boolean(isPostal) || isCountryLine(line.text) || isPhoneLine(line.text) || namesContact(line));
  }
  // An address may have empty lines below its name and below its street.
  if (isNear || (isKnownFullName(bottom.text) && isAlignedAcrossGap(bottom, line))) return true;
  const isInRange = isAlignedAcrossGap(bottom, line) || getLineSpacing(bottom, line) <= MAX_SPACING_BELOW_NAME;
  const isTown = isStreetLine(bottom.text) && next !== undefined && isLocalityLine(next.text) && isNeighbor(line, next);
  return isInRange && (isBelowName(line) || isPhoneLine(line.text) || isTown);
}

/** Returns the address that has `paragraph` as its contact in a column to the right, as on DHL's labels. */
function findAddressBeside(paragraph: CaptionedLine[], paragraphs: CaptionedLine[][]): CaptionedLine[] | undefined {
  const [top] = paragraph;
  if (!top || !namesContact(top) || top.blockRole || paragraph.some(isBelowName)) return undefined;
  const isBeside = (line: TextLine) =>
    line.groupIndex === top.groupIndex && top.left > line.right && getLineSpacing(line, top) < 1;
  return paragraphs.find(other => other.some(isBeside) && isComplete(other));
}

function createBlock(blockLines: CaptionedLine[]): TextBlock {
  const lines = blockLines.flatMap(line => splitAddressLine(line.text).map(text => ({...line, text})));
  const addressParts = [isStreetLine, isLocalityLine].filter(isPart => lines.some(({text}) => isPart(text)));
  return {lines, role: getRole(lines), addressPartCount: lines.length > 1 ? addressParts.length : 0};
}

/** Puts each of `textLines`, but for the carrier's data, in the block of the line above it or in a new one. */
export function findTextBlocks(textLines: TextLine[]): TextBlock[] {
  const lines = attachCaptions(textLines.filter(line => line.confidence >= MIN_LINE_CONFIDENCE))
    .filter(({text}) => isReferenceLine(text) || !isShippingData(text))
    .sort((first, second) => first.y - second.y);
  const paragraphs: CaptionedLine[][] = [];
  for (const line of lines) {
    // A stray piece of a letter must not hide the line that lies beyond it.
    const above = findAdjacentLine(
      line,
      lines.filter(other => other.height > line.height / 2.5),
      -1,
    );
    const paragraph = above && paragraphs.find(other => other.includes(above));
    const next = findAdjacentLine(line, lines, 1);
    if (paragraph && continuesBlock(paragraph.slice(0, paragraph.indexOf(above) + 1), above, line, next)) {
      paragraph.push(line);
    } else {
      paragraphs.push([line]);
    }
  }
  const addresses = paragraphs.map(paragraph => findAddressBeside(paragraph, paragraphs));
  return paragraphs
    .filter((_paragraph, index) => !addresses[index])
    .map(paragraph =>
      createBlock(paragraph.concat(...paragraphs.filter((_other, index) => addresses[index] === paragraph))),
    );
}
