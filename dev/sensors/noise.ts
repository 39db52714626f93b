import { MathUtils } from 'three';

/** Returns a normal deviate. `MathUtils.seededRandom(seed)` restarts the sequence. */
export const drawGaussian = (sigma: number): number =>
  sigma *
  Math.sqrt(-2 * Math.log(1 - MathUtils.seededRandom())) *
  Math.cos(2 * Math.PI * MathUtils.seededRandom());
