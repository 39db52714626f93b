import type { Vector3 } from 'three';

import { J2000_UTC_MS } from '@/astronomy/constants';
import {
  computeEclipticToJ2000,
  convertEquatorialToVector,
  DEG_PER_RA_HOUR,
} from '@/astronomy/frames';

import { createRange } from './range';

const MERIDIAN_STEP_DEG = 15;
const PARALLEL_STEP_DEG = 10;
const MAX_PARALLEL_DEG = 80;

/** Both coordinate grids have these lines. */
export const GRID = {
  meridianStepDeg: MERIDIAN_STEP_DEG,
  parallelStepDeg: PARALLEL_STEP_DEG,
  maxParallelDeg: MAX_PARALLEL_DEG,
  longitudesDeg: createRange(0, 360 - MERIDIAN_STEP_DEG, MERIDIAN_STEP_DEG),
  latitudesDeg: createRange(-MAX_PARALLEL_DEG, MAX_PARALLEL_DEG, PARALLEL_STEP_DEG),
};

/** Returns a unit vector in any frame, with `longitudeDeg` measured from x toward y. */
export const createSphericalDirection = (longitudeDeg: number, latitudeDeg: number): Vector3 =>
  convertEquatorialToVector({ raHours: longitudeDeg / DEG_PER_RA_HOUR, decDeg: latitudeDeg });

/** The ecliptic moves less than 1′ in a century, so that of J2000 serves for every date. */
export const createEclipticDirections = (longitudesDeg: number[]): Vector3[] => {
  const eclipticToJ2000 = computeEclipticToJ2000(J2000_UTC_MS);
  return longitudesDeg.map((longitudeDeg) =>
    createSphericalDirection(longitudeDeg, 0).applyMatrix3(eclipticToJ2000),
  );
};
