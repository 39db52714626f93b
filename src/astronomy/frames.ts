/**
 * The J2000 frame has x toward right ascension 0h and z toward the north celestial pole.
 * The horizontal frame has x east, y north and z up.
 */
import { Rotation_ECT_EQJ, Rotation_EQJ_EQD, Rotation_EQJ_HOR } from 'astronomy-engine';
import { MathUtils, Matrix3, Vector3 } from 'three';

import type { EquatorialCoordinates } from '@/types/catalog';
import type { GeoPosition } from '@/types/place';

import { convertEngineRotation, createEngineObserver, createEngineTime } from './engine';

const { DEG2RAD, RAD2DEG, euclideanModulo } = MathUtils;

export interface HorizontalCoordinates {
  altitudeDeg: number;
  /** From true north through east, in [0, 360). */
  azimuthDeg: number;
}

export const DEG_PER_RA_HOUR = 15;

/** The horizontal frame of astronomy-engine has x north, y west and z up. */
const ENGINE_HORIZONTAL_TO_HORIZONTAL = new Matrix3(0, -1, 0, 1, 0, 0, 0, 0, 1);

/** Precession, nutation and the Earth's rotation. The result is airless. */
export const computeJ2000ToHorizontal = (utcMs: number, position: GeoPosition): Matrix3 =>
  convertEngineRotation(
    Rotation_EQJ_HOR(createEngineTime(utcMs), createEngineObserver(position)),
  ).premultiply(ENGINE_HORIZONTAL_TO_HORIZONTAL);

/** Precession and nutation. */
export const computeJ2000ToEquatorOfDate = (utcMs: number): Matrix3 =>
  convertEngineRotation(Rotation_EQJ_EQD(createEngineTime(utcMs)));

/** The ecliptic frame has x toward the equinox of date and z toward the ecliptic's north pole. */
export const computeEclipticToJ2000 = (utcMs: number): Matrix3 =>
  convertEngineRotation(Rotation_ECT_EQJ(createEngineTime(utcMs)));

/** Returns a unit vector in the frame of `coordinates`. */
export const convertEquatorialToVector = (
  { raHours, decDeg }: EquatorialCoordinates,
  target = new Vector3(),
): Vector3 => {
  const raRad = raHours * DEG_PER_RA_HOUR * DEG2RAD;
  const decRad = decDeg * DEG2RAD;
  const cosDec = Math.cos(decRad);
  return target.set(cosDec * Math.cos(raRad), cosDec * Math.sin(raRad), Math.sin(decRad));
};

/** Accepts a vector of any length. */
export const convertVectorToEquatorial = ({ x, y, z }: Vector3): EquatorialCoordinates => ({
  raHours: euclideanModulo(Math.atan2(y, x) * RAD2DEG, 360) / DEG_PER_RA_HOUR,
  decDeg: Math.atan2(z, Math.hypot(x, y)) * RAD2DEG,
});

/** Returns a unit vector in the horizontal frame. */
export const convertHorizontalToVector = (
  { altitudeDeg, azimuthDeg }: HorizontalCoordinates,
  target = new Vector3(),
): Vector3 => {
  const altitudeRad = altitudeDeg * DEG2RAD;
  const azimuthRad = azimuthDeg * DEG2RAD;
  const cosAltitude = Math.cos(altitudeRad);
  return target.set(
    cosAltitude * Math.sin(azimuthRad),
    cosAltitude * Math.cos(azimuthRad),
    Math.sin(altitudeRad),
  );
};

/** Accepts a vector of any length. */
export const convertVectorToHorizontal = ({ x, y, z }: Vector3): HorizontalCoordinates => ({
  altitudeDeg: Math.atan2(z, Math.hypot(x, y)) * RAD2DEG,
  azimuthDeg: euclideanModulo(Math.atan2(x, y) * RAD2DEG, 360),
});

/** Returns the angle between two vectors of the same frame. */
export const computeSeparationDeg = (first: Vector3, second: Vector3): number =>
  first.angleTo(second) * RAD2DEG;

/** Returns the equivalent angle in [−180, 180). */
export const wrapAngleDeg = (angleDeg: number): number =>
  euclideanModulo(angleDeg + 180, 360) - 180;
