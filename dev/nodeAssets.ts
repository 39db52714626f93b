import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { DataAssetName } from '@/services/assetSource';

export const ASSETS_DIRECTORY = path.join(__dirname, '..', 'assets');

/** `AssetSource.readText` for Node: it resolves at once, as tests with fake timers need. */
export const readDataAsset = async (name: DataAssetName): Promise<string> =>
  readFileSync(path.join(ASSETS_DIRECTORY, 'data', `${name}.jsondata`), 'utf8');
