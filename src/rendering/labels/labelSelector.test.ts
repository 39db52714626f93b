import { loadCatalog } from '@/catalog/loadCatalog';

import { readDataAsset } from '../../../dev/nodeAssets';
import {
  ALL_LAYERS,
  buildSceneView,
  SCENES,
  SKY_STRINGS,
  STAR_KEYS,
} from '../../../dev/testing/skyScene';
import { createLabelSelector } from './labelSelector';

let catalog;
beforeAll(async () => {
  catalog = await loadCatalog(readDataAsset);
});

const listTexts = (scene) =>
  createLabelSelector(catalog, SKY_STRINGS)(buildSceneView(catalog, scene)).map(({ text }) => text);

const SUN_AT_MINUS_4_7_DEG = { utc: '2027-01-15T17:35Z' };
const SUN_AT_MINUS_7_3_DEG = { utc: '2027-01-15T17:50Z' };
const VEGA = { center: STAR_KEYS.vega };
const BELT = { center: STAR_KEYS.alnilam };

it.each([
  ['Sirius', 'at night', {}],
  ['Vega', 'once the Sun is below −6°', { ...VEGA, ...SUN_AT_MINUS_7_3_DEG }],
  ['Saturn', 'in bright twilight', { center: 'body:saturn', ...SUN_AT_MINUS_4_7_DEG }],
  ['Vega', 'at noon without the atmosphere', { ...VEGA, ...SCENES.noon, layers: ['labels'] }],
  ['Vega', 'below the horizon without the ground', { ...VEGA, layers: ['labels'] }],
  ['Jupiter', 'with star labels off', { center: 'body:jupiter', layers: ['planets'] }],
  ['Mintaka', 'with all names at 60°', { ...BELT, labelDensity: 'all', fovDeg: 60 }],
  ['Orion', 'with lines', { ...BELT, layers: ['lines'] }],
  ['Orion', 'with illustrations', { ...BELT, layers: ['art'] }],
  ['Pleiades', 'at 60°', { center: 'deepSky:M45' }],
  ['M78', 'at 20°', { center: 'deepSky:M78', fovDeg: 20 }],
  ['Winter Triangle', 'with asterisms', { layers: ['asterisms'] }],
  ['Ecliptic', 'with the ecliptic', { center: 'deepSky:M45', layers: ['ecliptic'] }],
  ['6h', 'with the grid', { ...BELT, layers: ['grid'] }],
  ['−10°', 'with the grid', { ...BELT, layers: ['grid'] }],
  ['165°', 'with the altitude-azimuth grid', { layers: ['horizontalGrid'] }],
  ['S', 'with every layer off', { layers: [] }],
  [
    'Vega',
    'when selected, below the horizon',
    { ...VEGA, layers: ['horizon'], selectedKey: STAR_KEYS.vega },
  ],
  [
    'Mars',
    'when selected, with planets off',
    { center: 'body:mars', layers: [], selectedKey: 'body:mars' },
  ],
])('shows "%s" %s', (text, _, scene) => {
  expect(listTexts(scene)).toContain(text);
});

it.each([
  ['Sirius', 'with star labels off', { layers: ['lines'] }],
  ['Vega', 'while the Sun is above −6°', { ...VEGA, ...SUN_AT_MINUS_4_7_DEG }],
  ['Vega', 'below the horizon', VEGA],
  ['Jupiter', 'with planets off', { center: 'body:jupiter', layers: ['labels'] }],
  ['Mintaka', 'with bright names only', { ...BELT, fovDeg: 20 }],
  ['Mintaka', 'with all names at 61°', { ...BELT, labelDensity: 'all', fovDeg: 61 }],
  [
    'Mira',
    'beyond the magnitude limit',
    { center: STAR_KEYS.mira, labelDensity: 'all', magLimit: 6 },
  ],
  ['Orion', 'without lines or illustrations', { ...BELT, layers: ['labels'] }],
  ['M78', 'at 60°', { center: 'deepSky:M78' }],
  ['Pleiades', 'in bright twilight', { center: 'deepSky:M45', ...SUN_AT_MINUS_4_7_DEG }],
])('hides "%s" %s', (text, _, scene) => {
  expect(listTexts(scene)).not.toContain(text);
});

it('labels the selected object once, ahead of all others', () => {
  const texts = listTexts({ layers: ALL_LAYERS, selectedKey: STAR_KEYS.rigel });
  expect(texts.lastIndexOf('Rigel')).toBe(0);
});

it.each([90, -90])(
  'labels the hours in a 20° view of the pole at declination %d°',
  (latitudeDeg) => {
    const center = { altitudeDeg: 90, azimuthDeg: 0 };
    expect(listTexts({ latitudeDeg, center, fovDeg: 20, layers: ['grid'] })).toContainEqual(
      expect.stringMatching(/^\d+h$/),
    );
  },
);
