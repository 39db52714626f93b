import fc from 'fast-check';

import { loadCatalog } from '@/catalog/loadCatalog';
import { findObjectByKey } from '@/catalog/skyObjects';

import { readDataAsset } from '../../dev/nodeAssets';
import {
  arbitraryPosition,
  arbitraryUtcMs,
  CAPE_TOWN,
  createPosition,
  DENVER,
  LUXOR,
  MADRID,
  TROMSO,
} from './fixtures/scenes';
import { computeSeparationDeg, convertHorizontalToVector } from './frames';
import { computeObjectPosition } from './objectPosition';
import { createTrack } from './track';

const KEYS = {
  Sirius: 'star:32349',
  Rigel: 'star:24436',
  Vega: 'star:91262',
  Polaris: 'star:11767',
  Mintaka: 'star:25930',
  Sun: 'body:sun',
  Moon: 'body:moon',
  Venus: 'body:venus',
  Jupiter: 'body:jupiter',
  Orion: 'constellation:Ori',
  Teapot: 'asterism:teapot',
  M31: 'deepSky:M31',
};

let catalog;
beforeAll(async () => {
  catalog = await loadCatalog(readDataAsset);
});

const locateObject = (name, utc, position) =>
  computeObjectPosition(findObjectByKey(catalog, KEYS[name]), Date.parse(utc), position);

it.each([
  ['Sirius', '2027-01-15T22:00Z', 29.9, 157.6, MADRID],
  ['Sirius', '2027-01-15T22:00Z', 72.7, 353.7, CAPE_TOWN],
  ['Sirius', '2027-01-15T22:00Z', 66.7, 136.7, createPosition(0, 0)],
  ['Rigel', '2100-01-15T22:00Z', 41.5, 182.5, MADRID],
  ['Rigel', '1900-01-15T22:00Z', 41.2, 184.9, MADRID],
  ['Jupiter', '2027-01-15T22:00Z', 27.0, 94.3, MADRID],
  ['Venus', '2027-11-25T00:20Z', 8.1, 228.2, DENVER],
  ['Moon', '2027-02-10T18:45Z', 32.2, 248.8, MADRID],
  ['Moon', '2027-02-10T18:15Z', 14.1, 289.1, CAPE_TOWN],
])('puts %s at %s at altitude %d°, azimuth %d°', (name, utc, altitudeDeg, azimuthDeg, position) => {
  const actual = locateObject(name, utc, position);

  expect(Math.abs(actual.altitudeDeg - altitudeDeg)).toBeLessThan(0.1);
  expect(Math.abs(actual.azimuthDeg - azimuthDeg)).toBeLessThan(0.1);
});

it('includes refraction in the altitude of the midnight Sun', () => {
  expect(locateObject('Sun', '2027-06-21T22:00Z', TROMSO).altitudeDeg).toBeCloseTo(3.7, 1);
});

it('adds no refraction far below the horizon', () => {
  expect(locateObject('Vega', '2027-01-15T22:00Z', MADRID).altitudeDeg).toBeCloseTo(-9.1, 1);
});

it('gives the declination for J2000 and of date', () => {
  const { j2000, ofDate } = locateObject('Mintaka', '2027-01-15T22:00Z', MADRID);

  expect(j2000.decDeg).toBeCloseTo(-(17 / 60 + 57 / 3600), 3);
  expect(ofDate.decDeg).toBeCloseTo(-(16 / 60 + 49 / 3600), 3);
});

it.each([
  ['2027-08-02T08:10Z', 0.74],
  ['2027-08-02T10:05Z', 0],
])('puts the Moon at %s, seen from Luxor, %d° from the Sun', (utc, separationDeg) => {
  const sun = locateObject('Sun', utc, LUXOR);
  const moon = locateObject('Moon', utc, LUXOR);

  expect(computeSeparationDeg(sun.direction, moon.direction)).toBeCloseTo(separationDeg, 1);
});

it.each(Object.keys(KEYS))('agrees within 10″ with the interpolated track of %s', (name) => {
  const object = findObjectByKey(catalog, KEYS[name]);
  fc.assert(
    fc.property(arbitraryUtcMs, arbitraryPosition, (utcMs, position) => {
      const { direction } = computeObjectPosition(object, utcMs, position);
      const point = createTrack(object, position).getPoint(utcMs);

      expect(3600 * computeSeparationDeg(direction, convertHorizontalToVector(point))).toBeLessThan(
        10,
      );
    }),
    { seed: 1, numRuns: 50 },
  );
});
