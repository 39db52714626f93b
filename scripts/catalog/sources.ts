import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { DEG_PER_RA_HOUR } from '@/astronomy/frames';
import type { EquatorialCoordinates } from '@/types/catalog';

const SOURCES_DIRECTORY = path.join(__dirname, '..', 'sources', 'node_modules');

/** d3-celestial gives right ascension from -180° to 180°. */
export type GeoJsonPoint = [raDeg: number, decDeg: number];

export interface Feature<Coordinates, Properties = unknown> {
  id: string | number;
  properties: Properties;
  geometry: { coordinates: Coordinates };
}

export const readSourceText = (relativePath: string): string =>
  readFileSync(path.join(SOURCES_DIRECTORY, relativePath), 'utf8');

export const readSourceJson = <Content>(relativePath: string): Content =>
  JSON.parse(readSourceText(relativePath));

export const readCelestialFeatures = <FeatureType>(fileName: string): FeatureType[] =>
  readSourceJson<{ features: FeatureType[] }>(`d3-celestial/data/${fileName}`).features;

export const roundToDigits = (value: number, digitCount: number): number =>
  Number(value.toFixed(digitCount));

/** Keeps the precision of the star positions, 0.0001°. */
export const roundCoordinates = (coordinates: EquatorialCoordinates): EquatorialCoordinates => ({
  raHours: roundToDigits(coordinates.raHours, 6),
  decDeg: roundToDigits(coordinates.decDeg, 4),
});

export const convertPointToEquatorial = ([raDeg, decDeg]: GeoJsonPoint): EquatorialCoordinates =>
  roundCoordinates({ raHours: ((raDeg + 360) % 360) / DEG_PER_RA_HOUR, decDeg });

export const assertCount = (subject: string, count: number, expectedCount: number): void =>
  assert.equal(count, expectedCount, `Expected ${expectedCount} ${subject}, found ${count}`);
