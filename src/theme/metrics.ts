/** A 4 pt grid. `lg` is the screen margin. */
export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const RADII = { control: 12, button: 16, card: 20, sheet: 28, pill: 999 };

export const MIN_TOUCH_SIZE = 44;

/** Screens and sheets are centred at this width on a tablet. */
export const MAX_CONTENT_WIDTH = 640;
