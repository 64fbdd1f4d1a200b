import {darkTheme, lightTheme} from './themes';

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map(index => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first, second) {
  const [lighter, darker] = [getLuminance(first), getLuminance(second)].sort((left, right) => right - left);
  return (lighter + 0.05) / (darker + 0.05);
}

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('%s theme', (_name, {colors, tones}) => {
  const textOnSurfaces = ['text', 'textSecondary', 'placeholder', 'accentText', 'error', 'success'].flatMap(text =>
    ['page', 'card', 'muted'].map(surface => [text, surface]),
  );

  test.each([
    ...textOnSurfaces,
    ['onPrimary', 'primary'],
    ['onAccent', 'accent'],
    ['onDark', 'dangerFill'],
    ['onDarkSecondary', 'headerBottom'],
  ])('%s on %s has a contrast of at least 4.5', (text, surface) => {
    expect(getContrast(colors[text], colors[surface])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(Object.keys(tones))('tone %s has a contrast of at least 4.5', tone => {
    expect(getContrast(tones[tone].text, tones[tone].fill)).toBeGreaterThanOrEqual(4.5);
  });
});
