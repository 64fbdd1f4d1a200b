import {getAspectRatio} from '../image/strip';
import {
  findAdjacentLine,
  getHeightRatio,
  getLineSpacing,
  getVerticalDistance,
  isInSameRow,
  type TextLine,
} from './textLine';

/** Line spacings, in line heights. Some carriers leave the unused lines of an address empty. */
const MAX_SPACING = 1.9;
const MAX_SPACING_ABOVE_LOCALITY = 4.5;
const MAX_HEIGHT_RATIO = 1.7;
const MIN_LONG_ASPECT_RATIO = 3.5;
const MAX_SHORT_ASPECT_RATIO = 5;
/** In line heights. */
const MAX_SIDE_GAP = 4;

export function isNeighbor(line: TextLine, other: TextLine, maxSpacing = MAX_SPACING): boolean {
  return getLineSpacing(line, other) <= maxSpacing && getHeightRatio(line, other) <= MAX_HEIGHT_RATIO;
}

/** Tells whether two lines could be of one address with empty lines between them. */
export function isAlignedAcrossGap(line: TextLine, other: TextLine): boolean {
  return Math.abs(line.left - other.left) < line.height && isNeighbor(line, other, MAX_SPACING_ABOVE_LOCALITY);
}

function findParagraphNeighbors(line: TextLine, lines: TextLine[]): TextLine[] {
  return [findAdjacentLine(line, lines, -1), findAdjacentLine(line, lines, 1)]
    .filter(other => other !== undefined)
    .filter(other => isNeighbor(line, other) || isAlignedAcrossGap(line, other));
}

/** Tells whether `line` could be a piece of `paragraphLine`, or a marker or a unit beside it. */
function isAttached(line: TextLine, paragraphLine: TextLine): boolean {
  if (line.groupIndex !== paragraphLine.groupIndex) return false;
  const gap = Math.max(line.left - paragraphLine.right, paragraphLine.left - line.right) / paragraphLine.height;
  if (isInSameRow(line, paragraphLine) && gap < 1) return true;
  const isShort = line.strips.every(strip => getAspectRatio(strip) <= MAX_SHORT_ASPECT_RATIO);
  return isShort && gap < MAX_SIDE_GAP && isNeighbor(line, paragraphLine);
}

/** Returns, by geometry alone, the lines that could be part of an address: paragraphs of three lines or more. */
export function selectParagraphLines(lines: TextLine[]): TextLine[] {
  const paragraphLines = lines.flatMap(line => {
    const neighbors = findParagraphNeighbors(line, lines);
    const isInnerLine = neighbors.length === 2 && neighbors.some(other => isNeighbor(line, other));
    return isInnerLine ? [line, ...neighbors] : [];
  });
  return lines.filter(line => paragraphLines.some(other => other === line || isAttached(line, other)));
}

/** Returns the distance from each long line to the next. It measures small print better than the inflated heights do. */
export function listLinePitches(lines: TextLine[]): number[] {
  const longLines = lines.filter(line => line.strips.every(strip => getAspectRatio(strip) >= MIN_LONG_ASPECT_RATIO));
  return longLines.flatMap(line => {
    const below = findAdjacentLine(line, longLines, 1);
    return below ? getVerticalDistance(line, below) : [];
  });
}
