import type {GrayImage} from './grayImage';

/** Keeps all four interpolated pixels inside the image: a read past the end of an array is slow. */
const EDGE_INSET = 1.001;

type Size = Pick<GrayImage, 'width' | 'height'>;

export interface Point {
  x: number;
  y: number;
}

/** A rotated rectangle in a photo, bent along a parabola so that it can follow a curved line of text. */
export interface Strip {
  center: Point;
  /** Direction of the long axis in radians, clockwise from the x axis. */
  angle: number;
  length: number;
  height: number;
  /** At distance `u` from the centre along the axis, the middle of the strip lies `bend * u²` below the axis. */
  bend: number;
}

/** Returns `point` in the coordinates of axes that are turned clockwise by `angle`. */
export function projectPoint({x, y}: Point, angle: number): Point {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return {x: x * cos + y * sin, y: y * cos - x * sin};
}

/** Returns the point of the photo at the fractions `along` and `across`, each from 0 to 1, of a straight `strip`. */
export function getStripPoint({center, angle, length, height}: Strip, along: number, across: number): Point {
  const offset = projectPoint({x: (along - 0.5) * length, y: (across - 0.5) * height}, -angle);
  return {x: center.x + offset.x, y: center.y + offset.y};
}

export function getAspectRatio(strip: Strip): number {
  return strip.length / strip.height;
}

/** Returns the smallest strip in the direction `angle` that covers all of an image. */
export function getCoveringStrip({width, height}: Size, angle: number): Strip {
  const [cos, sin] = [Math.abs(Math.cos(angle)), Math.abs(Math.sin(angle))];
  const center = {x: width / 2, y: height / 2};
  return {center, angle, length: width * cos + height * sin, height: width * sin + height * cos, bend: 0};
}

/** Returns the smallest strip in the direction `angle` that covers `strips`, which must not be empty. */
export function getBoundingStrip(strips: Strip[], angle: number): Strip {
  const corners = strips
    .flatMap(strip => [0, 1].flatMap(along => [0, 1].map(across => getStripPoint(strip, along, across))))
    .map(corner => projectPoint(corner, angle));
  const [xs, ys] = [corners.map(({x}) => x), corners.map(({y}) => y)];
  const [left, right, top, bottom] = [Math.min(...xs), Math.max(...xs), Math.min(...ys), Math.max(...ys)];
  const center = projectPoint({x: (left + right) / 2, y: (top + bottom) / 2}, -angle);
  return {center, angle, length: right - left, height: bottom - top, bend: 0};
}

/** Returns the whole pixels of an image that `strip` spans; at least one. */
export function getBoundingBox(strip: Strip, image: Size) {
  const {center, length, height} = getBoundingStrip([strip], 0);
  const left = clamp(Math.floor(center.x - length / 2), image.width - 1);
  const top = clamp(Math.floor(center.y - height / 2), image.height - 1);
  const right = clamp(Math.ceil(center.x + length / 2), image.width);
  const bottom = clamp(Math.ceil(center.y + height / 2), image.height);
  return {left, top, width: Math.max(1, right - left), height: Math.max(1, bottom - top)};
}

/** Returns the same area, read from its other end. */
export function reverseStrip(strip: Strip): Strip {
  return {...strip, angle: strip.angle + Math.PI, bend: -strip.bend};
}

function clamp(value: number, max: number): number {
  if (value < 0) return 0;
  return value > max ? max : value;
}

/**
 * Resamples `strip` into a straight image of `width` by `height` pixels, sheared to the left by `slant`. The bilinear
 * interpolation is written inline, because this loop runs for about two million pixels a photo.
 */
export function sampleStrip(image: GrayImage, strip: Strip, width: number, height: number, slant = 0): GrayImage {
  const {pixels: source, width: stride} = image;
  const [maxX, maxY] = [image.width - EDGE_INSET, image.height - EDGE_INSET];
  const [centerX, centerY] = [strip.center.x - 0.5, strip.center.y - 0.5];
  const [cos, sin] = [Math.cos(strip.angle), Math.sin(strip.angle)];
  const {bend} = strip;
  const step = strip.length / width;
  const pixels = new Uint8Array(width * height);
  for (let row = 0; row < height; row++) {
    const rowOffset = ((row + 0.5) / height - 0.5) * strip.height;
    const rowStart = (step - strip.length) / 2 - slant * rowOffset;
    for (let column = 0; column < width; column++) {
      const along = rowStart + column * step;
      const across = rowOffset + bend * along * along;
      const x = clamp(centerX + along * cos - across * sin, maxX);
      const y = clamp(centerY + along * sin + across * cos, maxY);
      const index = (y | 0) * stride + (x | 0);
      const rightWeight = x - (x | 0);
      const upperLeft = source[index] ?? 0;
      const lowerLeft = source[index + stride] ?? 0;
      const upper = upperLeft + ((source[index + 1] ?? 0) - upperLeft) * rightWeight;
      const lower = lowerLeft + ((source[index + stride + 1] ?? 0) - lowerLeft) * rightWeight;
      pixels[row * width + column] = upper + (lower - upper) * (y - (y | 0)) + 0.5;
    }
  }
  return {pixels, width, height};
}
