import path from 'node:path';

import { ASSETS_DIRECTORY } from '../../dev/nodeAssets';
import { writeBodyAtlas } from './bodyAtlas';
import { writeMilkyWay } from './milkyWay';

const OUTPUT_DIRECTORY = path.join(ASSETS_DIRECTORY, 'textures');

const sourceDirectory = process.argv[2];
if (!sourceDirectory) {
  throw new Error(
    'Usage: npm run generate:textures -- SOURCE_DIRECTORY, where the Debian packages ' +
      'stellarium-data and qt3d5-examples are unpacked.',
  );
}

void Promise.all([
  writeMilkyWay(sourceDirectory, OUTPUT_DIRECTORY),
  writeBodyAtlas(sourceDirectory, OUTPUT_DIRECTORY),
]);
