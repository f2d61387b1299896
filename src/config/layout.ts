export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = {
  tile: 10,
  field: 13,
  button: 14,
  card: 18,
  headerCard: 22,
  sheet: 26,
  pill: 999,
} as const;

export const SIZE = {
  touchTarget: 44,
  field: 48,
  button: 52,
  floatingButton: 56,
  tabBar: 60,
  readableWidth: 680,
  tabletBreakpoint: 768,
  compactHeightBreakpoint: 480,
} as const;

export const SHADOW = {
  card: '0 1px 3px rgba(16, 24, 51, 0.07)',
  raised: '0 12px 28px rgba(16, 24, 51, 0.22)',
  floatingButton: '0 8px 18px rgba(43, 78, 216, 0.35)',
} as const;

export const DURATION_MS = { fast: 150, normal: 220 } as const;

/** Centres a column at a readable width on tablets. */
export const READABLE_COLUMN = {
  width: '100%',
  maxWidth: SIZE.readableWidth,
  alignSelf: 'center',
} as const;

/** Bottom padding that lets a list scroll clear of a floating button. */
export const FLOATING_BUTTON_CLEARANCE = SIZE.floatingButton + SPACING.xxl;
