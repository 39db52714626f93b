import { loadCatalog } from '@/catalog/loadCatalog';
import { getObjectName } from '@/catalog/skyObjects';

import { readDataAsset } from '../../../dev/nodeAssets';
import glyphMetrics from './glyphMetrics.json';
import { shapeText } from './textShaping';

it('has a glyph for every character of every name in the catalog', async () => {
  const { stars, bodies, constellations, asterisms, deepSkyObjects } =
    await loadCatalog(readDataAsset);
  const regions = [...constellations, ...asterisms];
  const names = [...stars, ...bodies, ...regions, ...deepSkyObjects].map(getObjectName);
  const capitalizedNames = regions.map(({ name }) => name.toUpperCase());
  const characters = [...new Set([...names, ...capitalizedNames].join(''))];
  expect(characters.filter((character) => !glyphMetrics.characters.includes(character))).toEqual(
    [],
  );
});

it('kerns a pair such as "Ve"', () => {
  expect(shapeText('Ve', 0).widthEm).toBeLessThan(
    shapeText('V', 0).widthEm + shapeText('e', 0).widthEm - 0.02,
  );
});

it('draws a question mark for a character outside the atlas', () => {
  expect(shapeText('星', 0)).toEqual(shapeText('?', 0));
});
