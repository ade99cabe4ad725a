export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const RADII = { control: 12, card: 16, pill: 999 } as const;

export const BORDER_WIDTHS = { thin: 1, control: 2 } as const;

export const SIZES = {
  /** Minimum touch target. */
  control: 48,
  /** Minimum touch target during play. */
  playControl: 64,
  tallControl: 84,
  largeControl: 112,
  extraLargeControl: 184,
  badge: 36,
  switchThumb: 24,
  headerSide: 84,
  countdown: 136,
} as const;

export const ICON_SIZES = { sm: 18, md: 22, lg: 32, xl: 56 } as const;

export const PRESSED_OPACITY = 0.6;

/** Windows shorter than this get the compact scoreboard and action bar. */
export const COMPACT_WINDOW_HEIGHT = 740;
