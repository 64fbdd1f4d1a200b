import fc from 'fast-check';
import {expect, test} from 'vitest';
import {getCropBox} from './photoFraming';

const buildFraming = (focus, aspectRatio = 1) => ({rotationDegrees: 0, aspectRatio, focus});

test('centres the crop on the focus', () => {
  const box = getCropBox(buildFraming({left: 0.25, top: 0.5, width: 0.5, height: 0.125}), 2);

  expect(box).toEqual({left: 0.1875, top: 0.40625, width: 0.625, height: 0.3125});
});

test('keeps the top of a focus that is taller than the frame allows', () => {
  const box = getCropBox(buildFraming({left: 0, top: 0.125, width: 1, height: 0.75}), 2);

  expect(box).toEqual({left: 0, top: 0.125, width: 1, height: 0.5});
});

test("a crop lies inside the photo, has the frame's shape and holds the focus's first corner", () => {
  const fraction = fc.integer({min: 1, max: 99}).map(percent => percent / 100);
  const ratio = fc.integer({min: 25, max: 400}).map(percent => percent / 100);
  const focusBox = fc.record({left: fraction, top: fraction, width: fraction, height: fraction});
  const property = fc.property(focusBox, ratio, ratio, (focus, aspectRatio, frameAspectRatio) => {
    const {left, top, width, height} = getCropBox(buildFraming(focus, aspectRatio), frameAspectRatio);

    expect(Math.min(left, top)).toBeGreaterThanOrEqual(0);
    expect(Math.max(left + width, top + height)).toBeLessThan(1 + 1e-9);
    expect((aspectRatio * width) / height).toBeCloseTo(frameAspectRatio);
    expect([left <= focus.left, focus.left <= left + width]).toEqual([true, true]);
    expect([top <= focus.top, focus.top <= top + height]).toEqual([true, true]);
  });

  fc.assert(property, {seed: 1});
});
