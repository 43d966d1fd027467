/** Lengths in points. */

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADII = { small: 12, field: 16, card: 20, sheet: 28, pill: 999 } as const;

export const GUTTER = SPACING.lg;
export const BUTTON_HEIGHT = 52;
export const MIN_TOUCH_SIZE = 44;
/** On a tablet, a screen's content is a centered column of this width. */
export const MAX_CONTENT_WIDTH = 680;
/** Bottom padding that lets a list's last row scroll clear of a floating button. */
export const FLOATING_BUTTON_CLEARANCE = 96;
/** Bounds the system text size for labels in fixed-size chrome, such as tabs and pins. */
export const COMPACT_TEXT_SCALE = 1.3;
