export const HOUR_HEIGHT = 54;
export const GUTTER_WIDTH = 52;
export const HEADER_HEIGHT = 54;
export const SURNAME_HEIGHT = 12;
export const MIN_COLUMN_WIDTH = 106;
export const MIN_LANE_WIDTH = 88;
export const BLOCK_GAP = 3;
// Keeps the block of a short assignment large enough to tap.
export const MIN_BLOCK_HOURS = 0.85;
