import { DeltaT_EspenakMeeus } from 'astronomy-engine';
import { LinearInterpolant } from 'three';

const FIRST_TABLE_YEAR = 2005;

/** Measured by the IERS up to 2025, then the projection that Skyfield makes from those values. */
const DELTA_T_TABLE: [year: number, deltaTS: number][] = [
  [FIRST_TABLE_YEAR, 64.7],
  [2010, 66.1],
  [2020, 69.4],
  [2025, 69.1],
  [2040, 69.7],
  [2050, 71.4],
  [2060, 74.3],
  [2080, 83],
  [2100, 96],
];

const interpolant = new LinearInterpolant(
  DELTA_T_TABLE.map(([year]) => year),
  DELTA_T_TABLE.map(([, deltaTS]) => deltaTS),
  1,
);

/**
 * Returns Terrestrial Time minus Universal Time. The default model of astronomy-engine dates from
 * 2006 and is 7 s too high by 2027, which shifts every eclipse contact by as much.
 */
export const computeDeltaTS = (daysSinceJ2000: number): number => {
  const year = 2000 + daysSinceJ2000 / 365.25;
  return year < FIRST_TABLE_YEAR
    ? DeltaT_EspenakMeeus(daysSinceJ2000)
    : interpolant.evaluate(year)[0];
};
