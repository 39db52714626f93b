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

/** Returns the segments of `polylines`, with the center and the radius of their stars. */
export const buildStarFigure = (polylines: Star[][]): StarFigure => {
  const directions = [...new Set(polylines.flat())].map((star) => convertEquatorialToVector(star));
  const center = directions.reduce((sum, direction) => sum.add(direction), new Vector3());
  const radiusDeg = Math.max(
    ...directions.map((direction) => computeSeparationDeg(center, direction)),
  );
  return {
    ...roundCoordinates(convertVectorToEquatorial(center)),
    radiusDeg: Math.ceil(radiusDeg * 10) / 10,
    lines: polylines.flatMap(listSegments).map(([start, end]): StarLine => [start.id, end.id]),
  };
};
