import { MathUtils, Vector3 } from 'three';

import { DAY_MS } from '@/helpers/timeUnits';

import { J2000_UTC_MS } from './constants';

const { DEG2RAD } = MathUtils;

// The Sun's apparent orbit in the J2000 ecliptic (Meeus, Astronomical Algorithms, chapters 23, 25).
const ABERRATION_CONSTANT_RAD = (20.49552 / 3600) * DEG2RAD;
const ECCENTRICITY = 0.016709;
const PERIGEE_LONGITUDE_RAD = 282.937 * DEG2RAD;
const MEAN_ANOMALY_AT_J2000_DEG = 357.529;
const MEAN_MOTION_DEG_PER_DAY = 0.9856091;
const OBLIQUITY_RAD = 23.4393 * DEG2RAD;

/**
 * Returns the Earth's velocity in the J2000 frame, as a fraction of the speed of light. Adding it
 * to an astrometric unit vector gives the apparent direction.
 */
export const computeAberration = (utcMs: number): Vector3 => {
  const elapsedDays = (utcMs - J2000_UTC_MS) / DAY_MS;
  const anomalyRad = (MEAN_ANOMALY_AT_J2000_DEG + MEAN_MOTION_DEG_PER_DAY * elapsedDays) * DEG2RAD;
  const longitudeRad = PERIGEE_LONGITUDE_RAD + anomalyRad + 2 * ECCENTRICITY * Math.sin(anomalyRad);
  const eclipticX = Math.sin(longitudeRad) + ECCENTRICITY * Math.sin(PERIGEE_LONGITUDE_RAD);
  const eclipticY = -Math.cos(longitudeRad) - ECCENTRICITY * Math.cos(PERIGEE_LONGITUDE_RAD);
  return new Vector3(
    eclipticX,
    eclipticY * Math.cos(OBLIQUITY_RAD),
    eclipticY * Math.sin(OBLIQUITY_RAD),
  ).multiplyScalar(ABERRATION_CONSTANT_RAD);
};
