import { MaxRectsPacker } from 'maxrects-packer';
import type { Region } from 'sharp';
import { type Box2, MathUtils, Vector3 } from 'three';

import { type Figure, FRAME_SIZE_PX } from './figureSource';

/** Decoded to RGBA with mipmaps, this size takes 50 MB of texture memory. */
export const ATLAS_SIZE_PX = 3072;
export const CHANNEL_COUNT = 3;

/** At the default 60°, a 390 pt screen at pixel ratio 3 shows 19 pixels per degree. */
const MAX_PIXELS_PER_DEG = 22;
const DENSITY_STEP = 0.25;

/** Small figures are looked at from closer, and the longest ones are mostly empty frame. */
const RASTER_SIZE_RANGE_PX = { min: 400, max: 1700 };

/** Around the drawing, in the source's units: room for its soft edge and for mipmap filtering. */
const CROP_MARGIN_PX = 4;

interface BoundedFigure {
  figure: Figure;
  /** The drawn part of the source's viewBox. */
  boundsPx: Box2;
}

interface TileSize {
  figure: Figure;
  rasterSizePx: number;
  /** The part of the raster that the atlas holds. */
  crop: Region;
}

export interface TileLayout extends TileSize {
  channelIndex: number;
  left: number;
  top: number;
}

const computeTileSize = ({ figure, boundsPx }: BoundedFigure, pixelsPerDeg: number): TileSize => {
  // The frame's side in the tangent plane, where one unit is one radian at the figure's center.
  const frameSideDeg = MathUtils.radToDeg(
    new Vector3().setFromMatrix3Column(figure.figureToJ2000, 0).length(),
  );
  const rasterSizePx = Math.round(
    MathUtils.clamp(
      frameSideDeg * pixelsPerDeg,
      RASTER_SIZE_RANGE_PX.min,
      RASTER_SIZE_RANGE_PX.max,
    ),
  );
  const { min, max } = boundsPx.clone().expandByScalar(CROP_MARGIN_PX);
  for (const corner of [min, max]) {
    corner
      .multiplyScalar(rasterSizePx / FRAME_SIZE_PX)
      .round()
      .clampScalar(0, rasterSizePx);
  }
  return {
    figure,
    rasterSizePx,
    crop: { left: min.x, top: min.y, width: max.x - min.x, height: max.y - min.y },
  };
};

/** Lays the figures out on the atlas's channels, at the highest density that fits. */
export const packTiles = (
  figures: BoundedFigure[],
): { tiles: TileLayout[]; pixelsPerDeg: number } => {
  for (let pixelsPerDeg = MAX_PIXELS_PER_DEG; pixelsPerDeg > 0; pixelsPerDeg -= DENSITY_STEP) {
    const packer = new MaxRectsPacker(ATLAS_SIZE_PX, ATLAS_SIZE_PX, 2, { smart: false });
    figures
      .map((figure) => computeTileSize(figure, pixelsPerDeg))
      .sort(
        (first, second) =>
          second.crop.width * second.crop.height - first.crop.width * first.crop.height,
      )
      .forEach((size) => packer.add(size.crop.width, size.crop.height, size));
    if (packer.bins.length > CHANNEL_COUNT) continue;

    const tiles = packer.bins.flatMap(({ rects }, channelIndex) =>
      rects.map(({ x, y, data }) => ({ ...(data as TileSize), channelIndex, left: x, top: y })),
    );
    return { tiles, pixelsPerDeg };
  }
  throw new Error(`${figures.length} figures do not fit an atlas of ${ATLAS_SIZE_PX} px`);
};
