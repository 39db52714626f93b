import { MathUtils, Vector3 } from 'three';

import type { Body, EquatorialCoordinates, SkyObject } from '@/types/catalog';
import type { GeoPosition } from '@/types/place';

import { computeAberration } from './aberration';
import { computeBodyState } from './bodyState';
import { J2000_UTC_MS, JULIAN_YEAR_MS } from './constants';
import type { HorizontalCoordinates } from './frames';
import {
  computeJ2000ToEquatorOfDate,
  computeJ2000ToHorizontal,
  convertEquatorialToVector,
  convertVectorToEquatorial,
  convertVectorToHorizontal,
} from './frames';
import { applyRefraction, refractDirection } from './refraction';

const RAD_PER_MAS = MathUtils.DEG2RAD / 3_600_000;

export type FixedObject = Exclude<SkyObject, Body>;

/** `altitudeDeg` includes refraction. */
export interface ObjectPosition extends HorizontalCoordinates {
  /** As an atlas lists it: the catalog position, or the astrometric position of a body. */
  j2000: EquatorialCoordinates;
  /** Apparent, for the true equator and equinox of date. */
  ofDate: EquatorialCoordinates;
  airlessAltitudeDeg: number;
  /** Refracted unit vector in the horizontal frame. */
  direction: Vector3;
  magnitude: number | null;
}

type CelestialPosition = Pick<ObjectPosition, 'j2000' | 'magnitude'> & {
  /** Unit vector in the J2000 frame. */
  apparentDirection: Vector3;
};

/**
 * Returns the unit vector in the J2000 frame, with a star's proper motion up to `utcMs`. It omits
 * aberration (at most 21″), and allocates nothing if `target` is given.
 */
export const computeFixedDirection = (
  object: FixedObject,
  utcMs: number,
  target = new Vector3(),
): Vector3 => {
  const { x, y, z } = convertEquatorialToVector(object, target);
  if (object.kind !== 'star') return target;

  // The local east is (-y, x, 0) / cosDec and the local north is (-zx, -zy, cosDec²) / cosDec.
  const cosDecSquared = x * x + y * y;
  const elapsedYears = (utcMs - J2000_UTC_MS) / JULIAN_YEAR_MS;
  const scale = (elapsedYears * RAD_PER_MAS) / Math.sqrt(cosDecSquared);
  const east = object.properMotionRaMasPerYear * scale;
  const north = object.properMotionDecMasPerYear * scale;
  const length = Math.sqrt(1 + (east * east + north * north) * cosDecSquared);
  return target.set(
    (x - east * y - north * z * x) / length,
    (y + east * x - north * z * y) / length,
    (z + north * cosDecSquared) / length,
  );
};

/** Returns `computeFixedDirection` with aberration. */
export const computeApparentFixedDirection = (object: FixedObject, utcMs: number): Vector3 =>
  computeFixedDirection(object, utcMs).add(computeAberration(utcMs)).normalize();

const locateFixedObject = (object: FixedObject, utcMs: number): CelestialPosition => ({
  j2000: { raHours: object.raHours, decDeg: object.decDeg },
  apparentDirection: computeApparentFixedDirection(object, utcMs),
  magnitude: 'magnitude' in object ? object.magnitude : null,
});

const locateBody = (body: Body, utcMs: number, position: GeoPosition): CelestialPosition => {
  const { direction, magnitude } = computeBodyState(body.id, utcMs, position);
  return {
    j2000: convertVectorToEquatorial(direction.clone().sub(computeAberration(utcMs))),
    apparentDirection: direction,
    magnitude,
  };
};

/** Returns where `object` is seen from `position` at `utcMs`. */
export const computeObjectPosition = (
  object: SkyObject,
  utcMs: number,
  position: GeoPosition,
): ObjectPosition => {
  const { j2000, apparentDirection, magnitude } =
    object.kind === 'body' ? locateBody(object, utcMs, position) : locateFixedObject(object, utcMs);
  const directionOfDate = apparentDirection
    .clone()
    .applyMatrix3(computeJ2000ToEquatorOfDate(utcMs));
  const airlessDirection = apparentDirection
    .clone()
    .applyMatrix3(computeJ2000ToHorizontal(utcMs, position));
  const airless = convertVectorToHorizontal(airlessDirection);

  return {
    j2000,
    ofDate: convertVectorToEquatorial(directionOfDate),
    altitudeDeg: applyRefraction(airless.altitudeDeg),
    airlessAltitudeDeg: airless.altitudeDeg,
    azimuthDeg: airless.azimuthDeg,
    direction: refractDirection(airlessDirection),
    magnitude,
  };
};
