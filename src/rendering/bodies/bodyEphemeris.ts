import { Vector3 } from 'three';

import { type BodyState, computeBodyState } from '@/astronomy/bodyState';
import { KM_PER_AU } from '@/astronomy/constants';
import { HOUR_MS } from '@/helpers/timeUnits';
import type { BodyId } from '@/types/catalog';
import type { GeoPosition } from '@/types/place';

const MEAN_EARTH_RADIUS_AU = 6371 / KM_PER_AU;
/** Younger samples are not refreshed. The Moon moves 6″ in this time. */
const FRESH_AGE_MS = 10_000;
/** A sample with no velocity is valid for this long. */
const STATIC_MAX_AGE_MS = 60_000;
/** Linear extrapolation over these times errs by about 1′. */
const MOON_MAX_AGE_MS = 4 * HOUR_MS;
const PLANET_MAX_AGE_MS = 12 * HOUR_MS;

interface BodySample {
  bodyId: BodyId;
  utcMs: number;
  state: BodyState;
  /** From the Earth's center, where the motion has no daily parallax wobble. */
  positionAu: Vector3;
  velocityAuPerMs: Vector3;
  maxAgeMs: number;
}

export interface BodyEphemeris {
  /**
   * Returns each body's state at `utcMs`. It recomputes one body at most and extrapolates the
   * directions of the rest, unless time jumped or `observer` moved. `zenith` is a J2000 direction.
   */
  getStates(utcMs: number, observer: GeoPosition, zenith: Vector3): BodyState[];
}

/** Removes the parallax of an observer whose J2000 zenith is `zenith`. */
export const computeGeocentricPositionAu = (state: BodyState, zenith: Vector3): Vector3 =>
  state.direction
    .clone()
    .multiplyScalar(state.distanceAu)
    .addScaledVector(zenith, MEAN_EARTH_RADIUS_AU);

const takeSample = (
  bodyId: BodyId,
  utcMs: number,
  observer: GeoPosition,
  zenith: Vector3,
  previous?: BodySample,
): BodySample => {
  const state = computeBodyState(bodyId, utcMs, observer);
  const positionAu = computeGeocentricPositionAu(state, zenith);
  const velocityAuPerMs = new Vector3();
  const sample = { bodyId, utcMs, state, positionAu, velocityAuPerMs, maxAgeMs: STATIC_MAX_AGE_MS };

  const maxAgeMs = bodyId === 'moon' ? MOON_MAX_AGE_MS : PLANET_MAX_AGE_MS;
  if (previous && Math.abs(utcMs - previous.utcMs) <= maxAgeMs) {
    velocityAuPerMs
      .subVectors(positionAu, previous.positionAu)
      .divideScalar(utcMs - previous.utcMs);
    sample.maxAgeMs = maxAgeMs;
  }
  return sample;
};

const isSamePosition = (first: GeoPosition, second: GeoPosition | null): boolean =>
  first.latitudeDeg === second?.latitudeDeg &&
  first.longitudeDeg === second.longitudeDeg &&
  first.elevationM === second.elevationM;

/** Returns every expired sample, or else the one nearest to expiry that is no longer fresh. */
const selectStaleSamples = (samples: BodySample[], utcMs: number): BodySample[] => {
  const expiredSamples: BodySample[] = [];
  let oldestSamples: BodySample[] = [];
  let maxAgeRatio = 0;
  for (const sample of samples) {
    const ageMs = Math.abs(utcMs - sample.utcMs);
    const ageRatio = ageMs / sample.maxAgeMs;
    if (ageRatio > 1) expiredSamples.push(sample);
    if (ageMs > FRESH_AGE_MS && ageRatio > maxAgeRatio) {
      maxAgeRatio = ageRatio;
      oldestSamples = [sample];
    }
  }
  return expiredSamples.length > 0 ? expiredSamples : oldestSamples;
};

export const createBodyEphemeris = (bodyIds: BodyId[]): BodyEphemeris => {
  let samples: BodySample[] = [];
  let sampledObserver: GeoPosition | null = null;

  return {
    getStates(utcMs, observer, zenith) {
      if (!isSamePosition(observer, sampledObserver)) {
        samples = bodyIds.map((bodyId) => takeSample(bodyId, utcMs, observer, zenith));
        sampledObserver = observer;
      }
      for (const sample of selectStaleSamples(samples, utcMs)) {
        samples[samples.indexOf(sample)] = takeSample(
          sample.bodyId,
          utcMs,
          observer,
          zenith,
          sample,
        );
      }
      return samples.map((sample) => {
        sample.state.direction
          .copy(sample.positionAu)
          .addScaledVector(sample.velocityAuPerMs, utcMs - sample.utcMs)
          .addScaledVector(zenith, -MEAN_EARTH_RADIUS_AU)
          .normalize();
        return sample.state;
      });
    },
  };
};
