import {isKnownName} from '../patterns/lexicon';
import {parseMarker, type MarkerRole} from '../patterns/markers';
import {findAdjacentLine, getLineSpacing, getVerticalDistance, getWidth, type TextLine} from './textLine';

/** In line heights. */
const MAX_SPACING_BELOW_MARKER = 3;
const MAX_MARKER_GAP = 6;

/** A line from which the marker, if it began with one, has been taken. A line that was only a marker has no text. */
export interface MarkedLine extends TextLine {
  marker: MarkerRole | null;
}

export function separateMarker(line: TextLine): MarkedLine {
  const marker = parseMarker(line.text);
  if (!marker) return {...line, marker: null};
  const markerWidth = marker.remainder ? getWidth(line) * (1 - marker.remainder.length / line.text.length) : 0;
  return {...line, text: marker.remainder, left: line.left + markerWidth, marker: marker.role};
}

/** Takes off a "TO" or "SHIP" that lost its space or a letter, and shows only in that the line starts left of the rest. */
export function separateJoinedMarker(block: MarkedLine[]): MarkedLine[] {
  const [first, second, third] = block;
  if (!first || !second || !third || first.marker) return block;
  const protrusion = (third.left - first.left) / first.height;
  const isRestAligned = second.marker !== null || Math.abs(third.left - second.left) < 0.4 * first.height;
  const isProtruding = protrusion > 0.6 && protrusion < 4 && isRestAligned;
  const [firstWord = ''] = first.text.split(' ');
  const text = first.text.replace(/^(SHIP|[T1I7r][O0o]|T(?= \S+ \S))[ .]?(?=\p{Lu})/u, '');
  if (!isProtruding || text === first.text || (firstWord.length > 2 && isKnownName(firstWord))) return block;
  return [{...first, text, marker: 'recipient'}, ...block.slice(1)];
}

/** Tells whether `marker` stands above `line` as its heading, or to its left. */
export function isIntroducedBy(line: TextLine, marker: TextLine): boolean {
  if (line.groupIndex !== marker.groupIndex) return false;
  const height = Math.max(line.height, marker.height);
  const distance = getVerticalDistance(marker, line) / height;
  const isInReach = marker.left < line.left + 2 * height && line.left - marker.right < MAX_MARKER_GAP * height;
  const isBeside = marker.right < line.left + height;
  return isInReach && distance > (isBeside ? -1.5 : 0) && distance < MAX_SPACING_BELOW_MARKER;
}

/** Tells whether `marker` is the heading of `below`, and so ends the address that `above` belongs to. */
export function isHeadingBetween(marker: TextLine, above: TextLine, below: TextLine): boolean {
  const isBesideAbove = marker.right < above.left && getLineSpacing(above, marker) < 1;
  return (
    !isBesideAbove && findAdjacentLine(below, [marker, above], -1) === marker && getLineSpacing(above, marker) > 0.6
  );
}

export function findMarkerRole(block: MarkedLine[], markerLines: MarkedLine[]): MarkerRole | null {
  const [top] = block;
  const inlineRole = block.find(line => line.marker)?.marker;
  if (inlineRole || !top) return inlineRole ?? null;
  const [nearest] = markerLines
    .filter(marker => isIntroducedBy(top, marker))
    .sort((first, second) => getLineSpacing(first, top) - getLineSpacing(second, top));
  return nearest?.marker ?? null;
}
