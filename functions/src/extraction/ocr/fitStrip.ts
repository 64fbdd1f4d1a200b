import {mean} from 'es-toolkit';
import {projectPoint, type Point, type Strip} from '../image/strip';

/** The detector marks a shrunken core of each line; PaddleOCR restores it by `area * ratio / perimeter` a side. */
const UNCLIP_RATIO = 1.7;
const MIN_BENT_ASPECT_RATIO = 8;

function computeCentroid(points: Point[]): Point {
  return {x: mean(points.map(({x}) => x)), y: mean(points.map(({y}) => y))};
}

/** Returns the direction of the principal axis of `offsets`, which are relative to their centroid. */
function computePrincipalAngle(offsets: Point[]): number {
  const covariance = mean(offsets.map(({x, y}) => x * y));
  const varianceDifference = mean(offsets.map(({x, y}) => x * x - y * y));
  return Math.atan2(2 * covariance, varianceDifference) / 2;
}

/** Returns the least-squares `bend` and `offset` of the parabola `y = bend * x² + offset`. */
function fitParabola(points: Point[]) {
  const meanSquare = mean(points.map(({x}) => x * x));
  const bend =
    mean(points.map(({x, y}) => (x * x - meanSquare) * y)) / mean(points.map(({x}) => (x * x - meanSquare) ** 2));
  return {bend, offset: -bend * meanSquare};
}

/** Returns the strip around the text line whose core is `points`; each point covers `pixelSize` squared. */
export function fitStrip(points: Point[], pixelSize: number): Strip {
  const centroid = computeCentroid(points);
  const offsets = points.map(({x, y}) => ({x: x - centroid.x, y: y - centroid.y}));
  const angle = computePrincipalAngle(offsets);
  const alignedPoints = offsets.map(offset => projectPoint(offset, angle));
  const start = alignedPoints.reduce((minimum, {x}) => Math.min(minimum, x), 0);
  const end = alignedPoints.reduce((maximum, {x}) => Math.max(maximum, x), 0);
  const middle = (start + end) / 2;

  const coreLength = end - start + pixelSize;
  const coreArea = points.length * pixelSize ** 2;
  const coreHeight = coreArea / coreLength;
  const margin = (coreArea * UNCLIP_RATIO) / (2 * (coreLength + coreHeight));
  const {bend, offset} =
    coreLength / coreHeight >= MIN_BENT_ASPECT_RATIO
      ? fitParabola(alignedPoints.map(({x, y}) => ({x: x - middle, y})))
      : {bend: 0, offset: 0};

  const shift = projectPoint({x: middle, y: offset}, -angle);
  return {
    center: {x: centroid.x + shift.x, y: centroid.y + shift.y},
    angle,
    length: coreLength + 2 * margin,
    height: coreHeight + 2 * margin,
    bend,
  };
}
