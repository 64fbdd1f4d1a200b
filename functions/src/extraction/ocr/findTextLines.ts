import {intersection} from 'es-toolkit';
import type {GrayImage} from '../image/grayImage';
import {getAspectRatio, type Strip} from '../image/strip';
import {createTextLine, type TextLine} from '../layout/textLine';
import {detectText} from './detectText';
import type {OcrModels} from './models';
import {groupByAxis, orientGroups} from './orientText';

/** Bound the time spent on a dense page. A crowded label has 50 lines, whose aspect ratios add up to 300. */
const MAX_LINE_COUNT = 120;
const MAX_TOTAL_ASPECT_RATIO = 900;

/** What the detector sees: `region`, at the scale that gives the whole photo a long edge of `edgePixels`. */
export interface DetectionView {
  region: Strip;
  edgePixels: number;
}

export interface TextLayout {
  /** Not yet read. */
  lines: TextLine[];
  /** The reading direction of most of the text. */
  angle: number;
  /** True when the photo has more text than the limits allow, and its smallest lines are left out. */
  isDense: boolean;
}

export function getPixelSize(image: GrayImage, edgePixels: number): number {
  return Math.max(image.width, image.height) / edgePixels;
}

/** Returns the tallest of `strips` that fit the limits, in their original order. An address is not the smallest print. */
function limitStrips(strips: Strip[]): Strip[] {
  let totalAspectRatio = 0;
  const tallestStrips = strips
    .toSorted((left, right) => right.height - left.height)
    .slice(0, MAX_LINE_COUNT)
    .filter(strip => (totalAspectRatio += getAspectRatio(strip)) <= MAX_TOTAL_ASPECT_RATIO);
  return intersection(strips, tallestStrips);
}

/** Locates the lines of text in a photo and their reading direction. */
export async function findTextLines(models: OcrModels, image: GrayImage, view: DetectionView): Promise<TextLayout> {
  const detectedStrips = await detectText(models.detector, image, view.region, getPixelSize(image, view.edgePixels));
  const strips = limitStrips(detectedStrips);
  const groups = await orientGroups(models, image, groupByAxis(strips));
  return {
    lines: groups.flatMap((group, index) => group.strips.map(strip => createTextLine(strip, group.angle, index))),
    angle: groups[0]?.angle ?? view.region.angle,
    isDense: strips.length < detectedStrips.length,
  };
}
