import { MADRID } from '@/astronomy/fixtures/scenes';
import { loadCatalog } from '@/catalog/loadCatalog';
import { getObjectName } from '@/catalog/skyObjects';

import { readDataAsset } from '../../dev/nodeAssets';
import { listBrightObjects } from './brightObjects';
import { identifyObjects } from './identification';

const COMPASS_SIGMA_DEG = 10;
/** Sirius is 6° to its east. */
const MIRZAM = { altitudeDeg: 29.9, azimuthDeg: 164.1 };

let nightSky;
beforeAll(async () => {
  const catalog = await loadCatalog(readDataAsset);
  nightSky = listBrightObjects(catalog, Date.parse('2027-01-15T22:00Z'), MADRID);
});

const identifyNames = (aim, headingSigmaDeg = COMPASS_SIGMA_DEG) =>
  identifyObjects(nightSky, aim, headingSigmaDeg).map(({ object }) => getObjectName(object));

it('prefers a bright star within the compass error to a fainter one under the reticle', () => {
  expect(identifyNames(MIRZAM).slice(0, 2)).toEqual(['Sirius', 'Mirzam']);
});

it('prefers the star under the reticle once the heading is certain', () => {
  expect(identifyNames(MIRZAM, 0.5)[0]).toBe('Mirzam');
});

it('finds a planet through a compass error of 20°', () => {
  expect(identifyNames({ altitudeDeg: 27, azimuthDeg: 74.3 })[0]).toBe('Jupiter');
});

it('lists nothing for the ground', () => {
  expect(identifyNames({ altitudeDeg: -9.1, azimuthDeg: 340 })).toEqual([]);
});

it.each([
  ['8° off in azimuth to one 4° off in altitude', { azimuthDeg: 8 }, { altitudeDeg: 34 }],
  ['3° off across north to one 6° off', { azimuthDeg: 357 }, { azimuthDeg: 6 }],
  ['that is visible to a nearer one lost in twilight', { azimuthDeg: 8 }, { visibilityMargin: -2 }],
])('prefers an object %s', (_, ...differences) => {
  const aim = { altitudeDeg: 30, azimuthDeg: 0 };
  const [expected, other] = differences.map((difference) => ({
    ...aim,
    magnitude: 1,
    visibilityMargin: 1,
    ...difference,
  }));
  expect(identifyObjects([other, expected], aim, COMPASS_SIGMA_DEG)).toEqual([expected, other]);
});
