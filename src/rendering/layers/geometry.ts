import { BufferGeometry, Float32BufferAttribute, MathUtils, Uint16BufferAttribute } from 'three';

import { createRange } from '../range';

/** The corners of a square around the origin, in the order that `createQuadIndices` expects. */
export const QUAD_CORNERS = [
  [-1, -1],
  [1, -1],
  [-1, 1],
  [1, 1],
] as const;

/** Appends the triangles of a grid whose vertices are stored row by row from `firstVertex`. */
export const appendGridIndices = (
  indices: number[],
  firstVertex: number,
  rowCount: number,
  columnCount: number,
): number[] => {
  for (let row = 0; row < rowCount - 1; row += 1) {
    for (let column = 0; column < columnCount - 1; column += 1) {
      const vertex = firstVertex + row * columnCount + column;
      const nextRowVertex = vertex + columnCount;
      indices.push(vertex, vertex + 1, nextRowVertex, nextRowVertex, vertex + 1, nextRowVertex + 1);
    }
  }
  return indices;
};

export const createQuadIndices = (quadCount: number): number[] => {
  const indices: number[] = [];
  for (let quad = 0; quad < quadCount; quad += 1) appendGridIndices(indices, 4 * quad, 2, 2);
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

/**
 * Returns rings of the horizontal frame at `altitudesDeg`, with a unit vector (`position`) and an
 * `azimuthRad` for each vertex.
 */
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
  const vertexAzimuthsRad = altitudesDeg.flatMap(() => azimuthsRad);
  return new BufferGeometry()
    .setAttribute('position', new Float32BufferAttribute(positions, 3))
    .setAttribute('azimuthRad', new Float32BufferAttribute(vertexAzimuthsRad, 1))
    .setIndex(new Uint16BufferAttribute(indices, 1));
};
