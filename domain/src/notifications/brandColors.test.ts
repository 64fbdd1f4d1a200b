import Color from 'color';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {getReadableBrandColor, getTextColorOnBrand} from './brandColors';

const colorArbitrary = fc.integer({min: 0, max: 0xffffff}).map(value => `#${value.toString(16).padStart(6, '0')}`);

const getContrastRatio = (firstColor, secondColor) => Color(firstColor).contrast(Color(secondColor));

test('text on any brand colour has a contrast of 4.5', () => {
  fc.assert(
    fc.property(colorArbitrary, color => getContrastRatio(getTextColorOnBrand(color), color) >= 4.5),
    {seed: 1, numRuns: 2000},
  );
});

test('the readable variant of any brand colour has a contrast of 4.5 with the muted background', () => {
  fc.assert(
    fc.property(colorArbitrary, color => getContrastRatio(getReadableBrandColor(color), '#EEF1F6') >= 4.5),
    {seed: 1, numRuns: 2000},
  );
});

test('a dark brand colour is its own readable variant', () => {
  expect(getReadableBrandColor('#14624B')).toBe('#14624B');
});
