import {parseUsLocality} from '../patterns/addressLines';
import {splitAtCaptions} from '../patterns/captions';
import {isNeighbor} from './paragraphs';
import {findAdjacentLine, getHeightRatio, getWidth, isInSameRow, type TextLine} from './textLine';

/** In line heights. */
const MAX_WORD_GAP = 0.8;
const MAX_HEIGHT_RATIO = 1.5;

function isContinuation(line: TextLine, fragment: TextLine): boolean {
  if (!isInSameRow(line, fragment) || getHeightRatio(line, fragment) > MAX_HEIGHT_RATIO) return false;
  const isHeading = splitAtCaptions(line.text).every(({text}) => !text);
  if (isHeading || splitAtCaptions(fragment.text)[0]?.role) return false;
  const gap = (fragment.left - line.right) / Math.max(line.height, fragment.height);
  return gap > -1.5 && gap < MAX_WORD_GAP;
}

function appendFragment(line: TextLine, fragment: TextLine): TextLine {
  const fragmentWeight = getWidth(fragment) / (getWidth(line) + getWidth(fragment));
  const interpolate = (start: number, end: number) => start + (end - start) * fragmentWeight;
  return {
    ...line,
    text: `${line.text} ${fragment.text}`,
    confidence: Math.min(line.confidence, fragment.confidence),
    alternatives: [
      ...line.alternatives.map(alternative => ({...alternative, text: `${alternative.text} ${fragment.text}`})),
      ...fragment.alternatives.map(alternative => ({...alternative, text: `${line.text} ${alternative.text}`})),
    ],
    right: fragment.right,
    y: interpolate(line.y, fragment.y),
    height: interpolate(line.height, fragment.height),
    slope: interpolate(line.slope, fragment.slope),
    strips: [...line.strips, ...fragment.strips],
  };
}

/** Moves a ZIP code that stands on a line of its own to the town and state above it. */
function joinWrappedZipCodes(lines: TextLine[]): TextLine[] {
  let joinedLines = lines;
  for (const zipLine of lines.filter(({text}) => /^\d{5}(-\d{4})?$/.test(text))) {
    const town = findAdjacentLine(zipLine, lines, -1);
    const text = `${town?.text} ${zipLine.text}`;
    if (!town || !isNeighbor(town, zipLine) || !/\b[A-Z]{2}[.,]?$/i.test(town.text) || !parseUsLocality(text)) continue;
    const locality = {...town, text, confidence: Math.min(town.confidence, zipLine.confidence)};
    joinedLines = [...joinedLines.filter(line => line !== town && line !== zipLine), locality];
  }
  return joinedLines;
}

/** Joins the pieces that the detector makes of a line with wide spaces, or that a writer wrapped. */
export function joinFragments(fragments: TextLine[]): TextLine[] {
  const lines: TextLine[] = [];
  for (const fragment of fragments.toSorted((first, second) => first.left - second.left)) {
    const line = lines.find(candidate => isContinuation(candidate, fragment));
    if (line) lines[lines.indexOf(line)] = appendFragment(line, fragment);
    else lines.push(fragment);
  }
  return joinWrappedZipCodes(lines);
}
