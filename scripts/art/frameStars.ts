import { convertEquatorialToVector } from '@/astronomy/frames';
import type { Catalog, Constellation, Star } from '@/types/catalog';

import { type Figure, FRAME_SIZE_PX } from './figureSource';

export interface FrameStar {
  star: Star;
  xPx: number;
  yPx: number;
}

export const listLineStars = (catalog: Catalog, constellation: Constellation): Star[] => {
  const starIds = new Set(constellation.lines.flat());
  return catalog.stars.filter((star) => starIds.has(star.id));
};

/** Returns the positions of `stars` in the figure's viewBox, without those behind its plane. */
export const projectStarsToFrame = (figure: Figure, stars: Star[]): FrameStar[] => {
  const j2000ToFigure = figure.figureToJ2000.clone().invert();
  return stars.flatMap((star) => {
    const { x, y, z } = convertEquatorialToVector(star).applyMatrix3(j2000ToFigure);
    return z > 0 ? [{ star, xPx: (x / z) * FRAME_SIZE_PX, yPx: (y / z) * FRAME_SIZE_PX }] : [];
  });
};

export const isInsideFrame = ({ xPx, yPx }: FrameStar): boolean =>
  Math.min(xPx, yPx) >= 0 && Math.max(xPx, yPx) <= FRAME_SIZE_PX;
