export const GUTTER = 15;
export const TOUCH_SIZE = 44;
export const FIELD_HEIGHT = 48;
export const MAX_CONTENT_WIDTH = 600;

export const radii = { thumb: 6, row: 8, field: 10, card: 12, sheet: 20, pill: 30 };

export const cardShadow = { boxShadow: "0 2px 4px rgba(0, 0, 0, 0.1)" };

/** Keeps content readable on a tablet. */
export const column = { width: "100%", maxWidth: MAX_CONTENT_WIDTH, alignSelf: "center" };
