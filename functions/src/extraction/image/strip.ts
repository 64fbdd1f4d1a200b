import type {GrayImage} from './grayImage';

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

/** Returns the same area, read from its other end. */
export function reverseStrip(strip: Strip): Strip {
  return {...strip, angle: strip.angle + Math.PI, bend: -strip.bend};
}

function interpolatePixel({pixels, width, height}: GrayImage, x: number, y: number): number {
  const clampedX = Math.min(Math.max(x, 0), width - 1);
  const clampedY = Math.min(Math.max(y, 0), height - 1);
  const column = Math.floor(clampedX);
  const row = Math.floor(clampedY);
  const rightWeight = clampedX - column;
  const lowerWeight = clampedY - row;
  const index = row * width + column;
  const upper = (pixels[index] ?? 0) * (1 - rightWeight) + (pixels[index + 1] ?? 0) * rightWeight;
  const lower = (pixels[index + width] ?? 0) * (1 - rightWeight) + (pixels[index + width + 1] ?? 0) * rightWeight;
  return upper * (1 - lowerWeight) + lower * lowerWeight;
}

/** Resamples `strip` into a straight image of `width` by `height` pixels. */
export function sampleStrip(image: GrayImage, strip: Strip, width: number, height: number): GrayImage {
  const pixels = new Uint8Array(width * height);
  const cos = Math.cos(strip.angle);
  const sin = Math.sin(strip.angle);
  for (let row = 0; row < height; row++) {
    const rowOffset = ((row + 0.5) / height - 0.5) * strip.height;
    for (let column = 0; column < width; column++) {
      const along = ((column + 0.5) / width - 0.5) * strip.length;
      const across = rowOffset + strip.bend * along * along;
      const x = strip.center.x + along * cos - across * sin;
      const y = strip.center.y + along * sin + across * cos;
      pixels[row * width + column] = interpolatePixel(image, x - 0.5, y - 0.5) + 0.5;
    }
  }
  return {pixels, width, height};
}
