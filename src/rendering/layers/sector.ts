import { MathUtils, Uint16BufferAttribute } from 'three';

import { convertVectorToHorizontal } from '@/astronomy/frames';

import type { SkyCamera } from '../skyView';
import { appendQuadIndices } from './geometry';

const { degToRad, radToDeg } = MathUtils;

/** A range of azimuths that starts and ends on multiples of a step. */
export interface Sector {
  firstAzimuthDeg: number;
  columnCount: number;
}

/** Indexes `bands` of a mesh that is stored column by column, so that a sector is a draw range. */
export const createSectorIndices = (
  bands: number[],
  ringCount: number,
  stepDeg: number,
): Uint16BufferAttribute => {
  const indices: number[] = [];
  for (let column = 0; column < 360 / stepDeg; column += 1) {
    for (const band of bands) appendQuadIndices(indices, column * ringCount + band, ringCount);
  }
  return new Uint16BufferAttribute(indices, 1);
};

/** Returns a sector that holds all of the view that is below `maxAltitudeDeg`. */
export const findVisibleSector = (
  { centerDirection, viewRadiusRad }: Pick<SkyCamera, 'centerDirection' | 'viewRadiusRad'>,
  maxAltitudeDeg: number,
  stepDeg: number,
): Sector => {
  const { altitudeDeg, azimuthDeg } = convertVectorToHorizontal(centerDirection);
  const hasNadir = altitudeDeg - radToDeg(viewRadiusRad) <= -90;
  const hasZenith = altitudeDeg + radToDeg(viewRadiusRad) >= 90;
  if (hasNadir) return { firstAzimuthDeg: 0, columnCount: 360 / stepDeg };

  // The circle around the view is widest in azimuth where a vertical circle touches it.
  const cosRadius = Math.cos(viewRadiusRad);
  const sinWidest = Math.min(
    hasZenith ? 1 : centerDirection.z / cosRadius,
    Math.sin(degToRad(maxAltitudeDeg)),
  );
  const cosHalfWidth =
    (cosRadius - sinWidest * centerDirection.z) /
    (Math.sqrt(1 - sinWidest ** 2) * Math.cos(degToRad(altitudeDeg)));
  const halfWidthDeg = radToDeg(Math.acos(MathUtils.clamp(cosHalfWidth, -1, 1)));
  const firstColumn = Math.floor((azimuthDeg - halfWidthDeg) / stepDeg);
  const endColumn = Math.ceil((azimuthDeg + halfWidthDeg) / stepDeg);
  return {
    firstAzimuthDeg: firstColumn * stepDeg,
    columnCount: Math.min(endColumn - firstColumn, 360 / stepDeg),
  };
};
