export const GRID_CELL_LENGTH = 46;
export const CELL_PADDING = 2;

/** Cells have a fixed size, so their text can grow only this far. */
export const MAX_GRID_FONT_SCALE = 1.15;
