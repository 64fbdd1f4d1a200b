export const space = {xxs: 4, xs: 8, sm: 12, md: 16, page: 20, lg: 24, xl: 32} as const;
export type SpaceName = keyof typeof space;

export const radius = {thumbnail: 12, control: 16, card: 18, sheet: 24, pill: 999} as const;

export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 50;
export const TAB_BAR_CURVE_HEIGHT = 28;
export const MAX_FONT_SCALE = 2;
/** The limit for text in a header or another fixed area, which would otherwise be cut off or crowd out the content. */
export const MAX_BAR_FONT_SCALE = 1.3;
export const MOTION_DURATION_MS = 200;

export const fontFamily = {regular: 'Cairo_400Regular', medium: 'Cairo_500Medium', bold: 'Cairo_700Bold'} as const;
export type FontWeight = keyof typeof fontFamily;

/** Cairo's own line height is tall, so each size sets one. */
export const typeScale = {
  caption: {fontSize: 12, lineHeight: 18},
  label: {fontSize: 13, lineHeight: 20},
  body: {fontSize: 15, lineHeight: 22},
  title: {fontSize: 17, lineHeight: 25},
  heading: {fontSize: 22, lineHeight: 31},
  display: {fontSize: 28, lineHeight: 39},
} as const;
export type TextVariant = keyof typeof typeScale;
