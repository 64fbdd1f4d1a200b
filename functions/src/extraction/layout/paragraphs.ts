import {getAspectRatio} from '../image/strip';
import {getHeightRatio, getLineSpacing, isInSameColumn, isInSameRow, type TextLine} from './textLine';

/** Line spacings, in line heights. Some carriers leave the unused lines of an address empty. */
export const MAX_SPACING = 1.9;
export const MAX_SPACING_ABOVE_LOCALITY = 4.5;
const MAX_HEIGHT_RATIO = 1.7;
const MAX_SHORT_ASPECT_RATIO = 5;
/** In line heights. */
const MAX_SIDE_GAP = 6;

export function isNeighbor(line: TextLine, other: TextLine, maxSpacing = MAX_SPACING): boolean {
  return getLineSpacing(line, other) <= maxSpacing && getHeightRatio(line, other) <= MAX_HEIGHT_RATIO;
}

function isStacked(line: TextLine, other: TextLine, maxSpacing?: number): boolean {
  return isInSameColumn(line, other) && !isInSameRow(line, other) && isNeighbor(line, other, maxSpacing);
}

function isAttached(line: TextLine, paragraphLine: TextLine): boolean {
  if (line.groupIndex !== paragraphLine.groupIndex) return false;
  const isAligned = Math.abs(line.left - paragraphLine.left) < line.height;
  if (isAligned && isStacked(line, paragraphLine, MAX_SPACING_ABOVE_LOCALITY)) return true;
  const gap = Math.max(line.left - paragraphLine.right, paragraphLine.left - line.right) / paragraphLine.height;
  if (isInSameRow(line, paragraphLine) && gap < 1) return true;
  const isShort = line.strips.every(strip => getAspectRatio(strip) <= MAX_SHORT_ASPECT_RATIO);
  return isShort && gap < MAX_SIDE_GAP && isNeighbor(line, paragraphLine, 3);
}

/** Returns, by geometry alone, the lines that could be part of an address: paragraphs, and what stands next to them. */
export function selectParagraphLines(lines: TextLine[]): TextLine[] {
  const stackedLines = lines.filter(line => lines.some(other => isStacked(line, other)));
  return lines.filter(line => stackedLines.some(other => other === line || isAttached(line, other)));
}
