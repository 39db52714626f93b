import { MathUtils, Vector3 } from 'three';

import { convertEquatorialToVector } from '@/astronomy/frames';

import { EMPTY_ALPHA, type Figure, FRAME_SIZE_PX, rasterizeFigure } from './figureSource';

const NEIGHBOR_SIZE_PX = 256;

/** How far a drawing may reach beyond the circle around its line stars. */
const OVERHANG_DEG = 5;

export interface Neighbor {
  constellationId: string;
  /** The neighbor's opacity, resampled into the other figure's frame. */
  alpha: Uint8Array;
}

const canOverlap = (
  { constellation: first }: Figure,
  { constellation: second }: Figure,
): boolean => {
  const separationRad = convertEquatorialToVector(first).angleTo(convertEquatorialToVector(second));
  return MathUtils.radToDeg(separationRad) < first.radiusDeg + second.radiusDeg + 2 * OVERHANG_DEG;
};

const resampleNeighbor = async (neighbor: Figure, figure: Figure): Promise<Neighbor> => {
  const neighborAlpha = await rasterizeFigure(neighbor, NEIGHBOR_SIZE_PX);
  const figureToNeighbor = neighbor.figureToJ2000.clone().invert().multiply(figure.figureToJ2000);
  const point = new Vector3();
  const alpha = new Uint8Array(FRAME_SIZE_PX ** 2).map((_, pixelIndex) => {
    point
      .set(pixelIndex % FRAME_SIZE_PX, Math.floor(pixelIndex / FRAME_SIZE_PX), FRAME_SIZE_PX)
      .applyMatrix3(figureToNeighbor);
    const column = Math.floor((point.x / point.z) * NEIGHBOR_SIZE_PX);
    const row = Math.floor((point.y / point.z) * NEIGHBOR_SIZE_PX);
    const isInside =
      point.z > 0 && Math.min(column, row) >= 0 && Math.max(column, row) < NEIGHBOR_SIZE_PX;
    return isInside ? neighborAlpha.readUInt8(row * NEIGHBOR_SIZE_PX + column) : 0;
  });
  return { constellationId: neighbor.constellation.id, alpha };
};

/** Returns those of `allFigures` that reach into the frame of `figure`. */
export const renderNeighbors = async (
  figure: Figure,
  allFigures: Figure[],
): Promise<Neighbor[]> => {
  const neighbors = await Promise.all(
    allFigures
      .filter(
        (other) => other.constellation.id !== figure.constellation.id && canOverlap(figure, other),
      )
      .map((other) => resampleNeighbor(other, figure)),
  );
  return neighbors.filter(({ alpha }) => alpha.some((value) => value > EMPTY_ALPHA));
};
