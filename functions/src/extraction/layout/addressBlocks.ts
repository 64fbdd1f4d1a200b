import {isLocalityLine, isShippingData, isStreetLine, splitAddressLine} from '../patterns/addressLines';
import type {BlockRole} from '../patterns/captions';
import {attachCaptions, removeJoinedCaption, type CaptionedLine} from './captionedLines';
import {collectContactsBeside, collectLinesAbove, collectLinesBelow, endsAddress, hasUnit} from './collectLines';
import type {TextLine} from './textLine';

const MIN_LINE_CONFIDENCE = 0.15;

/** An address, or any other paragraph. */
export interface TextBlock {
  /** From top to bottom. An address on one line is split into its parts. */
  lines: CaptionedLine[];
  role: BlockRole | null;
  /** From 0 to 2: whether the block has a street, and a locality. A single line is no address. */
  addressPartCount: number;
}

function createBlock(blockLines: CaptionedLine[]): TextBlock {
  const lines = removeJoinedCaption(blockLines).flatMap(line =>
    splitAddressLine(line.text).map(text => ({...line, text})),
  );
  const addressParts = [isStreetLine, isLocalityLine].filter(isPart => lines.some(({text}) => isPart(text)));
  return {
    lines,
    role: lines.find(line => line.blockRole)?.blockRole ?? null,
    addressPartCount: lines.length > 1 ? addressParts.length : 0,
  };
}

const ANCHOR_TESTS = [endsAddress, ({text}: TextLine) => isStreetLine(text), hasUnit, () => true];

/** Puts each of `textLines` in a block. Addresses come first, each grown from its most recognisable line. */
export function findTextBlocks(textLines: TextLine[]): TextBlock[] {
  let freeLines = attachCaptions(textLines.filter(line => line.confidence >= MIN_LINE_CONFIDENCE)).sort(
    (first, second) => second.y - first.y,
  );
  const blocks: TextBlock[] = [];
  for (const isAnchor of ANCHOR_TESTS) {
    for (const anchor of freeLines) {
      if (!freeLines.includes(anchor) || isShippingData(anchor.text) || !isAnchor(anchor)) continue;
      const column = [...collectLinesAbove(anchor, freeLines), ...collectLinesBelow(anchor, freeLines)];
      const lines = [...column, ...(column.some(endsAddress) ? collectContactsBeside(column, freeLines) : [])];
      const block = createBlock(lines);
      if (block.lines.length === 1 && endsAddress(anchor)) continue;
      blocks.push(block);
      freeLines = freeLines.filter(line => !lines.includes(line));
    }
  }
  return [...blocks, ...freeLines.map(line => createBlock([line]))];
}
