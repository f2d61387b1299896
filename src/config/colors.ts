export type ColorScheme = 'light' | 'dark';

/** A strong colour and its container; each pair has a contrast of at least 4.5:1. */
export type Tone = 'primary' | 'success' | 'warning' | 'danger' | 'violet' | 'teal' | 'neutral';

const SCHEME_INDEPENDENT_COLORS = {
  brand: '#2B4ED8',
  brandAccent: '#FFC56B',
  paper: '#FFFFFF',
  ink: '#101833',
  onGradient: '#FFFFFF',
  onGradientSecondary: '#E8EDFF',
  onGradientContainer: 'rgba(255, 255, 255, 0.16)',
  onGradientSuccess: '#5FDDAA',
};

const LIGHT_COLORS = {
  ...SCHEME_INDEPENDENT_COLORS,
  background: '#F3F5FB',
  surface: '#FFFFFF',
  surfaceMuted: '#EDF0F8',
  border: '#E1E6F2',
  controlOff: '#C3CAE0',
  text: '#101833',
  textSecondary: '#566082',
  primary: '#2B4ED8',
  primaryContainer: '#E8EDFF',
  onPrimary: '#FFFFFF',
  success: '#0B7A55',
  successContainer: '#DFF6EC',
  warning: '#94560A',
  warningContainer: '#FFF1D6',
  danger: '#C22B3F',
  dangerContainer: '#FFE7EA',
  violet: '#6D3BD6',
  violetContainer: '#F0E9FF',
  teal: '#0A7385',
  tealContainer: '#DDF5F8',
  neutral: '#566082',
  neutralContainer: '#EDF0F8',
  inverseSurface: '#101833',
  inverseText: '#F2F5FF',
  inversePrimary: '#8FA6FF',
  backdrop: '#0A0F22',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  ...SCHEME_INDEPENDENT_COLORS,
  background: '#0A0F22',
  surface: '#151C36',
  surfaceMuted: '#1F2846',
  border: '#2A3457',
  controlOff: '#46527D',
  text: '#F2F5FF',
  textSecondary: '#9FAACB',
  primary: '#8FA6FF',
  primaryContainer: '#202C5E',
  onPrimary: '#0A0F22',
  success: '#5FDDAA',
  successContainer: '#11372C',
  warning: '#FFC56B',
  warningContainer: '#3C2C10',
  danger: '#FF8E9C',
  dangerContainer: '#431B25',
  violet: '#C0A3FF',
  violetContainer: '#2E2356',
  teal: '#6FD9E8',
  tealContainer: '#11353E',
  neutral: '#9FAACB',
  neutralContainer: '#1F2846',
  inverseSurface: '#E8EDFF',
  inverseText: '#101833',
  inversePrimary: '#2B4ED8',
  backdrop: '#000000',
};

export const COLORS: Record<ColorScheme, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS };

export const SCRIM_OPACITY = 0.5;

export const HEADER_GRADIENT = {
  colors: ['#16215C', '#2B4ED8', '#4A6BF0'],
  locations: [0, 0.75, 1],
  start: { x: 0, y: 0 },
  end: { x: 1, y: 1 },
} as const;
