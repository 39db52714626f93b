import { getBody, PLANETS } from '@/catalog/bodies';
import type { Body } from '@/types/catalog';

import { computeSeparationDeg } from '../frames';
import type { TimeFunction, TimeInterval } from '../timeSearch';
import { findMinimum } from '../timeSearch';
import { findAngleCrossing } from './angleSearch';
import type { GeocentricEphemeris } from './geocentricEphemeris';
import type { ConjunctionEvent, GreatestElongationEvent, OppositionEvent } from './types';

const INNER_PLANETS = [getBody('mercury'), getBody('venus')];
const OUTER_PLANETS = PLANETS.filter((planet) => !INNER_PLANETS.includes(planet));
const PLANET_PAIRS = PLANETS.flatMap((first, index) =>
  PLANETS.slice(index + 1).map((second): [Body, Body] => [first, second]),
);

const CONJUNCTION_LIMIT_DEG = 1;
const SOLAR_GLARE_RADIUS_DEG = 15;

export const findOppositions = (
  ephemeris: GeocentricEphemeris,
  interval: TimeInterval,
): OppositionEvent[] =>
  OUTER_PLANETS.flatMap((object) => {
    const getAngleDeg: TimeFunction = (utcMs) => ephemeris.getLongitudeFromSunDeg(object.id, utcMs);
    const utcMs = findAngleCrossing(getAngleDeg, 180, interval);
    if (utcMs === null) return [];

    const elongationDeg = ephemeris.getSeparationDeg(object.id, 'sun', utcMs);
    return { kind: 'opposition', utcMs, object, elongationDeg };
  });

export const findGreatestElongations = (
  ephemeris: GeocentricEphemeris,
  interval: TimeInterval,
): GreatestElongationEvent[] =>
  INNER_PLANETS.flatMap((object) => {
    const getElongationDeg: TimeFunction = (utcMs) =>
      ephemeris.getSeparationDeg(object.id, 'sun', utcMs);
    const utcMs = findMinimum((sampleUtcMs) => -getElongationDeg(sampleUtcMs), interval);
    if (utcMs === null) return [];

    return {
      kind: 'greatestElongation',
      utcMs,
      object,
      side: ephemeris.getLongitudeFromSunDeg(object.id, utcMs) < 180 ? 'east' : 'west',
      elongationDeg: getElongationDeg(utcMs),
    };
  });

export const findConjunctions = (
  ephemeris: GeocentricEphemeris,
  interval: TimeInterval,
): ConjunctionEvent[] => {
  const getMotionDeg = ({ id }: Body): number =>
    computeSeparationDeg(
      ephemeris.getPosition(id, interval.startUtcMs).vector,
      ephemeris.getPosition(id, interval.endUtcMs).vector,
    );

  return PLANET_PAIRS.flatMap(([object, secondObject]) => {
    const getSeparationDeg: TimeFunction = (utcMs) =>
      ephemeris.getSeparationDeg(object.id, secondObject.id, utcMs);
    const maxApproachDeg = getMotionDeg(object) + getMotionDeg(secondObject);
    if (getSeparationDeg(interval.startUtcMs) - maxApproachDeg > CONJUNCTION_LIMIT_DEG) return [];

    // The square is smooth at a close approach, so the search converges in fewer steps.
    const utcMs = findMinimum((sampleUtcMs) => getSeparationDeg(sampleUtcMs) ** 2, interval);
    if (utcMs === null || getSeparationDeg(utcMs) > CONJUNCTION_LIMIT_DEG) return [];

    const elongationDeg = ephemeris.getSeparationDeg(object.id, 'sun', utcMs);
    return {
      kind: 'conjunction',
      utcMs,
      object,
      secondObject,
      separationDeg: getSeparationDeg(utcMs),
      elongationDeg,
      isNearSun: elongationDeg < SOLAR_GLARE_RADIUS_DEG,
    };
  });
};
