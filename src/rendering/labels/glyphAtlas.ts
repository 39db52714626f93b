/**
 * Layout of the `glyphs` texture: a grid of signed distance fields, one character a cell, in the
 * order of `characters` in glyphMetrics.json.
 */
export const GLYPH_ATLAS = {
  columnCount: 20,
  rowCount: 10,
  cellWidthPx: 48,
  cellHeightPx: 52,
  fontSizePx: 36,
  /** The field reaches 0 this far outside an outline. The pen is this far from a cell's left. */
  paddingPx: 6,
  /** From the top of a cell. */
  baselinePx: 38,
  /** Distance over which the field goes from 0 to 1. */
  distanceRangePx: 9,
};
