import { loadCatalog } from '@/catalog/loadCatalog';
import { findObjectByKey } from '@/catalog/skyObjects';

import { readDataAsset } from '../../dev/nodeAssets';
import { findBestView, listBestDeepSkyObjects, listVisiblePlanets } from './bestViews';
import { CAPE_TOWN, MADRID, TROMSO } from './fixtures/scenes';
import { computeNight } from './night';

const JANUARY_UTC_MS = Date.parse('2027-01-15T22:00Z');
const night = computeNight(JANUARY_UTC_MS, MADRID);

let catalog;
beforeAll(async () => {
  catalog = await loadCatalog(readDataAsset);
});

const findView = (key) => findBestView(findObjectByKey(catalog, key), night, MADRID);
const listIds = (views) => views.map(({ object }) => object.id);

it('chooses the meridian transit when it falls in the dark', () => {
  expect(findView('star:32349')).toMatchObject({
    altitudeDeg: expect.closeTo(90 - 40.42 - 16.75, 1),
    azimuthDeg: expect.closeTo(180, 1),
  });
});

it('chooses dawn for Venus as the Morning Star', () => {
  expect(findView('body:venus').utcMs).toBe(night.duskToDawn.civil.endUtcMs);
});

it('waits for moonset if a nebula is still high then', () => {
  expect(findView('deepSky:M1').utcMs).toBe(night.moonlessIntervals[0].startUtcMs);
});

it.each(['body:sun', 'constellation:Cru', 'deepSky:M22'])('finds no view of %s', (key) => {
  expect(findView(key)).toBeNull();
});

it('lists the planets from dusk to dawn, without Mercury in the glare of the Sun', () => {
  expect(listIds(listVisiblePlanets(night, MADRID)).join(' ')).toBe(
    'saturn neptune uranus jupiter mars venus',
  );
});

it('lists Mercury at its greatest elongation', () => {
  const februaryNight = computeNight(Date.parse('2027-02-03T22:00Z'), MADRID);

  expect(listIds(listVisiblePlanets(februaryNight, MADRID))).toContain('mercury');
});

it.each([
  ['Madrid', MADRID, ['M42', 'M45', 'M31', 'C14']],
  ['Cape Town', CAPE_TOWN, ['M42', 'M45', 'NGC5139', 'NGC3372']],
])('recommends the deep-sky objects that stand high over %s', (_name, position, expectedIds) => {
  const views = listBestDeepSkyObjects(
    catalog,
    computeNight(JANUARY_UTC_MS, position),
    position,
    4,
  );

  expect(listIds(views)).toEqual(expectedIds);
});

it('leaves out the Pleiades in July, when they stand high only at dawn', () => {
  const julyNight = computeNight(Date.parse('2027-07-10T22:00Z'), MADRID);

  expect(listIds(listBestDeepSkyObjects(catalog, julyNight, MADRID))).not.toContain('M45');
});

it('recommends nothing in the polar day', () => {
  const polarDay = computeNight(Date.parse('2027-06-21T22:00Z'), TROMSO);

  expect(listVisiblePlanets(polarDay, TROMSO)).toEqual([]);
  expect(listBestDeepSkyObjects(catalog, polarDay, TROMSO)).toEqual([]);
});
