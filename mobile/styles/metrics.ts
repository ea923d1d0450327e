export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;

export const radii = {
  tag: 7,
  input: 14,
  button: 16,
  card: 16,
  raisedCard: 20,
  header: 24,
  tabBar: 26,
  sheet: 28,
  round: 999,
} as const;

export const sizes = {
  touchTarget: 48,
  input: 50,
  button: 52,
  tabBar: 64,
  screenMargin: 16,
  headerOverlap: 24,
  maxPortraitContentWidth: 680,
  maxLandscapeContentWidth: 960,
  maxSheetWidth: 560,
} as const;

export const ANIMATION_DURATION_MS = 220;
