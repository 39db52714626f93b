/** Writes the catalog's data assets from the packages of `scripts/sources`. See docs/data.md. */
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import type { CatalogAssetName, CatalogAssets } from '@/catalog/assetFormats';
import { createStar } from '@/catalog/loadCatalog';

import { ASSETS_DIRECTORY } from '../../dev/nodeAssets';
import { buildAsterisms } from './buildAsterisms';
import { buildBoundaries } from './buildBoundaries';
import { buildConstellations, readConstellationNames } from './buildConstellations';
import { buildDeepSkyObjects } from './buildDeepSky';
import { buildStarRows } from './buildStars';

const OUTPUT_DIRECTORY = path.join(ASSETS_DIRECTORY, 'data');

const writeAsset = <Name extends CatalogAssetName>(
  name: Name,
  content: CatalogAssets[Name],
): void => {
  const text = `${JSON.stringify(content)}\n`;
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${name}.jsondata`), text);
  console.log(`${name}.jsondata: ${Buffer.byteLength(text)} bytes`);
};

const starRows = buildStarRows(readConstellationNames().map(({ abbr }) => abbr));
const stars = starRows.map(createStar);

writeAsset('stars', starRows);
writeAsset('constellations', {
  constellations: buildConstellations(stars),
  asterisms: buildAsterisms(stars),
});
writeAsset('deepSky', buildDeepSkyObjects());
writeAsset('boundaries', buildBoundaries());
