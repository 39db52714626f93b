import { MADRID } from '@/astronomy/fixtures/scenes';
import { loadCatalog } from '@/catalog/loadCatalog';
import { getObjectName } from '@/catalog/skyObjects';

import { readDataAsset } from '../../dev/nodeAssets';
import { listAlignmentTargets } from './alignmentTargets';

const WINTER_NIGHT = '2027-01-15T22:00Z';

let catalog;
beforeAll(async () => {
  catalog = await loadCatalog(readDataAsset);
});

const listNames = (utc) =>
  listAlignmentTargets(catalog, Date.parse(utc), MADRID).map(({ object }) => getObjectName(object));

it('offers the brightest objects first', () => {
  expect(listNames(WINTER_NIGHT).slice(0, 3)).toEqual(['Moon', 'Jupiter', 'Sirius']);
});

it('offers Polaris', () => {
  expect(listNames(WINTER_NIGHT)).toContain('Polaris');
});

it.each([
  ['Vega', 'below the horizon'],
  ['Capella', 'near the zenith'],
  ['Uranus', 'too faint'],
])('omits %s, which is %s', (name) => {
  expect(listNames(WINTER_NIGHT)).not.toContain(name);
});

it('offers only the Moon in the afternoon, and never the Sun', () => {
  expect(listNames('2027-01-15T15:00Z')).toEqual(['Moon']);
});

it('offers neither the Moon nor Venus beside the Sun, during an eclipse', () => {
  expect(listNames('2027-08-02T08:50Z')).toEqual([]);
});
