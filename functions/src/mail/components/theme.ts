import {
  MUTED_BACKGROUND_COLOR,
  getReadableBrandColor,
  getTextColorOnBrand,
} from '@postnook/domain/notifications/brandColors';
import {createContext, use, type CSSProperties} from 'react';

export const COLORS = {
  page: MUTED_BACKGROUND_COLOR,
  card: '#FFFFFF',
  border: '#E5E7EB',
  text: '#0F172A',
  secondaryText: '#475569',
};

export const POSTNOOK_COLOR = '#1A2B4A';

/** System fonts only: an e-mail loads nothing from other hosts. */
export const FONT_FAMILY = '-apple-system,Segoe UI,Roboto,Helvetica,Arial,sans-serif';

export const TEXT_STYLES = {
  heading: {margin: '0 0 8px', fontSize: 20, lineHeight: '28px', fontWeight: 700},
  body: {margin: '0 0 16px', fontSize: 16, lineHeight: '24px'},
  title: {margin: 0, fontSize: 15, lineHeight: '22px', fontWeight: 700},
  caption: {margin: 0, fontSize: 13, lineHeight: '20px', color: COLORS.secondaryText},
  code: {margin: 0, fontSize: 28, lineHeight: '38px', fontWeight: 700, letterSpacing: 1, whiteSpace: 'nowrap'},
} satisfies Record<string, CSSProperties>;

/** Marks the text that shrinks on the narrowest phones. */
export const COMPACT_CLASS_NAME = 'compact';
export const RESPONSIVE_CSS = `@media (max-width:359px){.${COMPACT_CLASS_NAME}{font-size:12px!important}}`;

export function getBrandPalette(brandColor: string) {
  return {fill: brandColor, textOnFill: getTextColorOnBrand(brandColor), link: getReadableBrandColor(brandColor)};
}

export const BrandPaletteContext = createContext(getBrandPalette(POSTNOOK_COLOR));

export function useBrandPalette() {
  return use(BrandPaletteContext);
}
