import { Body, Illumination, MoonPhase as computeEnginePhaseDeg } from 'astronomy-engine';

import { createEngineTime } from './engine';

/** In the order of `phaseDeg`, 90° apart. */
export const MOON_QUARTERS = ['new', 'firstQuarter', 'full', 'lastQuarter'] as const;
const INTERMEDIATE_PHASES = [
  'waxingCrescent',
  'waxingGibbous',
  'waningGibbous',
  'waningCrescent',
] as const;

/** The Moon moves this far from the Sun in half a day, so a quarter keeps its name for a day. */
const QUARTER_RADIUS_DEG = 6.1;

export type MoonQuarter = (typeof MOON_QUARTERS)[number];
export type MoonPhaseName = MoonQuarter | (typeof INTERMEDIATE_PHASES)[number];

export interface MoonPhase {
  name: MoonPhaseName;
  /** Ecliptic longitude from the Sun: 0 is new, 90 first quarter, 180 full, 270 last quarter. */
  phaseDeg: number;
  illuminatedFraction: number;
  isWaxing: boolean;
}

const getPhaseName = (phaseDeg: number): MoonPhaseName => {
  const nearestQuarterIndex = Math.round(phaseDeg / 90);
  const isQuarter = Math.abs(phaseDeg - 90 * nearestQuarterIndex) <= QUARTER_RADIUS_DEG;
  const name = isQuarter
    ? MOON_QUARTERS[nearestQuarterIndex]
    : INTERMEDIATE_PHASES[Math.floor(phaseDeg / 90)];
  // Just below 360°, the nearest quarter is the next new Moon.
  return name ?? 'new';
};

export const computeMoonPhase = (utcMs: number): MoonPhase => {
  const time = createEngineTime(utcMs);
  const phaseDeg = computeEnginePhaseDeg(time);
  return {
    name: getPhaseName(phaseDeg),
    phaseDeg,
    illuminatedFraction: Illumination(Body.Moon, time).phase_fraction,
    isWaxing: phaseDeg < 180,
  };
};
