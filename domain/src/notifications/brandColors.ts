/** Every colour here is a `#RRGGBB` string. */
const WHITE = '#FFFFFF';
const BLACK = '#000000';

/** WCAG 2 level AA for body text. */
const MIN_TEXT_CONTRAST = 4.5;

/** The darkest background that e-mails and pages put brand-coloured text on. */
export const MUTED_BACKGROUND_COLOR = '#EEF1F6';

const DARKENING_STEP = 0.02;

function parseChannels(color: string): number[] {
  return [1, 3, 5].map(index => parseInt(color.slice(index, index + 2), 16));
}

/** https://www.w3.org/TR/WCAG22/#dfn-relative-luminance */
function getRelativeLuminance(color: string): number {
  const [red = 0, green = 0, blue = 0] = parseChannels(color)
    .map(channel => channel / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

export function getContrastRatio(firstColor: string, secondColor: string): number {
  const luminances = [firstColor, secondColor].map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function scaleChannels(color: string, factor: number): string {
  const channels = parseChannels(color).map(channel => Math.round(channel * factor));
  return `#${channels.map(channel => channel.toString(16).padStart(2, '0')).join('')}`.toUpperCase();
}

/** Returns the colour for text on a `brandColor` fill. One of white and black always reaches MIN_TEXT_CONTRAST. */
export function getTextColorOnBrand(brandColor: string): string {
  return getContrastRatio(WHITE, brandColor) >= MIN_TEXT_CONTRAST ? WHITE : BLACK;
}

/** Returns `brandColor`, darkened as far as text in it needs to be readable on white and on MUTED_BACKGROUND_COLOR. */
export function getReadableBrandColor(brandColor: string): string {
  for (let factor = 1; factor > 0; factor -= DARKENING_STEP) {
    const color = scaleChannels(brandColor, factor);
    if (getContrastRatio(color, MUTED_BACKGROUND_COLOR) >= MIN_TEXT_CONTRAST) return color;
  }
  return BLACK;
}
