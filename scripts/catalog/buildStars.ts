import { computeSeparationDeg, convertEquatorialToVector } from '@/astronomy/frames';
import type { StarNames, StarRow } from '@/catalog/assetFormats';

import type { Feature, GeoJsonPoint } from './sources';
import {
  assertCount,
  convertPointToEquatorial,
  readCelestialFeatures,
  readSourceJson,
  roundToDigits,
} from './sources';

type StarFeature = Feature<GeoJsonPoint, { mag: number; bv: string }>;

interface DesignationRecord {
  bayer?: string;
  flam?: string;
  c: string;
}

interface HygRecord {
  /** A proper name, a designation or `HIP n`. */
  key: string;
  ra: number;
  dec: number;
  pmra: number;
  pmdec: number;
  /** In milliarcseconds; 0 if unknown. */
  plx: number;
  mag: number;
}

const MAGNITUDE_LIMIT = 6.5;
const TIER_1_MAGNITUDE_LIMIT = 2.1;
const MATCH_RADIUS_DEG = 0.01;
const LIGHT_YEARS_AT_ONE_MAS = 3261.56;
/** White, for the four stars that have no color index. */
const DEFAULT_BV_COLOR = 0.3;
/** Toliman is 15″ from Rigil Kentaurus, so only one of the two can be labelled at all times. */
const TOLIMAN_ID = '71681';
const NAMES_MISSING_FROM_HYG: Record<string, string> = { 83608: 'Alrakis' };

export const isSamePosition = (first: GeoJsonPoint, second: GeoJsonPoint): boolean =>
  Math.abs(first[1] - second[1]) <= MATCH_RADIUS_DEG &&
  computeSeparationDeg(
    convertEquatorialToVector(convertPointToEquatorial(first)),
    convertEquatorialToVector(convertPointToEquatorial(second)),
  ) <= MATCH_RADIUS_DEG;

/** Joins on `HIP n`, or else on the position and the closest magnitude. */
const createHygLookup = (): ((feature: StarFeature) => HygRecord | undefined) => {
  const { stars } = readSourceJson<{ stars: Record<string, Omit<HygRecord, 'key'>> }>(
    'caelus/data/fixed_stars_deep.json',
  );
  const records = Object.entries(stars).map(([key, record]) => ({ ...record, key }));
  const recordsByKey = new Map(records.map((record) => [record.key, record]));
  const recordsWithoutId = records.filter(({ key }) => !key.startsWith('HIP '));

  return ({ id, geometry, properties: { mag } }) =>
    recordsByKey.get(`HIP ${id}`) ??
    recordsWithoutId
      .filter(({ ra, dec }) => isSamePosition([ra, dec], geometry.coordinates))
      .sort((first, second) => Math.abs(first.mag - mag) - Math.abs(second.mag - mag))[0];
};

const isProperName = (hygKey: string, constellationIds: string[]): boolean =>
  !/\d| B$/.test(hygKey) && !constellationIds.some((id) => hygKey.endsWith(` ${id}`));

const parseDesignations = (record: DesignationRecord | undefined): StarNames => {
  // The source misspells the letter of υ³ Eridani.
  const bayer = record?.bayer?.replace('undefined3', 'υ3') || undefined;
  const flamsteed = Number(record?.flam) || undefined;
  return bayer || flamsteed ? { bayer, flamsteed, constellationId: record?.c } : {};
};

export const buildStarRows = (constellationIds: string[]): StarRow[] => {
  const findHygRecord = createHygLookup();
  const designationsById = readSourceJson<Record<string, DesignationRecord>>(
    'd3-celestial/data/starnames.json',
  );
  const features = readCelestialFeatures<StarFeature>('stars.8.json')
    .filter(({ properties }) => properties.mag <= MAGNITUDE_LIMIT)
    .sort((first, second) => first.properties.mag - second.properties.mag);

  const rows = features.map((feature): StarRow => {
    const id = String(feature.id);
    const { mag, bv } = feature.properties;
    const { raHours, decDeg } = convertPointToEquatorial(feature.geometry.coordinates);
    const hyg = findHygRecord(feature);
    const row: StarRow = [
      id,
      raHours,
      decDeg,
      mag,
      bv === '' ? DEFAULT_BV_COLOR : roundToDigits(Number(bv), 2),
      Math.round(hyg?.pmra ?? 0),
      Math.round(hyg?.pmdec ?? 0),
      hyg?.plx ? Number((LIGHT_YEARS_AT_ONE_MAS / hyg.plx).toPrecision(3)) : null,
    ];

    const names = parseDesignations(designationsById[id]);
    names.name =
      hyg && isProperName(hyg.key, constellationIds) ? hyg.key : NAMES_MISSING_FROM_HYG[id];
    if (names.name && mag <= TIER_1_MAGNITUDE_LIMIT && id !== TOLIMAN_ID) names.labelTier = 1;
    if (names.name || names.constellationId) row.push(names);
    return row;
  });

  const starNames = rows.flatMap((row) => row[8] ?? []);
  assertCount('stars', rows.length, 8874);
  assertCount('stars with a HYG record', features.filter(findHygRecord).length, 8873);
  assertCount('named stars', starNames.filter(({ name }) => name).length, 343);
  assertCount('tier-1 stars', starNames.filter(({ labelTier }) => labelTier).length, 60);
  return rows;
};
