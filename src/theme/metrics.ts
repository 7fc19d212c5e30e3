export const SPACE = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 } as const;

export const RADIUS = { md: 8, lg: 12, xl: 16, round: 999 } as const;

export const FONT_SIZES = {
  caption: 12,
  small: 14,
  body: 16,
  heading: 18,
  title: 22,
} as const;

export type FontSizeName = keyof typeof FONT_SIZES;

export const MIN_TOUCH_SIZE = 48;
export const MAX_CONTENT_WIDTH = 840;

/** Above this text scale, side-by-side layouts stack vertically. */
export const STACKED_LAYOUT_TEXT_SCALE = 1.4;

/** The largest text scale in fixed bars, which must leave room for the scrolling content. */
export const MAX_BAR_TEXT_SCALE = 1.25;
