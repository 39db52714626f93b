/** Returns the weight of a new value in a first-order low-pass filter, for any sample rate. */
export const computeLowPassWeight = (elapsedS: number, timeConstantS: number): number =>
  1 - Math.exp(-elapsedS / timeConstantS);
