import type {GrayImage} from '../image/grayImage';
import {sampleStrip, type Strip} from '../image/strip';
import type {DecodedText} from './decodeText';
import type {OcrModels} from './models';

const RECOGNIZER_STRIDE = 8;
const MAX_LINE_WIDTH_PIXELS = 1280;
/** In line heights, at both ends together. */
const LINE_PADDING = 0.4;
const CLASSIFIER_WIDTH_PIXELS = 192;
const CLASSIFIER_HEIGHT_PIXELS = 48;
const CLASSIFIER_ASPECT_RATIO = 6;
const MIN_CONTRAST_RANGE = 24;
const CONTRAST_SAMPLE_STEP = 23;
const CONTRAST_OUTLIER_FRACTION = 0.01;

/** A way to present a line to the recogniser. Different views make different mistakes. */
export interface LineView {
  heightPixels: number;
  heightScale: number;
  widthScale: number;
  /** The rightward lean to take out of the letters, as a tangent. */
  slant: number;
}

/** The recogniser's time is proportional to the area. This view takes 0.6 of the time of one 48 pixels high. */
export const DRAFT_VIEW: LineView = {heightPixels: 32, heightScale: 1.15, widthScale: 1.2, slant: 0};

/** Spreads the grey levels over the full range, which restores faded print and print in shadow. */
function stretchContrast(image: GrayImage): GrayImage {
  const samples = Uint8Array.from(
    {length: image.pixels.length / CONTRAST_SAMPLE_STEP},
    (_value, index) => image.pixels[index * CONTRAST_SAMPLE_STEP] ?? 0,
  ).sort();
  const outlierCount = Math.floor(samples.length * CONTRAST_OUTLIER_FRACTION);
  const [darkLevel = 0, lightLevel = 0] = [samples.at(outlierCount), samples.at(-1 - outlierCount)];
  const gain = 255 / Math.max(lightLevel - darkLevel, MIN_CONTRAST_RANGE);
  const pixels = new Uint8ClampedArray(image.pixels.length);
  for (let index = 0; index < pixels.length; index++) pixels[index] = ((image.pixels[index] ?? 0) - darkLevel) * gain;
  return {...image, pixels: new Uint8Array(pixels.buffer)};
}

export async function recognizeText(
  models: OcrModels,
  image: GrayImage,
  strip: Strip,
  {heightPixels, heightScale, widthScale, slant}: LineView = DRAFT_VIEW,
): Promise<DecodedText> {
  const area = {...strip, length: strip.length + LINE_PADDING * strip.height, height: strip.height * heightScale};
  const scaledWidth = Math.min((widthScale * heightPixels * area.length) / area.height, MAX_LINE_WIDTH_PIXELS);
  const width = Math.ceil(scaledWidth / RECOGNIZER_STRIDE) * RECOGNIZER_STRIDE;
  const lineImage = stretchContrast(sampleStrip(image, area, width, heightPixels, slant));
  return models.decodeText(await models.recognizer(lineImage));
}

/** Returns the probability that the text in `strip` is upright and not upside down, judged from its middle. */
export async function classifyDirection(models: OcrModels, image: GrayImage, strip: Strip): Promise<number> {
  const middle = {...strip, length: Math.min(strip.length, strip.height * CLASSIFIER_ASPECT_RATIO)};
  const lineImage = stretchContrast(sampleStrip(image, middle, CLASSIFIER_WIDTH_PIXELS, CLASSIFIER_HEIGHT_PIXELS));
  const [uprightProbability = 0] = await models.directionClassifier(lineImage);
  return uprightProbability;
}
