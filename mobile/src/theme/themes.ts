const NAVY = '#0F172A';
const GOLD = '#D4AF37';
const WHITE = '#FFFFFF';

/** Colours of surfaces that are dark in both themes: the header and the camera. */
const fixedColors = {
  navy: NAVY,
  accent: GOLD,
  onAccent: NAVY,
  onDark: WHITE,
  onDarkSecondary: '#C3CDDC',
  onDarkFill: 'rgba(255, 255, 255, 0.16)',
  camera: '#060B14',
  cameraScrim: 'rgba(6, 11, 20, 0.8)',
  cameraClear: 'rgba(6, 11, 20, 0)',
  successOnDark: '#3DD68C',
  warningOnDark: '#FFC53D',
  errorOnDark: '#FF8589',
  dangerFill: '#B91C1C',
  paper: WHITE,
  backdrop: '#020617',
};

export const lightTheme = {
  isDark: false,
  colors: {
    ...fixedColors,
    page: '#F6F7FA',
    card: WHITE,
    muted: '#EEF1F6',
    border: '#E5E7EB',
    inputBorder: '#8592A6',
    text: NAVY,
    textSecondary: '#475569',
    placeholder: '#5F6E84',
    primary: NAVY,
    onPrimary: WHITE,
    accentText: '#806410',
    error: '#B91C1C',
    success: '#065F46',
    attentionBorder: '#F59E0B',
    headerTop: '#0B1220',
    headerBottom: '#1A2B4A',
    chartBar: '#1E3A5F',
    chartHeat: '#1E3A5F',
    skeleton: '#E2E7EF',
  },
  tones: {
    neutral: {fill: '#EEF1F6', text: '#475569'},
    warning: {fill: '#FEF3C7', text: '#92400E'},
    info: {fill: '#DBEAFE', text: '#1E3A8A'},
    indigo: {fill: '#E0E7FF', text: '#3730A3'},
    success: {fill: '#D1FAE5', text: '#065F46'},
    danger: {fill: '#FEE2E2', text: '#991B1B'},
    accent: {fill: '#F8F0D4', text: '#6F560C'},
  },
  cardShadow: '0 4px 20px rgba(15, 23, 42, 0.05)',
  raisedShadow: '0 6px 18px rgba(15, 23, 42, 0.2)',
};

export type Theme = typeof lightTheme;
export type ColorName = keyof Theme['colors'];
export type Tone = keyof Theme['tones'];

export const darkTheme: Theme = {
  isDark: true,
  colors: {
    ...fixedColors,
    page: '#081020',
    card: '#122033',
    muted: '#1A2A3D',
    border: '#243447',
    inputBorder: '#64748B',
    text: '#F8FAFC',
    textSecondary: '#A8B5C8',
    placeholder: '#94A3B8',
    primary: GOLD,
    onPrimary: NAVY,
    accentText: GOLD,
    error: '#FF6369',
    success: '#6EE7B7',
    attentionBorder: '#B7851F',
    headerTop: '#060B14',
    headerBottom: '#1A2A45',
    chartBar: '#5B7299',
    chartHeat: '#9DB8E6',
    skeleton: '#243447',
  },
  tones: {
    neutral: {fill: '#243447', text: '#C3CDDC'},
    warning: {fill: '#433D2D', text: '#FDE68A'},
    info: {fill: '#1F3A5F', text: '#BFDBFE'},
    indigo: {fill: '#2B3763', text: '#C7D2FE'},
    success: {fill: '#154441', text: '#A7F3D0'},
    danger: {fill: '#472F3F', text: '#FECACA'},
    accent: {fill: '#393D34', text: '#EBD384'},
  },
  cardShadow: '0 4px 20px rgba(0, 0, 0, 0.2)',
  raisedShadow: '0 6px 18px rgba(0, 0, 0, 0.45)',
};
