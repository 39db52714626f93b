import { MathUtils } from 'three';

import type { Constellation } from '@/types/catalog';

import { J2000_UTC_MS } from '../constants';
import { computeEclipticToJ2000, DEG_PER_RA_HOUR } from '../frames';
import { computeMoonPhase } from '../moonPhase';
import type { TimeFunction, TimeInterval } from '../timeSearch';
import { findAngleCrossing } from './angleSearch';
import type { GeocentricEphemeris } from './geocentricEphemeris';
import type { MeteorShowerEvent } from './types';

type ShowerRow = [
  name: string,
  constellationId: string,
  peakSolarLongitudeDeg: number,
  radiantRaDeg: number,
  radiantDecDeg: number,
  zenithalHourlyRate: number,
];

/** From the 2026 calendar of the International Meteor Organization. All angles are J2000. */
const SHOWERS: ShowerRow[] = [
  ['Quadrantids', 'Boo', 283.15, 230, 49, 80],
  ['Lyrids', 'Lyr', 32.32, 271, 34, 18],
  ['Eta Aquariids', 'Aqr', 45.5, 338, -1, 50],
  ['Southern Delta Aquariids', 'Aqr', 128, 340, -16, 25],
  ['Perseids', 'Per', 140, 48, 58, 100],
  ['Draconids', 'Dra', 195.4, 262, 54, 5],
  ['Orionids', 'Ori', 208, 95, 16, 20],
  ['Southern Taurids', 'Tau', 223, 52, 15, 7],
  ['Northern Taurids', 'Tau', 230, 58, 22, 5],
  ['Leonids', 'Leo', 235.27, 152, 22, 15],
  ['Geminids', 'Gem', 262.2, 112, 33, 150],
  ['Ursids', 'UMi', 270.7, 217, 76, 10],
];

const J2000_TO_ECLIPTIC = computeEclipticToJ2000(J2000_UTC_MS).transpose();

export const findMeteorShowers = (
  ephemeris: GeocentricEphemeris,
  interval: TimeInterval,
  constellations: Constellation[],
): MeteorShowerEvent[] => {
  const getSolarLongitudeDeg: TimeFunction = (utcMs) => {
    const { vector } = ephemeris.getPosition('sun', utcMs);
    const { x, y } = vector.clone().applyMatrix3(J2000_TO_ECLIPTIC);
    return Math.atan2(y, x) * MathUtils.RAD2DEG;
  };

  return SHOWERS.flatMap(([name, constellationId, peakDeg, raDeg, decDeg, zenithalHourlyRate]) => {
    const utcMs = findAngleCrossing(getSolarLongitudeDeg, peakDeg, interval);
    if (utcMs === null) return [];

    const object = constellations.find(({ id }) => id === constellationId);
    if (!object) throw new Error(`constellations has no record with id "${constellationId}"`);
    return {
      kind: 'meteorShower',
      utcMs,
      object,
      name,
      radiant: { raHours: raDeg / DEG_PER_RA_HOUR, decDeg },
      zenithalHourlyRate,
      moonIlluminatedFraction: computeMoonPhase(utcMs).illuminatedFraction,
    };
  });
};
