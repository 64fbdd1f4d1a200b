import type {GrayImage} from './grayImage';

/** Keeps all four interpolated pixels inside the image: a read past the end of an array is slow. */
const EDGE_INSET = 1.001;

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
export function getCoveringStrip({width, height}: GrayImage, angle: number): Strip {
  const [cos, sin] = [Math.abs(Math.cos(angle)), Math.abs(Math.sin(angle))];
  const center = {x: width / 2, y: height / 2};
  return {center, angle, length: width * cos + height * sin, height: width * sin + height * cos, bend: 0};
}

/** Returns the same area, read from its other end. */
export function reverseStrip(strip: Strip): Strip {
  return {...strip, angle: strip.angle + Math.PI, bend: -strip.bend};
}

function interpolatePixel({pixels, width, height}: GrayImage, x: number, y: number): number {
  const clampedX = Math.max(0, Math.min(x, width - EDGE_INSET));
  const clampedY = Math.max(0, Math.min(y, height - EDGE_INSET));
  const column = Math.floor(clampedX);
  const row = Math.floor(clampedY);
  const rightWeight = clampedX - column;
  const lowerWeight = clampedY - row;
  const index = row * width + column;
  const upper = (pixels[index] ?? 0) * (1 - rightWeight) + (pixels[index + 1] ?? 0) * rightWeight;
  const lower = (pixels[index + width] ?? 0) * (1 - rightWeight) + (pixels[index + width + 1] ?? 0) * rightWeight;
  return upper * (1 - lowerWeight) + lower * lowerWeight;
}

/** Resamples `strip` into a straight image of `width` by `height` pixels, sheared to the left by `slant`. */
export function sampleStrip(image: GrayImage, strip: Strip, width: number, height: number, slant = 0): GrayImage {
  const pixels = new Uint8Array(width * height);
  const cos = Math.cos(strip.angle);
  const sin = Math.sin(strip.angle);
  for (let row = 0; row < height; row++) {
    const rowOffset = ((row + 0.5) / height - 0.5) * strip.height;
    for (let column = 0; column < width; column++) {
      const along = ((column + 0.5) / width - 0.5) * strip.length - slant * rowOffset;
      const across = rowOffset + strip.bend * along * along;
      const x = strip.center.x + along * cos - across * sin;
      const y = strip.center.y + along * sin + across * cos;
      pixels[row * width + column] = interpolatePixel(image, x - 0.5, y - 0.5) + 0.5;
    }
  }
  return {pixels, width, height};
}
