import {mean} from 'es-toolkit';
import {openImage, renderImage, type GrayImage} from '../image/grayImage';
import {getStripPoint, projectPoint, sampleStrip, type Strip} from '../image/strip';
import {fitStrip} from './fitStrip';
import type {Model} from './models';

const DETECTOR_STRIDE = 32;
/** The detector's memory is proportional to its input, so a larger region is detected in overlapping bands. */
const MAX_BAND_PIXEL_COUNT = 750_000;
const BAND_OVERLAP_PIXELS = 64;
const CORE_THRESHOLD = 0.3;
const MIN_MEAN_PROBABILITY = 0.55;
const MIN_CORE_PIXEL_COUNT = 16;

/** Returns the pixel indexes of each 4-connected area of `probabilities` above the threshold. */
function findComponents(probabilities: Float32Array, width: number): number[][] {
  const isVisited = new Uint8Array(probabilities.length);
  const components: number[][] = [];
  const visitPixel = (index: number, component: number[]) => {
    if (isVisited[index] || (probabilities[index] ?? 0) < CORE_THRESHOLD) return;
    isVisited[index] = 1;
    component.push(index);
  };

  let component: number[] = [];
  for (let startIndex = 0; startIndex < probabilities.length; startIndex++) {
    visitPixel(startIndex, component);
    if (component.length === 0) continue;
    for (const index of component) {
      if (index % width > 0) visitPixel(index - 1, component);
      if (index % width < width - 1) visitPixel(index + 1, component);
      visitPixel(index - width, component);
      visitPixel(index + width, component);
    }
    components.push(component);
    component = [];
  }
  return components;
}

/** Resamples `region`, after shrinking the photo to the same scale so that thin strokes are averaged and not skipped. */
async function sampleRegion(image: GrayImage, region: Strip, width: number, height: number): Promise<GrayImage> {
  const scale = Math.min(1, width / region.length);
  const scaleEdge = (edge: number) => Math.max(1, Math.round(edge * scale));
  const scaledImage = await renderImage(
    openImage(image).resize(scaleEdge(image.width), scaleEdge(image.height), {fit: 'fill'}),
  );
  const center = {x: region.center.x * scale, y: region.center.y * scale};
  const scaledRegion = {...region, center, length: region.length * scale, height: region.height * scale};
  return sampleStrip(scaledImage, scaledRegion, width, height);
}

async function detectInBand(detector: Model, image: GrayImage, region: Strip, pixelSize: number): Promise<Strip[]> {
  const scaleEdge = (edge: number) => Math.max(1, Math.round(edge / pixelSize / DETECTOR_STRIDE)) * DETECTOR_STRIDE;
  const [width, height] = [scaleEdge(region.length), scaleEdge(region.height)];
  const probabilities = await detector(await sampleRegion(image, region, width, height));

  const convertToPoint = (index: number) =>
    getStripPoint(region, ((index % width) + 0.5) / width, (Math.floor(index / width) + 0.5) / height);
  return findComponents(probabilities, width)
    .filter(component => component.length >= MIN_CORE_PIXEL_COUNT)
    .filter(component => mean(component.map(index => probabilities[index] ?? 0)) >= MIN_MEAN_PROBABILITY)
    .map(component => fitStrip(component.map(convertToPoint), pixelSize));
}

/**
 * Returns a strip for each line of text in `region`; a strip may point against the reading direction. One pixel of the
 * detector's input covers `pixelSize` pixels of the photo each way.
 */
export async function detectText(
  detector: Model,
  image: GrayImage,
  region: Strip,
  pixelSize: number,
): Promise<Strip[]> {
  const maxBandHeight = (MAX_BAND_PIXEL_COUNT * pixelSize ** 2) / region.length;
  if (region.height <= maxBandHeight) return detectInBand(detector, image, region, pixelSize);

  const overlap = 2 * BAND_OVERLAP_PIXELS * pixelSize;
  const bandCount = Math.ceil(region.height / (maxBandHeight - overlap));
  const bandHeight = region.height / bandCount;
  const getY = (strip: Strip) => projectPoint(strip.center, region.angle).y;
  const strips: Strip[] = [];
  for (let index = 0; index < bandCount; index++) {
    const center = getStripPoint(region, 0.5, (index + 0.5) / bandCount);
    const band = {...region, center, height: bandHeight + overlap};
    const bandStrips = await detectInBand(detector, image, band, pixelSize);
    strips.push(...bandStrips.filter(strip => Math.abs(getY(strip) - getY(band)) <= bandHeight / 2));
  }
  return strips;
}
