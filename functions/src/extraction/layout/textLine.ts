import {mean} from 'es-toolkit';
import {projectPoint, type Point, type Strip} from '../image/strip';
import type {RecognizedText} from '../ocr/chooseReading';

/** A line of text in the upright coordinates of its group. Its `text` is empty until it has been read. */
export interface TextLine extends RecognizedText {
  left: number;
  right: number;
  /** The middle of the line's height, halfway between `left` and `right`. */
  y: number;
  height: number;
  /** The tilt that perspective leaves after the group is turned upright. */
  slope: number;
  /** Lines of different groups run in different directions, so their positions are not comparable. 0 is the main group. */
  groupIndex: number;
  /** The parts of the photo that the line was read from. */
  strips: Strip[];
}

export function createTextLine(strip: Strip, groupAngle: number, groupIndex: number): TextLine {
  const {x, y} = projectPoint(strip.center, groupAngle);
  return {
    text: '',
    confidence: 0,
    alternatives: [],
    left: x - strip.length / 2,
    right: x + strip.length / 2,
    y,
    height: strip.height,
    slope: Math.tan(strip.angle - groupAngle),
    groupIndex,
    strips: [strip],
  };
}

/** Returns the position of a line in the photo. */
export function getCenter({strips}: Pick<TextLine, 'strips'>): Point {
  return {x: mean(strips.map(({center}) => center.x)), y: mean(strips.map(({center}) => center.y))};
}

export function getWidth(line: TextLine): number {
  return line.right - line.left;
}

/** Returns how far `lower` lies below `upper`, measured where the shorter of the two is. */
export function getVerticalDistance(upper: TextLine, lower: TextLine): number {
  const shorter = getWidth(upper) < getWidth(lower) ? upper : lower;
  const x = (shorter.left + shorter.right) / 2;
  const getY = (line: TextLine) => line.y + line.slope * (x - (line.left + line.right) / 2);
  return getY(lower) - getY(upper);
}

/** Returns the ratio of the greater height to the smaller. */
export function getHeightRatio(first: TextLine, second: TextLine): number {
  return Math.max(first.height / second.height, second.height / first.height);
}

export function isInSameRow(first: TextLine, second: TextLine): boolean {
  const maxDistance = 0.45 * Math.max(first.height, second.height);
  return first.groupIndex === second.groupIndex && Math.abs(getVerticalDistance(first, second)) < maxDistance;
}

/** Tells whether two lines could belong to one paragraph: left-aligned, indented as in handwriting, or centred. */
function isInSameColumn(first: TextLine, second: TextLine): boolean {
  if (first.groupIndex !== second.groupIndex) return false;
  const height = Math.max(first.height, second.height);
  const overlap = Math.min(first.right, second.right) - Math.max(first.left, second.left);
  const leftOffset = Math.abs(first.left - second.left);
  const centerOffset = Math.abs(first.left + first.right - second.left - second.right) / 2;
  return overlap > 0 && (leftOffset < 4.5 * height || centerOffset < height);
}

/** Returns the nearest of `lines` in the column of `line`, above it (`direction` -1) or below it (1). */
export function findAdjacentLine<Line extends TextLine>(
  line: TextLine,
  lines: Line[],
  direction: -1 | 1,
): Line | undefined {
  const getDistance = (other: TextLine) => direction * getVerticalDistance(line, other);
  return lines
    .filter(other => isInSameColumn(line, other) && !isInSameRow(line, other) && getDistance(other) > 0)
    .sort((first, second) => getDistance(first) - getDistance(second))[0];
}

/** Returns the distance between two lines in line heights: about 1 in a paragraph, and 2 across an empty line. */
export function getLineSpacing(first: TextLine, second: TextLine): number {
  return Math.abs(getVerticalDistance(first, second)) / ((first.height + second.height) / 2);
}
