import type { Vector3 } from 'three';
import { MathUtils } from 'three';

const { DEG2RAD, RAD2DEG } = MathUtils;

/**
 * Sæmundsson's formula for 10 °C and 1010 hPa (Meeus, Astronomical Algorithms, chapter 16). For an
 * airless altitude h: `scaleDeg / tan(h + numeratorDeg2 / (h + offsetDeg)) + zenithCorrectionDeg`.
 * Below `fadeStartDeg`, the value at `fadeStartDeg` falls linearly to zero at `fadeEndDeg`.
 */
export const REFRACTION = {
  scaleDeg: 1.02 / 60,
  numeratorDeg2: 10.3,
  offsetDeg: 5.11,
  zenithCorrectionDeg: 0.0019279 / 60,
  fadeStartDeg: -1,
  fadeEndDeg: -2,
} as const;

const computeRefractionDeg = (airlessAltitudeDeg: number): number => {
  const { scaleDeg, numeratorDeg2, offsetDeg, zenithCorrectionDeg, fadeStartDeg, fadeEndDeg } =
    REFRACTION;
  if (airlessAltitudeDeg <= fadeEndDeg) return 0;

  const altitudeDeg = Math.max(airlessAltitudeDeg, fadeStartDeg);
  const angleDeg = altitudeDeg + numeratorDeg2 / (altitudeDeg + offsetDeg);
  const fadeWeight = Math.min((airlessAltitudeDeg - fadeEndDeg) / (fadeStartDeg - fadeEndDeg), 1);
  return fadeWeight * (scaleDeg / Math.tan(angleDeg * DEG2RAD) + zenithCorrectionDeg);
};

/** Returns the altitude in degrees at which an object is seen. */
export const applyRefraction = (airlessAltitudeDeg: number): number =>
  Math.min(airlessAltitudeDeg + computeRefractionDeg(airlessAltitudeDeg), 90);

/** Refracts `direction`, an airless unit vector of the horizontal frame, in place. */
export const refractDirection = (direction: Vector3): Vector3 => {
  const { x, y, z } = direction;
  const cosAirlessAltitude = Math.sqrt(x * x + y * y);
  if (cosAirlessAltitude === 0) return direction;

  const altitudeRad = applyRefraction(Math.atan2(z, cosAirlessAltitude) * RAD2DEG) * DEG2RAD;
  const scale = Math.cos(altitudeRad) / cosAirlessAltitude;
  return direction.set(x * scale, y * scale, Math.sin(altitudeRad));
};
