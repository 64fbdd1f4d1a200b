import type {GrayImage} from '../image/grayImage';
import {getAspectRatio, getBoundingStrip, getCoveringStrip, type Strip} from '../image/strip';
import {createTextLine, type TextLine} from '../layout/textLine';
import {computeQuantile} from '../statistics';
import {detectText} from './detectText';
import type {OcrModels} from './models';
import {groupByAxis, orientGroup, type TextGroup} from './orientText';

/** The long edge of the detector's first input. Below 800 pixels small print is lost. */
const DETECTION_EDGE_PIXELS = 960;
/** The detector merges and drops lines that are tilted more, or lower in its input, than this. */
const MAX_TILT = Math.PI / 12;
const MIN_LINE_HEIGHT_PIXELS = 12.5;
const TARGET_LINE_HEIGHT_PIXELS = 17;
/** Bounds the detector's memory, which is proportional to its input. */
const MAX_DETECTION_PIXEL_COUNT = 1_100_000;
const MIN_LINE_ASPECT_RATIO = 4;
/** In line heights. */
const REGION_MARGIN = 4;

async function detectGroups(models: OcrModels, image: GrayImage, region: Strip, pixelSize: number) {
  const groups: TextGroup[] = [];
  for (const group of groupByAxis(await detectText(models.detector, image, region, pixelSize))) {
    groups.push(await orientGroup(models, image, group));
  }
  return groups;
}

/** Returns the upright region and the scale for a second detection, or null when the first one can be trusted. */
function planSecondDetection(groups: TextGroup[], pixelSize: number) {
  const [mainGroup] = groups;
  const lineStrips = groups
    .flatMap(({strips}) => strips)
    .filter(strip => getAspectRatio(strip) >= MIN_LINE_ASPECT_RATIO);
  if (!mainGroup || lineStrips.length === 0) return null;
  const heights = lineStrips.map(({height}) => height);
  const smallHeight = computeQuantile(heights, 0.3);
  const isTilted = Math.cos(mainGroup.angle) < Math.cos(MAX_TILT);
  const isSmall = smallHeight / pixelSize < MIN_LINE_HEIGHT_PIXELS;
  if (!isTilted && !isSmall) return null;

  const region = getBoundingStrip(lineStrips, mainGroup.angle, REGION_MARGIN * computeQuantile(heights, 0.5));
  const minPixelSize = Math.sqrt((region.length * region.height) / MAX_DETECTION_PIXEL_COUNT);
  return {region, pixelSize: Math.max(minPixelSize, Math.min(pixelSize, smallHeight / TARGET_LINE_HEIGHT_PIXELS))};
}

/** Locates the lines of text in a photo and their reading direction, without reading them. */
export async function findTextLines(models: OcrModels, image: GrayImage): Promise<TextLine[]> {
  const pixelSize = Math.max(image.width, image.height) / DETECTION_EDGE_PIXELS;
  const firstGroups = await detectGroups(models, image, getCoveringStrip(image, 0), pixelSize);
  const plan = planSecondDetection(firstGroups, pixelSize);
  const groups = plan ? await detectGroups(models, image, plan.region, plan.pixelSize) : firstGroups;
  return groups.flatMap(({angle, strips}, groupIndex) => strips.map(strip => createTextLine(strip, angle, groupIndex)));
}
