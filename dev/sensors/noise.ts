import { MathUtils } from 'three';

/** Returns a normal deviate. `MathUtils.seededRandom(seed)` restarts the sequence. */
export const generateGaussian = (sigma: number): number =>
  sigma *
  Math.sqrt(-2 * Math.log(1 - MathUtils.seededRandom())) *
  Math.cos(2 * Math.PI * MathUtils.seededRandom());

export const generateUniform = (min: number, max: number): number =>
  MathUtils.lerp(min, max, MathUtils.seededRandom());
