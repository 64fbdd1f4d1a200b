import {expect, test} from 'vitest';
import {fitStrip} from './fitStrip';

/** Returns the pixels of a core that is 201 long and 5 high, with its middle at `getY(x)`. */
function buildCore(getY) {
  const columns = Array.from({length: 201}, (_, index) => index - 100);
  return columns.flatMap(x => [-2, -1, 0, 1, 2].map(offset => ({x: 500 + x, y: 300 + getY(x) + offset})));
}

test('a tilted line gives its angle', () => {
  expect(
    fitStrip(
      buildCore(x => x * Math.tan(0.2)),
      1,
    ).angle,
  ).toBeCloseTo(0.2, 2);
});

test('a curved line gives its bend, and a centre on the curve', () => {
  const strip = fitStrip(
    buildCore(x => 0.001 * x * x),
    1,
  );
  expect(strip.bend).toBeCloseTo(0.001, 5);
  expect(strip.center.y).toBeCloseTo(300, 1);
});

test('the strip is higher than the core by the margin that the detector removed', () => {
  expect(
    fitStrip(
      buildCore(() => 0),
      1,
    ).height,
  ).toBeCloseTo(13.3, 1);
});
