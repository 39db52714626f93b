import type { Matrix3 } from 'three';
import { MathUtils } from 'three';

import {
  computeJ2000ToEquatorOfDate,
  convertEquatorialToVector,
  convertVectorToEquatorial,
} from '@/astronomy/frames';
import type { BoundaryVertex } from '@/catalog/assetFormats';
import type { EquatorialCoordinates } from '@/types/catalog';

import type { Feature, GeoJsonPoint } from './sources';
import {
  assertCount,
  convertPointToEquatorial,
  readCelestialFeatures,
  roundToDigits,
} from './sources';
import { listSegments } from './starFigures';

const B1875_UTC_MS = Date.parse('1874-12-31T18:12:00Z');
const J2000_TO_B1875 = computeJ2000ToEquatorOfDate(B1875_UTC_MS);
const B1875_TO_J2000 = J2000_TO_B1875.clone().transpose();

/** A great circle over this much right ascension stays within 0.6′ of a parallel. */
const MAX_STEP_HOURS = 0.2;

/** Source points that are no corners and lie up to 0.45° off the Cepheus–Ursa Minor boundary. */
const STRAY_POINTS = ['0.9483,88.6092', '24.7077,88.3564', '57.6647,88.0063'];

const rotateCoordinates = (
  coordinates: EquatorialCoordinates,
  rotation: Matrix3,
): EquatorialCoordinates =>
  convertVectorToEquatorial(convertEquatorialToVector(coordinates).applyMatrix3(rotation));

/** Returns the vertices after `start`, up to and including `end`. */
const subdivideEdge = (
  start: EquatorialCoordinates,
  end: EquatorialCoordinates,
): EquatorialCoordinates[] => {
  const spanHours = MathUtils.euclideanModulo(end.raHours - start.raHours + 12, 24) - 12;
  const stepCount = Math.max(Math.ceil(Math.abs(spanHours) / MAX_STEP_HOURS), 1);
  return Array.from({ length: stepCount }, (_, index) => {
    const fraction = (index + 1) / stepCount;
    return {
      raHours: start.raHours + spanHours * fraction,
      decDeg: MathUtils.lerp(start.decDeg, end.decDeg, fraction),
    };
  });
};

/** The edges follow the meridians and parallels of B1875, so they are subdivided in that frame. */
const subdividePolyline = (points: GeoJsonPoint[]): BoundaryVertex[] => {
  const corners = points
    .filter((point) => !STRAY_POINTS.includes(point.join()))
    .map((point) => rotateCoordinates(convertPointToEquatorial(point), J2000_TO_B1875));
  return corners
    .slice(0, 1)
    .concat(listSegments(corners).flatMap(([start, end]) => subdivideEdge(start, end)))
    .map((vertex) => rotateCoordinates(vertex, B1875_TO_J2000))
    .map(({ raHours, decDeg }) => [roundToDigits(raHours, 4), roundToDigits(decDeg, 3)]);
};

export const buildBoundaries = (): BoundaryVertex[][] => {
  const polylines = readCelestialFeatures<Feature<GeoJsonPoint[][]>>(
    'constellations.borders.json',
  ).flatMap(({ geometry }) => geometry.coordinates);
  assertCount('boundary edges', polylines.flatMap(listSegments).length, 785);
  return polylines.map(subdividePolyline);
};
