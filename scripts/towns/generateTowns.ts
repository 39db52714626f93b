/** Writes `assets/data/towns.jsondata` from the GeoNames table of `scripts/sources`. */
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { ASSETS_DIRECTORY } from '../../dev/nodeAssets';
import { buildTownCatalog } from './buildTownCatalog';
import { readSourceTowns } from './readSourceTowns';

const OUTPUT_PATH = path.join(ASSETS_DIRECTORY, 'data', 'towns.jsondata');

const text = `${JSON.stringify(buildTownCatalog(readSourceTowns()))}\n`;
writeFileSync(OUTPUT_PATH, text);
console.log(`towns.jsondata: ${Buffer.byteLength(text)} bytes`);
