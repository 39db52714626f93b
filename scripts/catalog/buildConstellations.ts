import assert from 'node:assert/strict';

import { DEG_PER_RA_HOUR } from '@/astronomy/frames';
import type { CatalogAssets } from '@/catalog/assetFormats';
import type { Star } from '@/types/catalog';

import { isSamePosition } from './buildStars';
import type { Feature, GeoJsonPoint } from './sources';
import {
  assertCount,
  convertPointToEquatorial,
  readCelestialFeatures,
  readSourceJson,
} from './sources';
import { buildStarFigure } from './starFigures';

interface NameRecord {
  abbr: string;
  name: string;
  genitive: string;
  en: string;
}

/** For source meanings that only repeat the name, list alternatives or are unfamiliar. */
const MEANING_OVERRIDES: Record<string, string> = {
  And: 'Chained Princess',
  Aps: 'Bird of Paradise',
  Cae: 'Chisel',
  Cas: 'Queen',
  Cep: 'King',
  Cyg: 'Swan',
  Equ: 'Little Horse',
  Eri: 'River',
  For: 'Furnace',
  Her: 'Hero',
  Hya: 'Water Snake',
  Lib: 'Scales',
  Lyr: 'Lyre',
  Ori: 'Hunter',
  Peg: 'Winged Horse',
  Per: 'Hero',
  Pup: 'Stern',
  Ret: 'Reticle',
  Ser: 'Serpent',
  UMi: 'Little Bear',
  Vir: 'Maiden',
};

const formatMeaning = (sourceMeaning: string): string =>
  sourceMeaning
    .replace(/ \(.*\)/, '')
    .replace('-', ' ')
    .replace(/(^| )\w/g, (wordStart) => wordStart.toUpperCase());

/** `stars` is sorted by magnitude, so a double star resolves to its brighter component. */
const findBrightestStarAt = (stars: Star[], point: GeoJsonPoint): Star => {
  const star = stars.find(({ raHours, decDeg }) =>
    isSamePosition([raHours * DEG_PER_RA_HOUR, decDeg], point),
  );
  assert(star, `No star at line vertex [${point}]`);
  return star;
};

export const readConstellationNames = (): NameRecord[] =>
  readSourceJson('constellations/constellations.json');

export const buildConstellations = (
  stars: Star[],
): CatalogAssets['constellations']['constellations'] => {
  const labelFeatures = readCelestialFeatures<Feature<GeoJsonPoint>>('constellations.json');
  const lineFeatures = readCelestialFeatures<Feature<GeoJsonPoint[][]>>(
    'constellations.lines.json',
  );

  // Serpens has two features in each file, so features are filtered and not looked up by id.
  const constellations = readConstellationNames().map(({ abbr, name, genitive, en }) => ({
    kind: 'constellation' as const,
    id: abbr,
    name,
    genitive,
    meaning: MEANING_OVERRIDES[abbr] ?? formatMeaning(en),
    labelPositions: labelFeatures
      .filter(({ id }) => id === abbr)
      .map(({ geometry }) => convertPointToEquatorial(geometry.coordinates)),
    ...buildStarFigure(
      lineFeatures
        .filter(({ id }) => id === abbr)
        .flatMap(({ geometry }) => geometry.coordinates)
        .map((points) => points.map((point) => findBrightestStarAt(stars, point))),
    ),
  }));

  const lines = constellations.flatMap((constellation) => constellation.lines);
  const labelPositions = constellations.flatMap((constellation) => constellation.labelPositions);
  assertCount('constellations', constellations.length, 88);
  assertCount('label positions', labelPositions.length, 89);
  assertCount('line segments', lines.length, 743);
  assertCount('line stars', new Set(lines.flat()).size, 757);
  return constellations;
};
