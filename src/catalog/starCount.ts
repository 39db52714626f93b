import type { Star } from '@/types/catalog';

/** Returns how many of `stars`, which are sorted by magnitude, are no fainter than `magLimit`. */
export const countStarsWithin = (stars: Star[], magLimit: number): number => {
  let low = 0;
  let high = stars.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (stars[middle]!.magnitude <= magLimit) low = middle + 1;
    else high = middle;
  }
  return low;
};
