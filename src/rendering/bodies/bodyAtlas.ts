/**
 * Rows of the `bodies` texture from the top: equirectangular maps with longitude 0 in the middle,
 * then the brightness of Saturn's ring from its inner edge to its outer edge.
 */
export const BODY_ATLAS_ROWS = [
  'moon',
  'mercury',
  'venus',
  'mars',
  'jupiter',
  'uranus',
  'neptune',
  'saturn',
  'saturnRing',
] as const;

export type BodyAtlasRow = (typeof BODY_ATLAS_ROWS)[number];

/** Edges of the ring, in Saturn's equatorial radii. */
export const RING_RADII = { inner: 1.24, outer: 2.27 };
