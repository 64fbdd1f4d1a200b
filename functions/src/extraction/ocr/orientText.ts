import {maxBy, mean, percentile, sum} from 'es-toolkit';
import type {GrayImage} from '../image/grayImage';
import {getAspectRatio, reverseStrip, type Strip} from '../image/strip';
import type {OcrModels} from './models';
import {classifyDirection, recognizeText} from './recognizeText';

/** The axis of a shorter strip says nothing about the direction of its text. */
const MIN_ASPECT_RATIO = 1.8;
const MAX_GROUP_DEVIATION = Math.PI / 9;
const MAX_GROUP_COUNT = 3;
const CLASSIFIED_STRIP_COUNT = 7;
const RECOGNIZED_STRIP_COUNT = 2;
const MIN_CLASSIFIER_MARGIN = 0.25;

/** Strips that share a reading direction. */
export interface TextGroup {
  angle: number;
  strips: Strip[];
}

/** Returns the signed angle from the axis `angle` to the axis of `strip`, between -90 and 90 degrees. */
const getDeviation = (strip: Strip, angle: number) => Math.atan(Math.tan(strip.angle - angle));

function selectParallelStrips(strips: Strip[], angle: number): Strip[] {
  return strips.filter(strip => Math.abs(getDeviation(strip, angle)) <= MAX_GROUP_DEVIATION);
}

/** Groups `strips` by axis, the group with the most text first. All strips of a group point the same way. */
export function groupByAxis(strips: Strip[]): TextGroup[] {
  const groups: TextGroup[] = [];
  let remaining = strips.filter(strip => getAspectRatio(strip) >= MIN_ASPECT_RATIO);
  while (groups.length < MAX_GROUP_COUNT) {
    const seed = maxBy(remaining, ({angle}) => sum(selectParallelStrips(remaining, angle).map(getAspectRatio)));
    if (!seed) break;
    const members = selectParallelStrips(remaining, seed.angle);
    const deviations = members.map(strip => getDeviation(strip, seed.angle));
    const angle = seed.angle + percentile(deviations, 50);
    groups.push({
      angle,
      strips: members.map(strip => (Math.cos(strip.angle - angle) < 0 ? reverseStrip(strip) : strip)),
    });
    remaining = remaining.filter(strip => !members.includes(strip));
  }

  const [mainGroup] = groups;
  const shortStrips = strips.filter(strip => getAspectRatio(strip) < MIN_ASPECT_RATIO);
  mainGroup?.strips.push(...shortStrips.map(strip => ({...strip, angle: mainGroup.angle})));
  return groups;
}

async function isUpright(models: OcrModels, image: GrayImage, strips: Strip[]): Promise<boolean> {
  const longestStrips = strips.toSorted((left, right) => getAspectRatio(right) - getAspectRatio(left));
  const probabilities: number[] = [];
  for (const strip of longestStrips.slice(0, CLASSIFIED_STRIP_COUNT)) {
    probabilities.push(await classifyDirection(models, image, strip));
  }
  const margin = mean(probabilities) - 0.5;
  if (Math.abs(margin) >= MIN_CLASSIFIER_MARGIN) return margin > 0;

  // The classifier is unsure of handwriting. The recogniser is slower, but reads upside-down text far worse.
  let confidenceGain = 0;
  for (const strip of longestStrips.slice(0, RECOGNIZED_STRIP_COUNT)) {
    confidenceGain += (await recognizeText(models, image, strip)).legibility;
    confidenceGain -= (await recognizeText(models, image, reverseStrip(strip))).legibility;
  }
  return confidenceGain + margin >= 0;
}

/** Returns `group` with its strips pointing in the reading direction. */
export async function orientGroup(models: OcrModels, image: GrayImage, group: TextGroup): Promise<TextGroup> {
  if (await isUpright(models, image, group.strips)) return group;
  return {angle: group.angle + Math.PI, strips: group.strips.map(reverseStrip)};
}
