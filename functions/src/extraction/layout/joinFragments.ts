import {isDetachedAddressPart} from '../wording/addressLines';
import {parseMarker} from '../wording/markers';
import {getHeightRatio, getWidth, isInSameRow, type TextLine} from './textLine';

/** In line heights. */
const MAX_WORD_GAP = 0.8;
const MAX_ADDRESS_PART_GAP = 4;
const MAX_HEIGHT_RATIO = 1.5;

function isContinuation(line: TextLine, fragment: TextLine): boolean {
  if (!isInSameRow(line, fragment) || getHeightRatio(line, fragment) > MAX_HEIGHT_RATIO) return false;
  if (parseMarker(line.text)?.remainder === '' || parseMarker(fragment.text)) return false;
  const gap = (fragment.left - line.right) / Math.max(line.height, fragment.height);
  return gap > -1.5 && gap < (isDetachedAddressPart(fragment.text) ? MAX_ADDRESS_PART_GAP : MAX_WORD_GAP);
}

function appendFragment(line: TextLine, fragment: TextLine): TextLine {
  const fragmentWeight = getWidth(fragment) / (getWidth(line) + getWidth(fragment));
  const interpolate = (start: number, end: number) => start + (end - start) * fragmentWeight;
  return {
    ...line,
    text: `${line.text} ${fragment.text}`,
    confidence: Math.min(line.confidence, fragment.confidence),
    right: fragment.right,
    y: interpolate(line.y, fragment.y),
    height: interpolate(line.height, fragment.height),
    slope: interpolate(line.slope, fragment.slope),
    strips: [...line.strips, ...fragment.strips],
  };
}

/** Joins the pieces that the detector makes of a line with wide spaces. */
export function joinFragments(fragments: TextLine[]): TextLine[] {
  const lines: TextLine[] = [];
  for (const fragment of fragments.toSorted((first, second) => first.left - second.left)) {
    const line = lines.find(candidate => isContinuation(candidate, fragment));
    if (line) lines[lines.indexOf(line)] = appendFragment(line, fragment);
    else lines.push(fragment);
  }
  return lines;
}
