import { convertEquatorialToVector } from '@/astronomy/frames';
import type { Asterism, Catalog, Constellation } from '@/types/catalog';

import { createEclipticDirections, createSphericalDirection, GRID } from '../grid';
import { createRange } from '../range';
import { ReferenceFrame } from '../skyView';
import type { LineSet, Polyline } from './lines';

/** A chord of this length strays about half a point from its curve in the narrowest view. */
const CURVE_STEP_DEG = 5;

const createParallel = (latitudeDeg: number): Polyline => ({
  points: createRange(0, 360, CURVE_STEP_DEG).map((longitudeDeg) =>
    createSphericalDirection(longitudeDeg, latitudeDeg),
  ),
});

/** Only four meridians reach the poles, where all of them would merge into a blot. */
const createMeridian = (longitudeDeg: number): Polyline => {
  const endDeg = longitudeDeg % 90 === 0 ? 90 : GRID.maxParallelDeg;
  return {
    points: createRange(-endDeg, endDeg, CURVE_STEP_DEG).map((latitudeDeg) =>
      createSphericalDirection(longitudeDeg, latitudeDeg),
    ),
  };
};

const createGrid = (): Polyline[] => [
  ...GRID.latitudesDeg.map(createParallel),
  ...GRID.longitudesDeg.map(createMeridian),
];

const createStarLines = (
  owners: (Constellation | Asterism)[],
  { starsById }: Catalog,
): Polyline[] =>
  owners.flatMap(({ lines }, ownerIndex) =>
    lines.map((starIds) => {
      const stars = starIds.map((starId) => starsById.get(starId)!);
      return {
        points: stars.map((star) => convertEquatorialToVector(star)),
        starMagnitudes: stars.map(({ magnitude }) => magnitude),
        ownerIndex,
      };
    }),
  );

/** Drawn behind the stars, in this order. */
export const SKY_LINE_SETS: LineSet[] = [
  {
    layerName: 'grid',
    frame: ReferenceFrame.EquatorOfDate,
    colorHex: '#8fd8e0',
    nightOpacity: 0.21,
    dayOpacity: 0.26,
    widthPt: 0.8,
    createPolylines: createGrid,
  },
  {
    layerName: 'horizontalGrid',
    frame: ReferenceFrame.Horizontal,
    colorHex: '#e6c49a',
    nightOpacity: 0.21,
    dayOpacity: 0.26,
    widthPt: 0.8,
    createPolylines: createGrid,
  },
  {
    layerName: 'boundaries',
    frame: ReferenceFrame.J2000,
    colorHex: '#c99bdd',
    nightOpacity: 0.28,
    dayOpacity: 0.3,
    widthPt: 0.8,
    createPolylines: ({ boundaries }) =>
      boundaries.map((boundary) => ({
        points: boundary.map((point) => convertEquatorialToVector(point)),
      })),
  },
  {
    layerName: 'ecliptic',
    frame: ReferenceFrame.J2000,
    colorHex: '#f2cf66',
    nightOpacity: 0.5,
    dayOpacity: 0.55,
    widthPt: 1,
    createPolylines: () => [
      { points: createEclipticDirections(createRange(0, 360, CURVE_STEP_DEG)) },
    ],
  },
  {
    layerName: 'lines',
    frame: ReferenceFrame.J2000,
    colorHex: '#94b8f5',
    nightOpacity: 0.4,
    dayOpacity: 0.26,
    widthPt: 1,
    createPolylines: (catalog) => createStarLines(catalog.constellations, catalog),
    getOwners: ({ constellations }) => constellations,
  },
  {
    layerName: 'asterisms',
    frame: ReferenceFrame.J2000,
    colorHex: '#f5b58c',
    nightOpacity: 0.55,
    dayOpacity: 0.45,
    widthPt: 1.2,
    createPolylines: (catalog) => createStarLines(catalog.asterisms, catalog),
    getOwners: ({ asterisms }) => asterisms,
  },
];

/** Drawn over the landscape. */
export const HORIZON_LINE: LineSet = {
  layerName: 'horizon',
  frame: ReferenceFrame.Horizontal,
  colorHex: '#c4d8f0',
  nightOpacity: 0.22,
  dayOpacity: 0.3,
  widthPt: 0.8,
  createPolylines: () => [createParallel(0)],
};
