import Color from 'color';

/** Every colour here is a `#RRGGBB` string. */
const WHITE = '#FFFFFF';
const BLACK = '#000000';

/** WCAG 2 level AA for body text. */
const MIN_TEXT_CONTRAST = 4.5;

/** The darkest background that e-mails and pages put brand-coloured text on. */
export const MUTED_BACKGROUND_COLOR = '#EEF1F6';

const DARKENING_STEP = 0.02;

function isReadable(textColor: string, backgroundColor: string): boolean {
  return Color(textColor).contrast(Color(backgroundColor)) >= MIN_TEXT_CONTRAST;
}

/** Returns the colour for text on a `brandColor` fill. One of white and black always reaches MIN_TEXT_CONTRAST. */
export function getTextColorOnBrand(brandColor: string): string {
  return isReadable(WHITE, brandColor) ? WHITE : BLACK;
}

/** Returns `brandColor`, darkened as far as text in it needs to be readable on white and on MUTED_BACKGROUND_COLOR. */
export function getReadableBrandColor(brandColor: string): string {
  for (let blackWeight = 0; blackWeight < 1; blackWeight += DARKENING_STEP) {
    const color = Color(brandColor).mix(Color(BLACK), blackWeight).hex();
    if (isReadable(color, MUTED_BACKGROUND_COLOR)) return color;
  }
  return BLACK;
}
