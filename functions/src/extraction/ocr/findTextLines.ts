import type {GrayImage} from '../image/grayImage';
import {getCoveringStrip} from '../image/strip';
import {createTextLine, type TextLine} from '../layout/textLine';
import {detectText} from './detectText';
import type {OcrModels} from './models';
import {groupByAxis, orientGroup} from './orientText';

/** A label has about 40 lines. The limit bounds the time spent on a photo of a full page. */
const MAX_LINE_COUNT = 120;

/** How the detector sees the photo: turned so that `angle` is horizontal, and scaled to a long edge of `edgePixels`. */
export interface DetectionView {
  angle: number;
  edgePixels: number;
}

export interface TextLayout {
  /** Not yet read. */
  lines: TextLine[];
  /** The reading direction of most of the text. */
  angle: number;
}

export function getPixelSize(image: GrayImage, edgePixels: number): number {
  return Math.max(image.width, image.height) / edgePixels;
}

/** Locates the lines of text in a photo and their reading direction. */
export async function findTextLines(models: OcrModels, image: GrayImage, view: DetectionView): Promise<TextLayout> {
  const region = getCoveringStrip(image, view.angle);
  const strips = await detectText(models.detector, image, region, getPixelSize(image, view.edgePixels));
  const lines: TextLine[] = [];
  let mainAngle: number | undefined;
  for (const [groupIndex, group] of groupByAxis(strips.slice(0, MAX_LINE_COUNT)).entries()) {
    const {angle, strips: orientedStrips} = await orientGroup(models, image, group);
    mainAngle ??= angle;
    lines.push(...orientedStrips.map(strip => createTextLine(strip, angle, groupIndex)));
  }
  return {lines, angle: mainAngle ?? view.angle};
}
