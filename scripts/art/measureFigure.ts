import { Box2, Vector2 } from 'three';

import { getObjectName } from '@/catalog/skyObjects';
import type { Catalog } from '@/types/catalog';

import { EMPTY_ALPHA, type Figure, FRAME_SIZE_PX } from './figureSource';
import { listLineStars, projectStarsToFrame } from './frameStars';

const BRIGHT_STAR_MAGNITUDE = 4;
const MAX_STAR_DISTANCE_PX = 8;

export interface FigureMeasurements {
  /** Fraction of the frame that is drawn. */
  coverage: number;
  /** Mean opacity of the drawn pixels, from 0 to 1. */
  meanAlpha: number;
  boundsPx: Box2;
  marginPx: number;
  /** Line stars brighter than magnitude 4 that are more than 8 px from the drawing. */
  uncoveredStarNames: string[];
}

/** `alpha` is the figure rasterized at `FRAME_SIZE_PX`. */
export const measureFigure = (
  catalog: Catalog,
  figure: Figure,
  alpha: Uint8Array,
): FigureMeasurements => {
  const drawnPixels: Vector2[] = [];
  let alphaSum = 0;
  alpha.forEach((value, pixelIndex) => {
    if (value <= EMPTY_ALPHA) return;
    drawnPixels.push(
      new Vector2(pixelIndex % FRAME_SIZE_PX, Math.floor(pixelIndex / FRAME_SIZE_PX)),
    );
    alphaSum += value / 255;
  });

  const boundsPx = new Box2().setFromPoints(drawnPixels);
  const brightStars = listLineStars(catalog, figure.constellation).filter(
    (star) => star.magnitude < BRIGHT_STAR_MAGNITUDE,
  );
  const uncoveredStars = projectStarsToFrame(figure, brightStars).filter(({ xPx, yPx }) => {
    const starPoint = new Vector2(xPx, yPx);
    return drawnPixels.every((pixel) => pixel.distanceTo(starPoint) > MAX_STAR_DISTANCE_PX);
  });

  return {
    coverage: drawnPixels.length / alpha.length,
    meanAlpha: alphaSum / drawnPixels.length,
    boundsPx,
    marginPx: Math.min(...boundsPx.min, FRAME_SIZE_PX - 1 - Math.max(...boundsPx.max)),
    uncoveredStarNames: uncoveredStars.map(({ star }) => getObjectName(star)),
  };
};
