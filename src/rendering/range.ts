/** Returns `start`, `start + step` and so on, up to and including `end`. */
export const createRange = (start: number, end: number, step: number): number[] =>
  Array.from({ length: Math.floor((end - start) / step) + 1 }, (_, index) => start + index * step);
