import {splitWords} from '@postnook/domain/text/normalize';
import {isLocalityLine, isShippingData, isStreetLine} from '../patterns/addressLines';
import {isKnownFullName} from '../patterns/lexicon';
import type {MarkerRole} from '../patterns/markers';
import {findBareUnit} from '../patterns/units';
import {collectLinesAbove, collectLinesBelow, endsAddress, hasUnit} from './collectLines';
import {findMarkerRole, isIntroducedBy, separateJoinedMarker, separateMarker, type MarkedLine} from './markedLines';
import {findAdjacentLine, getLineSpacing, type TextLine} from './textLine';

const MAX_NAME_TAG_LINE_COUNT = 2;
const MIN_LINE_CONFIDENCE = 0.15;

export interface AddressBlock {
  /** From top to bottom, without markers. */
  lines: TextLine[];
  marker: MarkerRole | null;
}

/** A parcel that is delivered by hand may carry only a name, such as "Ana Ruiz" or "A. Ruiz 4B". */
function isNameTag(text: string): boolean {
  const unitMatch = findBareUnit(text, 'name');
  if (!unitMatch) return isKnownFullName(text);
  const wordCount = splitWords(unitMatch.remainder).length;
  return wordCount >= 2 && wordCount <= 3 && !/\d/.test(unitMatch.remainder);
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
      const blockLines = separateJoinedMarker(lines);
      blocks.push({lines: blockLines, marker: findMarkerRole(blockLines, markerLines)});
      freeLines = freeLines.filter(line => !lines.includes(line));
      markerLines = markerLines.filter(line => !lines.slice(0, 1).some(top => isIntroducedBy(top, line)));
    }
  }
  return blocks;
}
