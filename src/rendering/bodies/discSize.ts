import { MathUtils, type Vector3 } from 'three';

import { computeSeparationDeg } from '@/astronomy/frames';
import type { BodyId } from '@/types/catalog';

import { RING_RADII } from './bodyAtlas';

const MIN_DIAMETER_DEG = 0.6;

/** Uranus and Neptune are smaller, so that they do not pass for naked-eye planets. */
const SCREEN_MIN_RADII_PT: Record<BodyId, number> = {
  sun: 12,
  moon: 12,
  mercury: 6,
  venus: 6,
  mars: 6,
  jupiter: 6,
  saturn: 6,
  uranus: 2,
  neptune: 2,
};

/** Two enlarged discs together span at most this share of their separation. */
const MAX_SEPARATION_SHARE = 0.8;
const ECLIPSE_COUNTERPART_IDS: Partial<Record<BodyId, BodyId>> = { sun: 'moon', moon: 'sun' };

export interface Disc {
  bodyId: BodyId;
  direction: Vector3;
  angularDiameterDeg: number;
}

/** Returns a body's drawn extent in units of its disc's radius. */
export const getExtentRatio = (bodyId: BodyId): number =>
  bodyId === 'saturn' ? RING_RADII.outer : 1;

const computeAngularExtentRad = ({ bodyId, angularDiameterDeg }: Disc): number =>
  (Math.max(angularDiameterDeg, MIN_DIAMETER_DEG) / 2) * MathUtils.DEG2RAD * getExtentRatio(bodyId);

const getScreenMinExtentPt = ({ bodyId }: Disc): number =>
  SCREEN_MIN_RADII_PT[bodyId] * getExtentRatio(bodyId);

/**
 * The minimum diameter makes the Sun and the Moon equal, so every central eclipse would look total.
 * Once they overlap, this factor enlarges the larger one until they have their true proportion.
 */
const computeEclipseScale = (disc: Disc, discs: Disc[]): number => {
  const otherId = ECLIPSE_COUNTERPART_IDS[disc.bodyId];
  const other = otherId && discs.find(({ bodyId }) => bodyId === otherId);
  if (!other || other.angularDiameterDeg > disc.angularDiameterDeg) return 1;
  const separationDeg = computeSeparationDeg(disc.direction, other.direction);
  const overlap = 1 - MathUtils.smoothstep(separationDeg, MIN_DIAMETER_DEG / 2, MIN_DIAMETER_DEG);
  return MathUtils.lerp(1, disc.angularDiameterDeg / other.angularDiameterDeg, overlap);
};

/**
 * Returns the radius of `disc`: the largest of its true size, 0.6° across, and a screen minimum
 * that shrinks until it touches none of `discs` and covers none of `starDirections`.
 */
export const computeDiscRadiusPt = (
  disc: Disc,
  discs: Disc[],
  starDirections: Vector3[],
  pointsPerRadian: number,
): number => {
  // At the separations that matter, the chord equals the angle.
  const computeAvailablePt = (direction: Vector3): number =>
    MAX_SEPARATION_SHARE * disc.direction.distanceTo(direction) * pointsPerRadian;

  const screenMinPt = getScreenMinExtentPt(disc);
  let extentPt = screenMinPt;
  for (const other of discs) {
    if (other === disc) continue;
    const availablePt = computeAvailablePt(other.direction);
    extentPt = Math.min(
      extentPt,
      (availablePt * screenMinPt) / (screenMinPt + getScreenMinExtentPt(other)),
      availablePt - computeAngularExtentRad(other) * pointsPerRadian,
    );
  }
  for (const direction of starDirections)
    extentPt = Math.min(extentPt, computeAvailablePt(direction));

  const angularExtentPt =
    computeAngularExtentRad(disc) * computeEclipseScale(disc, discs) * pointsPerRadian;
  return Math.max(extentPt, angularExtentPt) / getExtentRatio(disc.bodyId);
};
