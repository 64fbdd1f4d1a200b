import {percentile} from 'es-toolkit';
import type {GrayImage} from '../image/grayImage';
import {sampleStrip, type Strip} from '../image/strip';
import type {DecodedText} from './decodeText';
import type {OcrModels} from './models';

const LINE_HEIGHT_PIXELS = 48;
const RECOGNIZER_STRIDE = 8;
const MAX_LINE_WIDTH_PIXELS = 1280;
/** In line heights, at both ends together. */
const LINE_PADDING = 0.4;
const CLASSIFIER_WIDTH_PIXELS = 192;
const CLASSIFIER_ASPECT_RATIO = 6;
const MIN_CONTRAST_RANGE = 24;
const CONTRAST_SAMPLE_STEP = 23;

/** A way to present a line to the recogniser. Different views make different mistakes. */
export interface LineView {
  heightScale: number;
  widthScale: number;
  /** The rightward lean to take out of the letters, as a tangent. */
  slant: number;
}

/** The recogniser's time is proportional to the width, and a slightly narrow view also keeps more spaces. */
export const DEFAULT_VIEW: LineView = {heightScale: 1.15, widthScale: 0.9, slant: 0};

/** Spreads the grey levels over the full range, which restores faded print and print in shadow. */
function stretchContrast(image: GrayImage): GrayImage {
  const samples: number[] = [];
  for (let index = 0; index < image.pixels.length; index += CONTRAST_SAMPLE_STEP) {
    samples.push(image.pixels[index] ?? 0);
  }
  const darkLevel = percentile(samples, 1);
  const gain = 255 / Math.max(percentile(samples, 99) - darkLevel, MIN_CONTRAST_RANGE);
  return {...image, pixels: image.pixels.map(level => Math.min(255, Math.max(0, (level - darkLevel) * gain)))};
}

export async function recognizeText(
  models: OcrModels,
  image: GrayImage,
  strip: Strip,
  {heightScale, widthScale, slant}: LineView = DEFAULT_VIEW,
): Promise<DecodedText> {
  const area = {...strip, length: strip.length + LINE_PADDING * strip.height, height: strip.height * heightScale};
  const scaledWidth = Math.min((widthScale * LINE_HEIGHT_PIXELS * area.length) / area.height, MAX_LINE_WIDTH_PIXELS);
  const width = Math.ceil(scaledWidth / RECOGNIZER_STRIDE) * RECOGNIZER_STRIDE;
  const lineImage = stretchContrast(sampleStrip(image, area, width, LINE_HEIGHT_PIXELS, slant));
  return models.decodeText(await models.recognizer(lineImage));
}

/** Returns the probability that the text in `strip` is upright and not upside down, judged from its middle. */
export async function classifyDirection(models: OcrModels, image: GrayImage, strip: Strip): Promise<number> {
  const middle = {...strip, length: Math.min(strip.length, strip.height * CLASSIFIER_ASPECT_RATIO)};
  const lineImage = stretchContrast(sampleStrip(image, middle, CLASSIFIER_WIDTH_PIXELS, LINE_HEIGHT_PIXELS));
  const [uprightProbability = 0] = await models.directionClassifier(lineImage);
  return uprightProbability;
}
