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
/** Of the classifier's margin against the recogniser's gain in legibility. */
const CLASSIFIER_WEIGHT = 0.15;
/** A note has too few lines for the classifier's mistakes to cancel out, so the recogniser checks each direction. */
const MAX_SPARSE_STRIP_COUNT = 5;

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

async function isUpright(models: OcrModels, image: GrayImage, strips: Strip[], isSparse: boolean): Promise<boolean> {
  const longestStrips = strips.toSorted((left, right) => getAspectRatio(right) - getAspectRatio(left));
  const probabilities = await Promise.all(
    longestStrips.slice(0, CLASSIFIED_STRIP_COUNT).map(strip => classifyDirection(models, image, strip)),
  );
  const margin = mean(probabilities) - 0.5;
  if (!isSparse && Math.abs(margin) >= MIN_CLASSIFIER_MARGIN) return margin > 0;

  // The classifier is unreliable on handwriting. The recogniser is slower, but reads upside-down text far worse.
  const legibilityGains = await Promise.all(
    longestStrips.slice(0, RECOGNIZED_STRIP_COUNT).map(async strip => {
      const [forward, reversed] = await Promise.all([
        recognizeText(models, image, strip),
        recognizeText(models, image, reverseStrip(strip)),
      ]);
      return forward.legibility - reversed.legibility;
    }),
  );
  return mean(legibilityGains) + CLASSIFIER_WEIGHT * margin >= 0;
}

/** Returns `groups` with their strips pointing in the reading direction. */
export function orientGroups(models: OcrModels, image: GrayImage, groups: TextGroup[]): Promise<TextGroup[]> {
  const isSparse = groups.flatMap(group => group.strips).length <= MAX_SPARSE_STRIP_COUNT;
  return Promise.all(
    groups.map(async group =>
      (await isUpright(models, image, group.strips, isSparse))
        ? group
        : {angle: group.angle + Math.PI, strips: group.strips.map(reverseStrip)},
    ),
  );
}
