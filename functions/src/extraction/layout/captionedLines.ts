import {minBy} from 'es-toolkit';
import {isShippingData, removeTrailingData} from '../patterns/addressLines';
import {isBlockRole, splitAtCaptions, type BlockRole, type CaptionRole} from '../patterns/captions';
import {getVerticalDistance, getWidth, type TextLine} from './textLine';

/** In line heights. */
const MAX_SPACING_BELOW_HEADING = 3;
const MAX_HEADING_GAP = 8;
const GAP_COST = 0.2;

/** A line without its leading caption. */
export interface CaptionedLine extends TextLine {
  /** The caption that starts a block here, on the line itself or as its heading. */
  blockRole: BlockRole | null;
  /** The caption of the line's first name. */
  nameRole: CaptionRole | null;
}

function assignRole(line: CaptionedLine, role: CaptionRole): CaptionedLine {
  return isBlockRole(role) ? {...line, blockRole: line.blockRole ?? role} : {...line, nameRole: line.nameRole ?? role};
}

function removeLeadingCaption(line: TextLine): CaptionedLine {
  const [first, ...others] = splitAtCaptions(line.text);
  const uncaptioned = {...line, blockRole: null, nameRole: null};
  if (!first?.role || !isBlockRole(first.role)) return uncaptioned;
  const nextText = first.text || others.find(({text}) => text)?.text;
  const text = nextText ? line.text.slice(line.text.indexOf(nextText, 2)) : '';
  const left = line.left + (text ? getWidth(line) * (1 - text.length / line.text.length) : 0);
  return {...uncaptioned, text, left, blockRole: first.role, nameRole: first.text ? null : (others[0]?.role ?? null)};
}

/** Returns how far `line` is from where `heading` would introduce it, below or to the right, or else `Infinity`. */
function getHeadingDistance(heading: TextLine, line: TextLine): number {
  const height = Math.max(line.height, heading.height);
  const drop = getVerticalDistance(heading, line) / height;
  const gap = (line.left - heading.right) / height;
  const isInRange =
    line.groupIndex === heading.groupIndex &&
    heading.left < line.left + 2 * height &&
    gap < MAX_HEADING_GAP &&
    drop > (gap > -1 ? -1.5 : 0) &&
    drop < MAX_SPACING_BELOW_HEADING;
  // A heading between two lines belongs to the upper one.
  return isInRange ? Math.abs(drop + 0.2) + GAP_COST * Math.max(0, gap) : Infinity;
}

/** Returns the one of `lines` that `heading` introduces. */
export function findHeadedLine<Line extends TextLine>(heading: TextLine, lines: Line[]): Line | undefined {
  const targets = lines.filter(line => line.strips !== heading.strips && getHeadingDistance(heading, line) < Infinity);
  return minBy(targets, line => getHeadingDistance(heading, line));
}

/** Gives the role of each caption to its own line, or, when it ends a line, to the line that it introduces. */
export function attachCaptions(textLines: TextLine[]): CaptionedLine[] {
  let lines = textLines
    .filter(line => splitAtCaptions(line.text).some(({text}) => text))
    .map(line => removeLeadingCaption({...line, text: removeTrailingData(line.text)}));
  for (const heading of textLines) {
    const {role, text} = splitAtCaptions(heading.text).at(-1) ?? {};
    if (!role || text) continue;
    const target = findHeadedLine(
      heading,
      lines.filter(line => !isShippingData(line.text)),
    );
    lines = lines.map(line => (line === target ? assignRole(line, role) : line));
  }
  return lines;
}
