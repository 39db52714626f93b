import { Vector2, Vector3 } from 'three';

import { loadCatalog } from '@/catalog/loadCatalog';
import { getObjectKey } from '@/catalog/skyObjects';

import { readDataAsset } from '../../../dev/nodeAssets';
import {
  buildSceneView,
  getObject,
  SCENES,
  SKY_STRINGS,
  STAR_KEYS,
} from '../../../dev/testing/skyScene';
import { createLabelSelector } from '../labels/labelSelector';
import { transitionLabels } from '../labels/labelTransitions';
import { createStarGeometry } from '../layers/starGeometry';
import { computeDrawnDirection } from '../objectAppearance';
import { projectHorizontal } from '../skyView';
import { pickObject } from './pickObject';
import { createStarIndex } from './starIndex';

const CENTER = new Vector2(200, 400);

let catalog;
let starIndex;
beforeAll(async () => {
  catalog = await loadCatalog(readDataAsset);
  starIndex = createStarIndex(createStarGeometry(catalog.stars).getAttribute('position').array);
});

const openScene = (options) => {
  const view = buildSceneView(catalog, options);
  const drawnLabels = transitionLabels(
    createLabelSelector(catalog, SKY_STRINGS)(view),
    [],
    view,
    0,
    false,
  );
  return {
    pickKey: (tap = CENTER) => {
      const object = pickObject(tap, { view, catalog, starIndex, drawnLabels });
      return object && getObjectKey(object);
    },
    locateObject: (key) =>
      projectHorizontal(
        computeDrawnDirection(getObject(catalog, key), view, new Vector3()),
        view.camera,
        new Vector2(),
      ),
    locateLabel: (text) => {
      const { left, top, right, bottom } = drawnLabels.find(
        ({ placement }) => placement.label.text === text,
      ).placement;
      return new Vector2(left + right, top + bottom).divideScalar(2);
    },
  };
};

it('prefers Sirius to the faint stars around it, from 12 pt away at 100°', () => {
  const { pickKey } = openScene({ center: STAR_KEYS.sirius, fovDeg: 100, layers: [] });
  const pickedMagnitudes = Array.from({ length: 36 }, (_, index) => {
    const tap = new Vector2(CENTER.x + 12, CENTER.y).rotateAround(CENTER, (index * Math.PI) / 18);
    return getObject(catalog, pickKey(tap)).magnitude;
  });
  expect(Math.max(...pickedMagnitudes)).toBeLessThan(0);
});

it('picks the nearer of two stars of the Belt', () => {
  const { pickKey, locateObject } = openScene({ center: STAR_KEYS.alnitak, fovDeg: 20 });
  const tap = locateObject(STAR_KEYS.alnilam).sub(CENTER).setLength(8).add(CENTER);
  expect(pickKey(tap)).toBe(STAR_KEYS.alnitak);
});

it.each([
  ['Rigel', STAR_KEYS.rigel],
  ['Lepus', 'constellation:Lep'],
  ['Orion Nebula', 'deepSky:M42'],
])('picks the object of the label "%s"', (text, expectedKey) => {
  const { pickKey, locateLabel } = openScene({ center: STAR_KEYS.rigel, fovDeg: 50 });
  expect(pickKey(locateLabel(text))).toBe(expectedKey);
});

it.each([
  ['a faint star', { center: STAR_KEYS.mira }],
  ['a planet', { center: 'body:jupiter' }],
  ['a galaxy', { center: 'deepSky:M81', fovDeg: 20 }],
  ['a bright star that shows through the ground', { center: STAR_KEYS.vega }],
  ['the Moon in front of the Sun', { ...SCENES.eclipse, center: 'body:moon' }],
  [
    'a selected planet with planets off',
    { center: 'body:mars', selectedKey: 'body:mars', layers: [] },
  ],
])('picks %s on a direct hit', (_, scene) => {
  expect(openScene(scene).pickKey()).toBe(scene.center);
});

it.each([
  ['a planet with planets off', { center: 'body:jupiter', layers: ['labels'] }],
  ['a star beyond the magnitude limit', { center: STAR_KEYS.mira, magLimit: 6 }],
  ['a star in daylight', { center: STAR_KEYS.vega, ...SCENES.noon }],
  ['a galaxy that the field of view thins out', { center: 'deepSky:M81', fovDeg: 100 }],
])('does not pick %s', (_, scene) => {
  expect(openScene(scene).pickKey()).not.toBe(scene.center);
});

it('reaches 24 pt and no farther', () => {
  const { pickKey } = openScene({ center: STAR_KEYS.sirius, fovDeg: 20, magLimit: 3, layers: [] });
  expect([23, 25].map((offsetPt) => pickKey(new Vector2(CENTER.x + offsetPt, CENTER.y)))).toEqual([
    STAR_KEYS.sirius,
    null,
  ]);
});
