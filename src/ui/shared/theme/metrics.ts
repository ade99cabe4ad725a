export const SPACING = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
} as const;

export const RADII = { glyph: 3, control: 12, card: 16, pill: 999 } as const;

export const BORDER_WIDTHS = { thin: 1, control: 2 } as const;

export const SIZES = {
  /** Minimum touch target. */
  control: 48,
  /** Minimum touch target during play. */
  playControl: 64,
  tallControl: 80,
  largeControl: 104,
  extraLargeControl: 168,
  badge: 40,
  largeBadge: 56,
  cardGlyphWidth: 16,
  cardGlyphHeight: 22,
  shirtNumber: 26,
  minuteColumn: 56,
  switchThumb: 24,
  stepperInput: 56,
  formatStrip: 28,
  headerSide: 84,
  /** One event row with the longest names, or two with short ones. */
  minEventList: 112,
} as const;

/** The height that each layout needs, and what a break's button adds. */
export const CLOCK_PANEL_HEIGHTS = {
  large: 164,
  medium: 120,
  small: 72,
  minimum: 48,
  lateStart: 64,
} as const;

export const ICON_SIZES = { sm: 18, md: 24, lg: 30, xl: 56 } as const;

export const PRESSED_OPACITY = 0.6;

/** Windows shorter than this get the compact scoreboard and action bar. */
export const COMPACT_WINDOW_HEIGHT = 740;

/** In windows shorter than this, countdowns take space from names and banners. */
export const SHORT_WINDOW_HEIGHT = 820;

/** Below this width, two team names do not fit beside a score. */
export const NARROW_WINDOW_WIDTH = 360;
