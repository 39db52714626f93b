import { Equator, Illumination, RotationAxis } from 'astronomy-engine';
import { MathUtils, Vector3 } from 'three';

import { getBody } from '@/catalog/bodies';
import type { BodyId } from '@/types/catalog';
import type { GeoPosition } from '@/types/place';

import { KM_PER_AU } from './constants';
import { createEngineObserver, createEngineTime, ENGINE_BODIES } from './engine';

const { DEG2RAD, RAD2DEG } = MathUtils;

/** Every vector is a unit vector in the J2000 frame. */
export interface BodyState {
  /** From the observer to the body: apparent, topocentric and airless. */
  direction: Vector3;
  distanceAu: number;
  magnitude: number;
  /** Equatorial, without rings. */
  angularDiameterDeg: number;
  illuminatedFraction: number;
  /** From the body to the Sun. For the Sun itself it points to the observer. */
  sunDirection: Vector3;
  northPole: Vector3;
  /** From the body's center to latitude 0, longitude 0. 90° east is `northPole × primeMeridian`. */
  primeMeridian: Vector3;
}

/** Returns the apparent topocentric position in the J2000 frame, in astronomical units. */
export const computeBodyVector = (
  bodyId: BodyId,
  utcMs: number,
  position: GeoPosition,
): Vector3 => {
  const { vec } = Equator(
    ENGINE_BODIES[bodyId],
    createEngineTime(utcMs),
    createEngineObserver(position),
    /* ofdate */ false,
    /* aberration */ true,
  );
  return new Vector3().copy(vec);
};

export const computeAngularRadiusDeg = (bodyId: BodyId, distanceAu: number): number =>
  Math.asin(getBody(bodyId).radiusKm / (distanceAu * KM_PER_AU)) * RAD2DEG;

export const computeBodyState = (
  bodyId: BodyId,
  utcMs: number,
  position: GeoPosition,
): BodyState => {
  const time = createEngineTime(utcMs);
  const vector = computeBodyVector(bodyId, utcMs, position);
  const distanceAu = vector.length();
  const direction = vector.clone().normalize();
  const lightSource = bodyId === 'sun' ? new Vector3() : computeBodyVector('sun', utcMs, position);
  const sunDirection = lightSource.sub(vector).normalize();

  // The IAU measures the spin from the ascending node of the body's equator on the J2000 equator.
  const { north, spin: spinDeg } = RotationAxis(ENGINE_BODIES[bodyId], time);
  const northPole = new Vector3().copy(north);
  const ascendingNode = new Vector3(-north.y, north.x, 0).normalize();

  return {
    direction,
    distanceAu,
    magnitude: Illumination(ENGINE_BODIES[bodyId], time).mag,
    angularDiameterDeg: 2 * computeAngularRadiusDeg(bodyId, distanceAu),
    illuminatedFraction: (1 - direction.dot(sunDirection)) / 2,
    sunDirection,
    northPole,
    primeMeridian: ascendingNode.applyAxisAngle(northPole, spinDeg * DEG2RAD),
  };
};
