import {estimateWordWidth, fitFontSize} from './fitWords';

// The expected widths are sums of the advances in Cairo_700Bold.ttf.
test.each([
  ['Refrigerator', 5.27],
  ['WILLIAMSON', 5.751],
  ['Wolfeschlegelstein', 8.343],
])('estimates "%s" at no less than its width, and at most 25%% more', (word, width) => {
  expect(estimateWordWidth(word)).toBeGreaterThanOrEqual(width);
  expect(estimateWordWidth(word)).toBeLessThanOrEqual(width * 1.25);
});

test.each([
  ['a short name', 'Ana Ruiz'],
  ['a name that can break at its hyphens', 'Smith-Jones-Brown-Green'],
  ['a Japanese name', '𠮷田太郎商店東京本社営業部'],
])('keeps the size of %s', (_description, name) => {
  expect(fitFontSize(name, 15, 2, 150)).toBe(15);
});

test('reduces the size until the widest word fits', () => {
  const fontSize = fitFontSize('Ana Featherstonehaugh', 15, 2, 150);

  expect(estimateWordWidth('Featherstonehaugh') * fontSize * 2).toBeCloseTo(150);
});

test('stops at a rendered size of 12', () => {
  expect(fitFontSize('x'.repeat(80), 15, 2, 150)).toBe(6);
});
