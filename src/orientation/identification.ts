import { MathUtils } from 'three';

import { type HorizontalCoordinates, wrapAngleDeg } from '@/astronomy/frames';

import type { BrightObject } from './brightObjects';

const MAX_MATCH_COUNT = 4;
/** The user's aim and the filter's tilt error together, in any direction on the sky. */
const AIM_SIGMA_DEG = 2;
const MAX_DISTANCE_SIGMAS = 4;
/** Objects up to this magnitude all stand out, so a brighter one is only a little more likely. */
const PROMINENT_MAGNITUDE = 1.3;
const PROMINENT_PENALTY_PER_MAGNITUDE = 0.1;
/** Each further magnitude has three times as many stars, and draws less attention in all. */
const FAINT_PENALTY_PER_MAGNITUDE = 4;
/** Ranks an object that daylight or haze hides after the visible ones. */
const HIDDEN_PENALTY_PER_MAGNITUDE = 1;

/** Returns the distance from `aim` in standard deviations of the pointing error. */
const computeDistanceSigmas = (
  candidate: HorizontalCoordinates,
  aim: HorizontalCoordinates,
  headingSigmaDeg: number,
): number => {
  // Toward the zenith the same aiming error spans more azimuth; a heading error does not.
  const aimAzimuthSigmaDeg = AIM_SIGMA_DEG / Math.cos(MathUtils.degToRad(aim.altitudeDeg));
  const azimuthErrorDeg = wrapAngleDeg(candidate.azimuthDeg - aim.azimuthDeg);
  return Math.hypot(
    azimuthErrorDeg / Math.hypot(headingSigmaDeg, aimAzimuthSigmaDeg),
    (candidate.altitudeDeg - aim.altitudeDeg) / AIM_SIGMA_DEG,
  );
};

/** Returns the negative logarithm of how likely a user is to ask about `candidate` at all. */
const computePriorPenalty = ({ magnitude, visibilityMargin }: BrightObject): number =>
  PROMINENT_PENALTY_PER_MAGNITUDE * magnitude +
  FAINT_PENALTY_PER_MAGNITUDE * Math.max(0, magnitude - PROMINENT_MAGNITUDE) +
  HIDDEN_PENALTY_PER_MAGNITUDE * Math.max(0, -visibilityMargin);

/** Returns the few candidates that a user who points at `aim` most likely means, best first. */
export const identifyObjects = (
  candidates: BrightObject[],
  aim: HorizontalCoordinates,
  headingSigmaDeg: number,
): BrightObject[] =>
  candidates
    .flatMap((candidate) => {
      const distanceSigmas = computeDistanceSigmas(candidate, aim, headingSigmaDeg);
      if (distanceSigmas > MAX_DISTANCE_SIGMAS) return [];
      return { candidate, penalty: distanceSigmas ** 2 / 2 + computePriorPenalty(candidate) };
    })
    .sort((first, second) => first.penalty - second.penalty)
    .slice(0, MAX_MATCH_COUNT)
    .map(({ candidate }) => candidate);
