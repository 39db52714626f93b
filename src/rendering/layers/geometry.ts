import { BufferGeometry, Float32BufferAttribute, MathUtils, Uint16BufferAttribute } from 'three';

import { createRange } from '../range';

/** The corners of a square around the origin, in the order that `createQuadIndices` expects. */
export const QUAD_CORNERS = [
  [-1, -1],
  [1, -1],
  [-1, 1],
  [1, 1],
] as const;

/** Appends the quad of `vertex`, its successor, and the two vertices `stride` after those. */
export const appendQuadIndices = (indices: number[], vertex: number, stride: number): void => {
  const opposite = vertex + stride;
  indices.push(vertex, vertex + 1, opposite, opposite, vertex + 1, opposite + 1);
};

/** Appends the triangles of a grid whose vertices are stored row by row from `firstVertex`. */
export const appendGridIndices = (
  indices: number[],
  firstVertex: number,
  rowCount: number,
  columnCount: number,
): number[] => {
  for (let row = 0; row < rowCount - 1; row += 1) {
    for (let column = 0; column < columnCount - 1; column += 1) {
      appendQuadIndices(indices, firstVertex + row * columnCount + column, columnCount);
    }
  }
  return indices;
};

export const createQuadIndices = (quadCount: number): number[] => {
  const indices: number[] = [];
  for (let quad = 0; quad < quadCount; quad += 1) appendQuadIndices(indices, 4 * quad, 2);
  return indices;
};

/** Gives `geometry` quads whose `position` is a corner's x and y, and the quad's index. */
export const setQuads = <Geometry extends BufferGeometry>(
  geometry: Geometry,
  quadCount: number,
): Geometry => {
  const positions = createRange(0, quadCount - 1, 1).flatMap((quadIndex) =>
    QUAD_CORNERS.flatMap((corner) => [...corner, quadIndex]),
  );
  geometry.setAttribute('position', new Float32BufferAttribute(positions, 3));
  geometry.setIndex(createQuadIndices(quadCount));
  return geometry;
};

/** Returns rings of unit vectors of the horizontal frame, at `altitudesDeg`. */
export const createDomeGeometry = (
  altitudesDeg: number[],
  azimuthStepDeg: number,
): BufferGeometry => {
  const azimuthsRad = createRange(0, 360, azimuthStepDeg).map(MathUtils.degToRad);
  const sines = azimuthsRad.map(Math.sin);
  const cosines = azimuthsRad.map(Math.cos);
  const positions: number[] = [];
  for (const altitudeRad of altitudesDeg.map(MathUtils.degToRad)) {
    const radius = Math.cos(altitudeRad);
    const height = Math.sin(altitudeRad);
    sines.forEach((sine, column) =>
      positions.push(radius * sine, radius * cosines[column]!, height),
    );
  }
  const indices = appendGridIndices([], 0, altitudesDeg.length, azimuthsRad.length);

  return new BufferGeometry()
    .setAttribute('position', new Float32BufferAttribute(positions, 3))

    .setIndex(new Uint16BufferAttribute(indices, 1));
};
