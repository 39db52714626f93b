import { MathUtils, type Vector3 } from 'three';

import type { BodyState } from '@/astronomy/bodyState';
import { computeLunarGeometry } from '@/astronomy/events/eclipseGeometry';
import { computeSeparationDeg } from '@/astronomy/frames';

import { computeGeocentricPositionAu } from './bodyEphemeris';

/** The sky darkens once less than this share of the Sun is uncovered. */
const DEEP_ECLIPSE_RATIO = 0.12;
/** The penumbra never reaches a Moon that is nearer to the Sun than this, parallax included. */
const MIN_ECLIPSE_ELONGATION_DEG = 177;

/** The Earth's shadow at the distance of the Moon. Lengths are in radii of the Moon. */
export interface EarthShadow {
  /** From the Moon's center to the shadow's, in the J2000 frame. */
  offset: Vector3;
  umbraRadius: number;
  penumbraRadius: number;
  /** The share of the Moon's diameter that is outside the umbra. */
  moonlightRatio: number;
}

/** Returns 1, except in the deep phase of a solar eclipse, and 0 during totality. */
export const computeSunlightRatio = (sun: BodyState, moon: BodyState): number => {
  const diameterRatio = moon.angularDiameterDeg / sun.angularDiameterDeg;
  const separationDeg = computeSeparationDeg(sun.direction, moon.direction);
  const crescentShare = separationDeg / sun.angularDiameterDeg + (1 - diameterRatio) / 2;
  const ringShare = 1 - diameterRatio ** 2;
  return MathUtils.smoothstep(Math.max(crescentShare, ringShare), 0, DEEP_ECLIPSE_RATIO);
};

/** Returns null unless the Moon is near the shadow. `zenith` is the observer's, in J2000. */
export const computeEarthShadow = (
  sun: BodyState,
  moon: BodyState,
  zenith: Vector3,
): EarthShadow | null => {
  if (computeSeparationDeg(sun.direction, moon.direction) < MIN_ECLIPSE_ELONGATION_DEG) return null;

  const sunVector = computeGeocentricPositionAu(sun, zenith);
  const moonVector = computeGeocentricPositionAu(moon, zenith);
  const geometry = computeLunarGeometry(sunVector, moonVector);
  const moonRadiusDeg = geometry.eclipsedRadiusDeg;
  const shadowDirection = sunVector.normalize().negate();
  const offset = shadowDirection
    .sub(moonVector.normalize())
    .divideScalar(MathUtils.degToRad(moonRadiusDeg));
  const umbraRadius = geometry.coverRadiusDeg / moonRadiusDeg;
  return {
    offset,
    umbraRadius,
    penumbraRadius: geometry.outerRadiusDeg / moonRadiusDeg,
    moonlightRatio: MathUtils.clamp((offset.length() + 1 - umbraRadius) / 2, 0, 1),
  };
};
