import {openImage, renderImage, type GrayImage} from '../image/grayImage';
import type {Strip} from '../image/strip';
import {computeMean} from '../statistics';
import {fitStrip} from './fitStrip';
import type {Model} from './models';

/** The long edge of the detector's input. Below 800 pixels small print is lost. */
const DETECTION_EDGE_PIXELS = 960;
const DETECTOR_STRIDE = 32;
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

/** Returns a strip for each line of text in `image`. A strip may point against the reading direction. */
export async function detectText(detector: Model, image: GrayImage): Promise<Strip[]> {
  const pixelSize = Math.max(image.width, image.height) / DETECTION_EDGE_PIXELS;
  const scaleEdge = (edge: number) => Math.max(1, Math.round(edge / pixelSize / DETECTOR_STRIDE)) * DETECTOR_STRIDE;
  const [width, height] = [scaleEdge(image.width), scaleEdge(image.height)];
  const probabilities = await detector(await renderImage(openImage(image).resize(width, height, {fit: 'fill'})));

  const convertToPoint = (index: number) => ({
    x: (((index % width) + 0.5) * image.width) / width,
    y: ((Math.floor(index / width) + 0.5) * image.height) / height,
  });
  return findComponents(probabilities, width)
    .filter(component => component.length >= MIN_CORE_PIXEL_COUNT)
    .filter(component => computeMean(component.map(index => probabilities[index] ?? 0)) >= MIN_MEAN_PROBABILITY)
    .map(component => fitStrip(component.map(convertToPoint), pixelSize));
}
