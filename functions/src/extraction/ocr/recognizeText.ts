import type {GrayImage} from '../image/grayImage';
import {sampleStrip, type Strip} from '../image/strip';
import {computeQuantile} from '../statistics';
import type {RecognizedText} from './decodeText';
import type {OcrModels} from './models';

const LINE_HEIGHT_PIXELS = 48;
const RECOGNIZER_STRIDE = 8;
const MAX_LINE_WIDTH_PIXELS = 1280;
const CLASSIFIER_WIDTH_PIXELS = 192;
const MIN_CONTRAST_RANGE = 24;
const CONTRAST_SAMPLE_STEP = 23;

/** Spreads the grey levels over the full range, which restores faded print and print in shadow. */
function stretchContrast(image: GrayImage): GrayImage {
  const samples: number[] = [];
  for (let index = 0; index < image.pixels.length; index += CONTRAST_SAMPLE_STEP)
    samples.push(image.pixels[index] ?? 0);
  const darkLevel = computeQuantile(samples, 0.01);
  const gain = 255 / Math.max(computeQuantile(samples, 0.99) - darkLevel, MIN_CONTRAST_RANGE);
  return {...image, pixels: image.pixels.map(level => Math.min(255, Math.max(0, (level - darkLevel) * gain)))};
}

/** Reads the text in `strip`, after scaling its width by `stretch`. */
export async function recognizeText(
  models: OcrModels,
  image: GrayImage,
  strip: Strip,
  stretch = 1,
): Promise<RecognizedText> {
  const naturalWidth = Math.min((stretch * LINE_HEIGHT_PIXELS * strip.length) / strip.height, MAX_LINE_WIDTH_PIXELS);
  const width = Math.ceil(naturalWidth / RECOGNIZER_STRIDE) * RECOGNIZER_STRIDE;
  const lineImage = stretchContrast(sampleStrip(image, strip, width, LINE_HEIGHT_PIXELS));
  return models.decodeText(await models.recognizer(lineImage));
}

/** Returns the probability that the text in `strip` is upright and not upside down, judged from its middle. */
export async function classifyDirection(models: OcrModels, image: GrayImage, strip: Strip): Promise<number> {
  const middle = {...strip, length: Math.min(strip.length, strip.height * 6)};
  const lineImage = stretchContrast(sampleStrip(image, middle, CLASSIFIER_WIDTH_PIXELS, LINE_HEIGHT_PIXELS));
  const [uprightProbability = 0] = await models.directionClassifier(lineImage);
  return uprightProbability;
}
