export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { field: 12, card: 16, sheet: 24, pill: 999 } as const;

export const sizes = {
  outline: 1.5,
  touchTarget: 48,
  primaryButton: 56,
  row: 64,
  dayDot: 40,
  icon: 22,
  tabBar: 72,
  contentMaxWidth: 640,
  wideContentMaxWidth: 1200,
  /** Window width from which a list and its detail are shown side by side. */
  wideBreakpoint: 768,
} as const;
