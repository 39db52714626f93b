import type { Vector3 } from 'three';

import { createRange } from '../range';

/** Cells a side of the cube around the unit sphere. One cell spans about 3.6°. */
const CELL_COUNT = 32;
const NO_STAR = -1;

export interface StarIndex {
  /** Returns the indices below `starCount` of the stars within `radiusRad` of `direction`. */
  findStarsNear(direction: Vector3, radiusRad: number, starCount: number): number[];
}

/** The factor is just under a half, which keeps a `value` of 1 in the last cell. */
const getCellCoordinate = (value: number): number => Math.floor((value + 1) * 0.4999 * CELL_COUNT);

const getCellIndex = (x: number, y: number, z: number): number =>
  (x * CELL_COUNT + y) * CELL_COUNT + z;

/** Indexes unit vectors, given as x, y, z triples, in a uniform grid of linked lists. */
export const createStarIndex = (positions: ArrayLike<number>): StarIndex => {
  const firstStars = new Int32Array(CELL_COUNT ** 3).fill(NO_STAR);
  const nextStars = new Int32Array(positions.length / 3);
  // Inserting in reverse leaves each list in ascending order.
  for (let star = nextStars.length - 1; star >= 0; star -= 1) {
    const cellIndex = getCellIndex(
      getCellCoordinate(positions[3 * star]!),
      getCellCoordinate(positions[3 * star + 1]!),
      getCellCoordinate(positions[3 * star + 2]!),
    );
    nextStars[star] = firstStars[cellIndex]!;
    firstStars[cellIndex] = star;
  }

  return {
    findStarsNear({ x, y, z }, radiusRad, starCount) {
      const listCellCoordinates = (value: number): number[] =>
        createRange(
          getCellCoordinate(Math.max(value - radiusRad, -1)),
          getCellCoordinate(Math.min(value + radiusRad, 1)),
          1,
        );
      const minCosine = Math.cos(radiusRad);
      const stars: number[] = [];
      const searchCell = (cellIndex: number): void => {
        for (
          let star = firstStars[cellIndex]!;
          star !== NO_STAR && star < starCount;
          star = nextStars[star]!
        ) {
          const offset = 3 * star;
          const cosine =
            x * positions[offset]! + y * positions[offset + 1]! + z * positions[offset + 2]!;
          if (cosine >= minCosine) stars.push(star);
        }
      };

      const cellYs = listCellCoordinates(y);
      const cellZs = listCellCoordinates(z);
      for (const cellX of listCellCoordinates(x)) {
        for (const cellY of cellYs) {
          for (const cellZ of cellZs) searchCell(getCellIndex(cellX, cellY, cellZ));
        }
      }
      return stars;
    },
  };
};
