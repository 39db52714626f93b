import path from 'node:path';

import { loadCatalog } from '@/catalog/loadCatalog';

import { compareRiseSetRow, compareTwilightRow } from '../../benchmarks/ephemeris/compareCrossings';
import { compareEventRow } from '../../benchmarks/ephemeris/compareEvents';
import { compareBodyRow, compareStarRow } from '../../benchmarks/ephemeris/comparePositions';
import { compareTable, readTable, TABLE_NAMES } from '../../benchmarks/ephemeris/compareTable';
import { isOutsideTolerance } from '../../benchmarks/ephemeris/comparison';
import { readDataAsset } from '../../dev/nodeAssets';
import { generateEvents } from './events/generateEvents';
import { createPosition } from './fixtures/scenes';
import { computeSeparationDeg, convertEquatorialToVector } from './frames';

const TABLES_DIRECTORY = path.join(__dirname, 'fixtures');

let catalog;
beforeAll(async () => {
  catalog = await loadCatalog(readDataAsset);
});

it.each(TABLE_NAMES)('meets every row of %s within its tolerance', (tableName) => {
  const comparisons = compareTable(TABLES_DIRECTORY, tableName, catalog);

  expect(comparisons.length).toBeGreaterThan(readTable(TABLES_DIRECTORY, tableName).length);
  expect(comparisons.filter(isOutsideTolerance)).toEqual([]);
});

it('lists no event that the table lacks, apart from meteor showers', () => {
  const london = createPosition(51.507, -0.128);
  const expectedBodyIds = readTable(TABLES_DIRECTORY, 'events.csv')
    .filter((row) => row.time_utc.startsWith('2028') && ['', 'London'].includes(row.city))
    .map((row) => row.body);

  const events = [...generateEvents(catalog, Date.UTC(2028, 0, 1, 18), london)].at(-1);

  const bodyIds = events
    .filter(({ kind }) => kind !== 'meteorShower')
    .map(({ object }) => object.id);
  expect(bodyIds).toEqual(expectedBodyIds);
});

it('has the catalog position of each reference star within 10″', () => {
  const errorsArcsec = readTable(TABLES_DIRECTORY, 'star_catalog.csv').map((row) => {
    const expected = { raHours: Number(row.ra_j2000_deg) / 15, decDeg: Number(row.dec_j2000_deg) };
    const star = catalog.starsById.get(row.hip_id);
    return (
      3600 *
      computeSeparationDeg(convertEquatorialToVector(star), convertEquatorialToVector(expected))
    );
  });

  expect(Math.max(...errorsArcsec)).toBeLessThan(10);
});

it.each([
  ['bodies.csv', { altitude_deg: '18.98' }, compareBodyRow],
  ['stars.csv', { dec_of_date_deg: '-16.8' }, compareStarRow],
  ['rise_set.csv', { rise_utc: '2021-06-10T17:29:55Z' }, compareRiseSetRow],
  ['twilight.csv', { civil_dawn_utc: '' }, compareTwilightRow],
  ['events.csv', { kind: 'east' }, compareEventRow],
])('reports the first row of %s when it is changed to %j', (tableName, change, compareRow) => {
  const [row] = readTable(TABLES_DIRECTORY, tableName);

  expect(compareRow({ ...row, ...change }, catalog).filter(isOutsideTolerance)).toHaveLength(1);
});
