import { Vector3 } from 'three';

import {
  computeSeparationDeg,
  convertEquatorialToVector,
  convertVectorToEquatorial,
} from '@/astronomy/frames';
import type { Asterism, Star, StarLine } from '@/types/catalog';

import { roundCoordinates } from './sources';

type StarFigure = Pick<Asterism, 'raHours' | 'decDeg' | 'radiusDeg' | 'lines'>;

export const listSegments = <Vertex>(polyline: Vertex[]): [Vertex, Vertex][] =>
  polyline.slice(1).map((end, index) => [polyline[index] as Vertex, end]);

const CENTER_ITERATION_COUNT = 100;

/**
 * Approximates the center of the smallest circle around `directions`, by ever shorter steps toward
 * the farthest one. The figures are projected about this center, so changing it distorts them.
 */
const computeEnclosingCenter = (directions: Vector3[]): Vector3 => {
  const center = directions
    .reduce((sum, direction) => sum.add(direction), new Vector3())
    .normalize();
  for (let iteration = 1; iteration <= CENTER_ITERATION_COUNT; iteration += 1) {
    const farthest = directions.reduce((first, second) =>
      second.dot(center) < first.dot(center) ? second : first,
    );
    center.lerp(farthest, 1 / (iteration + 1)).normalize();
  }
  return center;
};

/** Returns the segments of `polylines`, with the center and the radius of their stars. */
export const buildStarFigure = (polylines: Star[][]): StarFigure => {
  const directions = [...new Set(polylines.flat())].map((star) => convertEquatorialToVector(star));
  const center = computeEnclosingCenter(directions);
  const radiusDeg = Math.max(
    ...directions.map((direction) => computeSeparationDeg(center, direction)),
  );
  return {
    ...roundCoordinates(convertVectorToEquatorial(center)),
    radiusDeg: Math.ceil(radiusDeg * 10) / 10,
    lines: polylines.flatMap(listSegments).map(([start, end]): StarLine => [start.id, end.id]),
  };
};
