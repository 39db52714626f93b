import { Ecliptic, GeoVector } from 'astronomy-engine';
import { MathUtils, Vector3 } from 'three';

import type { BodyId } from '@/types/catalog';

import { createEngineTime, ENGINE_BODIES } from '../engine';
import { computeSeparationDeg } from '../frames';

interface GeocentricPosition {
  /** In the J2000 frame, in astronomical units. */
  vector: Vector3;
  /** On the ecliptic of date. */
  longitudeDeg: number;
}

/** Apparent positions from the Earth's center. */
export interface GeocentricEphemeris {
  getPosition: (bodyId: BodyId, utcMs: number) => GeocentricPosition;
  getSeparationDeg: (firstId: BodyId, secondId: BodyId, utcMs: number) => number;
  /** Eastward along the ecliptic, in [0, 360). */
  getLongitudeFromSunDeg: (bodyId: BodyId, utcMs: number) => number;
}

const computePosition = (bodyId: BodyId, utcMs: number): GeocentricPosition => {
  const vector = GeoVector(ENGINE_BODIES[bodyId], createEngineTime(utcMs), /* aberration */ true);
  return { vector: new Vector3().copy(vector), longitudeDeg: Ecliptic(vector).elon };
};

/** The event searches sample the same times, so the ephemeris caches every position. */
export const createGeocentricEphemeris = (): GeocentricEphemeris => {
  const positionsByKey = new Map<string, GeocentricPosition>();

  const getPosition = (bodyId: BodyId, utcMs: number): GeocentricPosition => {
    const key = `${bodyId}:${utcMs}`;
    const position = positionsByKey.get(key) ?? computePosition(bodyId, utcMs);
    positionsByKey.set(key, position);
    return position;
  };

  return {
    getPosition,
    getSeparationDeg: (firstId, secondId, utcMs) =>
      computeSeparationDeg(getPosition(firstId, utcMs).vector, getPosition(secondId, utcMs).vector),
    getLongitudeFromSunDeg: (bodyId, utcMs) =>
      MathUtils.euclideanModulo(
        getPosition(bodyId, utcMs).longitudeDeg - getPosition('sun', utcMs).longitudeDeg,
        360,
      ),
  };
};
